import type { VisibleEvent } from '../../src/lib/calendar/types';
import { parseCalendarDate } from '../../src/lib/dates/calendarDate';
import { buildTiming } from './events';

/**
 * `start` and the exclusive `end` are dates for an all-day event, or local times such as
 * `2026-03-09T09:00`. The id defaults to `title`.
 */
export function buildVisibleEvent(
  title: string,
  start: string,
  end: string,
  overrides: Partial<VisibleEvent> = {},
): VisibleEvent {
  const timing = parseCalendarDate(start) ? { allDay: true, start, end } : buildTiming(start, end);
  return {
    id: title,
    calendarId: 'work',
    color: '#4F9DF5',
    title,
    location: null,
    notes: null,
    isRecurring: false,
    ...timing,
    ...overrides,
  } as VisibleEvent;
}
