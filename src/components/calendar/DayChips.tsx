import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, countDaysBetween, type DateRange } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';
import { AllDayChip } from './AllDayChip';
import type { AllDayItem } from './useAllDayItems';

/** Returns "2/3" for the second of three days, and undefined for a `range` of one day. */
function formatDayOrdinal(date: CalendarDate, range: DateRange): string | undefined {
  const dayCount = countDaysBetween(range.start, range.end);
  return dayCount > 1 ? `${countDaysBetween(range.start, date) + 1}/${dayCount}` : undefined;
}

type Props = { date: CalendarDate; items: readonly AllDayItem[] };

/** The all-day items of one day, wrapped over as many lines as they need. */
export function DayChips({ date, items }: Props): ReactNode {
  return (
    <View style={styles.chips}>
      {items.map((item) => (
        <AllDayChip
          key={item.key}
          item={item}
          firstDate={date}
          suffix={formatDayOrdinal(date, item.range)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
