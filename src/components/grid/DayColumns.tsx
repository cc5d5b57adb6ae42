import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { applyOpacity } from '../../lib/color';
import { type DateRange, listDates } from '../../lib/dates/calendarDate';
import { createThemedStyles } from '../../theme';

/** The lines between the days of `range`, and the tint of today's column. */
export const DayColumns = memo(function DayColumns({ range }: { range: DateRange }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={[StyleSheet.absoluteFill, styles.columns]}>
      {listDates(range).map((date) => (
        <View key={date} style={[styles.column, date === today && styles.today]} />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.outline },
  today: { backgroundColor: applyOpacity(colors.accent, 0.07) },
}));
