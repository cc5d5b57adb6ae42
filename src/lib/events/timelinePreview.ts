import {
  getMinuteOfDay,
  MINUTES_PER_HOUR,
  toCalendarDate,
  countDaysBetween,
} from '../dates/calendarDate';
import type { TimedEventTiming } from './timing';

const HOURS_PER_DAY = 24;
const MIN_HOUR_COUNT = 3;
const MAX_HOUR_COUNT = 5;

/** All values are wall-clock hours since the midnight before the event's start. */
type PreviewLayout = { hourFrom: number; hourTo: number; startHour: number; endHour: number };

/** Returns 3 to 5 hours around the start of `timing`. `endHour` can exceed `hourTo`. */
export function getPreviewLayout({ start, end }: TimedEventTiming): PreviewLayout {
  const dayCount = countDaysBetween(toCalendarDate(start), toCalendarDate(end));
  const startHour = getMinuteOfDay(start) / MINUTES_PER_HOUR;
  const endHour = getMinuteOfDay(end) / MINUTES_PER_HOUR + dayCount * HOURS_PER_DAY;
  const hourFrom = Math.min(Math.max(0, Math.floor(startHour) - 1), HOURS_PER_DAY - MIN_HOUR_COUNT);
  const hourTo = Math.min(
    Math.max(Math.ceil(endHour), hourFrom + MIN_HOUR_COUNT),
    hourFrom + MAX_HOUR_COUNT,
    HOURS_PER_DAY,
  );
  return { hourFrom, hourTo, startHour, endHour };
}
