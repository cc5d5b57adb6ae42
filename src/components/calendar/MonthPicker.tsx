import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { createRange } from '../../lib/collections';
import { type CalendarDate, createCalendarDate, getDateParts } from '../../lib/dates/calendarDate';
import { MONTHS_PER_YEAR } from '../../lib/dates/pageIndexes';
import { getMonthRange } from '../../lib/dates/ranges';
import { createThemedStyles, radius, spacing } from '../../theme';
import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A month is given as its first day. */
type Props = { selectedMonth: CalendarDate; onSelect: (month: CalendarDate) => void };

export function MonthPicker({ selectedMonth, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const currentMonth = getMonthRange(useToday()).start;
  const [year, setYear] = useState(getDateParts(selectedMonth).year);
  return (
    <>
      <PeriodStepper periodName="year" onStep={(step) => setYear(year + step)}>
        <Text role="heading" variant="subtitle" isTabular>
          {year}
        </Text>
      </PeriodStepper>
      <View style={styles.months}>
        {createRange(0, MONTHS_PER_YEAR).map((monthIndex) => {
          const month = createCalendarDate(year, monthIndex + 1, 1);
          const isSelected = month === selectedMonth;
          const unselectedColor = month === currentMonth ? 'accent' : 'text';
          return (
            <Touchable
              key={month}
              aria-label={formatDate(month, 'monthYear')}
              aria-selected={isSelected}
              onPress={() => onSelect(month)}
              style={[styles.month, isSelected && styles.selectedMonth]}
            >
              <Text variant="rowTitle" color={isSelected ? 'onAccent' : unselectedColor} isFixed>
                {formatDate(month, 'monthShort')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  months: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.sm },
  month: {
    width: '33.33%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radius.md,
  },
  selectedMonth: { backgroundColor: colors.accent },
}));
