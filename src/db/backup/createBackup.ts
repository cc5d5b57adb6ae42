import { listReferencedCalendars } from '../../lib/backup/calendarLinks';
import type { Backup, BackupPreferences } from '../../lib/backup/format';
import type { ReminderExtras } from '../../lib/backup/records';
import type { Services } from '../../services/services';
import type { Reminder } from '../../services/todos';
import type { Database, Orm } from '../database';
import { getExtrasByReminderId } from '../todoExtras';
import { EMPTY_SNAPSHOT, readDeviceSnapshot } from './deviceSnapshot';
import { readAllRecords } from './records';

async function listReminderExtras(orm: Orm, reminders: Reminder[]): Promise<ReminderExtras[]> {
  const contentById = new Map(
    reminders.map(({ id, title, due, notes, completed }) => [id, { title, due, notes, completed }]),
  );
  return [...(await getExtrasByReminderId(orm))].map(([reminderId, extras]) => ({
    reminderId,
    ...extras,
    content: contentById.get(reminderId) ?? null,
  }));
}

/** Reads every record, whether or not its add-on is owned. */
export async function createBackup(
  database: Database,
  services: Services,
  preferences: BackupPreferences,
): Promise<Backup> {
  // The snapshot only helps to relink ids, so its failure must not prevent a backup of the records.
  const device = await readDeviceSnapshot(services).catch(() => EMPTY_SNAPSHOT);
  return database.runTransaction(async (transaction) => {
    const records = await readAllRecords(transaction, services.todoSource.kind);
    return {
      createdAt: services.clock.getNow(),
      ...preferences,
      calendars: listReferencedCalendars(
        [...device.eventCalendars, ...device.reminderLists],
        preferences.calendarPreferences,
        records.todos ?? [],
      ),
      reminderExtras: await listReminderExtras(transaction, device.reminders),
      records,
    };
  });
}
