import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroupLabel } from '../../components/GroupLabel';
import { Text } from '../../components/Text';
import { useDayLog } from '../../hooks/dayLog';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { LogCard } from './LogCard';

type Props = { date: CalendarDate; width: number };

/**
 * The log beside the hours in landscape. It stays on a day without entries, because a change of the
 * pager's width would interrupt a swipe.
 */
export function LogSidebar({ date, width }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const { entries, isSuccess } = useDayLog(date);
  return (
    <View style={[styles.sidebar, { width, paddingBottom }]}>
      <GroupLabel>Logged this day</GroupLabel>
      {entries.length > 0 && <LogCard key={date} entries={entries} />}
      {entries.length === 0 && isSuccess && (
        <Text variant="secondary" color="secondary" style={styles.emptyMessage}>
          Nothing logged
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sidebar: {
    paddingTop: spacing.xs,
    paddingHorizontal: sizes.rowGap,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.outline,
  },
  emptyMessage: { paddingHorizontal: spacing.xs / 2 },
}));
