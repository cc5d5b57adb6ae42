import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CalendarEvent, VisibleEvent } from '../../lib/calendar/types';
import type { DateRange } from '../../lib/dates/calendarDate';
import { useServices } from '../../services/services';
import { useCalendarPermission, useVisibleCalendars } from '../calendars';
import { DEVICE_QUERY_KEY } from '../queryClient';

/** Prefix of every query whose data is the `CalendarEvent[]` of a range. */
export const EVENT_LISTS_KEY = [DEVICE_QUERY_KEY, 'events', 'list'];

const MAX_UNUSED_LIST_COUNT = 8;

/** The cache expires queries only by age, which does not bound it while the user pages quickly. */
function evictUnusedLists(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  const unusedLists = cache.findAll({
    queryKey: EVENT_LISTS_KEY,
    predicate: (query) => query.getObserversCount() === 0,
  });
  for (const query of unusedLists.slice(0, -MAX_UNUSED_LIST_COUNT)) cache.remove(query);
}

/** Returns the occurrences of the visible calendars that overlap `range`, in no defined order. */
export function useEvents(range: DateRange): UseQueryResult<VisibleEvent[]> {
  const { calendar } = useServices();
  const { isGranted } = useCalendarPermission();
  const visibleCalendars = useVisibleCalendars();

  const selectVisibleEvents = useCallback(
    (events: CalendarEvent[]): VisibleEvent[] => {
      const colorsByCalendarId = new Map(visibleCalendars.map(({ id, color }) => [id, color]));
      return events.flatMap((event) => {
        const color = colorsByCalendarId.get(event.calendarId);
        return color ? { ...event, color } : [];
      });
    },
    [visibleCalendars],
  );

  return useQuery({
    queryKey: [...EVENT_LISTS_KEY, range],
    queryFn: ({ client }) => calendar.listEvents(range).finally(() => evictUnusedLists(client)),
    select: selectVisibleEvents,
    enabled: isGranted,
  });
}
