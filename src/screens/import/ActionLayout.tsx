import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ContentColumn } from '../../components/ContentColumn';
import { createThemedStyles, sizes, spacing } from '../../theme';

type Props = { action: ComponentProps<typeof Button>; children: ReactNode };

/** Scrolls `children` above a main action that stays in reach. */
export function ActionLayout({ action, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <>
      <ScrollView>
        <ContentColumn>{children}</ContentColumn>
      </ScrollView>
      <View style={[styles.bar, { paddingBottom: bottom + sizes.rowGap }]}>
        <Button color="car" style={styles.button} {...action} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: sizes.rowGap,
    paddingHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
  button: { width: '100%', maxWidth: 480 },
}));
