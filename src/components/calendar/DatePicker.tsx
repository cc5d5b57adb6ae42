import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { addCalendarMonths, type CalendarDate } from '../../lib/dates/calendarDate';
import { getMonthRange } from '../../lib/dates/ranges';
import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DayPicker } from './DayPicker';
import { MonthPicker } from './MonthPicker';

type Props = { selectedDate: CalendarDate; onSelect: (date: CalendarDate) => void };

/** Picks a day from a month grid, whose title switches to a choice of month and year. */
export function DatePicker({ selectedDate, onSelect }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const [month, setMonth] = useState(getMonthRange(selectedDate).start);
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const title = formatDate(month, 'monthYear');

  function showMonth(selectedMonth: CalendarDate): void {
    setMonth(selectedMonth);
    setIsPickingMonth(false);
  }

  if (isPickingMonth) return <MonthPicker selectedMonth={month} onSelect={showMonth} />;
  return (
    <>
      <PeriodStepper periodName="month" onStep={(step) => setMonth(addCalendarMonths(month, step))}>
        <Touchable
          aria-label={`${title}, choose a month and year`}
          onPress={() => setIsPickingMonth(true)}
          style={styles.title}
        >
          <Text variant="subtitle" isFixed>
            {title}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </Touchable>
      </PeriodStepper>
      <DayPicker month={month} selectedDate={selectedDate} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
