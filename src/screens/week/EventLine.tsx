import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters, useRegion } from '../../hooks/locale';
import { getEventLabel } from '../../lib/calendar/eventLabels';
import { getEventTitle } from '../../lib/calendar/occurrences';
import type { VisibleEvent } from '../../lib/calendar/types';
import { type CalendarDate, toInstant } from '../../lib/dates/calendarDate';
import type { TimedEventTiming } from '../../lib/events/timing';
import { maxFontScale, radius, spacing } from '../../theme';

/** Fits "12:00 PM", so that the titles of a day align. */
const TWELVE_HOUR_TIME_WIDTH = 60;

type Props = {
  event: VisibleEvent & TimedEventTiming;
  /** The day of the row. An overnight event has a line on both of its days. */
  date: CalendarDate;
  onPress: () => void;
  onLongPress: () => void;
};

export function EventLine({ event, date, onPress, onLongPress }: Props): ReactNode {
  const formatters = useFormatters();
  const { uses24HourClock } = useRegion();
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale.flowing);
  const dayStart = toInstant(date);
  return (
    <Touchable
      aria-label={getEventLabel(event, formatters)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.line}
    >
      <View style={[styles.bar, { backgroundColor: event.color }]} />
      <Text
        variant="secondary"
        color="secondary"
        isTabular
        style={[styles.time, !uses24HourClock && { minWidth: TWELVE_HOUR_TIME_WIDTH * fontScale }]}
      >
        {formatters.formatTime(Math.max(event.start, dayStart))}
      </Text>
      <Text weight="medium" numberOfLines={1} style={styles.title}>
        {getEventTitle(event)}
      </Text>
      {event.start < dayStart && (
        <Text variant="secondary" color="secondary" isTabular isFixed style={styles.time}>
          {`until ${formatters.formatTime(event.end)}`}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: spacing.lg, flexDirection: 'row', alignItems: 'center', gap: 7 },
  bar: { width: 3, height: 16, borderRadius: radius.full },
  time: { flexShrink: 0, textAlign: 'right' },
  title: { flexShrink: 1 },
});
