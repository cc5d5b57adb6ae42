import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of a screen. It keeps content clear of the side insets in landscape. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>{children}</View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
