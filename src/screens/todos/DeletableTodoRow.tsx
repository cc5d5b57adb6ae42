import { memo, type ReactNode } from 'react';
import { SwipeRow } from '../../components/SwipeRow';
import { TodoRow } from '../../components/todos/TodoRow';
import { useDeleteTodo } from '../../hooks/todos';
import type { Todo } from '../../lib/todos/types';
import { getDeletionPrompt } from './deletionPrompt';

type Props = { todo: Todo };

export const DeletableTodoRow = memo(function DeletableTodoRow({ todo }: Props): ReactNode {
  const deleteTodo = useDeleteTodo();

  return (
    <SwipeRow
      recordId={todo.id}
      deletion={{ ...getDeletionPrompt(todo), onDelete: () => deleteTodo(todo.id) }}
    >
      {(deleteActionProps) => <TodoRow todo={todo} {...deleteActionProps} />}
    </SwipeRow>
  );
});
