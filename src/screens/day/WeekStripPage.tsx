import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateDisc } from '../../components/calendar/DateDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useIsLowWindow } from '../../hooks/windowSize';
import { type CalendarDate, type DateRange, listDates } from '../../lib/dates/calendarDate';
import { sizes, spacing } from '../../theme';

type Props = {
  week: DateRange;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export function WeekStripPage({ week, selectedDate, onSelect }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const isLowWindow = useIsLowWindow();
  const today = useToday();
  return (
    <View style={styles.row}>
      {listDates(week).map((date) => (
        <Touchable
          key={date}
          aria-label={formatDate(date, 'longWeekdayDayMonth')}
          aria-selected={date === selectedDate}
          onPress={() => onSelect(date)}
          style={[styles.day, isLowWindow && styles.compactDay]}
        >
          <Text variant="event" weight="medium" color="secondary" isFixed>
            {formatDate(date, isLowWindow ? 'weekdayShort' : 'weekdayInitial')}
          </Text>
          <DateDisc
            date={date}
            size={isLowWindow ? 30 : 38}
            color={date === today ? 'accent' : 'text'}
            isFilled={date === selectedDate}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 6 },
  day: { flex: 1, height: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  compactDay: { height: sizes.touchTarget, flexDirection: 'row', gap: spacing.xs },
});
