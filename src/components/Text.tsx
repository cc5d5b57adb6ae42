import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, StyleSheet } from 'react-native';
import { type ColorName, fontWeights, maxFontScale, typography, useTheme } from '../theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  /** Uses equal-width digits, for times and figures. */
  isTabular?: boolean;
  /** Lowers the text scale limit, for text inside a grid or another fixed shape. */
  isFixed?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isTabular,
  isFixed,
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isFixed ? maxFontScale.fixed : maxFontScale.flowing}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
