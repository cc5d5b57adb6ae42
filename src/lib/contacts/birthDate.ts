import { padWithZeros, parseCalendarDate } from '../dates/calendarDate';
import type { BirthDate } from './types';

/** A year that has every month and day. */
export const LEAP_YEAR = 2000;

/** `1950-05-04`, `19500504`, `--05-04` or `--0504`, with an optional time suffix. */
const BIRTH_DATE_TEXT = /^(?:(\d{4})-?|--)(\d{2})-?(\d{2})(?:$|[T ])/;

/** Returns null if no year has that `month` (1–12) and `day`. */
export function createBirthDate(month: number, day: number, year: number | null): BirthDate | null {
  const date = parseCalendarDate(`${LEAP_YEAR}-${padWithZeros(month)}-${padWithZeros(day)}`);
  return date && { month, day, year };
}

/** Parses a date as the Android contacts provider stores it; null if it has another form. */
export function parseBirthDate(text: string): BirthDate | null {
  const match = BIRTH_DATE_TEXT.exec(text.trim());
  if (!match) return null;
  const [, year, month, day] = match;
  return createBirthDate(Number(month), Number(day), year ? Number(year) : null);
}
