import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { AllDayChip, CHIP_HEIGHT } from '../../components/calendar/AllDayChip';
import { useAllDayItems } from '../../components/calendar/useAllDayItems';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type DateRange, DAYS_PER_WEEK } from '../../lib/dates/calendarDate';
import { layOutAllDayBars } from '../../lib/layout/allDayBars';
import { BLOCK_INSET } from '../../lib/layout/gridGeometry';
import { spacing } from '../../theme';

const COLLAPSED_ROW_COUNT = 2;

/** The half row shows that the expanded strip scrolls. */
const MAX_VISIBLE_ROW_COUNT = 5.5;

function getCellStyle(startIndex: number, endIndex: number, rowIndex: number): ViewStyle {
  return {
    position: 'absolute',
    top: rowIndex * CHIP_HEIGHT,
    left: `${(100 * startIndex) / DAYS_PER_WEEK}%`,
    width: `${(100 * (endIndex - startIndex)) / DAYS_PER_WEEK}%`,
  };
}

type Props = { week: DateRange; isExpanded: boolean; onExpand: () => void };

export function AllDayStrip({ week, isExpanded, onExpand }: Props): ReactNode {
  const items = useAllDayItems(week);
  if (items.length === 0) return null;
  const { bars, rowCount, overflows } = layOutAllDayBars(
    items,
    week,
    isExpanded ? Infinity : COLLAPSED_ROW_COUNT,
  );

  return (
    <ScrollView
      testID="all-day-strip"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.strip}
    >
      <View style={{ height: rowCount * CHIP_HEIGHT }}>
        {bars.map(({ item, startIndex, endIndex, rowIndex }) => (
          <AllDayChip
            key={item.key}
            item={item}
            firstDate={week.start}
            isCompact
            style={[styles.bar, getCellStyle(startIndex, endIndex, rowIndex)]}
          />
        ))}
        {overflows.map(({ dayIndex, hiddenCount }) => (
          <Touchable
            key={dayIndex}
            aria-label={`Show ${hiddenCount} more`}
            onPress={onExpand}
            style={[styles.overflow, getCellStyle(dayIndex, dayIndex + 1, rowCount - 1)]}
          >
            <Text variant="event" color="secondary" numberOfLines={1} isFixed>
              {`+${hiddenCount} more`}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { maxHeight: MAX_VISIBLE_ROW_COUNT * CHIP_HEIGHT, marginBottom: 2 },
  bar: { paddingHorizontal: BLOCK_INSET },
  overflow: { height: CHIP_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
