import { indexEventsByDay } from '../calendar/eventsByDay';
import type { VisibleEvent } from '../calendar/types';
import { type CalendarDate, containsDate, type DateRange } from '../dates/calendarDate';
import type { MonthGrid } from '../dates/monthGrid';

const MAX_DOT_COUNT = 4;

export type DayMarkers = { eventCount: number; dotColors: string[] };

type MonthSummary = {
  /** Has an entry for each day of the grid. */
  markersByDate: Map<CalendarDate, DayMarkers>;
  /** Each event of the agenda range once, in the order of its first day in that range. */
  agendaEvents: VisibleEvent[];
};

/** Returns the days whose events are listed: from `today` on in the current month, otherwise all. */
export function getAgendaRange(month: DateRange, today: CalendarDate): DateRange {
  return containsDate(month, today) ? { start: today, end: month.end } : month;
}

/** Returns one dot per colour. If they do not all fit, distinct colours take precedence. */
function selectDotColors(colors: string[]): string[] {
  if (colors.length <= MAX_DOT_COUNT) return colors;
  return [...new Set(colors), ...colors].slice(0, MAX_DOT_COUNT);
}

export function summarizeMonth(
  events: readonly VisibleEvent[],
  grid: MonthGrid,
  today: CalendarDate,
): MonthSummary {
  const agendaRange = getAgendaRange(grid.month, today);
  const markersByDate = new Map<CalendarDate, DayMarkers>();
  const agendaEvents = new Set<VisibleEvent>();
  for (const [date, dayEvents] of indexEventsByDay(events, grid.range)) {
    const dotColors = selectDotColors(dayEvents.map((event) => event.color));
    markersByDate.set(date, { eventCount: dayEvents.length, dotColors });
    if (containsDate(agendaRange, date)) dayEvents.forEach((event) => agendaEvents.add(event));
  }
  return { markersByDate, agendaEvents: [...agendaEvents] };
}
