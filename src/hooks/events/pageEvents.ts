import { useMemo } from 'react';
import { filterEventsInRange } from '../../lib/calendar/occurrences';
import type { VisibleEvent } from '../../lib/calendar/types';
import type { DateRange } from '../../lib/dates/calendarDate';
import { getWeekRange } from '../../lib/dates/ranges';
import { useSettings } from '../settings';
import { useEvents } from './eventQueries';

type PageEventsQuery = {
  data: VisibleEvent[] | undefined;
  isError: boolean;
  refetch: () => unknown;
};

/** Returns the events of `range`, which is a week or a day. The days of a week share one read. */
export function usePageEvents({ start, end }: DateRange): PageEventsQuery {
  const { weekStart } = useSettings();
  const { data: weekEvents, isError, refetch } = useEvents(getWeekRange(start, weekStart));
  const data = useMemo(
    () => weekEvents && filterEventsInRange(weekEvents, { start, end }),
    [weekEvents, start, end],
  );
  return { data, isError, refetch };
}
