import { MILLISECONDS_PER_MINUTE } from '../../src/lib/dates/calendarDate';
import type { TimedEventTiming } from '../../src/lib/events/timing';
import type { GridGeometry } from '../../src/lib/layout/gridGeometry';

/** By default a point is a minute, and a day is 120 wide, which fits two columns. */
export function buildGeometry(overrides: Partial<GridGeometry> = {}): GridGeometry {
  return { hourFrom: 0, hourTo: 24, hourHeight: 60, dayWidth: 120, dayCount: 7, ...overrides };
}

/** `localStart` is a local time such as `2026-06-08T09:00`. */
export function buildTimingByDuration(localStart: string, durationMinutes = 60): TimedEventTiming {
  const start = new Date(localStart).getTime();
  return { allDay: false, start, end: start + durationMinutes * MILLISECONDS_PER_MINUTE };
}
