import { getCalendars } from 'expo-calendar';
import { createAndroidCalendarProvider } from '../../../../../test/androidCalendarProvider';
import { buildHourTiming } from '../../../../../test/builders/series';
import { getTimeZone } from '../../../../../test/timeZone';
import type { Row } from '../../../../lib/android/rows';
import { getStartInstant } from '../../../../lib/calendar/occurrences';
import type { DateRange } from '../../../../lib/dates/calendarDate';
import { createAndroidPlatform } from '../androidPlatform';
import { createCalendarService } from '../createCalendarService';

jest.mock('expo-calendar', () => ({ EntityTypes: { EVENT: 'event' }, getCalendars: jest.fn() }));

const MARCH: DateRange = { start: '2026-03-01', end: '2026-04-01' };

export const MOVE_TO_17 = { timing: buildHourTiming('2026-03-17T09:00Z') };

export function getMarchStart(day: number, hour = 9) {
  return Date.UTC(2026, 2, day, hour);
}

/** Refers to the occurrence on `day` of March of the event that `setUpSeries` inserts. */
export function buildReference(day: number) {
  return { id: '1', calendarId: '1', start: getMarchStart(day) };
}

export function setUpAndroid() {
  const provider = createAndroidCalendarProvider();
  jest.mocked(getCalendars).mockResolvedValue([provider.calendar] as never);
  const service = createCalendarService(createAndroidPlatform(provider.rowsModule, getTimeZone));

  async function listSortedEvents(range = MARCH) {
    const events = await service.listEvents(range);
    return events.sort((first, second) => getStartInstant(first) - getStartInstant(second));
  }

  /** Returns the days of March that have an event with `title`. */
  async function listDays(title = 'Stand-up') {
    const events = (await listSortedEvents()).filter((event) => event.title === title);
    return events.map(({ start }) => new Date(start).getUTCDate());
  }

  const listBatches = () => provider.rowsModule.applyBatch.mock.calls.map(([batch]) => batch);
  return { provider, service, listSortedEvents, listDays, listBatches };
}

/** By default the series is synced and occurs on the Mondays 2, 9, 16 and 23 March 2026. */
export function setUpSeries(columns: Row = {}) {
  const android = setUpAndroid();
  android.provider.insertRow('events', {
    _sync_id: 'sync-1',
    calendar_id: '1',
    title: 'Stand-up',
    allDay: '0',
    eventTimezone: 'Europe/London',
    dtstart: String(getMarchStart(2)),
    duration: 'P3600S',
    rrule: 'FREQ=WEEKLY;COUNT=4;BYDAY=MO',
    ...columns,
  });
  return android;
}
