import type { EventTiming } from '../calendar/types';
import {
  countDaysBetween,
  type Instant,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toCalendarDate,
} from '../dates/calendarDate';
import type { Formatters } from '../locale/formatters';
import { joinDetails } from '../text';
import { getFirstDate, getLastDate, type TimedEventTiming } from './timing';

type TimingText = {
  /** One line for an event within a day; otherwise one for its start and one for its end. */
  dateLines: string[];
  /** Such as "14:00–16:00 · 2 hours" or "All day". */
  summary: string;
};

/** Returns text such as "1 hour 30 minutes", which is empty if `minuteCount` is 0. */
export function describeDuration(minuteCount: number, { formatCount }: Formatters): string {
  const countsByUnit = {
    day: Math.floor(minuteCount / MINUTES_PER_DAY),
    hour: Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minute: Math.floor(minuteCount % MINUTES_PER_HOUR),
  };
  return Object.entries(countsByUnit)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit))
    .join(' ');
}

export function describeTimeRange(
  { start, end }: TimedEventTiming,
  { formatTime }: Formatters,
): string {
  return start === end ? formatTime(start) : `${formatTime(start)}–${formatTime(end)}`;
}

export function describeTiming(timing: EventTiming, formatters: Formatters): TimingText {
  const { formatCount, formatDate, formatTime } = formatters;
  const firstDateText = formatDate(getFirstDate(timing), 'full');
  const isWithinOneDay = getFirstDate(timing) === getLastDate(timing);

  if (timing.allDay) {
    if (isWithinOneDay) return { dateLines: [firstDateText], summary: 'All day' };
    const dayCount = countDaysBetween(timing.start, timing.end);
    return {
      dateLines: [`From ${firstDateText}`, `to ${formatDate(getLastDate(timing), 'full')}`],
      summary: joinDetails(['All day', formatCount(dayCount, 'day')]),
    };
  }

  const { start, end } = timing;
  const duration = describeDuration((end - start) / MILLISECONDS_PER_MINUTE, formatters);
  if (isWithinOneDay) {
    const timeRange = describeTimeRange(timing, formatters);
    return { dateLines: [firstDateText], summary: joinDetails([timeRange, duration]) };
  }
  const formatDateTime = (instant: Instant): string =>
    `${formatDate(toCalendarDate(instant), 'full')} at ${formatTime(instant)}`;
  return {
    dateLines: [`From ${formatDateTime(start)}`, `to ${formatDateTime(end)}`],
    summary: duration,
  };
}
