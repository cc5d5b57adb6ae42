import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { useSetTodoCompleted } from '../../hooks/todos';
import type { DeviceCalendar } from '../../lib/calendar/types';
import type { Todo } from '../../lib/todos/types';
import { radius, sizes, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const CIRCLE_SIZE = 22;

type Props = { todo: Todo; calendar: DeviceCalendar | undefined };

/** In a recycled row, give it `todo.id` as its key, so that only a state change animates. */
export function TodoCheckbox({ todo, calendar }: Props): ReactNode {
  const { colors } = useTheme();
  const setTodoCompleted = useSetTodoCompleted();
  const { id, title, completed } = todo;
  const color = calendar?.color ?? colors.secondary;
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(completed ? 1 : 0, { duration: 120 }),
    transform: [{ scale: withSpring(completed ? 1 : 0.4, { duration: 280, dampingRatio: 0.5 }) }],
  }));

  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={completed}
      onPress={() => setTodoCompleted(id, !completed)}
      style={styles.target}
    >
      <View>
        <View style={[styles.circle, styles.ring, { borderColor: color }]} />
        <Animated.View style={[styles.circle, styles.fill, { backgroundColor: color }, fillStyle]}>
          <Icon name="checkmark-sharp" size={15} color="onAccent" />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: sizes.rowInset,
    paddingRight: sizes.rowGap,
  },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: radius.full },
  ring: { borderWidth: 2 },
  fill: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
