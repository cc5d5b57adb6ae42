import type { Instant } from '../dates/calendarDate';
import { fromWallTime } from './wallTime';

/** The values of an RRULE by part name. Unknown parts and the order of parts are preserved. */
export type RuleParts = Record<string, string | undefined>;

/** Indexed like `Date.getDay`. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const DATE_VALUE = /^(\d{4})(\d{2})(\d{2})(?:T(\d{2})(\d{2})(\d{2})(Z)?)?$/;

export function parseRuleParts(rule: string): RuleParts {
  const parts = rule.split(';').filter(Boolean);
  return Object.fromEntries(parts.map((part) => part.toUpperCase().split('=')));
}

/** Omits the `parts` whose value is undefined or empty. */
export function formatRuleParts(parts: RuleParts): string {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

/** Replaces the COUNT or UNTIL of `rule` with `until`, an RFC 5545 DATE or DATE-TIME. */
export function endRuleAt(rule: string, until: string): string {
  return formatRuleParts({ ...parseRuleParts(rule), COUNT: undefined, UNTIL: until });
}

/** Parses the value of a part such as BYMONTHDAY. */
export function parseNumberList(list: string): number[] {
  return list.split(',').map(Number);
}

/** Parses a BYDAY entry such as `MO` or `-1FR`. `ordinal` is 0 if `entry` has none. */
export function parseWeekdayEntry(entry: string): { ordinal: number; weekdayIndex: number } {
  return {
    ordinal: Number(entry.slice(0, -2)),
    weekdayIndex: WEEKDAY_CODES.indexOf(entry.slice(-2)),
  };
}

/** Parses an RFC 5545 DATE or DATE-TIME. A `value` without `Z` is in `timeZone`. */
export function parseDateValue(value: string, timeZone: string): Instant {
  const match = DATE_VALUE.exec(value);
  if (!match) throw new RangeError(`value ("${value}") must be an RFC 5545 DATE or DATE-TIME`);
  const [, year, month, day, hour = '00', minute = '00', second = '00', utcSuffix] = match;
  const wallTime = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  return utcSuffix ? wallTime : fromWallTime(wallTime, timeZone);
}

/** Formats `instant` in UTC, as an RFC 5545 DATE if `allDay` is set and a DATE-TIME otherwise. */
export function formatDateValue(instant: Instant, allDay: boolean): string {
  const dateTime = new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
  return allDay ? dateTime.slice(0, 8) : dateTime;
}

/** Returns the latest start that UNTIL allows, or Infinity. A DATE includes its whole day. */
export function getUntilInstant({ UNTIL }: RuleParts, timeZone: string): Instant {
  if (!UNTIL) return Infinity;
  return parseDateValue(UNTIL.includes('T') ? UNTIL : `${UNTIL}T235959`, timeZone);
}
