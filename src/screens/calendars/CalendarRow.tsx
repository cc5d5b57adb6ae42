import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCalendarPreferences, useSetCalendarVisibility } from '../../hooks/calendars';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { joinDetails } from '../../lib/text';
import { useServices } from '../../services/services';
import { sizes, spacing } from '../../theme';

const READ_ONLY_TEXT = 'Read-only';
const HIDDEN_BY_SYSTEM_TEXT = 'Turn it on in your phone’s calendar app to see its events.';

/** The whole row is the switch that shows or hides `calendar`. */
export function CalendarRow({ calendar }: { calendar: DeviceCalendar }): ReactNode {
  const { haptics } = useServices();
  const setCalendarVisibility = useSetCalendarVisibility();
  const isVisible = !useCalendarPreferences().hiddenCalendarIds.includes(calendar.id);

  function toggleVisibility(): void {
    haptics.playFeedback('selection');
    setCalendarVisibility(calendar.id, !isVisible);
  }

  return (
    <Touchable
      role="switch"
      aria-label={calendar.title}
      aria-checked={isVisible}
      accessibilityHint={joinDetails([
        !calendar.isWritable && READ_ONLY_TEXT,
        calendar.isHiddenBySystem && HIDDEN_BY_SYSTEM_TEXT,
      ])}
      onPress={toggleVisibility}
      style={styles.row}
    >
      <Icon
        name={isVisible ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        customColor={calendar.color}
      />
      <View style={styles.texts}>
        <Text variant="field" color={isVisible ? 'text' : 'secondary'} numberOfLines={2}>
          {calendar.title}
        </Text>
        {calendar.isHiddenBySystem && (
          <Text variant="secondary" color="secondary">
            {HIDDEN_BY_SYSTEM_TEXT}
          </Text>
        )}
      </View>
      {!calendar.isWritable && (
        <View style={styles.readOnlyMark}>
          <Icon name="lock-closed" size={12} color="secondary" />
          <Text variant="secondary" color="secondary" isFixed>
            {READ_ONLY_TEXT}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: sizes.rowGap,
    paddingRight: sizes.rowInset,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  readOnlyMark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
