import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../lib/color';
import { type ColorName, radius, useTheme } from '../theme';

export type DiscProps = { color?: ColorName; size?: number; isSolid?: boolean };

/** A tinted or solid circle that centres its child. */
export function Disc({
  color = 'accent',
  size = 40,
  isSolid,
  children,
}: DiscProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isSolid ? colors[color] : applyOpacity(colors[color], 0.16);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
