import type { CalendarEvent, EventDetails, EventTiming } from '../src/lib/calendar/types';
import {
  type CalendarDate,
  type Instant,
  MILLISECONDS_PER_DAY,
} from '../src/lib/dates/calendarDate';
import { toPlainText } from '../src/lib/events/plainText';
import { listOccurrenceStarts } from '../src/lib/series/expandSchedule';
import {
  createSchedule,
  getOccurrenceTiming,
  isRecurringSchedule,
} from '../src/lib/series/schedule';
import type { StoredEvent } from '../src/lib/series/types';
import type { ScenarioEvent } from './fakeCalendar';

/** A single event, the master of a series or an exception. It is immutable and serializable. */
export type FakeEvent = StoredEvent &
  Pick<EventDetails, 'calendarId' | 'title' | 'location' | 'notes' | 'alertOffsets'> & {
    /** Set on an exception: the occurrence that it replaces. */
    original?: { masterId: string; start: Instant };
  };

/** A series is expanded this far past the requested end, so that paging reuses the result. */
const EXPANSION_MARGIN = 366 * MILLISECONDS_PER_DAY;

const expansionCache = new WeakMap<FakeEvent[], { end: Instant; occurrences: CalendarEvent[] }>();

export function parseScenarioEvent(event: ScenarioEvent, timeZone: string): FakeEvent {
  const timing: EventTiming = event.allDay
    ? { allDay: true, start: event.start as CalendarDate, end: event.end as CalendarDate }
    : { allDay: false, start: Date.parse(event.start), end: Date.parse(event.end) };
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title,
    location: event.location ?? null,
    notes: toPlainText(event.notes ?? '') || null,
    alertOffsets: event.alertOffsets ?? [],
    schedule: createSchedule(timing, timeZone, event.recurrenceRule),
  };
}

function createOccurrence(event: FakeEvent, start: Instant): CalendarEvent {
  const { id, calendarId, title, location, notes, schedule, original } = event;
  const isRecurring = isRecurringSchedule(schedule) || original !== undefined;
  return {
    id,
    calendarId,
    title,
    location,
    notes,
    isRecurring,
    ...getOccurrenceTiming(schedule, start),
  };
}

/** Returns the occurrences of `event` that start before `minimumEnd`, and possibly later ones. */
export function expandEvent(event: FakeEvent, minimumEnd: Instant): CalendarEvent[] {
  const { schedule } = event;
  const starts = isRecurringSchedule(schedule)
    ? listOccurrenceStarts(schedule, minimumEnd)
    : [schedule.start];
  return starts.map((start) => createOccurrence(event, start));
}

/** Applies `expandEvent` to all `events`. The result is cached by the identity of `events`. */
export function expandEvents(events: FakeEvent[], minimumEnd: Instant): CalendarEvent[] {
  const cached = expansionCache.get(events);
  if (cached && cached.end >= minimumEnd) return cached.occurrences;

  const end = minimumEnd + EXPANSION_MARGIN;
  const occurrences = events.flatMap((event) => expandEvent(event, end));
  expansionCache.set(events, { end, occurrences });
  return occurrences;
}
