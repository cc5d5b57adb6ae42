import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/locale';
import { useSettings } from '../../hooks/settings';
import { type CalendarDate, listDates } from '../../lib/dates/calendarDate';
import { getWeekRange } from '../../lib/dates/ranges';
import { Text } from '../Text';

type Props = { month: CalendarDate; style: StyleProp<ViewStyle> };

/** The column headings of the grid of `month`. Each date's own label names its weekday. */
export function WeekdayLabels({ month, style }: Props): ReactNode {
  const { formatDate } = useFormatters();
  const { weekStart } = useSettings();
  return (
    <View aria-hidden style={[styles.row, style]}>
      {listDates(getWeekRange(month, weekStart)).map((date) => (
        <Text
          key={date}
          variant="axis"
          weight="semibold"
          color="secondary"
          isCentered
          isFixed
          style={styles.label}
        >
          {formatDate(date, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flex: 1, textTransform: 'uppercase' },
});
