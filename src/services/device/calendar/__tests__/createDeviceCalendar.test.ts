import { getCalendars, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';
import { buildDraft } from '../../../../../test/builders/series';
import { createDeviceCalendar } from '../createDeviceCalendar';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: () => ({ id: 'default' }),
  requestCalendarPermissions: jest.fn(),
}));

const WEEK = { start: '2026-06-08', end: '2026-06-15' } as const;

function createService(calendar: object) {
  jest.mocked(getCalendars).mockResolvedValue([{ id: '1', ...calendar }] as never);
  return createDeviceCalendar();
}

it('can change the calendar of an event only on iOS', () => {
  expect(createDeviceCalendar().canChangeEventCalendar).toBe(Platform.OS === 'ios');
});

it('reports a refused prompt as denied', async () => {
  jest
    .mocked(requestCalendarPermissions)
    .mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true } as never);

  expect(await createDeviceCalendar().requestPermission()).toBe('denied');
});

it('asks only for event calendars, which needs no reminders permission', async () => {
  await createService({}).listCalendars();

  expect(getCalendars).toHaveBeenLastCalledWith('event');
});

it.each([
  [
    'the iOS birthday calendar',
    { type: 'birthdays', allowsModifications: false, source: { type: 'birthdays', name: 'Other' } },
    { isBirthdayCalendar: true, isWritable: false, isHiddenBySystem: false, accountName: 'Other' },
  ],
  [
    'the Google birthday calendar',
    { ownerAccount: 'addressbook#contacts@group.v.calendar.google.com' },
    { isBirthdayCalendar: true },
  ],
  [
    'a hidden primary Android calendar',
    { isVisible: false, isPrimary: true, source: { type: 'com.google', name: 'maya@example.com' } },
    { isHiddenBySystem: true, isPrimary: true, accountName: 'maya@example.com' },
  ],
  [
    'a local iOS calendar',
    { source: { type: 'local', name: 'Default' } },
    { accountName: 'On this phone' },
  ],
  [
    'null fields',
    { title: null, name: null, color: null, source: null },
    { title: 'Calendar', color: '#8E8E93' },
  ],
])('converts %s', async (_, calendar, expected) => {
  expect(await createService(calendar).listCalendars()).toMatchObject([expected]);
});

it('never runs two native queries at once', async () => {
  const steps: string[] = [];
  const service = createService({
    listEvents: async () => {
      steps.push('start');
      await Promise.resolve();
      steps.push('end');
      return [];
    },
  });

  await Promise.all([service.listEvents(WEEK), service.listEvents(WEEK)]);

  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

it('splits a range of several years without repeating an event', async () => {
  const event = {
    id: 'a',
    startDate: '2021-01-01T00:00:00.000Z',
    endDate: '2026-01-01T00:00:00.000Z',
  };
  const listEvents = jest.fn(async () => [event]);

  const events = await createService({ listEvents }).listEvents({
    start: '2021-01-01',
    end: '2026-01-01',
  });

  expect(listEvents).toHaveBeenCalledTimes(5);
  expect(events).toHaveLength(1);
});

it('finds no details in a calendar that was removed', async () => {
  expect(
    await createService({}).getEventDetails({ id: 'a', calendarId: 'removed', start: 0 }),
  ).toBeNull();
});

it('refuses to write to a read-only calendar', async () => {
  await expect(
    createService({ allowsModifications: false }).createEvent(buildDraft()),
  ).rejects.toThrow('writable calendar');
});

it('refuses to delete an occurrence that no longer exists', async () => {
  const service = createService({ allowsModifications: true, listEvents: async () => [] });

  await expect(
    service.deleteEvent({ id: 'a', calendarId: '1', start: 0 }, 'future'),
  ).rejects.toThrow('does not exist');
});
