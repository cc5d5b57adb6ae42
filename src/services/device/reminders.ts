import {
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarReminder,
  getCalendars,
  getRemindersPermissions,
  requestRemindersPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { PermissionService } from '../system';
import type { Reminder, ReminderChanges, ReminderService, TodoSource } from '../todos';
import { toDeviceCalendar } from './calendar/calendarMapper';
import { enqueueCalendarTask } from './calendar/calendarQueue';
import { toPermissionStatus } from './permissions';
import { toCopyDetails, toNativeDetails, toReminder } from './reminderMapper';

async function listReminders(): Promise<Reminder[]> {
  const remindersByList: Reminder[][] = [];
  for (const list of await getCalendars(EntityTypes.REMINDER)) {
    // Without a status argument, the result includes undated and completed reminders.
    remindersByList.push((await list.listReminders()).map(toReminder));
  }
  return remindersByList.flat();
}

async function createReminder({ calendarId, ...fields }: Omit<Reminder, 'id'>): Promise<Reminder> {
  const list = await ExpoCalendar.get(calendarId);
  return toReminder(await list.createReminder(toNativeDetails(fields)));
}

async function updateReminder(id: string, changes: ReminderChanges): Promise<Reminder> {
  const reminder = await ExpoCalendarReminder.get(id);
  if (Object.keys(changes).length > 0) await reminder.update(toNativeDetails(changes, reminder));
  return toReminder(reminder);
}

async function copyReminder(id: string, calendarId: string): Promise<Reminder> {
  const details = toCopyDetails(await ExpoCalendarReminder.get(id));
  const list = await ExpoCalendar.get(calendarId);
  return toReminder(await list.createReminder(details));
}

async function deleteReminder(id: string): Promise<void> {
  const reminder = await ExpoCalendarReminder.get(id);
  await reminder.delete();
}

const reminders: ReminderService = {
  listCalendars: () =>
    enqueueCalendarTask(async () =>
      (await getCalendars(EntityTypes.REMINDER)).map(toDeviceCalendar),
    ),
  listReminders: () => enqueueCalendarTask(listReminders),
  createReminder: (fields) => enqueueCalendarTask(() => createReminder(fields)),
  updateReminder: (id, changes) => enqueueCalendarTask(() => updateReminder(id, changes)),
  copyReminder: (id, calendarId) => enqueueCalendarTask(() => copyReminder(id, calendarId)),
  deleteReminder: (id) => enqueueCalendarTask(() => deleteReminder(id)),
};

const remindersPermission: PermissionService = {
  getPermission: async () => toPermissionStatus(await getRemindersPermissions()),
  requestPermission: async () => toPermissionStatus(await requestRemindersPermissions()),
};

const databasePermission: PermissionService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};

/** Android has no reminders store, so to-dos are kept in SQLite there. */
export function createDeviceTodoSource(): TodoSource {
  return Platform.OS === 'ios'
    ? { kind: 'reminders', permission: remindersPermission, reminders }
    : { kind: 'database', permission: databasePermission };
}
