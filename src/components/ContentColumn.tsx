import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

type Props = { children: ReactNode; ref?: Ref<View> };

/** The padded column of cards inside a screen's scroll view. */
export function ContentColumn({ children, ref }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View ref={ref} style={[styles.column, { paddingBottom: bottom + spacing.lg }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    gap: sizes.rowGap,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
});
