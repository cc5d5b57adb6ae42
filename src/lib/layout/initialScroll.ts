import type { EventTiming } from '../calendar/types';
import {
  type CalendarDate,
  getMinuteOfDay,
  type Instant,
  MINUTES_PER_HOUR,
  toCalendarDate,
} from '../dates/calendarDate';
import { isHourGridEvent } from './daySegments';
import { getMinuteOffset, type GridGeometry } from './gridGeometry';

const EMPTY_DAY_MINUTE = 10 * MINUTES_PER_HOUR;
const MAX_HOURS_ABOVE = 2;

/** On a small phone, Day's log leaves the hours less than a third of the window. */
const MAX_WINDOW_FRACTION_ABOVE = 0.15;

/** Returns the time that the grid of `date` opens at: `now` on today, otherwise the first start. */
export function getInitialMinute(
  date: CalendarDate,
  events: readonly EventTiming[],
  now: Instant,
): number {
  if (date === toCalendarDate(now)) return getMinuteOfDay(now);
  const startMinutes = events
    .filter(isHourGridEvent)
    .filter(({ start }) => toCalendarDate(start) === date)
    .map(({ start }) => getMinuteOfDay(start));
  return startMinutes.length > 0 ? Math.min(...startMinutes) : EMPTY_DAY_MINUTE;
}

/** Returns the scroll offset of a full hour shortly before `minuteOfDay`. */
export function getInitialOffset(
  minuteOfDay: number,
  geometry: GridGeometry,
  windowHeight: number,
): number {
  const { hourHeight } = geometry;
  const distanceAbove = Math.min(
    MAX_HOURS_ABOVE * hourHeight,
    MAX_WINDOW_FRACTION_ABOVE * windowHeight,
  );
  const hourCount = Math.floor(
    (getMinuteOffset(minuteOfDay, geometry) - distanceAbove) / hourHeight,
  );
  return Math.max(0, hourCount) * hourHeight;
}
