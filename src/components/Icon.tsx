import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type ColorName, useTheme } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces `color` with a colour from data, such as a calendar's. */
  customColor?: string;
};

/** A decorative glyph. The enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', customColor }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={customColor ?? colors[color]} />;
}

export function loadIconFont(): Promise<void> {
  return Ionicons.loadFont();
}
