import type { Todo, TodoFields } from '../../src/lib/todos/types';

export function buildTodoFields(overrides: Partial<TodoFields> = {}): TodoFields {
  return {
    calendarId: 'work',
    title: 'Send quote',
    due: null,
    priority: 'none',
    notes: null,
    contactId: null,
    contactName: null,
    completed: false,
    completedAt: null,
    ...overrides,
  };
}

/** The id defaults to the title. */
export function buildTodo(overrides: Partial<Todo> = {}): Todo {
  const fields = buildTodoFields(overrides);
  return { id: fields.title, ...fields };
}

export const TODO_CALENDARS = [
  { id: 'work', title: 'Work', color: '#4F9DF5', isWritable: true },
  { id: 'home', title: 'Home', color: '#4CAF6A', isWritable: true },
];
