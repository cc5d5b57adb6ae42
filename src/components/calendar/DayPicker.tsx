import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useSettings } from '../../hooks/settings';
import { applyOpacity } from '../../lib/color';
import { type CalendarDate, containsDate, listDates } from '../../lib/dates/calendarDate';
import { getMonthGrid } from '../../lib/dates/monthGrid';
import { getWeekNumber } from '../../lib/dates/ranges';
import { type ColorName, createThemedStyles, radius, sizes } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DateDisc } from './DateDisc';
import { WeekdayLabels } from './WeekdayLabels';

const MAX_WEEK_COUNT = 6;
const WEEK_NUMBER_WIDTH = 28;

type Props = {
  month: CalendarDate;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** The days of `month` beside their week numbers, with the week of `selectedDate` highlighted. */
export function DayPicker({ month, selectedDate, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { weekStart } = useSettings();
  const today = useToday();
  const grid = getMonthGrid(month, weekStart);

  function getDateColor(date: CalendarDate): ColorName {
    if (date === today) return 'accent';
    return containsDate(grid.month, date) ? 'text' : 'secondary';
  }

  return (
    <>
      <WeekdayLabels month={month} style={styles.weekdays} />
      <View style={styles.weeks}>
        {grid.weeks.map((week) => (
          <View
            key={week.start}
            style={[styles.row, containsDate(week, selectedDate) && styles.selectedRow]}
          >
            <Text
              aria-hidden
              variant="axis"
              color="secondary"
              isCentered
              isFixed
              style={styles.weekNumber}
            >
              {getWeekNumber(week)}
            </Text>
            {listDates(week).map((date) => (
              <Touchable
                key={date}
                aria-label={formatDate(date, 'full')}
                onPress={() => onSelect(date)}
                style={styles.day}
              >
                <DateDisc
                  date={date}
                  size={34}
                  variant="rowTitle"
                  color={getDateColor(date)}
                  weight={containsDate(grid.month, date) ? 'semibold' : 'regular'}
                  isFilled={date === today}
                />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A constant height keeps the month buttons under the finger from month to month.
  weeks: { height: MAX_WEEK_COUNT * sizes.touchTarget, marginTop: 2 },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md },
  selectedRow: { backgroundColor: applyOpacity(colors.accent, 0.12) },
  weekNumber: { width: WEEK_NUMBER_WIDTH },
  weekdays: { paddingLeft: WEEK_NUMBER_WIDTH },
  day: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
