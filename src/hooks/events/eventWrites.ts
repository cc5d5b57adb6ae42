import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CalendarService } from '../../services/calendar';
import { useServices } from '../../services/services';
import { DEVICE_QUERY_KEY } from '../queryClient';

type EventWrites = Pick<CalendarService, 'createEvent' | 'updateEvent' | 'deleteEvent'>;

/** Returns the calendar's writes. Each settles after the mounted event queries have reloaded. */
export function useEventWrites(): EventWrites {
  const { calendar } = useServices();
  const queryClient = useQueryClient();

  return useMemo(() => {
    // A failed write reloads too, because it can consist of several steps.
    const reloadEvents = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey: [DEVICE_QUERY_KEY, 'events'] });
    return {
      createEvent: (draft) => calendar.createEvent(draft).finally(reloadEvents),
      updateEvent: (occurrence, changes, scope) =>
        calendar.updateEvent(occurrence, changes, scope).finally(reloadEvents),
      deleteEvent: (occurrence, scope) =>
        calendar.deleteEvent(occurrence, scope).finally(reloadEvents),
    };
  }, [calendar, queryClient]);
}
