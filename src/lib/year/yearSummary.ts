import { indexEventsByDay } from '../calendar/eventsByDay';
import { filterEventsInRange, getEventTitle } from '../calendar/occurrences';
import type { CalendarEvent } from '../calendar/types';
import { createRange } from '../collections';
import { addCalendarDays, type DateRange, DAYS_PER_WEEK } from '../dates/calendarDate';
import { getWeekRange } from '../dates/ranges';
import { getIsoYearRange } from './yearRanges';

const MAX_TITLE_COUNT = 8;

export type WeekSummary = {
  weekNumber: number;
  /** Monday to Sunday. */
  range: DateRange;
  /** A multi-day event counts once. */
  eventCount: number;
  /** The first distinct titles. */
  titles: string[];
  dailyEventCounts: number[];
};

export type YearSummary = { weeks: WeekSummary[]; eventCount: number; maxDailyEventCount: number };

/** Summarizes each week of the ISO `year`. `events` can include events outside it. */
export function summarizeYear(events: readonly CalendarEvent[], year: number): YearSummary {
  const yearRange = getIsoYearRange(year);
  const dailyEvents = [...indexEventsByDay(events, yearRange).values()];
  const dailyEventCounts = dailyEvents.map((dayEvents) => dayEvents.length);

  const weeks = createRange(0, dailyEvents.length / DAYS_PER_WEEK).map((weekIndex) => {
    const startIndex = weekIndex * DAYS_PER_WEEK;
    const endIndex = startIndex + DAYS_PER_WEEK;
    const weekEvents = [...new Set(dailyEvents.slice(startIndex, endIndex).flat())];
    return {
      weekNumber: weekIndex + 1,
      range: getWeekRange(addCalendarDays(yearRange.start, startIndex), 'mon'),
      eventCount: weekEvents.length,
      titles: [...new Set(weekEvents.map(getEventTitle))].slice(0, MAX_TITLE_COUNT),
      dailyEventCounts: dailyEventCounts.slice(startIndex, endIndex),
    };
  });

  return {
    weeks,
    eventCount: filterEventsInRange(events, yearRange).length,
    maxDailyEventCount: Math.max(...dailyEventCounts),
  };
}
