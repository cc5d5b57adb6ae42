import ICAL from 'ical.js';
import type { Instant } from '../dates/calendarDate';
import { formatRuleParts, getUntilInstant, parseRuleParts, type RuleParts } from './ruleParts';
import type { Schedule } from './schedule';
import { fromWallTime, toWallTime, type WallTime } from './wallTime';

type ExpansionLimits = { before?: WallTime; maxCount?: number };

/** Returns false for the combinations of `parts` that ical.js expands incorrectly. */
export function canExpandExactly(parts: RuleParts): boolean {
  const { FREQ, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS, BYWEEKNO } = parts;
  if (BYWEEKNO || (FREQ === 'MONTHLY' && BYMONTH)) return false;
  const selectsWithinOneMonth =
    FREQ === 'MONTHLY' || (FREQ === 'YEARLY' && BYMONTH !== undefined && !BYMONTH.includes(','));
  if (BYSETPOS) return selectsWithinOneMonth && BYDAY !== undefined && !BYMONTHDAY;
  return FREQ !== 'YEARLY' || selectsWithinOneMonth || (!BYDAY && !BYMONTHDAY);
}

/** Returns the day of the month on which every start of a yearly rule falls, if there is one. */
function getFixedDayOfMonth(parts: RuleParts, firstStart: WallTime): number | null {
  if (parts.FREQ !== 'YEARLY' || parts.BYDAY || parts.BYYEARDAY || parts.BYWEEKNO) return null;
  const day = new Date(firstStart).getUTCDate();
  return Number(parts.BYMONTHDAY ?? day) === day ? day : null;
}

/**
 * Returns the starts that DTSTART and RRULE generate, ignoring RDATE and EXDATE. DTSTART is always
 * the first. An endless rule needs at least one of the limits.
 */
export function listRuleStarts(
  { start, rule, timeZone }: Schedule,
  { before = Infinity, maxCount = Infinity }: ExpansionLimits,
): WallTime[] {
  const firstStart = toWallTime(start, timeZone);
  if (firstStart >= before) return [];
  if (rule === null) return [firstStart];

  // ical.js has no time zone data, so it iterates in floating time without the rule's end.
  const parts = parseRuleParts(rule);
  const iterator = ICAL.Recur.fromString(
    formatRuleParts({ ...parts, COUNT: undefined, UNTIL: undefined }),
  ).iterator(ICAL.Time.fromDateTimeString(new Date(firstStart).toISOString().slice(0, 19)));
  const until = parts.UNTIL ? toWallTime(getUntilInstant(parts, timeZone), timeZone) : Infinity;
  const count = Math.min(maxCount, Number(parts.COUNT ?? Infinity));
  const fixedDay = getFixedDayOfMonth(parts, firstStart);

  const starts = [firstStart];
  for (let time = iterator.next(); time && starts.length < count; time = iterator.next()) {
    const nextStart = Date.UTC(
      time.year,
      time.month - 1,
      time.day,
      time.hour,
      time.minute,
      time.second,
    );
    if (nextStart > until || nextStart >= before) break;
    // ical.js turns 29 February into 1 March in common years, which RFC 5545 skips.
    const hasOverflowed = fixedDay !== null && time.day !== fixedDay;
    if (nextStart > firstStart && !hasOverflowed) starts.push(nextStart);
  }
  return starts;
}

/** Returns the starts of the occurrences of `schedule` before `end`, in ascending order. */
export function listOccurrenceStarts(schedule: Schedule, end: Instant): Instant[] {
  const { timeZone, addedStarts, excludedStarts } = schedule;
  const ruleStarts = listRuleStarts(schedule, { before: toWallTime(end, timeZone) }).map((start) =>
    fromWallTime(start, timeZone),
  );
  return [...new Set([...ruleStarts, ...addedStarts])]
    .filter((start) => start < end && !excludedStarts.includes(start))
    .sort((first, second) => first - second);
}
