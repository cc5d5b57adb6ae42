import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Skeleton } from '../states/Skeleton';
import { BLOCK_RADIUS } from './EventBlock';
import { GUTTER_WIDTH } from './HourLines';

const DAY_INDEXES_BY_ROW = [
  [0, 4],
  [2, 5],
  [0, 3],
  [1, 4, 6],
  [0, 2],
  [3, 5],
];

function getColumnStyle(dayIndex: number, dayCount: number): ViewStyle {
  return { left: `${(100 * dayIndex) / dayCount}%`, width: `${97 / dayCount}%` };
}

type Props = {
  dayCount: number;
  /** Adds placeholders of the hour lines, for a skeleton that replaces the whole grid. */
  hasAxis?: boolean;
};

export function GridSkeleton({ dayCount, hasAxis }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {DAY_INDEXES_BY_ROW.map((dayIndexes, rowIndex) => (
        <View key={rowIndex} style={[styles.row, hasAxis && styles.axisRow]}>
          {hasAxis && <View style={styles.label} />}
          {dayIndexes
            .filter((dayIndex) => dayIndex < dayCount)
            .map((dayIndex) => (
              <View key={dayIndex} style={[styles.block, getColumnStyle(dayIndex, dayCount)]} />
            ))}
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { flex: 1, marginTop: spacing.md },
  row: { flex: 1 },
  axisRow: {
    marginLeft: GUTTER_WIDTH,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  label: {
    position: 'absolute',
    top: -5,
    left: -40,
    width: 32,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  block: {
    position: 'absolute',
    top: spacing.xs,
    height: '70%',
    maxHeight: 60,
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.outline,
  },
}));
