import type { EventTiming } from '../calendar/types';
import type { CalendarDate, Instant } from '../dates/calendarDate';

/** When an event occurs, in the terms of RFC 5545. All-day starts are at UTC midnight. */
export type Schedule = {
  allDay: boolean;
  /** The zone in which `rule` keeps its wall-clock time; `UTC` if `allDay` is set. */
  timeZone: string;
  /** DTSTART. */
  start: Instant;
  /** In milliseconds. */
  duration: number;
  /** RRULE. */
  rule: string | null;
  /** RDATE. */
  addedStarts: Instant[];
  /** EXDATE. */
  excludedStarts: Instant[];
};

export function isRecurringSchedule(schedule: Schedule): boolean {
  return schedule.rule !== null || schedule.addedStarts.length > 0;
}

export function toUtcCalendarDate(instant: Instant): CalendarDate {
  return new Date(instant).toISOString().slice(0, 10) as CalendarDate;
}

/** Returns an instant unchanged, and a date as UTC midnight. */
export function toScheduleInstant(value: Instant | CalendarDate): Instant {
  return typeof value === 'number' ? value : Date.parse(`${value}T00:00:00Z`);
}

/** Returns the schedule that starts with `timing`. `timeZone` applies only if it is timed. */
export function createSchedule(
  timing: EventTiming,
  timeZone: string,
  rule: string | null = null,
): Schedule {
  const start = toScheduleInstant(timing.start);
  return {
    allDay: timing.allDay,
    timeZone: timing.allDay ? 'UTC' : timeZone,
    start,
    duration: toScheduleInstant(timing.end) - start,
    rule,
    addedStarts: [],
    excludedStarts: [],
  };
}

/** Returns the timing of the occurrence of `schedule` at `start`. */
export function getOccurrenceTiming(schedule: Schedule, start: Instant): EventTiming {
  const end = start + schedule.duration;
  return schedule.allDay
    ? { allDay: true, start: toUtcCalendarDate(start), end: toUtcCalendarDate(end) }
    : { allDay: false, start, end };
}

/** Returns a schedule that has only the occurrence of `schedule` at `start`. */
export function extractOccurrence(schedule: Schedule, start: Instant): Schedule {
  return { ...schedule, start, rule: null, addedStarts: [], excludedStarts: [] };
}

export function excludeStarts(schedule: Schedule, starts: Instant[]): Schedule {
  return { ...schedule, excludedStarts: [...new Set([...schedule.excludedStarts, ...starts])] };
}
