import { addCalendarDays } from '../dates/calendarDate';
import { describeTimeRange } from '../events/timingText';
import type { Formatters } from '../locale/formatters';
import { getEventDateRange, getEventTitle } from './occurrences';
import type { CalendarEvent } from './types';

/** Returns the accessibility label of `event`, such as "Dentist, Fri 8 Jan, 09:00–10:00". */
export function getEventLabel(event: CalendarEvent, formatters: Formatters): string {
  const range = getEventDateRange(event);
  const isSingleDay = addCalendarDays(range.start, 1) === range.end;
  const dates = isSingleDay
    ? formatters.formatDate(range.start, 'weekdayDayMonth')
    : formatters.formatDateRange(range);
  const times = event.allDay ? 'all day' : describeTimeRange(event, formatters);
  return `${getEventTitle(event)}, ${dates}, ${times}`;
}
