import {
  DAYS_PER_WEEK,
  type Instant,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
} from '../dates/calendarDate';

/** A wall-clock date and time, encoded as the instant at which UTC has that date and time. */
export type WallTime = number;

export const MILLISECONDS_PER_SECOND = 1000;

/** A `timeZone` value that stands for the zone that `Date` uses. */
export const LOCAL_TIME_ZONE = 'local';

const FIXED_OFFSET_TIME_ZONE = /^GMT([+-])(\d{1,2}):?(\d{2})?$/;
const MILLISECONDS_PER_WEEK = DAYS_PER_WEEK * MILLISECONDS_PER_DAY;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
const weekStartOffsets = new Map<string, number>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch (error) {
    if (timeZone === 'UTC') throw error;
    // Android expands a series with an unknown time zone identifier in UTC.
    return createFormatter('UTC');
  }
}

function readUtcOffset(instant: Instant, timeZone: string): number {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const text = formatter.format(instant);
  const [month, day, year, hour, minute, second] = text.match(/\d+/g)?.map(Number) ?? [];
  if (month === undefined || year === undefined || hour === undefined) {
    throw new Error(`Unexpected date format "${text}" for timeZone "${timeZone}"`);
  }
  // Hermes formats midnight as hour 24, and the clock setting of iOS can override `hour12`.
  const hourOfDay = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
  const wallTime = Date.UTC(year, month - 1, day, hourOfDay, minute, second);
  return wallTime - new Date(instant).setUTCMilliseconds(0);
}

/** `weekIndex` counts from 1 January 1970. */
function getWeekStartOffset(weekIndex: number, timeZone: string): number {
  const key = `${timeZone} ${weekIndex}`;
  const offset =
    weekStartOffsets.get(key) ?? readUtcOffset(weekIndex * MILLISECONDS_PER_WEEK, timeZone);
  weekStartOffsets.set(key, offset);
  return offset;
}

/** Returns the milliseconds by which `timeZone` is ahead of UTC at `instant`. */
function getUtcOffset(instant: Instant, timeZone: string): number {
  if (timeZone === 'UTC') return 0;
  if (timeZone === LOCAL_TIME_ZONE) {
    return -new Date(instant).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  }
  const [, sign, hours, minutes = 0] = FIXED_OFFSET_TIME_ZONE.exec(timeZone) ?? [];
  if (sign) {
    const offset = (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) * MILLISECONDS_PER_MINUTE;
    return sign === '-' ? -offset : offset;
  }

  // Formatting is slow, so it is repeated only within a week that has a transition.
  const weekIndex = Math.floor(instant / MILLISECONDS_PER_WEEK);
  const weekStartOffset = getWeekStartOffset(weekIndex, timeZone);
  const hasTransition = weekStartOffset !== getWeekStartOffset(weekIndex + 1, timeZone);
  return hasTransition ? readUtcOffset(instant, timeZone) : weekStartOffset;
}

export function toWallTime(instant: Instant, timeZone: string): WallTime {
  return instant + getUtcOffset(instant, timeZone);
}

/** As in RFC 5545, a repeated or skipped `wallTime` takes the offset from before the transition. */
export function fromWallTime(wallTime: WallTime, timeZone: string): Instant {
  const offsetBefore = getUtcOffset(wallTime - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffset(wallTime - offsetBefore, timeZone);
  const isAfterTransition =
    offsetAfter !== offsetBefore && getUtcOffset(wallTime - offsetAfter, timeZone) === offsetAfter;
  return wallTime - (isAfterTransition ? offsetAfter : offsetBefore);
}

/** Returns the number of days from 1 January 1970 to the day of `wallTime`. */
export function getEpochDay(wallTime: WallTime): number {
  return Math.floor(wallTime / MILLISECONDS_PER_DAY);
}
