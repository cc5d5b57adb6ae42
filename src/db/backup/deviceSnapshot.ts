import type { DeviceCalendar } from '../../lib/calendar/types';
import { allowsAccess } from '../../lib/permissions';
import type { Services } from '../../services/services';
import type { Reminder } from '../../services/todos';

/** The device records whose ids the app stores. A list is empty without its permission. */
type DeviceSnapshot = {
  eventCalendars: DeviceCalendar[];
  reminderLists: DeviceCalendar[];
  reminders: Reminder[];
};

export const EMPTY_SNAPSHOT: DeviceSnapshot = {
  eventCalendars: [],
  reminderLists: [],
  reminders: [],
};

/** It never prompts for a permission. */
export async function readDeviceSnapshot({
  calendar,
  todoSource,
}: Services): Promise<DeviceSnapshot> {
  const canReadCalendars = allowsAccess(await calendar.getPermission());
  const canReadReminders =
    todoSource.kind === 'reminders' && allowsAccess(await todoSource.permission.getPermission());
  return {
    eventCalendars: canReadCalendars ? await calendar.listCalendars() : [],
    reminderLists: canReadReminders ? await todoSource.reminders.listCalendars() : [],
    reminders: canReadReminders ? await todoSource.reminders.listReminders() : [],
  };
}
