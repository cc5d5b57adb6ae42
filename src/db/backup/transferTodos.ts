import type { Backup } from '../../lib/backup/format';
import { findReminderList, getContentKey } from '../../lib/backup/reminderLinks';
import { groupBy } from '../../lib/collections';
import type { Todo } from '../../lib/todos/types';
import type { Reminder, ReminderService } from '../../services/todos';
import type { Database } from '../database';
import { saveExtras } from '../todoExtras';
import { insertTransfer, listTransfers } from '../todoTransfers';

function saveTransfer(database: Database, todo: Todo, reminderId: string): Promise<void> {
  const { id: todoId, priority, contactId, contactName } = todo;
  return database.runTransaction(async (transaction) => {
    await saveExtras(transaction, reminderId, { priority, contactId, contactName });
    await insertTransfer(transaction, { todoId, reminderId });
  });
}

/**
 * Creates a device reminder for each to-do of `backup` that has never had one. It is idempotent, so
 * a call after a rejection continues where that one stopped.
 */
export async function transferTodos(
  database: Database,
  reminderService: ReminderService,
  backup: Backup,
  defaultListId: string | null,
): Promise<void> {
  const lists = await reminderService.listCalendars();
  const transfers = await listTransfers(database.orm);
  const transferredTodoIds = new Set(transfers.map(({ todoId }) => todoId));
  const claimedReminderIds = new Set(transfers.map(({ reminderId }) => reminderId));
  // An interruption or a reinstall leaves reminders without a transfer row. They match by content.
  const unclaimedRemindersByKey = groupBy(
    (await reminderService.listReminders()).filter(({ id }) => !claimedReminderIds.has(id)),
    getContentKey,
  );

  function createReminder(todo: Todo): Promise<Reminder> {
    const { title, due, notes, completed, completedAt } = todo;
    const calendar = backup.calendars.find(({ id }) => id === todo.calendarId);
    const calendarId = findReminderList(lists, calendar?.title, defaultListId)?.id;
    if (!calendarId) throw new Error(`No writable reminder list exists for to-do "${todo.id}"`);
    return reminderService.createReminder({
      calendarId,
      title,
      due,
      notes,
      completed,
      completedAt,
    });
  }

  for (const todo of backup.records.todos ?? []) {
    if (transferredTodoIds.has(todo.id)) continue;
    const existingReminder = unclaimedRemindersByKey.get(getContentKey(todo))?.shift();
    const reminder = existingReminder ?? (await createReminder(todo));
    await saveTransfer(database, todo, reminder.id);
  }
}
