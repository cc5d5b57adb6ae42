import type { EventTiming } from '../calendar/types';

/** Returns the timing of `event` without its other fields. */
export function toEventTiming(event: EventTiming): EventTiming {
  return event.allDay
    ? { allDay: true, start: event.start, end: event.end }
    : { allDay: false, start: event.start, end: event.end };
}

export function isSameTiming(first: EventTiming, second: EventTiming): boolean {
  return first.start === second.start && first.end === second.end;
}
