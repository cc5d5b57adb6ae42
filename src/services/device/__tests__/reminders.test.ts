import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { setTimeZone, TIME_ZONES } from '../../../../test/timeZone';
import { createDeviceTodoSource } from '../reminders';

jest.mock('expo-calendar', () => ({
  EntityTypes: { REMINDER: 'reminder' },
  ExpoCalendar: { get: jest.fn() },
  ExpoCalendarReminder: { get: jest.fn() },
  getCalendars: jest.fn(),
  getRemindersPermissions: jest.fn(),
}));

const DUE_TIME = '2026-06-12T15:00:00.000Z';
const LATER_TIME = '2026-06-13T08:00:00.000Z';

/** Installs one list with one reminder, in the shapes that the iOS module returns. */
function installReminder(fields = {}) {
  const reminder = {
    id: 'reminder',
    calendarId: 'work',
    title: 'Send quote',
    notes: null,
    dueDate: null,
    allDay: false,
    alarms: null,
    recurrenceRule: null,
    completed: false,
    completionDate: null,
    update: jest.fn(),
    delete: jest.fn(),
    ...fields,
  };
  const list = {
    id: 'work',
    title: 'Work',
    allowsModifications: true,
    listReminders: async () => [reminder],
    createReminder: jest.fn(async (_details) => reminder),
  };
  jest
    .mocked(Calendar.getCalendars)
    .mockImplementation(async (entityType) => (entityType === 'reminder' ? [list] : []));
  jest.mocked(Calendar.ExpoCalendar.get).mockResolvedValue(list);
  jest.mocked(Calendar.ExpoCalendarReminder.get).mockResolvedValue(reminder);
  return { reminder, list, service: createDeviceTodoSource().reminders };
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('selects the database', () => {
    expect(createDeviceTodoSource().kind).toBe('database');
  });

  it('needs no permission', async () => {
    expect(await createDeviceTodoSource().permission.getPermission()).toBe('granted');
  });
});

describe('reading', () => {
  it('reports the reminders permission', async () => {
    jest.mocked(Calendar.getRemindersPermissions).mockResolvedValue({ status: 'denied' });

    expect(await createDeviceTodoSource().permission.getPermission()).toBe('denied');
  });

  it('returns the reminder lists as calendars', async () => {
    const { service } = installReminder();

    expect(await service.listCalendars()).toMatchObject([{ id: 'work', isWritable: true }]);
  });

  it('substitutes a missing title', async () => {
    const { service } = installReminder({ title: null });

    expect(await service.listReminders()).toMatchObject([{ title: 'Untitled' }]);
  });

  it('reads a due time as an instant', async () => {
    const { service } = installReminder({ dueDate: DUE_TIME });

    expect(await service.listReminders()).toMatchObject([{ due: Date.parse(DUE_TIME) }]);
  });

  it('reads midnight as a due time if an alarm is set for it', async () => {
    const dueDate = new Date('2026-06-12T00:00').toISOString();
    const { service } = installReminder({ dueDate, alarms: [{ absoluteDate: dueDate }] });

    expect(await service.listReminders()).toMatchObject([{ due: Date.parse(dueDate) }]);
  });
});

describe.each(['America/New_York', ...TIME_ZONES])('a date-only due value in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('is read from local midnight', async () => {
    const { service } = installReminder({ dueDate: new Date('2026-06-12T00:00').toISOString() });

    expect(await service.listReminders()).toMatchObject([{ due: '2026-06-12' }]);
  });

  it('is written as all-day at local midnight, without an alarm', async () => {
    const { service, reminder } = installReminder();

    await service.updateReminder('reminder', { due: '2026-06-12' });

    const dueDate = new Date('2026-06-12T00:00').toISOString();
    const expectedDetails = { startDate: dueDate, dueDate, allDay: true, alarms: [] };
    expect(reminder.update).toHaveBeenCalledWith(expectedDetails);
  });
});

describe('writing', () => {
  it('gives a new timed reminder exactly one alarm', async () => {
    const { service, list } = installReminder();

    await service.createReminder({ calendarId: 'work', title: 'Call', due: Date.parse(DUE_TIME) });

    expect(list.createReminder.mock.lastCall[0].alarms).toEqual([{ absoluteDate: DUE_TIME }]);
  });

  it.each([
    [{ title: 'Send invoice' }, { title: 'Send invoice' }],
    [{ notes: null }, { notes: null }],
    [{ due: null }, { startDate: null, dueDate: null, recurrenceRule: null, alarms: [] }],
    [{ completed: true, completedAt: Date.parse(DUE_TIME) }, { completionDate: DUE_TIME }],
    [{ completed: false, completedAt: null }, { completed: false }],
  ])('sends the changes %j as %j', async (changes, expectedDetails) => {
    const { service, reminder } = installReminder({
      dueDate: DUE_TIME,
      alarms: [{ relativeOffset: 0 }],
    });

    await service.updateReminder('reminder', changes);

    expect(reminder.update).toHaveBeenCalledWith(expectedDetails);
  });

  it('moves the due alarm with the due time and keeps other alarms', async () => {
    const { service, reminder } = installReminder({
      dueDate: DUE_TIME,
      alarms: [{ absoluteDate: DUE_TIME, relativeOffset: 0 }, { relativeOffset: -60 }],
    });

    await service.updateReminder('reminder', { due: Date.parse(LATER_TIME) });

    const expectedAlarms = [{ absoluteDate: LATER_TIME }, { relativeOffset: -60 }];
    expect(reminder.update.mock.lastCall[0].alarms).toEqual(expectedAlarms);
  });

  it('keeps the coordinates of a location alarm when the due date changes', async () => {
    const coord = { latitude: 52.52, longitude: 13.405 };
    const { service, reminder } = installReminder({
      alarms: [{ structuredLocation: { title: 'Home', proximity: 'enter', coord } }],
    });

    await service.updateReminder('reminder', { due: '2026-06-12' });

    expect(reminder.update.mock.lastCall[0].alarms[0].structuredLocation.coords).toEqual(coord);
  });

  it('converts the weekdays of a copied rule from Sunday = 1 to Monday = 1', async () => {
    const daysOfTheWeek = [1, 2].map((dayOfTheWeek) => ({ dayOfTheWeek, weekNumber: 0 }));
    const { service, list } = installReminder({
      dueDate: DUE_TIME,
      recurrenceRule: { frequency: 'weekly', interval: 1, daysOfTheWeek },
    });

    await service.copyReminder('reminder', 'home');

    expect(list.createReminder.mock.lastCall[0].recurrenceRule).toMatchObject({
      daysOfTheWeek: [{ dayOfTheWeek: 7 }, { dayOfTheWeek: 1 }],
    });
  });

  it('copies the fields that the editor does not show', async () => {
    const fields = {
      url: 'https://example.com',
      location: 'Yard',
      alarms: [{ relativeOffset: -60 }],
    };
    const { service, list } = installReminder(fields);

    await service.copyReminder('reminder', 'home');

    expect(list.createReminder).toHaveBeenCalledWith(expect.objectContaining(fields));
  });

  it('deletes the native reminder', async () => {
    const { service, reminder } = installReminder();

    await service.deleteReminder('reminder');

    expect(reminder.delete).toHaveBeenCalledTimes(1);
  });
});
