import {
  type CalendarDate,
  createCalendarDate,
  type DateRange,
  getDateParts,
  parseCalendarDate,
} from '../dates/calendarDate';
import { getThursday, getWeekRange } from '../dates/ranges';

/** Returns null unless `text` is a year whose dates `parseCalendarDate` accepts. */
export function parseYear(text: string | undefined): number | null {
  return text && parseCalendarDate(`${text}-01-01`) ? Number(text) : null;
}

/** Returns the year that the ISO week of `date` belongs to. */
export function getIsoYear(date: CalendarDate): number {
  return getDateParts(getThursday(getWeekRange(date, 'mon'))).year;
}

export function getCalendarYearRange(year: number): DateRange {
  return { start: createCalendarDate(year, 1, 1), end: createCalendarDate(year + 1, 1, 1) };
}

/** ISO week 1 is the week that contains 4 January. */
function getIsoYearStart(year: number): CalendarDate {
  return getWeekRange(createCalendarDate(year, 1, 4), 'mon').start;
}

export function getIsoYearRange(year: number): DateRange {
  return { start: getIsoYearStart(year), end: getIsoYearStart(year + 1) };
}

/** Returns the union of the ISO year and the calendar year. */
export function getCombinedYearRange(year: number): DateRange {
  const isoRange = getIsoYearRange(year);
  const calendarRange = getCalendarYearRange(year);
  return {
    start: isoRange.start < calendarRange.start ? isoRange.start : calendarRange.start,
    end: isoRange.end > calendarRange.end ? isoRange.end : calendarRange.end,
  };
}
