import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createRange } from '../../lib/collections';
import { createThemedStyles, spacing } from '../../theme';
import { Skeleton } from '../states/Skeleton';
import { BLOCK_RADIUS } from './EventBlock';

const BLOCK_COUNT = 8;

/** Scatters placeholder blocks over `dayCount` columns. */
export function GridSkeleton({ dayCount }: { dayCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {createRange(0, BLOCK_COUNT).map((index) => (
        <View
          key={index}
          style={[
            styles.block,
            {
              left: `${(((index * 3) % dayCount) * 100) / dayCount}%`,
              width: `${100 / dayCount}%`,
            },
          ]}
        />
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { flex: 1, justifyContent: 'space-around', gap: spacing.xs, margin: spacing.sm },
  block: { flexShrink: 1, height: 48, borderRadius: BLOCK_RADIUS, backgroundColor: colors.outline },
}));
