import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CHIP_HEIGHT } from '../../components/calendar/AllDayChip';
import { DayChips } from '../../components/calendar/DayChips';
import { useAllDayItems } from '../../components/calendar/useAllDayItems';
import type { DateRange } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';

/** The half line shows that the row scrolls. */
const MAX_VISIBLE_LINE_COUNT = 3.5;

export function AllDayRow({ range }: { range: DateRange }): ReactNode {
  const items = useAllDayItems(range);
  if (items.length === 0) return null;
  return (
    <ScrollView
      testID="all-day-row"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.row}
    >
      <DayChips date={range.start} items={items} />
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
