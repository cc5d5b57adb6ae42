import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../theme';

/** Groups a header's `TextButton` and `IconButton` controls on one pill. */
export function Capsule({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.pill} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs / 2 },
  // The pill is drawn lower than the touch targets on it.
  pill: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
}));
