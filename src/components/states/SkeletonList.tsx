import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createRange } from '../../lib/collections';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Skeleton } from './Skeleton';

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      {createRange(0, rowCount).map((index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.shape, styles.disc]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexShrink: 1, overflow: 'hidden', gap: spacing.lg, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radius.full, backgroundColor: colors.outline },
  disc: { width: 44, height: 44 },
  title: { width: '60%', height: 15 },
  subtitle: { width: '40%', height: 12 },
}));
