import { getCalendars } from 'expo-calendar';
import { buildHourTiming } from '../../../../../test/builders/series';
import { getTimeZone } from '../../../../../test/timeZone';
import { createCalendarService } from '../createCalendarService';
import { createIosPlatform } from '../iosPlatform';

export const MARCH_16 = { id: 'event', calendarId: '1', start: Date.parse('2026-03-16T09:00Z') };
export const MOVE_TO_17 = { timing: buildHourTiming('2026-03-17T09:00Z') };
export const MARCH_17_FIELDS = {
  allDay: false,
  startDate: '2026-03-17T09:00:00.000Z',
  endDate: '2026-03-17T10:00:00.000Z',
};

/** Monday is 2 in a rule that is read, and 1 in a rule that is written. */
export function buildWeeklyRule(weekdayNumbers: number[], end = {}) {
  const daysOfTheWeek = weekdayNumbers.map((dayOfTheWeek) => ({ dayOfTheWeek, weekNumber: 0 }));
  return { frequency: 'weekly', interval: 1, daysOfTheWeek, ...end };
}

/** By default the event is the occurrence on 16 March 2026 of a series on Mondays. */
export function setUpIos(fields = {}, futureFields = {}) {
  const futureEvents = { id: 'split', update: jest.fn(), delete: jest.fn(), ...futureFields };
  const event = {
    id: 'event',
    calendarId: '1',
    title: 'Stand-up',
    location: null,
    notes: null,
    alarms: null,
    status: 'none',
    allDay: false,
    startDate: '2026-03-16T09:00:00.000Z',
    endDate: '2026-03-16T10:00:00.000Z',
    recurrenceRule: buildWeeklyRule([2], { endDate: null, occurrence: null }),
    update: jest.fn(),
    delete: jest.fn(),
    getOccurrenceSync: jest.fn(() => futureEvents),
    ...fields,
  };
  const createEvent = jest.fn(async (_fields: object) => ({ id: 'created' }));
  jest.mocked(getCalendars).mockResolvedValue([
    { id: '1', allowsModifications: true, listEvents: async () => [event], createEvent },
    { id: '2', allowsModifications: true, listEvents: async () => [] },
  ] as never);
  return {
    service: createCalendarService(createIosPlatform(getTimeZone)),
    event,
    futureEvents,
    createEvent,
  };
}
