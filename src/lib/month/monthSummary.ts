import type { BirthdayOccurrence } from '../birthdays/occurrences';
import { getBirthdayKey } from '../calendar/birthdayLabels';
import { indexEventsByDay } from '../calendar/eventsByDay';
import { getOccurrenceKey } from '../calendar/occurrences';
import type { VisibleEvent } from '../calendar/types';
import { groupBy } from '../collections';
import { type CalendarDate, containsDate, type DateRange } from '../dates/calendarDate';
import type { MonthGrid } from '../dates/monthGrid';

const MAX_DOT_COUNT = 4;

/** A birthday with the colour of its dot. */
export type VisibleBirthday = BirthdayOccurrence & { color: string };

export type AgendaItem = VisibleEvent | VisibleBirthday;

export type DayMarkers = { eventCount: number; birthdayCount: number; dotColors: string[] };

type MonthSummary = {
  /** Has an entry for each day of the grid. */
  markersByDate: Map<CalendarDate, DayMarkers>;
  /** Each item of the agenda range once, in the order of its first day in that range. */
  agendaItems: AgendaItem[];
};

export function isBirthday(item: AgendaItem): item is VisibleBirthday {
  return 'person' in item;
}

export function getAgendaItemKey(item: AgendaItem): string {
  return isBirthday(item) ? getBirthdayKey(item) : getOccurrenceKey(item);
}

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
  birthdays: readonly VisibleBirthday[],
  grid: MonthGrid,
  today: CalendarDate,
): MonthSummary {
  const agendaRange = getAgendaRange(grid.month, today);
  const markersByDate = new Map<CalendarDate, DayMarkers>();
  const birthdaysByDate = groupBy(birthdays, ({ date }) => date);
  const agendaItems = new Set<AgendaItem>();
  for (const [date, dayEvents] of indexEventsByDay(events, grid.range)) {
    const dayBirthdays = birthdaysByDate.get(date) ?? [];
    const dayItems = [...dayBirthdays, ...dayEvents];
    markersByDate.set(date, {
      eventCount: dayEvents.length,
      birthdayCount: dayBirthdays.length,
      dotColors: selectDotColors(dayItems.map(({ color }) => color)),
    });
    if (containsDate(agendaRange, date)) dayItems.forEach((item) => agendaItems.add(item));
  }
  return { markersByDate, agendaItems: [...agendaItems] };
}
