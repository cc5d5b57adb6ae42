import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateDisc } from '../../components/calendar/DateDisc';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { type DateRange, listDates } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';
import { DateButton } from './DateButton';

export const HEADING_HEIGHT = 32;

export function DayHeadings({ week }: { week: DateRange }): ReactNode {
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <View style={styles.row}>
      {listDates(week).map((date) => {
        const isToday = date === today;
        return (
          <DateButton
            key={date}
            date={date}
            isToday={isToday}
            style={[styles.heading, isToday && styles.todayHeading]}
          >
            <Text variant="secondary" color={isToday ? 'accent' : 'secondary'} isFixed>
              {formatDate(date, 'weekdayShort')}
            </Text>
            <DateDisc
              date={date}
              size={24}
              variant="control"
              color={isToday ? 'accent' : 'text'}
              isFilled={isToday}
            />
          </DateButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: HEADING_HEIGHT, flexDirection: 'row' },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  todayHeading: { gap: spacing.xs },
});
