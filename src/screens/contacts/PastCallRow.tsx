import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionDisc } from '../../components/calls/DirectionDisc';
import { useRecordEditors } from '../../components/contacts/useRecordEditors';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { describeCall, describeDuration, DIRECTION_LABELS } from '../../lib/calls/descriptions';
import type { CallEntry } from '../../lib/calls/types';
import { toCalendarDate } from '../../lib/dates/calendarDate';
import { sizes, spacing } from '../../theme';

/** A call under its date, with its notes in full. */
export function PastCallRow({ call }: { call: CallEntry }): ReactNode {
  const { openCallEditor } = useRecordEditors();
  const today = useToday();
  const { formatRelativeDate, formatTime } = useFormatters();
  const title = `${formatRelativeDate(toCalendarDate(call.at), today)}, ${formatTime(call.at)}`;
  return (
    <Touchable
      aria-label={[title, describeCall(call), call.notes].filter(Boolean).join(', ')}
      onPress={() => openCallEditor(call.id)}
      style={styles.row}
    >
      <DirectionDisc direction={call.direction} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
          <Text variant="secondary" color="secondary" isTabular>
            {describeDuration(call)}
          </Text>
        </View>
        <Text variant="secondary" color="secondary">
          {call.notes ?? `${DIRECTION_LABELS[call.direction]} call`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: sizes.rowGap,
    paddingHorizontal: sizes.rowInset,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
