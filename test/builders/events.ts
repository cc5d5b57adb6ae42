import type { ScenarioEvent } from '../../dev/fakeCalendar';
import type { EventTiming } from '../../src/lib/calendar/types';
import {
  addCalendarDays,
  type CalendarDate,
  MILLISECONDS_PER_MINUTE,
} from '../../src/lib/dates/calendarDate';
import type { TimedEventTiming } from '../../src/lib/events/timing';

type TimedEventOptions = Partial<ScenarioEvent> & { durationMinutes?: number };
type AllDayEventOptions = Partial<ScenarioEvent> & { dayCount?: number };

/** `localStart` is a local time such as `2026-03-09T09:00`. The id defaults to `title`. */
export function buildTimedEvent(
  title: string,
  localStart: string,
  { durationMinutes = 60, ...overrides }: TimedEventOptions = {},
): ScenarioEvent {
  const start = new Date(localStart);
  const end = new Date(start.getTime() + durationMinutes * MILLISECONDS_PER_MINUTE);
  return {
    id: title,
    calendarId: 'work',
    title,
    start: start.toISOString(),
    end: end.toISOString(),
    allDay: false,
    ...overrides,
  };
}

/** The id defaults to `title`. */
export function buildAllDayEvent(
  title: string,
  date: CalendarDate,
  { dayCount = 1, ...overrides }: AllDayEventOptions = {},
): ScenarioEvent {
  return {
    id: title,
    calendarId: 'work',
    title,
    start: date,
    end: addCalendarDays(date, dayCount),
    allDay: true,
    ...overrides,
  };
}

/** Both arguments are local times such as `2026-03-09T09:00`. */
export function buildTiming(localStart: string, localEnd = localStart): TimedEventTiming {
  return {
    allDay: false,
    start: new Date(localStart).getTime(),
    end: new Date(localEnd).getTime(),
  };
}

export function buildAllDayTiming(date: CalendarDate, dayCount = 1): EventTiming {
  return { allDay: true, start: date, end: addCalendarDays(date, dayCount) };
}
