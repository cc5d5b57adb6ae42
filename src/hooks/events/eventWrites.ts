import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { CalendarService } from '../../services/calendar';
import { useServices } from '../../services/services';
import { EVENT_DETAILS_KEY, getEventDetailsQuery } from './eventDetails';
import { EVENT_LISTS_KEY } from './eventQueries';

type EventWrites = Pick<CalendarService, 'createEvent' | 'updateEvent' | 'deleteEvent'>;

export function useReloadEventLists(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: EVENT_LISTS_KEY }),
    [queryClient],
  );
}

/**
 * Returns the calendar's writes. Each settles after the mounted event queries have reloaded, which
 * they also do after a failure, because its cause can be a change made in another app.
 */
export function useEventWrites(): EventWrites {
  const { calendar } = useServices();
  const queryClient = useQueryClient();
  const reloadLists = useReloadEventLists();

  return useMemo(() => {
    const reloadDetails = (): Promise<void> =>
      queryClient.invalidateQueries({ queryKey: EVENT_DETAILS_KEY });

    return {
      createEvent: (draft) => calendar.createEvent(draft).finally(reloadLists),
      updateEvent: async (occurrence, changes, scope) => {
        const changedOccurrence = await calendar
          .updateEvent(occurrence, changes, scope)
          .finally(() => Promise.all([reloadLists(), reloadDetails()]));
        await queryClient.prefetchQuery(getEventDetailsQuery(calendar, changedOccurrence));
        return changedOccurrence;
      },
      deleteEvent: async (occurrence, scope) => {
        await calendar.deleteEvent(occurrence, scope).finally(reloadLists);
        // The detail screen keeps its content while it closes.
        await queryClient.invalidateQueries({ queryKey: EVENT_DETAILS_KEY, refetchType: 'none' });
      },
    };
  }, [calendar, queryClient, reloadLists]);
}
