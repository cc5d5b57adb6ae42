import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses the shapes inside it while content loads. Reanimated skips it under Reduce Motion. */
export function Skeleton({ children, style }: Props): ReactNode {
  const opacity = useSharedValue(0.5);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 700 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
