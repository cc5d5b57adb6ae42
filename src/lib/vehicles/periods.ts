import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  createCalendarDate,
  type DateRange,
  getDateParts,
  type Instant,
  toInstant,
} from '../dates/calendarDate';
import { getMonthRange } from '../dates/ranges';
import type { DateFormatters } from '../locale/dateFormatters';

export const PERIOD_KINDS = ['month', 'twelveMonths', 'year', 'all', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

const MONTH_COUNTS = { month: 1, twelveMonths: 12, year: 12 };

/** A period of whole months, which has a previous and a next one. */
export type CalendarPeriod = { kind: keyof typeof MONTH_COUNTS; range: DateRange };

export type Period =
  CalendarPeriod | { kind: 'custom'; range: DateRange } | { kind: 'all'; range?: undefined };

/** Returns the period of `kind` that contains `today`. A custom one starts as the month to date. */
export function createPeriod(kind: PeriodKind, today: CalendarDate): Period {
  const month = getMonthRange(today);
  switch (kind) {
    case 'month':
      return { kind, range: month };
    case 'twelveMonths':
      return { kind, range: { start: addCalendarMonths(month.end, -12), end: month.end } };
    case 'year': {
      const start = createCalendarDate(getDateParts(today).year, 1, 1);
      return { kind, range: { start, end: addCalendarMonths(start, 12) } };
    }
    case 'custom':
      return { kind, range: { start: month.start, end: addCalendarDays(today, 1) } };
    case 'all':
      return { kind };
  }
}

export function shiftPeriod({ kind, range }: CalendarPeriod, periodCount: number): CalendarPeriod {
  const monthCount = MONTH_COUNTS[kind] * periodCount;
  const start = addCalendarMonths(range.start, monthCount);
  return { kind, range: { start, end: addCalendarMonths(range.end, monthCount) } };
}

/** Moves the last day too if it would precede `firstDate`. */
export function setFirstDate(range: DateRange, firstDate: CalendarDate): DateRange {
  const end = firstDate < range.end ? range.end : addCalendarDays(firstDate, 1);
  return { start: firstDate, end };
}

/** Moves the first day too if it would follow `lastDate`. */
export function setLastDate(range: DateRange, lastDate: CalendarDate): DateRange {
  const start = lastDate < range.start ? lastDate : range.start;
  return { start, end: addCalendarDays(lastDate, 1) };
}

/** "June 2026", "Jul 2025 – Jun 2026", "2026", "1 Jun 2026 – 10 Jun 2026" or "All time". */
export function formatPeriod(period: Period, formatDate: DateFormatters['formatDate']): string {
  if (period.kind === 'all') return 'All time';
  const firstDate = period.range.start;
  const lastDate = addCalendarDays(period.range.end, -1);
  switch (period.kind) {
    case 'month':
      return formatDate(firstDate, 'monthYear');
    case 'year':
      return String(getDateParts(firstDate).year);
    case 'twelveMonths':
      return [firstDate, lastDate]
        .map((date) => `${formatDate(date, 'monthShort')} ${getDateParts(date).year}`)
        .join(' – ');
    case 'custom':
      return [firstDate, lastDate].map((date) => formatDate(date, 'dayMonthYear')).join(' – ');
  }
}

/** Returns the `items` whose date is in `range`, or all of them without a `range`. */
export function filterByRange<Item extends { date: Instant }>(
  items: Item[],
  range: DateRange | undefined,
): Item[] {
  if (!range) return items;
  const start = toInstant(range.start);
  const end = toInstant(range.end);
  return items.filter(({ date }) => start <= date && date < end);
}
