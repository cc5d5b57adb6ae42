import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

type Props = {
  index: number;
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
};

export function SlidingPage({ index, position, width, isCurrent, children }: Props): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[{ width }, !isCurrent && styles.neighbor, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ neighbor: { position: 'absolute', top: 0, left: 0 } });
