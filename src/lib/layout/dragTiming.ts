import {
  type CalendarDate,
  getMinuteOfDay,
  type Instant,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';
import type { TimedEventTiming } from '../events/timing';
import type { DragArea, DragMode, DragOffset } from './drag';

function shiftWallClockTime(instant: Instant, { dayCount, minuteCount }: DragOffset): Instant {
  // Rebuilding an unchanged time would drop its seconds, or select the other of a repeated hour.
  if (dayCount === 0 && minuteCount === 0) return instant;
  const minuteOfDay = getMinuteOfDay(instant) + dayCount * MINUTES_PER_DAY + minuteCount;
  return toInstant(toCalendarDate(instant), minuteOfDay);
}

/** A move keeps the duration. A resize that would not end after the start changes nothing. */
export function applyDragOffset(
  timing: TimedEventTiming,
  mode: DragMode,
  offset: DragOffset,
): TimedEventTiming {
  if (mode === 'move') {
    const start = shiftWallClockTime(timing.start, offset);
    return { allDay: false, start, end: start + timing.end - timing.start };
  }
  const end = shiftWallClockTime(timing.end, offset);
  return { allDay: false, start: timing.start, end: end > timing.start ? end : timing.end };
}

/** Returns the timing of the free `slot` on the grid that starts on `firstDate`. */
export function getSlotTiming(slot: DragArea, firstDate: CalendarDate): TimedEventTiming {
  const start = toInstant(firstDate, slot.dayIndex * MINUTES_PER_DAY + slot.startMinute);
  const duration = (slot.endMinute - slot.startMinute) * MILLISECONDS_PER_MINUTE;
  return { allDay: false, start, end: start + duration };
}
