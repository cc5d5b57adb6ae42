import { getEventDateRange } from '../calendar/occurrences';
import type { EventTiming } from '../calendar/types';
import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getMinuteOfDay,
  listDates,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toCalendarDate,
  countDaysBetween,
} from '../dates/calendarDate';
import { getWeekRange, type WeekStart } from '../dates/ranges';
import type { TimedEventTiming } from './timing';

const HOURS_PER_DAY = 24;
const MIN_HOUR_COUNT = 3;
const MAX_HOUR_COUNT = 5;

/** All values are wall-clock hours since the midnight before the event's start. */
type TimelineLayout = { hourFrom: number; hourTo: number; startHour: number; endHour: number };

/** The event covers `dayCount` days from `dates[startIndex]`, which can extend past `dates`. */
type DayStripLayout = { dates: CalendarDate[]; startIndex: number; dayCount: number };

export function isAtLeastOneDayLong({ start, end }: TimedEventTiming): boolean {
  return end - start >= MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;
}

/** Returns the week of `timing` if it fits in one, otherwise 7 days from the day before it. */
export function getDayStripLayout(timing: EventTiming, weekStart: WeekStart): DayStripLayout {
  const range = getEventDateRange(timing);
  const week = getWeekRange(range.start, weekStart);
  const start = range.end <= week.end ? week.start : addCalendarDays(range.start, -1);
  return {
    dates: listDates({ start, end: addCalendarDays(start, DAYS_PER_WEEK) }),
    startIndex: countDaysBetween(start, range.start),
    dayCount: countDaysBetween(range.start, range.end),
  };
}

/** Returns 3 to 5 hours around the start of `timing`. `hourTo` can exceed 24, and `endHour` both. */
export function getTimelineLayout({ start, end }: TimedEventTiming): TimelineLayout {
  const dayCount = countDaysBetween(toCalendarDate(start), toCalendarDate(end));
  const startHour = getMinuteOfDay(start) / MINUTES_PER_HOUR;
  const endHour = getMinuteOfDay(end) / MINUTES_PER_HOUR + dayCount * HOURS_PER_DAY;
  const hourFrom = Math.max(0, Math.floor(startHour) - 1);
  const hourTo = Math.min(
    Math.max(Math.ceil(endHour), hourFrom + MIN_HOUR_COUNT),
    hourFrom + MAX_HOUR_COUNT,
  );
  return { hourFrom, hourTo, startHour, endHour };
}
