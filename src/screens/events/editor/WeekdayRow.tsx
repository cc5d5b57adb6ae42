import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/locale';
import { useSettings } from '../../../hooks/settings';
import { type CalendarDate, listDates } from '../../../lib/dates/calendarDate';
import { getWeekRange } from '../../../lib/dates/ranges';
import {
  getWeekdayIndex,
  omitImpliedWeekday,
  toggleWeekday,
} from '../../../lib/recurrence/weekdays';
import { createThemedStyles, radius, spacing } from '../../../theme';

type Props = {
  startDate: CalendarDate;
  /** If empty, the weekday of `startDate` is selected. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
};

export function WeekdayRow({ startDate, weekdays, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { weekStart } = useSettings();
  const startWeekday = getWeekdayIndex(startDate);
  const selectedWeekdays = weekdays.length > 0 ? weekdays : [startWeekday];
  return (
    <View style={styles.row}>
      {listDates(getWeekRange(startDate, weekStart)).map((date) => {
        const weekday = getWeekdayIndex(date);
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatDate(date, 'weekday')}
            aria-checked={isSelected}
            onPress={() =>
              onChange(omitImpliedWeekday(toggleWeekday(selectedWeekdays, weekday), startDate))
            }
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selectedDisc]}>
              <Text variant="control" color={isSelected ? 'onAccent' : 'secondary'} isFixed>
                {formatDate(date, 'weekdayInitial')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  target: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
  selectedDisc: { backgroundColor: colors.accent },
}));
