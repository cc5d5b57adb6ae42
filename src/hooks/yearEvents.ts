import type { UseQueryResult } from '@tanstack/react-query';
import type { VisibleEvent } from '../lib/calendar/types';
import { getCombinedYearRange } from '../lib/year/yearRanges';
import { useEvents } from './events/eventQueries';

/** One read for Year, which shows the ISO year, and Search, which covers the calendar year. */
export function useYearEvents(year: number): UseQueryResult<VisibleEvent[]> {
  return useEvents(getCombinedYearRange(year));
}
