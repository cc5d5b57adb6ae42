import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme';

type Props = { color: string; size?: number };

export function ColorDot({ color, size = 8 }: Props): ReactNode {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radius.full, backgroundColor: color }}
    />
  );
}
