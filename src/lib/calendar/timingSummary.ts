import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import type { DateFormatters } from '../locale/dateFormatters';
import { getEventDateRange } from './occurrences';
import type { EventTiming } from './types';

/** Returns the days of `timing`, such as "Today" or "5–20 Jun", and its start time or "All day". */
export function summarizeTiming(
  timing: EventTiming,
  today: CalendarDate,
  formatters: DateFormatters,
): { dateText: string; timeText: string } {
  const range = getEventDateRange(timing);
  const isMultiDay = countDaysBetween(range.start, range.end) > 1;
  return {
    dateText: isMultiDay
      ? formatters.formatDateRange(range)
      : formatters.formatRelativeDate(range.start, today),
    timeText: timing.allDay ? 'All day' : formatters.formatTime(timing.start),
  };
}
