import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { EventBlock } from '../../../components/grid/EventBlock';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/locale';
import { useSettings } from '../../../hooks/settings';
import { getEventTitle } from '../../../lib/calendar/occurrences';
import type { CalendarEvent } from '../../../lib/calendar/types';
import { DAYS_PER_WEEK, getDateParts } from '../../../lib/dates/calendarDate';
import { getDayStripLayout } from '../../../lib/events/previewLayout';
import { sizes, spacing } from '../../../theme';

const BAR_HEIGHT = 22;
const MAX_BAR_DAY_COUNT = DAYS_PER_WEEK + 1;

type Props = { event: CalendarEvent; color: string };

function toStripPercentage(dayCount: number): DimensionValue {
  return `${(dayCount / DAYS_PER_WEEK) * 100}%`;
}

/** The event as a bar under seven days. The card clips a bar that continues past them. */
export function DayStripPreview({ event, color }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const { dates, startIndex, dayCount } = getDayStripLayout(event, useSettings().weekStart);
  const eventDates = dates.slice(startIndex, startIndex + dayCount);
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.days}>
        {dates.map((date) => (
          <View key={date} style={styles.day}>
            <Text variant="axis" color="secondary" isFixed>
              {formatDate(date, 'weekdayShort')}
            </Text>
            <Text
              color={eventDates.includes(date) ? 'text' : 'secondary'}
              weight={eventDates.includes(date) ? 'bold' : 'regular'}
              isTabular
              isFixed
            >
              {getDateParts(date).day}
            </Text>
          </View>
        ))}
      </View>
      <EventBlock
        title={dayCount > 1 ? getEventTitle(event) : ''}
        color={color}
        height={BAR_HEIGHT}
        style={{
          left: toStripPercentage(startIndex),
          width: toStripPercentage(Math.min(dayCount, MAX_BAR_DAY_COUNT)),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: spacing.sm, padding: sizes.rowGap },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
});
