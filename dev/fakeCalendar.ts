import ICAL from 'ical.js';
import { filterEventsInRange } from '../src/lib/calendar/occurrences';
import type { DeviceCalendar, EventDetails, EventTiming } from '../src/lib/calendar/types';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  toCalendarDate,
  toInstant,
  toLocalDate,
} from '../src/lib/dates/calendarDate';
import { getDayRange } from '../src/lib/dates/ranges';
import type { CalendarService } from '../src/services/calendar';
import { createFakePermission, type FakePermission } from './fakePermission';
import { SAMPLE_CALENDARS } from './sampleData/calendar';
import type { FakeContext } from './scenario';

export type ScenarioCalendar = Pick<DeviceCalendar, 'id' | 'title' | 'color' | 'isWritable'> &
  Partial<DeviceCalendar>;

export type ScenarioEvent = {
  id: string;
  calendarId: string;
  title: string;
  /** An ISO instant, or `YYYY-MM-DD` if `allDay` is set. */
  start: string;
  /** Exclusive. */
  end: string;
  allDay: boolean;
  location?: string;
  notes?: string;
  /** An RFC 5545 RRULE value. */
  recurrenceRule?: string;
  alertOffsets?: number[];
};

export type CalendarScenario = {
  calendars?: ScenarioCalendar[];
  events?: ScenarioEvent[];
  /** Makes `listEvents` reject or never settle. */
  eventReadMode?: 'failing' | 'pending';
};

function expandEvent(event: ScenarioEvent, range: DateRange): EventDetails[] {
  const firstStart = event.allDay
    ? toLocalDate(event.start as CalendarDate)
    : new Date(event.start);
  const starts = event.recurrenceRule ? [] : [firstStart];
  if (event.recurrenceRule) {
    const iterator = ICAL.Recur.fromString(event.recurrenceRule).iterator(
      ICAL.Time.fromJSDate(firstStart, false),
    );
    for (
      let time = iterator.next();
      time && time.toJSDate().getTime() < toInstant(range.end);
      time = iterator.next()
    ) {
      starts.push(time.toJSDate());
    }
  }
  return starts.map((start) => {
    const timing: EventTiming = event.allDay
      ? {
          allDay: true,
          start: toCalendarDate(start),
          end: addCalendarDays(
            toCalendarDate(start),
            countDaysBetween(event.start as CalendarDate, event.end as CalendarDate),
          ),
        }
      : {
          allDay: false,
          start: start.getTime(),
          end: start.getTime() + Date.parse(event.end) - firstStart.getTime(),
        };
    return {
      ...timing,
      id: event.id,
      calendarId: event.calendarId,
      title: event.title,
      location: event.location ?? null,
      notes: event.notes ?? null,
      isRecurring: event.recurrenceRule !== undefined,
      recurrenceRule: event.recurrenceRule ?? null,
      alertOffsets: event.alertOffsets ?? [],
    };
  });
}

export function createFakeCalendar({ scenario }: FakeContext): CalendarService & FakePermission {
  const permission = createFakePermission('calendar', scenario);
  const listOccurrences = (range: DateRange): EventDetails[] => {
    permission.assertGranted();
    return filterEventsInRange(
      (scenario.events ?? []).flatMap((event) => expandEvent(event, range)),
      range,
    );
  };
  const rejectWrite = () => Promise.reject(new Error('SCAFFOLD'));

  return {
    ...permission,
    canChangeEventCalendar: true,
    listCalendars: async () => {
      permission.assertGranted();
      return (scenario.calendars ?? SAMPLE_CALENDARS).map((calendar, index) => ({
        accountName: 'On this phone',
        isPrimary: index === 0,
        isBirthdayCalendar: false,
        isHiddenBySystem: false,
        ...calendar,
      }));
    },
    listEvents: async (range) => {
      if (scenario.eventReadMode === 'failing') throw new Error('eventReadMode is "failing"');
      if (scenario.eventReadMode === 'pending') await new Promise(() => undefined);
      return listOccurrences(range);
    },
    getEventDetails: async ({ id, start }) =>
      listOccurrences(getDayRange(typeof start === 'number' ? toCalendarDate(start) : start)).find(
        (event) => event.id === id && event.start === start,
      ) ?? null,
    createEvent: rejectWrite,
    updateEvent: rejectWrite,
    deleteEvent: rejectWrite,
  };
}
