import type { DeviceCalendar } from '../src/lib/calendar/types';
import type { Reminder, ReminderService } from '../src/services/todos';
import type { FakePermission } from './fakePermission';

export type RemindersScenario = {
  /** Each entry overrides the fields of the default list. */
  reminderLists?: Partial<DeviceCalendar>[];
  reminders?: Reminder[];
  failingReminderMethods?: (keyof ReminderService)[];
};

const DEFAULT_LIST: DeviceCalendar = {
  id: 'reminders',
  title: 'Reminders',
  color: '#1BADF8',
  accountName: 'iCloud',
  isWritable: true,
  isPrimary: false,
  isBirthdayCalendar: false,
  isHiddenBySystem: false,
};

/** An in-memory reminders store. Reloading the preview resets it. */
export function createFakeReminders(
  scenario: RemindersScenario,
  permission: FakePermission,
): ReminderService {
  const remindersById = new Map(scenario.reminders?.map((reminder) => [reminder.id, reminder]));
  let createdCount = 0;

  function assertAvailable(method: keyof ReminderService): void {
    permission.assertGranted();
    if (scenario.failingReminderMethods?.includes(method)) {
      throw new Error(`failingReminderMethods includes "${method}"`);
    }
  }

  function getLists(): DeviceCalendar[] {
    return scenario.reminderLists?.map((list) => ({ ...DEFAULT_LIST, ...list })) ?? [DEFAULT_LIST];
  }

  function assertWritable(calendarId: string): void {
    if (!getLists().some(({ id, isWritable }) => id === calendarId && isWritable)) {
      throw new Error(`No writable reminder list has id "${calendarId}"`);
    }
  }

  function getReminder(id: string): Reminder {
    const reminder = remindersById.get(id);
    if (!reminder) throw new Error(`No reminder has id "${id}"`);
    return reminder;
  }

  function saveReminder(reminder: Reminder): Reminder {
    assertWritable(reminder.calendarId);
    remindersById.set(reminder.id, reminder);
    return reminder;
  }

  function insertReminder(fields: Omit<Reminder, 'id'>): Reminder {
    createdCount += 1;
    return saveReminder({ ...fields, id: `created-reminder-${createdCount}` });
  }

  return {
    listCalendars: async () => {
      assertAvailable('listCalendars');
      return getLists();
    },
    listReminders: async () => {
      assertAvailable('listReminders');
      return [...remindersById.values()];
    },
    createReminder: async (fields) => {
      assertAvailable('createReminder');
      return insertReminder(fields);
    },
    updateReminder: async (id, changes) => {
      assertAvailable('updateReminder');
      return saveReminder({ ...getReminder(id), ...changes });
    },
    copyReminder: async (id, calendarId) => {
      assertAvailable('copyReminder');
      return insertReminder({ ...getReminder(id), calendarId });
    },
    deleteReminder: async (id) => {
      assertAvailable('deleteReminder');
      assertWritable(getReminder(id).calendarId);
      remindersById.delete(id);
    },
  };
}
