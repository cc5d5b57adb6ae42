import type { CalendarDate } from '../dates/calendarDate';
import { MAX_TODO_TITLE_LENGTH, type Todo, type TodoDraft } from '../todos/types';
import type { CallEntry } from './types';

function getCallBackTitle({ name }: CallEntry): string {
  return `Call back ${name}`.slice(0, MAX_TODO_TITLE_LENGTH);
}

export function createCallBackDraft(
  call: CallEntry,
  due: CalendarDate,
): Omit<TodoDraft, 'calendarId'> {
  return {
    title: getCallBackTitle(call),
    due,
    priority: 'none',
    notes: call.number,
    contactId: call.contactId,
    contactName: call.name,
  };
}

export function findOpenCallBackTodo(todos: readonly Todo[], call: CallEntry): Todo | undefined {
  const title = getCallBackTitle(call);
  return todos.find(
    (todo) => !todo.completed && todo.title === title && todo.contactId === call.contactId,
  );
}
