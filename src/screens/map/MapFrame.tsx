import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../components/states/Skeleton';
import { createThemedStyles, radius, spacing } from '../../theme';

/** The map's area of the screen. Without `children` it shows a skeleton. */
export function MapFrame({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children ?? <Skeleton style={styles.skeleton}>{null}</Skeleton>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: '44%',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  skeleton: { flex: 1, backgroundColor: colors.outline },
}));
