import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useToday } from '../../hooks/clock';
import { useSettings } from '../../hooks/settings';
import { addCalendarDays, type CalendarDate } from '../../lib/dates/calendarDate';
import { getWeekRange } from '../../lib/dates/ranges';
import { sizes, spacing } from '../../theme';

export function DueSuggestions({
  onSelect,
}: {
  onSelect: (date: CalendarDate) => void;
}): ReactNode {
  const today = useToday();
  const { weekStart } = useSettings();
  return (
    <View style={styles.suggestions}>
      <Chip label="Today" onPress={() => onSelect(today)} />
      <Chip label="Tomorrow" onPress={() => onSelect(addCalendarDays(today, 1))} />
      <Chip label="Next week" onPress={() => onSelect(getWeekRange(today, weekStart).end)} />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: sizes.rowInset,
    paddingVertical: spacing.xs / 2,
  },
});
