// Converts between RRULE values and the subset of them that the editor can express.
import type { EventTiming } from '../calendar/types';
import {
  addCalendarDays,
  type CalendarDate,
  getDateParts,
  getMinuteOfDay,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';
import { getFirstDate } from '../events/timing';
import {
  formatDateValue,
  formatRuleParts,
  parseDateValue,
  parseRuleParts,
  type RuleParts,
  WEEKDAY_CODES,
} from '../series/ruleParts';
import { toScheduleInstant, toUtcCalendarDate } from '../series/schedule';
import { MILLISECONDS_PER_SECOND } from '../series/wallTime';
import { omitImpliedWeekday, sortWeekdays } from './weekdays';

export const FREQUENCY_UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

export type Frequency = keyof typeof FREQUENCY_UNITS;

export type RecurrenceEnd =
  { type: 'never' } | { type: 'date'; lastDate: CalendarDate } | { type: 'count'; count: number };

export type Recurrence = {
  frequency: Frequency;
  interval: number;
  /** Indexes like those of `Date.getDay`. If empty, a weekly rule uses the start's weekday. */
  weekdays: number[];
  end: RecurrenceEnd;
  /** WKST, which the editor keeps without showing it. */
  weekStartCode: string | null;
};

const UNTIL_VALUE = /^\d{8}(T\d{6}Z?)?$/;
const UNCONDITIONAL_PART_NAMES = ['FREQ', 'INTERVAL', 'COUNT', 'WKST'];

export function isFrequency(value: string | undefined): value is Frequency {
  return value !== undefined && value in FREQUENCY_UNITS;
}

/** Returns the last local day on which `until` allows an occurrence with the time of `timing`. */
function getLastAllowedDate(until: string, timing: EventTiming): CalendarDate {
  const instant = parseDateValue(until, 'UTC');
  if (timing.allDay || !until.endsWith('Z')) return toUtcCalendarDate(instant);
  const isBeforeStartTime = getMinuteOfDay(instant) < getMinuteOfDay(timing.start);
  return addCalendarDays(toCalendarDate(instant), isBeforeStartTime ? -1 : 0);
}

export function parseRecurrenceEnd(
  { COUNT, UNTIL }: RuleParts,
  timing: EventTiming,
): RecurrenceEnd {
  if (COUNT) return { type: 'count', count: Number(COUNT) };
  if (!UNTIL || !UNTIL_VALUE.test(UNTIL)) return { type: 'never' };
  return { type: 'date', lastDate: getLastAllowedDate(UNTIL, timing) };
}

/** BYMONTH and BYMONTHDAY are expressible only where they restate `startDate`. */
function isExpressiblePart(name: string, parts: RuleParts, startDate: CalendarDate): boolean {
  const { month, day } = getDateParts(startDate);
  const value = parts[name] ?? '';
  switch (name) {
    case 'BYDAY':
      return (
        parts.FREQ === 'WEEKLY' && value.split(',').every((code) => WEEKDAY_CODES.includes(code))
      );
    case 'BYMONTH':
      return parts.FREQ === 'YEARLY' && Number(value) === month;
    case 'BYMONTHDAY':
      return parts.FREQ === (parts.BYMONTH ? 'YEARLY' : 'MONTHLY') && Number(value) === day;
    case 'UNTIL':
      return UNTIL_VALUE.test(value) && !parts.COUNT;
    default:
      return UNCONDITIONAL_PART_NAMES.includes(name);
  }
}

/** `timing` is that of one occurrence. Returns null if the editor cannot express `rule`. */
export function parseRecurrence(rule: string, timing: EventTiming): Recurrence | null {
  const parts = parseRuleParts(rule);
  const startDate = getFirstDate(timing);
  const isExpressible = Object.keys(parts).every((name) =>
    isExpressiblePart(name, parts, startDate),
  );
  if (!isFrequency(parts.FREQ) || !isExpressible) return null;

  const weekdays = parts.BYDAY?.split(',').map((code) => WEEKDAY_CODES.indexOf(code)) ?? [];
  return {
    frequency: parts.FREQ,
    interval: Number(parts.INTERVAL) || 1,
    weekdays: omitImpliedWeekday(sortWeekdays(weekdays), startDate),
    end: parseRecurrenceEnd(parts, timing),
    weekStartCode: parts.WKST ?? null,
  };
}

// RFC 5545 requires a DATE for an all-day event, and a UTC DATE-TIME for a timed one.
function formatUntil(lastDate: CalendarDate, isAllDay: boolean): string {
  const instant = isAllDay
    ? toScheduleInstant(lastDate)
    : toInstant(addCalendarDays(lastDate, 1)) - MILLISECONDS_PER_SECOND;
  return formatDateValue(instant, isAllDay);
}

export function formatRecurrence(recurrence: Recurrence, isAllDay: boolean): string {
  const { frequency, interval, weekdays, end, weekStartCode } = recurrence;
  const weekdayCodes = sortWeekdays(weekdays).map((weekday) => WEEKDAY_CODES[weekday]);
  return formatRuleParts({
    FREQ: frequency,
    INTERVAL: interval > 1 ? String(interval) : undefined,
    BYDAY: frequency === 'WEEKLY' ? weekdayCodes.join(',') : undefined,
    WKST: weekStartCode ?? undefined,
    COUNT: end.type === 'count' ? String(end.count) : undefined,
    UNTIL: end.type === 'date' ? formatUntil(end.lastDate, isAllDay) : undefined,
  });
}
