import { useCallback } from 'react';
import { getEventTitle, toOccurrenceReference } from '../../lib/calendar/occurrences';
import type {
  CalendarEvent,
  EventTiming,
  OccurrenceReference,
  RecurrenceScope,
} from '../../lib/calendar/types';
import { isSameTiming, toEventTiming } from '../../lib/events/timing';
import { useStores } from '../../store/stores';
import { useRequireProduct } from '../entitlements';
import { useShowSnackbar } from '../snackbar';
import { useEventWrites } from './eventWrites';
import { useRequestChangeScope } from './recurrenceScope';
import { useReportWriteFailure } from './writeFailure';

type WriteTiming = (
  occurrence: OccurrenceReference,
  timing: EventTiming,
  scope: RecurrenceScope,
) => Promise<OccurrenceReference | null>;

/** Returns a function that writes `timing`. It reports a failure and then resolves to null. */
function useWriteTiming(): WriteTiming {
  const { updateEvent } = useEventWrites();
  const reportWriteFailure = useReportWriteFailure();
  return useCallback(
    (occurrence, timing, scope) =>
      updateEvent(occurrence, { timing }, scope).catch((error) =>
        reportWriteFailure('Couldn’t move the event', occurrence, error),
      ),
    [updateEvent, reportWriteFailure],
  );
}

/**
 * Returns a stable function that gives `event` a new `timing`. It resolves to whether the event
 * moved, once the event queries hold the result. Without Standard it resolves to false at once,
 * and the upgrade sheet completes the move after a purchase.
 */
export function useMoveEvent(): (event: CalendarEvent, timing: EventTiming) => Promise<boolean> {
  const { entitlements } = useStores();
  const requireProduct = useRequireProduct();
  const requestChangeScope = useRequestChangeScope();
  const writeTiming = useWriteTiming();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    async (event, timing) => {
      const moveEvent = async (): Promise<boolean> => {
        const scope = await requestChangeScope('Move repeating event?', event, { timing });
        if (!scope) return false;
        const movedOccurrence = await writeTiming(toOccurrenceReference(event), timing, scope);
        if (!movedOccurrence) return false;

        const undoMove = (): void => void writeTiming(movedOccurrence, toEventTiming(event), scope);
        showSnackbar({
          text: `Moved “${getEventTitle(event)}”`,
          action: event.isRecurring ? undefined : { label: 'Undo', onPress: undoMove },
        });
        return true;
      };

      if (isSameTiming(event, timing)) return false;
      if (entitlements.getState().standard) return moveEvent();
      requireProduct('standard', () => void moveEvent());
      return false;
    },
    [entitlements, requireProduct, requestChangeScope, writeTiming, showSnackbar],
  );
}
