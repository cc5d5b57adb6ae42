import { addCalendarDays, type DateRange } from '../dates/calendarDate';
import { createPeriod, type Period } from '../vehicles/periods';

/** `year` precedes `twelveMonths`, because a calendar year is both. */
const CALENDAR_PERIOD_KINDS = ['month', 'year', 'twelveMonths'] as const;

/** Returns the most specific period that covers exactly `range`, or all time without a `range`. */
export function inferPeriod(range: DateRange | undefined): Period {
  if (!range) return { kind: 'all' };
  const lastDate = addCalendarDays(range.end, -1);
  const calendarPeriod = CALENDAR_PERIOD_KINDS.map((kind) => createPeriod(kind, lastDate)).find(
    (period) => period.range?.start === range.start && period.range.end === range.end,
  );
  return calendarPeriod ?? { kind: 'custom', range };
}
