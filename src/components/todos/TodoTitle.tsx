import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Todo } from '../../lib/todos/types';
import { Text } from '../Text';

type Props = { todo: Todo; variant: 'rowTitle' | 'body'; numberOfLines: number };

export function TodoTitle({ todo, ...textProps }: Props): ReactNode {
  return (
    <Text
      color={todo.completed ? 'secondary' : 'text'}
      style={[styles.title, todo.completed && styles.completed]}
      {...textProps}
    >
      {todo.title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  completed: { textDecorationLine: 'line-through' },
});
