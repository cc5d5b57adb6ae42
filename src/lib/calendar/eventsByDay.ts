import { type CalendarDate, type DateRange, listDates, toInstant } from '../dates/calendarDate';
import type { EventTiming } from './types';

function compareByStart(first: EventTiming, second: EventTiming): number {
  if (first.start === second.start) return 0;
  return first.start < second.start ? -1 : 1;
}

/**
 * Appends each event, in order of start, to the days that it overlaps. The bounds of `days` have
 * the same type as those of `events`: dates for all-day events, instants for timed ones.
 */
function appendToDays<Event extends EventTiming>(
  events: Event[],
  days: { start: Event['start']; end: Event['start']; events: Event[] }[],
): void {
  const sortedEvents = events.sort(compareByStart);
  let nextIndex = 0;
  let continuingEvents: Event[] = [];
  for (const day of days) {
    const dayEvents = continuingEvents;
    let event = sortedEvents[nextIndex];
    while (event && event.start < day.end) {
      if (event.start >= day.start || event.end > day.start) dayEvents.push(event);
      nextIndex += 1;
      event = sortedEvents[nextIndex];
    }
    for (const dayEvent of dayEvents) day.events.push(dayEvent);
    continuingEvents = dayEvents.filter(({ end }) => end > day.end);
  }
}

/**
 * Returns every date of `range`, in order, with the events that overlap it: all-day events first,
 * then by start. An event that ends at 00:00 is not on the next day.
 */
export function indexEventsByDay<Event extends EventTiming>(
  events: readonly Event[],
  range: DateRange,
): Map<CalendarDate, Event[]> {
  const days = listDates(range).map((start, index, dates) => ({
    start,
    end: dates[index + 1] ?? range.end,
    events: [] as Event[],
  }));
  appendToDays(
    events.filter((event) => event.allDay),
    days,
  );
  appendToDays(
    events.filter((event) => !event.allDay),
    days.map((day) => ({ ...day, start: toInstant(day.start), end: toInstant(day.end) })),
  );
  return new Map(days.map((day) => [day.start, day.events]));
}
