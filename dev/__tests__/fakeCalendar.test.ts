import type { DateRange } from '../../src/lib/dates/calendarDate';
import { buildTimedEvent } from '../../test/builders/events';
import { createMemoryStorage } from '../../test/memoryStorage';
import { getTimeZone } from '../../test/timeZone';
import { createFakeCalendar } from '../fakeCalendar';
import type { DevScenario, FakeContext } from '../scenario';

const MARCH: DateRange = { start: '2026-03-01', end: '2026-04-01' };

function createCalendar(scenario: DevScenario = {}, storage = createMemoryStorage()) {
  const events = [
    buildTimedEvent('Stand-up', '2026-03-02T09:00', { recurrenceRule: 'FREQ=WEEKLY' }),
  ];
  const context = { scenario: { events, ...scenario }, storage, clock: { getTimeZone } };
  const calendar = createFakeCalendar(context as FakeContext);
  async function listDays() {
    const occurrences = await calendar.listEvents(MARCH);
    return occurrences
      .map(({ start }) => new Date(start).getDate())
      .sort((first, second) => first - second);
  }
  return { ...calendar, listDays };
}

const THIRD_OCCURRENCE = {
  id: 'Stand-up',
  calendarId: 'work',
  start: Date.parse('2026-03-16T09:00'),
};
const NEXT_DAY_TIMING = {
  allDay: false,
  start: Date.parse('2026-03-17T09:00'),
  end: Date.parse('2026-03-17T10:00'),
} as const;

it('keeps the wall-clock time of a series across daylight saving', async () => {
  const occurrences = await createCalendar().listEvents(MARCH);

  expect(occurrences.map(({ start }) => new Date(start).getHours())).toEqual([9, 9, 9, 9, 9]);
});

it('moves one occurrence', async () => {
  const calendar = createCalendar();

  await calendar.updateEvent(THIRD_OCCURRENCE, { timing: NEXT_DAY_TIMING }, 'this');

  expect(await calendar.listDays()).toEqual([2, 9, 17, 23, 30]);
});

it('moves all future occurrences', async () => {
  const calendar = createCalendar();

  await calendar.updateEvent(THIRD_OCCURRENCE, { timing: NEXT_DAY_TIMING }, 'future');

  expect(await calendar.listDays()).toEqual([2, 9, 17, 24, 31]);
});

it.each([
  ['this', [2, 9, 23, 30]],
  ['future', [2, 9]],
] as const)('deletes a moved occurrence with scope %s', async (scope, expectedDays) => {
  const calendar = createCalendar();
  const moved = await calendar.updateEvent(THIRD_OCCURRENCE, { timing: NEXT_DAY_TIMING }, 'this');

  await calendar.deleteEvent(moved, scope);

  expect(await calendar.listDays()).toEqual(expectedDays);
});

it('returns the details of a created event', async () => {
  const calendar = createCalendar();
  const fields = {
    calendarId: 'work',
    title: 'Review',
    location: null,
    notes: null,
    recurrenceRule: 'FREQ=DAILY',
  };

  const reference = await calendar.createEvent({
    ...fields,
    timing: NEXT_DAY_TIMING,
    alertOffset: 5,
  });

  expect(await calendar.getEventDetails(reference)).toMatchObject({ ...fields, alertOffsets: [5] });
});

it('keeps writes across a restart', async () => {
  const storage = createMemoryStorage();

  await createCalendar({}, storage).deleteEvent(THIRD_OCCURRENCE, 'this');

  expect(await createCalendar({}, storage).listDays()).toEqual([2, 9, 23, 30]);
});

it('rejects writes while isEventWriteFailing is set', async () => {
  const calendar = createCalendar({ isEventWriteFailing: true });

  await expect(calendar.deleteEvent(THIRD_OCCURRENCE, 'this')).rejects.toThrow(
    'isEventWriteFailing',
  );
});
