import { getEventDateRange } from '../calendar/occurrences';
import type { EventTiming } from '../calendar/types';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  getMinuteOfDay,
  type Instant,
  MINUTES_PER_DAY,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';

export type TimedEventTiming = Extract<EventTiming, { allDay: false }>;

/** Returns the timing of `event` without its other fields. */
export function toEventTiming(event: EventTiming): EventTiming {
  return event.allDay
    ? { allDay: true, start: event.start, end: event.end }
    : { allDay: false, start: event.start, end: event.end };
}

export function isSameTiming(first: EventTiming, second: EventTiming): boolean {
  return first.start === second.start && first.end === second.end;
}

export function getFirstDate(timing: EventTiming): CalendarDate {
  return getEventDateRange(timing).start;
}

export function getLastDate(timing: EventTiming): CalendarDate {
  return addCalendarDays(getEventDateRange(timing).end, -1);
}

/** A timed event of zero length is valid; an all-day event covers at least one day. */
export function endsBeforeStart(timing: EventTiming): boolean {
  return timing.allDay ? timing.end <= timing.start : timing.end < timing.start;
}

/** Keeps the duration of a valid `timing`, and the end of one that ends before its start. */
export function changeStart(timing: EventTiming, start: Instant): EventTiming {
  const keepsEnd = endsBeforeStart(timing);
  if (!timing.allDay) {
    return { allDay: false, start, end: timing.end + (keepsEnd ? 0 : start - timing.start) };
  }
  const startDate = toCalendarDate(start);
  const dayOffset = keepsEnd ? 0 : countDaysBetween(timing.start, startDate);
  return { allDay: true, start: startDate, end: addCalendarDays(timing.end, dayOffset) };
}

/** For an all-day `timing`, `end` is an instant on the last day. */
export function changeEnd(timing: EventTiming, end: Instant): EventTiming {
  return timing.allDay
    ? { ...timing, end: addCalendarDays(toCalendarDate(end), 1) }
    : { ...timing, end };
}

export function toAllDayTiming(timing: EventTiming): EventTiming {
  return { allDay: true, ...getEventDateRange(timing) };
}

/** Returns the days of `timing` with the wall-clock times of `times`. */
export function toTimedTiming(timing: EventTiming, times: TimedEventTiming): TimedEventTiming {
  const start = toInstant(getFirstDate(timing), getMinuteOfDay(times.start));
  const endMinute = getMinuteOfDay(times.end) || MINUTES_PER_DAY;
  const end = toInstant(getLastDate(timing), endMinute);
  const overnightEnd = toInstant(getLastDate(timing), endMinute + MINUTES_PER_DAY);
  return { allDay: false, start, end: end < start ? overnightEnd : end };
}
