import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TodayStepper } from '../../components/calendar/TodayStepper';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useSelectDate, useSelectedDate, useSelectedWeek } from '../../hooks/selectedDate';
import { addCalendarDays, DAYS_PER_WEEK, getDateParts } from '../../lib/dates/calendarDate';
import { getThursday, getWeekNumber } from '../../lib/dates/ranges';
import { joinDetails } from '../../lib/text';
import { sizes, spacing } from '../../theme';

/** Shows and changes the selected week, which the Week screen shares. */
export function WeekBar(): ReactNode {
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const week = useSelectedWeek();
  const selectedDate = useSelectedDate();
  const selectDate = useSelectDate();
  const { year } = getDateParts(getThursday(week));

  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit isFixed>
          {formatDateRange(week)}
        </Text>
        <Text variant="secondary" color="secondary" numberOfLines={1} isFixed>
          {joinDetails([`Week ${getWeekNumber(week)}`, String(year)])}
        </Text>
      </View>
      <TodayStepper
        periodName="week"
        onStep={(step) => selectDate(addCalendarDays(selectedDate, step * DAYS_PER_WEEK))}
        onToday={() => selectDate(today)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: sizes.rowGap,
  },
  titles: { flex: 1 },
});
