import { memo, type ReactNode } from 'react';
import { SwipeRow } from '../../components/SwipeRow';
import { TodoRow } from '../../components/todos/TodoRow';
import { useConfirm, useShowError } from '../../hooks/dialogs';
import { useDeleteTodo } from '../../hooks/todos';
import type { Todo } from '../../lib/todos/types';
import { getDeletionPrompt } from './deletionPrompt';

type Props = { todo: Todo };

export const DeletableTodoRow = memo(function DeletableTodoRow({ todo }: Props): ReactNode {
  const confirmAction = useConfirm();
  const showError = useShowError();
  const deleteTodo = useDeleteTodo();

  async function handleDelete(): Promise<void> {
    if (!(await confirmAction({ ...getDeletionPrompt(todo), confirmLabel: 'Delete' }))) return;
    await deleteTodo(todo.id).catch(() =>
      showError('Couldn’t delete', 'Nothing was removed. Please try again.'),
    );
  }

  return (
    <SwipeRow recordId={todo.id} onDelete={handleDelete}>
      {(deleteActionProps) => <TodoRow todo={todo} {...deleteActionProps} />}
    </SwipeRow>
  );
});
