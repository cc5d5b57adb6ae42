import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { EventDetails, OccurrenceReference } from '../../lib/calendar/types';
import type { CalendarService } from '../../services/calendar';
import { useServices } from '../../services/services';
import { useCalendarPermission } from '../calendars';
import { DEVICE_QUERY_KEY } from '../queryClient';

export const EVENT_DETAILS_KEY = [DEVICE_QUERY_KEY, 'events', 'details'];

export function getEventDetailsQuery(
  calendar: CalendarService,
  occurrence: OccurrenceReference | undefined,
): FetchQueryOptions<EventDetails | null> {
  return {
    queryKey: [...EVENT_DETAILS_KEY, occurrence],
    queryFn: () => (occurrence ? calendar.getEventDetails(occurrence) : null),
  };
}

/** The data is null if `occurrence` is undefined or no longer exists. */
export function useEventDetails(
  occurrence: OccurrenceReference | undefined,
): UseQueryResult<EventDetails | null> {
  const { calendar } = useServices();
  const { isGranted } = useCalendarPermission();
  return useQuery({ ...getEventDetailsQuery(calendar, occurrence), enabled: isGranted });
}
