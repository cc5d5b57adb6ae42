import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, sizes, spacing } from '../../theme';

export function YearDivider({ year }: { year: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text role="heading" variant="control" color="birthdays" isTabular>
        {year}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingVertical: spacing.sm,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
