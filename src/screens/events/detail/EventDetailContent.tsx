import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ContentColumn } from '../../../components/ContentColumn';
import { TextButton } from '../../../components/TextButton';
import { useRequireProduct } from '../../../hooks/entitlements';
import { useIsLowWindow } from '../../../hooks/windowSize';
import { toOccurrenceReference } from '../../../lib/calendar/occurrences';
import type { DeviceCalendar, EventDetails } from '../../../lib/calendar/types';
import { isAtLeastOneDayLong } from '../../../lib/events/previewLayout';
import type { RootNavigation } from '../../../navigation/types';
import { sizes, spacing } from '../../../theme';
import { DayStripPreview } from './DayStripPreview';
import { DeleteEventButton } from './DeleteEventButton';
import { EventActionTiles } from './EventActionTiles';
import { EventFieldGroup } from './EventFieldGroup';
import { EventNotes } from './EventNotes';
import { EventSummary } from './EventSummary';
import { TimelinePreview } from './TimelinePreview';

type Props = { event: EventDetails; calendar: DeviceCalendar };

export function EventDetailContent({ event, calendar }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const requireProduct = useRequireProduct();
  const hasTwoColumns = useIsLowWindow();

  useLayoutEffect(() => {
    if (!calendar.isWritable) return;
    const openEditor = (): void =>
      navigation.navigate('EventEditor', { occurrence: toOccurrenceReference(event) });
    navigation.setOptions({
      headerRight: () => (
        <TextButton
          label="Edit"
          onPress={() => requireProduct('standard', openEditor, 'Edit with Standard')}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, requireProduct, event, calendar.isWritable]);

  const sectionStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <ScrollView>
      <ContentColumn>
        <View style={hasTwoColumns ? styles.columns : styles.stack}>
          <View style={sectionStyle}>
            <EventSummary event={event} calendar={calendar} />
            {event.allDay || isAtLeastOneDayLong(event) ? (
              <DayStripPreview event={event} color={calendar.color} />
            ) : (
              <TimelinePreview event={event} color={calendar.color} />
            )}
          </View>
          <View style={sectionStyle}>
            <EventFieldGroup event={event} />
            {event.notes ? <EventNotes notes={event.notes} /> : null}
            <EventActionTiles event={event} />
            {calendar.isWritable && <DeleteEventButton event={event} />}
          </View>
        </View>
      </ContentColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: sizes.rowGap },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
