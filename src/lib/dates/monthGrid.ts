import type { CalendarDate, DateRange } from './calendarDate';
import { getMonthRange, getWeekRange, type WeekStart } from './ranges';

export type MonthGrid = {
  month: DateRange;
  /** The four to six rows. The first and the last can include days of the adjacent months. */
  weeks: DateRange[];
  /** All days of `weeks`. */
  range: DateRange;
};

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGrid(date: CalendarDate, weekStart: WeekStart): MonthGrid {
  const month = getMonthRange(date);
  const firstWeek = getWeekRange(month.start, weekStart);
  const weeks = [firstWeek];
  let lastWeek = firstWeek;
  while (lastWeek.end < month.end) {
    lastWeek = getWeekRange(lastWeek.end, weekStart);
    weeks.push(lastWeek);
  }
  return { month, weeks, range: { start: firstWeek.start, end: lastWeek.end } };
}
