import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** A day without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = `${number}-${number}-${number}`;

/** A point in time, as milliseconds since the Unix epoch. */
export type Instant = number;

/** The days from `start` up to, but not including, `end`. */
export type DateRange = { start: CalendarDate; end: CalendarDate };

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;

export function padWithZeros(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Returns the local day that contains `instant`. */
export function toCalendarDate(instant: Instant | Date): CalendarDate {
  const date = new Date(instant);
  const year = padWithZeros(date.getFullYear(), 4);
  return `${year}-${padWithZeros(date.getMonth() + 1)}-${padWithZeros(date.getDate())}` as CalendarDate;
}

/** `month` is 1–12. A `month` or `day` out of range overflows into the adjacent one. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return toCalendarDate(new Date(year, month - 1, day));
}

/** The returned `month` is 1–12. */
export function getDateParts(date: CalendarDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the local wall-clock time `minuteOfDay` on `date`. */
export function toLocalDate(date: CalendarDate, minuteOfDay = 0): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 0, minuteOfDay);
}

/** Returns the instant of the local wall-clock time `minuteOfDay` on `date`. */
export function toInstant(date: CalendarDate, minuteOfDay = 0): Instant {
  return toLocalDate(date, minuteOfDay).getTime();
}

/** Returns the local wall-clock time of `instant` in minutes, on daylight-saving days too. */
export function getMinuteOfDay(instant: Instant): number {
  const date = new Date(instant);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** Returns `text` if it is a day of the years 1000–2999 in `YYYY-MM-DD` form, otherwise null. */
export function parseCalendarDate(text: string | undefined): CalendarDate | null {
  if (!text || !/^[12]\d{3}-\d{2}-\d{2}$/.test(text)) return null;
  const date = toCalendarDate(toLocalDate(text as CalendarDate));
  return date === text ? date : null;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** The day is clamped to the length of the resulting month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** The result is negative if `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

export function listDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countDaysBetween(range.start, range.end) }, (_, index) =>
    addCalendarDays(range.start, index),
  );
}

export function containsDate(range: DateRange, date: CalendarDate): boolean {
  return range.start <= date && date < range.end;
}
