import { type CalendarIdMaps, mapCalendarIds, relinkTodos } from '../../lib/backup/calendarLinks';
import type { Backup } from '../../lib/backup/format';
import { relinkReminderExtras } from '../../lib/backup/reminderLinks';
import type { Services } from '../../services/services';
import type { Reminder } from '../../services/todos';
import type { Database, Orm } from '../database';
import { getExtrasByReminderId, saveExtras } from '../todoExtras';
import { listTodos } from '../todos';
import { readDeviceSnapshot } from './deviceSnapshot';
import { replaceAllRecords } from './records';

/** A restore deletes no reminder, so it deletes no reminder's extras either. */
async function mergeReminderExtras(orm: Orm, backup: Backup, reminders: Reminder[]): Promise<void> {
  const currentExtrasIds = (await getExtrasByReminderId(orm)).keys();
  const restoredExtras = relinkReminderExtras(backup.reminderExtras, reminders, currentExtrasIds);
  for (const { reminderId, priority, contactId, contactName } of restoredExtras) {
    await saveExtras(orm, reminderId, { priority, contactId, contactName });
  }
}

/**
 * Replaces the stored records with those of `backup` in one transaction, and returns this phone's
 * ids of the backup's calendars. Where to-dos are device reminders, `transferTodos` restores them.
 */
export async function restoreRecords(
  database: Database,
  services: Services,
  backup: Backup,
): Promise<CalendarIdMaps> {
  const { records, calendars } = backup;
  const usesReminders = services.todoSource.kind === 'reminders';
  const device = await readDeviceSnapshot(services);
  const idMaps = {
    events: mapCalendarIds(calendars, device.eventCalendars),
    todos: mapCalendarIds(calendars, usesReminders ? device.reminderLists : device.eventCalendars),
  };

  await database.runTransaction(async (transaction) => {
    const todos =
      records.todos && !usesReminders
        ? relinkTodos(records.todos, await listTodos(transaction), idMaps.todos)
        : null;
    await replaceAllRecords(transaction, { ...records, todos });
    if (usesReminders) await mergeReminderExtras(transaction, backup, device.reminders);
  });
  return idMaps;
}
