import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../../components/ColorDot';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/locale';
import { getEventTitle } from '../../../lib/calendar/occurrences';
import type { CalendarEvent, DeviceCalendar } from '../../../lib/calendar/types';
import { adjustForContrast } from '../../../lib/color';
import { describeTiming } from '../../../lib/events/timingText';
import { spacing, useTheme } from '../../../theme';

type Props = { event: CalendarEvent; calendar: DeviceCalendar };

export function EventSummary({ event, calendar }: Props): ReactNode {
  const { colors } = useTheme();
  const { dateLines, summary } = describeTiming(event, useFormatters());
  return (
    <View>
      <View style={styles.calendar}>
        <ColorDot color={calendar.color} />
        <Text
          variant="control"
          numberOfLines={1}
          style={[
            styles.calendarTitle,
            { color: adjustForContrast(calendar.color, colors.screen) },
          ]}
        >
          {calendar.title}
        </Text>
        {!calendar.isWritable && (
          <Text variant="secondary" color="secondary">
            Read-only
          </Text>
        )}
      </View>
      <Text role="heading" variant="title" selectable style={styles.title}>
        {getEventTitle(event)}
      </Text>
      {dateLines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <Text color="secondary" isTabular>
        {summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  calendarTitle: { flexShrink: 1 },
  title: { marginVertical: 6 },
});
