import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CHIP_HEIGHT } from '../../components/calendar/AllDayChip';
import { DayChips } from '../../components/calendar/DayChips';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';
import { useDayItems } from './useDayItems';

/** The half line shows that the row scrolls. */
const MAX_VISIBLE_LINE_COUNT = 3.5;

export function AllDayRow({ date }: { date: CalendarDate }): ReactNode {
  const items = useDayItems(date);
  if (items.length === 0) return null;
  return (
    <ScrollView
      testID="all-day-row"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.row}
    >
      <DayChips date={date} items={items} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    maxHeight: MAX_VISIBLE_LINE_COUNT * CHIP_HEIGHT,
    marginVertical: spacing.xs,
    marginRight: spacing.sm,
  },
});
