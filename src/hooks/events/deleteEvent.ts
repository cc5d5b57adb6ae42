import { getEventTitle, toOccurrenceReference } from '../../lib/calendar/occurrences';
import type { CalendarEvent, RecurrenceScope } from '../../lib/calendar/types';
import { useConfirm, useShowError } from '../dialogs';
import { useEventWrites } from './eventWrites';
import { useRequestScope } from './recurrenceScope';
import { useDescribeWriteFailure } from './writeFailure';

/** Returns a function that asks first, deletes `event` and resolves to whether it was deleted. */
export function useDeleteEvent(): (event: CalendarEvent) => Promise<boolean> {
  const { deleteEvent } = useEventWrites();
  const confirmAction = useConfirm();
  const requestScope = useRequestScope();
  const describeWriteFailure = useDescribeWriteFailure();
  const showError = useShowError();

  async function confirmDeletion(event: CalendarEvent): Promise<RecurrenceScope | null> {
    const quotedTitle = `“${getEventTitle(event)}”`;
    if (event.isRecurring) {
      return requestScope({
        title: 'Delete repeating event?',
        message: `Delete ${quotedTitle} just this once, or from here on? Earlier ones stay.`,
        isDestructive: true,
      });
    }
    const isConfirmed = await confirmAction({
      title: 'Delete event?',
      message: `${quotedTitle} will be removed from your calendar.`,
      confirmLabel: 'Delete',
    });
    return isConfirmed ? 'this' : null;
  }

  return async (event) => {
    const scope = await confirmDeletion(event);
    if (!scope) return false;
    const occurrence = toOccurrenceReference(event);
    try {
      await deleteEvent(occurrence, scope);
      return true;
    } catch {
      showError('Couldn’t delete the event', await describeWriteFailure(occurrence));
      return false;
    }
  };
}
