import { filterEventsInRange, getStartInstant } from '../calendar/occurrences';
import type { VisibleEvent } from '../calendar/types';
import { toInstant } from '../dates/calendarDate';
import { normalizeText } from '../text';
import { getCalendarYearRange } from '../year/yearRanges';

export const MIN_QUERY_LENGTH = 2;

export type SearchEntry = {
  event: VisibleEvent;
  /** 1–12. An event that started before the searched year is in month 1. */
  month: number;
  normalizedTitle: string;
  normalizedLocation: string;
  normalizedNotes: string;
};

/** Returns an entry for each of the `events` that overlaps the calendar `year`, ordered by start. */
export function createSearchIndex(events: readonly VisibleEvent[], year: number): SearchEntry[] {
  const yearRange = getCalendarYearRange(year);
  const yearStart = toInstant(yearRange.start);
  return filterEventsInRange(events, yearRange)
    .map((event) => ({ event, start: getStartInstant(event) }))
    .sort((first, second) => first.start - second.start)
    .map(({ event, start }) => ({
      event,
      month: new Date(Math.max(start, yearStart)).getMonth() + 1,
      normalizedTitle: normalizeText(event.title),
      normalizedLocation: normalizeText(event.location ?? ''),
      normalizedNotes: normalizeText(event.notes ?? ''),
    }));
}

/** Returns the normalized words of `query`, or none if it is shorter than `MIN_QUERY_LENGTH`. */
export function parseSearchTerms(query: string): string[] {
  if ([...query.trim()].length < MIN_QUERY_LENGTH) return [];
  return normalizeText(query).match(/\S+/g) ?? [];
}

/** Returns the entries of `index` that contain each of the `terms` in any field. */
export function searchEvents(
  index: readonly SearchEntry[],
  terms: readonly string[],
): SearchEntry[] {
  if (terms.length === 0) return [];
  return index.filter((entry) =>
    terms.every(
      (term) =>
        entry.normalizedTitle.includes(term) ||
        entry.normalizedLocation.includes(term) ||
        entry.normalizedNotes.includes(term),
    ),
  );
}
