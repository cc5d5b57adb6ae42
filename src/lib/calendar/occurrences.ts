import {
  addCalendarDays,
  type DateRange,
  type Instant,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';
import type { CalendarEvent, EventTiming, OccurrenceReference } from './types';

export function getOccurrenceKey({ id, start }: OccurrenceReference): string {
  return `${id}@${start}`;
}

export function toOccurrenceReference(event: OccurrenceReference): OccurrenceReference {
  return { id: event.id, calendarId: event.calendarId, start: event.start };
}

export function getEventTitle(event: Pick<CalendarEvent, 'title'>): string {
  return event.title || 'No title';
}

/** An all-day event starts at local midnight. */
export function getStartInstant({ start }: Pick<EventTiming, 'start'>): Instant {
  return typeof start === 'number' ? start : toInstant(start);
}

/** Returns the local days that `timing` overlaps. An end at 00:00 does not reach the next day. */
export function getEventDateRange(timing: EventTiming): DateRange {
  if (timing.allDay) return { start: timing.start, end: timing.end };
  const lastDate = toCalendarDate(Math.max(timing.start, timing.end - 1));
  return { start: toCalendarDate(timing.start), end: addCalendarDays(lastDate, 1) };
}

/** Returns the `events` that are on at least one day of `range`. */
export function filterEventsInRange<Event extends EventTiming>(
  events: readonly Event[],
  range: DateRange,
): Event[] {
  const rangeStart = toInstant(range.start);
  const rangeEnd = toInstant(range.end);
  return events.filter((event) =>
    event.allDay
      ? event.start < range.end && event.end > range.start
      : event.start < rangeEnd && (event.end > rangeStart || event.start >= rangeStart),
  );
}
