import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates/calendarDate';
import type { Formatters } from '../locale/formatters';
import { describeDuration } from './timingText';

const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;
const ALL_DAY_ALERT_MINUTE_OF_DAY = 9 * MINUTES_PER_HOUR;
const SAME_DAY_TIMED_OFFSET = 30;

const DAY_OFFSETS = [MINUTES_PER_DAY, 2 * MINUTES_PER_DAY, MINUTES_PER_WEEK];
const TIMED_OFFSETS = [0, 5, 10, 15, 30, 60, 120, ...DAY_OFFSETS];
const ALL_DAY_OFFSETS = [0, ...DAY_OFFSETS].map((offset) => offset - ALL_DAY_ALERT_MINUTE_OF_DAY);

/** Returns the preset offsets, in minutes before the start, merged with `extraOffsets`. */
export function listAlertOffsets(isAllDay: boolean, extraOffsets: (number | null)[]): number[] {
  const offsets = new Set([...(isAllDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS), ...extraOffsets]);
  return [...offsets].filter((offset) => offset !== null).sort((first, second) => first - second);
}

/** Returns the alert on the same day as `offset` for an event that becomes all-day or timed. */
export function convertAlertOffset(offset: number | null, becomesAllDay: boolean): number | null {
  if (offset === null) return null;
  if (becomesAllDay) {
    return Math.trunc(offset / MINUTES_PER_DAY) * MINUTES_PER_DAY - ALL_DAY_ALERT_MINUTE_OF_DAY;
  }
  return offset > 0 ? Math.ceil(offset / MINUTES_PER_DAY) * MINUTES_PER_DAY : SAME_DAY_TIMED_OFFSET;
}

function describeOffset(offset: number, formatters: Formatters): string {
  const minuteCount = Math.abs(offset);
  const duration =
    minuteCount % MINUTES_PER_WEEK === 0
      ? formatters.formatCount(minuteCount / MINUTES_PER_WEEK, 'week')
      : describeDuration(minuteCount, formatters);
  return `${duration} ${offset > 0 ? 'before' : 'after'}`;
}

/** `offset` is in minutes before the start, which is midnight for an all-day event. */
export function describeAlert(offset: number, isAllDay: boolean, formatters: Formatters): string {
  if (!isAllDay) return offset === 0 ? 'At the start' : describeOffset(offset, formatters);
  const midnightOffset = Math.ceil(offset / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  const day = midnightOffset === 0 ? 'On the day' : describeOffset(midnightOffset, formatters);
  return `${day} at ${formatters.formatMinuteOfDay(midnightOffset - offset)}`;
}
