import type { Confirmation } from '../../hooks/dialogs';
import type { Todo } from '../../lib/todos/types';

export function getDeletionPrompt({ title }: Todo): Pick<Confirmation, 'title' | 'message'> {
  return { title: 'Delete this to-do?', message: `“${title}” will be removed for good.` };
}
