import { addCalendarDays } from '../dates/calendarDate';
import type { TimedEventTiming } from '../events/timing';
import type { DateFormatters } from '../locale/dateFormatters';
import { getEventDateRange, getEventTitle } from './occurrences';
import type { CalendarEvent } from './types';

/** "14:00–16:00", or "14:00" for an event of zero length. */
export function formatTimeRange(
  { start, end }: TimedEventTiming,
  { formatTime }: DateFormatters,
): string {
  return start === end ? formatTime(start) : `${formatTime(start)}–${formatTime(end)}`;
}

/** Returns the accessibility label of `event`, such as "Dentist, Fri 8 Jan, 09:00–10:00". */
export function getEventLabel(event: CalendarEvent, formatters: DateFormatters): string {
  const range = getEventDateRange(event);
  const isSingleDay = addCalendarDays(range.start, 1) === range.end;
  const dates = isSingleDay
    ? formatters.formatDate(range.start, 'weekdayDayMonth')
    : formatters.formatDateRange(range);
  const times = event.allDay ? 'all day' : formatTimeRange(event, formatters);
  return `${getEventTitle(event)}, ${dates}, ${times}`;
}
