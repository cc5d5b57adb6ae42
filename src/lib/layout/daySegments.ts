import type { EventTiming } from '../calendar/types';
import {
  type CalendarDate,
  getMinuteOfDay,
  type Instant,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toInstant,
} from '../dates/calendarDate';
import type { TimedEventTiming } from '../events/timing';
import {
  getGridHeight,
  getMinuteOffset,
  type GridGeometry,
  MIN_BLOCK_HEIGHT,
} from './gridGeometry';

/** The part of a timed event that falls on one day. */
export type DaySegment<Event> = {
  event: Event & TimedEventTiming;
  dayIndex: number;
  /** The true wall-clock times of the part, from 0 to 1440. */
  startMinute: number;
  endMinute: number;
  /** The drawn edges in whole points: inside the grid, and at least `MIN_BLOCK_HEIGHT` apart. */
  top: number;
  bottom: number;
  /** Whether the event extends above or below the day's visible hours. */
  isClampedAtTop: boolean;
  isClampedAtBottom: boolean;
};

type Day = { index: number; start: Instant; end: Instant };

/** Whether `event` is drawn over the hours. All-day events and those of 24 hours or more are bars. */
export function isHourGridEvent<Event extends EventTiming>(
  event: Event,
): event is Event & TimedEventTiming {
  return !event.allDay && event.end - event.start < MILLISECONDS_PER_DAY;
}

function listDays(firstDate: CalendarDate, dayCount: number): Day[] {
  const days: Day[] = [];
  let start = toInstant(firstDate);
  for (let index = 0; index < dayCount; index += 1) {
    const end = toInstant(firstDate, (index + 1) * MINUTES_PER_DAY);
    days.push({ index, start, end });
    start = end;
  }
  return days;
}

function getWallClockMinute(instant: Instant, day: Day): number {
  if (instant < day.start) return 0;
  if (instant >= day.end) return MINUTES_PER_DAY;
  // Elapsed time is cheaper than a time zone lookup, and is wall-clock time on a 24-hour day.
  if (day.end - day.start !== MILLISECONDS_PER_DAY) return getMinuteOfDay(instant);
  return Math.floor((instant - day.start) / MILLISECONDS_PER_MINUTE);
}

/** Returns the segments of each day of the grid that starts on `firstDate`, in no defined order. */
export function splitIntoDaySegments<Event extends EventTiming>(
  events: readonly Event[],
  firstDate: CalendarDate,
  geometry: GridGeometry,
): DaySegment<Event>[][] {
  const days = listDays(firstDate, geometry.dayCount);
  const gridHeight = getGridHeight(geometry);

  function createSegment(event: Event & TimedEventTiming, day: Day): DaySegment<Event> {
    const startMinute = getWallClockMinute(event.start, day);
    const endMinute = getWallClockMinute(event.end, day);
    const startOffset = getMinuteOffset(startMinute, geometry);
    const endOffset = getMinuteOffset(endMinute, geometry);
    const top = Math.round(Math.min(Math.max(startOffset, 0), gridHeight - MIN_BLOCK_HEIGHT));
    return {
      event,
      dayIndex: day.index,
      startMinute,
      endMinute,
      top,
      bottom: Math.round(Math.min(Math.max(endOffset, top + MIN_BLOCK_HEIGHT), gridHeight)),
      isClampedAtTop: startOffset < 0 || event.start < day.start,
      isClampedAtBottom: startOffset >= gridHeight || endOffset > gridHeight || event.end > day.end,
    };
  }

  const gridEvents = events.filter(isHourGridEvent);
  return days.map((day) =>
    gridEvents
      .filter(({ start, end }) => start < day.end && (end > day.start || start >= day.start))
      .map((event) => createSegment(event, day)),
  );
}
