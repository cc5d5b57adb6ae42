import type { CalendarDate, Instant } from '../dates/calendarDate';

export const TODO_PRIORITIES = ['none', 'low', 'medium', 'high'] as const;
export type TodoPriority = (typeof TODO_PRIORITIES)[number];

export const MAX_TODO_TITLE_LENGTH = 200;

export type Todo = {
  id: string;
  calendarId: string;
  title: string;
  /** A day, or an instant if the to-do has a time. */
  due: CalendarDate | Instant | null;
  priority: TodoPriority;
  notes: string | null;
  contactId: string | null;
  contactName: string | null;
  completed: boolean;
  completedAt: Instant | null;
};

export type TodoDraft = Omit<Todo, 'id' | 'completed' | 'completedAt'>;

export type TodoFields = Omit<Todo, 'id'>;

export type TodoDue = NonNullable<Todo['due']>;
