import type { Deletion } from '../../hooks/dialogs';
import { useDeleteTodo } from '../../hooks/todos';
import type { Todo } from '../../lib/todos/types';

/** Returns a function that gives the confirmation texts and the action for deleting a to-do. */
export function useTodoDeletion(): (todo: Todo) => Deletion {
  const deleteTodo = useDeleteTodo();
  return ({ id, title }) => ({
    title: 'Delete this to-do?',
    message: `“${title}” will be removed for good.`,
    onDelete: () => deleteTodo(id),
  });
}
