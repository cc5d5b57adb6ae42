import type { DeviceCalendar } from '../lib/calendar/types';
import type { Todo, TodoFields } from '../lib/todos/types';
import type { PermissionService } from './system';

/** The part of a to-do that the device's reminders store can hold. */
export type Reminder = Omit<Todo, 'priority' | 'contactId' | 'contactName'>;

export type ReminderChanges = Partial<Omit<Reminder, 'id' | 'calendarId'>>;

/**
 * Every call rejects while reminders permission is not granted. The system alerts at the time of a
 * timed reminder, so the app schedules no notification for it.
 */
export type ReminderService = {
  listCalendars: () => Promise<DeviceCalendar[]>;
  listReminders: () => Promise<Reminder[]>;
  createReminder: (fields: Omit<Reminder, 'id'>) => Promise<Reminder>;
  /** Writes only the fields in `changes`. */
  updateReminder: (id: string, changes: ReminderChanges) => Promise<Reminder>;
  /** The copy has a new id, and keeps the alarms, recurrence rule, location and URL. */
  copyReminder: (id: string, calendarId: string) => Promise<Reminder>;
  deleteReminder: (id: string) => Promise<void>;
};

/** Where the platform stores to-dos, and the permission that guards them. */
export type TodoSource = { permission: PermissionService } & (
  { kind: 'reminders'; reminders: ReminderService } | { kind: 'database' }
);

/** `createTodoService` builds it from a `TodoSource` and the database. */
export type TodoService = {
  /** Returns all to-dos, open and completed, in no defined order. */
  listTodos: () => Promise<Todo[]>;
  createTodo: (fields: TodoFields) => Promise<Todo>;
  /**
   * Writes only the fields in `changes`, and rejects if `id` does not exist. A change of
   * `calendarId` can give the to-do a new id.
   */
  updateTodo: (id: string, changes: Partial<TodoFields>) => Promise<Todo>;
  deleteTodo: (id: string) => Promise<void>;
};
