import { createTaskQueue } from '../lib/taskQueue';
import type { Todo, TodoFields } from '../lib/todos/types';
import type { ReminderService, TodoService } from '../services/todos';
import type { Orm } from './database';
import {
  DEFAULT_EXTRAS,
  deleteExtras,
  getExtras,
  getExtrasByReminderId,
  saveExtras,
} from './todoExtras';

// The two stores share no transaction, so this queue keeps a read from seeing half of a write.
const enqueueTask = createTaskQueue();

/**
 * Stores to-dos as device reminders, with their priority and contact in SQLite. Extras without a
 * reminder are never purged, because a reminder can be absent while its account synchronizes.
 */
export function createReminderTodoService(reminders: ReminderService, orm: Orm): TodoService {
  async function listTodos(): Promise<Todo[]> {
    const extrasByReminderId = await getExtrasByReminderId(orm);
    return (await reminders.listReminders()).map((reminder) => ({
      ...reminder,
      ...(extrasByReminderId.get(reminder.id) ?? DEFAULT_EXTRAS),
    }));
  }

  async function deleteTodo(id: string): Promise<void> {
    await reminders.deleteReminder(id);
    // The to-do is deleted at this point; a remaining extras row has no effect.
    await deleteExtras(orm, id).catch(console.warn);
  }

  async function createTodo(fields: TodoFields): Promise<Todo> {
    const { priority, contactId, contactName, ...reminderFields } = fields;
    const extras = { priority, contactId, contactName };
    const reminder = await reminders.createReminder(reminderFields);
    try {
      await saveExtras(orm, reminder.id, extras);
      return { ...reminder, ...extras };
    } catch (error) {
      // Without this rollback, a retry would create a duplicate.
      await deleteTodo(reminder.id);
      throw error;
    }
  }

  async function updateTodo(id: string, changes: Partial<TodoFields>): Promise<Todo> {
    const fields = { ...(await getExtras(orm, id)), ...changes };
    const { calendarId, priority, contactId, contactName, ...reminderChanges } = fields;
    const extras = { priority, contactId, contactName };

    async function writeChanges(reminderId: string): Promise<Todo> {
      const reminder = await reminders.updateReminder(reminderId, reminderChanges);
      await saveExtras(orm, reminderId, extras);
      return { ...reminder, ...extras };
    }

    if (calendarId === undefined) return writeChanges(id);

    // A reminder cannot change its list. The original is deleted last, so a failure loses nothing.
    const copy = await reminders.copyReminder(id, calendarId);
    try {
      const movedTodo = await writeChanges(copy.id);
      await deleteTodo(id);
      return movedTodo;
    } catch (error) {
      await deleteTodo(copy.id);
      throw error;
    }
  }

  return {
    listTodos: () => enqueueTask(listTodos),
    createTodo: (fields) => enqueueTask(() => createTodo(fields)),
    updateTodo: (id, changes) => enqueueTask(() => updateTodo(id, changes)),
    deleteTodo: (id) => enqueueTask(() => deleteTodo(id)),
  };
}
