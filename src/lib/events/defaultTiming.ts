import {
  type CalendarDate,
  getMinuteOfDay,
  type Instant,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';
import type { TimedEventTiming } from './timing';

const DEFAULT_START_HOUR = 9;
const LAST_START_HOUR = 23;
const DEFAULT_DURATION_MS = MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE;

/**
 * Returns one hour on `date`. It starts at 09:00, or, if `date` contains `now`, at the next full
 * hour but no later than 23:00.
 */
export function getDefaultEventTiming(date: CalendarDate, now: Instant): TimedEventTiming {
  const nextHour = Math.floor(getMinuteOfDay(now) / MINUTES_PER_HOUR) + 1;
  const isToday = date === toCalendarDate(now);
  const startHour = isToday ? Math.min(nextHour, LAST_START_HOUR) : DEFAULT_START_HOUR;
  const start = toInstant(date, startHour * MINUTES_PER_HOUR);
  return { allDay: false, start, end: start + DEFAULT_DURATION_MS };
}
