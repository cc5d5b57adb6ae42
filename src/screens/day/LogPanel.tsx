import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GroupLabel } from '../../components/GroupLabel';
import { useDayLog } from '../../hooks/dayLog';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { LogCard } from './LogCard';

/** The share of the window's height that the fully visible rows can take. */
const MAX_WINDOW_FRACTION = 0.16;

/** The log under the hours in portrait. It takes no space on a day without entries. */
export function LogPanel({ date }: { date: CalendarDate }): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { entries } = useDayLog(date);
  if (entries.length === 0) return null;

  // The partial row shows that the card scrolls.
  const maxRowCount = Math.floor((height * MAX_WINDOW_FRACTION) / sizes.row) + 0.6;
  return (
    <View style={styles.panel}>
      <GroupLabel>Logged this day</GroupLabel>
      <LogCard key={date} entries={entries} maxHeight={maxRowCount * sizes.row} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
}));
