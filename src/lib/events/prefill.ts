// Initial values of the records that can be created from an event.
import type { CalendarEvent, EventDetails, EventDraft } from '../calendar/types';
import { getMinuteOfDay, type Instant, toInstant } from '../dates/calendarDate';
import { trimToNull } from '../text';
import type { TodoDraft } from '../todos/types';
import type { Trip } from '../vehicles/types';
import { isUrl } from './links';
import { getFirstDate, toEventTiming } from './timing';

export function toEventDraft(event: EventDetails): EventDraft {
  return {
    calendarId: event.calendarId,
    title: event.title,
    timing: toEventTiming(event),
    location: event.location,
    notes: event.notes,
    recurrenceRule: event.recurrenceRule,
    alertOffset: event.alertOffsets[0] ?? null,
  };
}

/** The trip to an all-day event takes the wall-clock time of `now`. A URL is no destination. */
export function toTripValues(
  event: CalendarEvent,
  now: Instant,
): Pick<Trip, 'date' | 'toPlace' | 'notes'> {
  const location = trimToNull(event.location);
  return {
    date: event.allDay ? toInstant(event.start, getMinuteOfDay(now)) : event.start,
    // iOS separates a place's name from its address with a line break.
    toPlace: location && !isUrl(location) ? location.replaceAll('\n', ', ') : '',
    notes: trimToNull(event.title),
  };
}

export function toTodoValues(event: CalendarEvent): Pick<TodoDraft, 'title' | 'due'> {
  return { title: event.title, due: getFirstDate(event) };
}
