import { getISOWeek } from 'date-fns/getISOWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import {
  addCalendarDays,
  type CalendarDate,
  createCalendarDate,
  type DateRange,
  DAYS_PER_WEEK,
  getDateParts,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';

export const WEEK_STARTS = ['mon', 'sun', 'sat'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

const WEEKDAY_INDEXES = { sun: 0, mon: 1, thu: 4, sat: 6 } as const;

export function getDayRange(date: CalendarDate): DateRange {
  return { start: date, end: addCalendarDays(date, 1) };
}

export function getWeekRange(date: CalendarDate, weekStart: WeekStart): DateRange {
  const weekStartsOn = WEEKDAY_INDEXES[weekStart];
  const start = toCalendarDate(startOfWeek(toLocalDate(date), { weekStartsOn }));
  return { start, end: addCalendarDays(start, DAYS_PER_WEEK) };
}

export function getMonthRange(date: CalendarDate): DateRange {
  const { year, month } = getDateParts(date);
  return { start: createCalendarDate(year, month, 1), end: createCalendarDate(year, month + 1, 1) };
}

export function getThursday(week: DateRange): CalendarDate {
  const firstWeekdayIndex = toLocalDate(week.start).getDay();
  const dayOffset = (WEEKDAY_INDEXES.thu - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addCalendarDays(week.start, dayOffset);
}

/** Returns the ISO number of the Thursday in `week`, whichever weekday `week` starts on. */
export function getWeekNumber(week: DateRange): number {
  return getISOWeek(toLocalDate(getThursday(week)));
}
