import { memo, type ReactNode } from 'react';
import { SwipeRow } from '../../components/SwipeRow';
import { TodoRow } from '../../components/todos/TodoRow';
import type { Todo } from '../../lib/todos/types';
import { useTodoDeletion } from './todoDeletion';

type Props = { todo: Todo };

export const DeletableTodoRow = memo(function DeletableTodoRow({ todo }: Props): ReactNode {
  const getDeletion = useTodoDeletion();
  return (
    <SwipeRow recordId={todo.id} deletion={getDeletion(todo)}>
      {(deleteActionProps) => <TodoRow todo={todo} {...deleteActionProps} />}
    </SwipeRow>
  );
});
