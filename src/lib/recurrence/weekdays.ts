// A weekday is an index like that of `Date.getDay`: 0 is Sunday.
import { type CalendarDate, DAYS_PER_WEEK, toLocalDate } from '../dates/calendarDate';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function getWeekdayIndex(date: CalendarDate): number {
  return toLocalDate(date).getDay();
}

/** Returns the distinct `weekdays`, Monday first. */
export function sortWeekdays(weekdays: number[]): number[] {
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
}

/** Returns an empty list if `weekdays` has only the weekday of `startDate`, which a rule implies. */
export function omitImpliedWeekday(weekdays: number[], startDate: CalendarDate): number[] {
  return weekdays.every((weekday) => weekday === getWeekdayIndex(startDate)) ? [] : weekdays;
}

/** Adds or removes `weekday`, but never removes the only one. */
export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  if (!weekdays.includes(weekday)) return sortWeekdays([...weekdays, weekday]);
  return weekdays.length > 1 ? weekdays.filter((other) => other !== weekday) : weekdays;
}

/** Returns 0 if `date` is on one of `weekdays`, or if `weekdays` is empty. */
export function countDaysToNextWeekday(date: CalendarDate, weekdays: number[]): number {
  const dayCounts = weekdays.map(
    (weekday) => (weekday - getWeekdayIndex(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  return dayCounts.length > 0 ? Math.min(...dayCounts) : 0;
}
