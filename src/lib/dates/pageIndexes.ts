// Numbers days, weeks and months consecutively, as the indexes of a pager.
import {
  addCalendarDays,
  type CalendarDate,
  containsDate,
  countDaysBetween,
  createCalendarDate,
  type DateRange,
  DAYS_PER_WEEK,
  getDateParts,
} from './calendarDate';
import { getThursday, getWeekRange, type WeekStart } from './ranges';

export const MONTHS_PER_YEAR = 12;

const EPOCH_THURSDAY: CalendarDate = '1970-01-01';

export function getDayIndex(date: CalendarDate): number {
  return countDaysBetween(EPOCH_THURSDAY, date);
}

export function getDayAtIndex(dayIndex: number): CalendarDate {
  return addCalendarDays(EPOCH_THURSDAY, dayIndex);
}

export function getWeekIndex(week: DateRange): number {
  return getDayIndex(getThursday(week)) / DAYS_PER_WEEK;
}

export function getWeekAtIndex(weekIndex: number, weekStart: WeekStart): DateRange {
  return getWeekRange(getDayAtIndex(weekIndex * DAYS_PER_WEEK), weekStart);
}

export function getMonthIndex(date: CalendarDate): number {
  const { year, month } = getDateParts(date);
  return year * MONTHS_PER_YEAR + month - 1;
}

/** Returns the first day of the month. */
export function getMonthAtIndex(monthIndex: number): CalendarDate {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return createCalendarDate(year, (monthIndex % MONTHS_PER_YEAR) + 1, 1);
}

/** Returns the day that stands for the page of `range`: `today` if it is on it, otherwise the first. */
export function getDefaultDate(range: DateRange, today: CalendarDate): CalendarDate {
  return containsDate(range, today) ? today : range.start;
}
