import { format } from 'date-fns/format';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getDateParts,
  getMinuteOfDay,
  type Instant,
  MINUTES_PER_HOUR,
  padWithZeros,
  toLocalDate,
} from '../dates/calendarDate';
import type { Region } from './region';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'JP', 'KR', 'CN', 'TW', 'HU', 'LT'];

const DAY_FIRST_PATTERNS = {
  weekdayInitial: 'EEEEE',
  weekdayShort: 'EEE',
  weekday: 'EEEE',
  monthShort: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
  weekdayDay: 'EEE d',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  longWeekdayDayMonth: 'EEEE d MMMM',
  longDayMonthYear: 'd MMMM yyyy',
  full: 'EEEE, d MMMM yyyy',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  dayMonth: 'MMM d',
  dayMonthYear: 'MMM d, yyyy',
  weekdayDayMonth: 'EEE, MMM d',
  longWeekdayDayMonth: 'EEEE, MMMM d',
  longDayMonthYear: 'MMMM d, yyyy',
  full: 'EEEE, MMMM d, yyyy',
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

export type DateFormatters = {
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  /** "8 Jan", with the year if it differs from that of `today`. */
  formatShortDate: (date: CalendarDate, today: CalendarDate) => string;
  /** "Yesterday", "Today", "Tomorrow", "Tue 12 Jan", or "12 Jan 2025" in another year. */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
  /** "4–10 Jan" or "28 Dec – 3 Jan". */
  formatDateRange: (range: DateRange) => string;
  /** "14:05" or "2:05 PM". */
  formatTime: (instant: Instant) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** "14:00" or "2 PM". */
  formatHour: (hour: number) => string;
};

function formatTwelveHourTime(hour: number, minuteSuffix: string): string {
  return `${hour % 12 || 12}${minuteSuffix} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return getDateParts(first).year === getDateParts(second).year;
}

/** Names are English, like the rest of the app; field order and clock follow `region`. */
export function createDateFormatters(region: Region): DateFormatters {
  const isMonthFirst = MONTH_FIRST_REGIONS.includes(region.regionCode ?? '');
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return format(toLocalDate(date), patterns[style]);
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    const minuteSuffix = `:${padWithZeros(minuteOfDay % MINUTES_PER_HOUR)}`;
    return region.uses24HourClock
      ? padWithZeros(hour) + minuteSuffix
      : formatTwelveHourTime(hour, minuteSuffix);
  }

  function formatDateRange(range: DateRange): string {
    const lastDate = addCalendarDays(range.end, -1);
    const firstText = formatDate(range.start, 'dayMonth');
    const lastText = formatDate(lastDate, 'dayMonth');
    if (range.start === lastDate) return firstText;
    const first = getDateParts(range.start);
    const last = getDateParts(lastDate);
    if (first.year !== last.year || first.month !== last.month) return `${firstText} – ${lastText}`;
    return isMonthFirst ? `${firstText}–${last.day}` : `${first.day}–${lastText}`;
  }

  return {
    formatDate,
    formatDateRange,
    formatMinuteOfDay,
    formatShortDate: (date, today) =>
      formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear'),
    formatRelativeDate: (date, today) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
      formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'dayMonthYear'),
    formatTime: (instant) => formatMinuteOfDay(getMinuteOfDay(instant)),
    formatHour: (hour) =>
      region.uses24HourClock ? `${padWithZeros(hour)}:00` : formatTwelveHourTime(hour, ''),
  };
}
