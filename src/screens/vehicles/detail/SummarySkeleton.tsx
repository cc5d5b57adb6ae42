import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../../components/states/Skeleton';
import { createThemedStyles, radius, spacing } from '../../../theme';

export function SummarySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.block} />
      <View style={[styles.block, styles.chart]} />
      <View style={styles.block} />
      <View style={styles.block} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.md },
  block: { height: 52, borderRadius: radius.sm, backgroundColor: colors.outline },
  chart: { height: 108 },
}));
