import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateDisc } from '../../components/calendar/DateDisc';
import { useDateButtonProps } from '../../components/calendar/useDateButtonProps';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { type DateRange, getDateParts, listDates } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';

export const HEADING_HEIGHT = 32;

export function DayHeadings({ week }: { week: DateRange }): ReactNode {
  const { formatDate } = useFormatters();
  const getDateButtonProps = useDateButtonProps();
  const today = useToday();
  return (
    <View style={styles.row}>
      {listDates(week).map((date) => (
        <Touchable key={date} {...getDateButtonProps(date)} style={styles.heading}>
          <Text variant="secondary" color={date === today ? 'accent' : 'secondary'} isFixed>
            {formatDate(date, 'weekdayShort')}
          </Text>
          {date === today ? (
            <DateDisc date={date} size={24} variant="control" color="accent" isFilled />
          ) : (
            <Text variant="control" isTabular isFixed>
              {getDateParts(date).day}
            </Text>
          )}
        </Touchable>
      ))}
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
    gap: spacing.xs,
  },
});
