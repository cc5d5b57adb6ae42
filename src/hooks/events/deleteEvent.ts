import { getEventTitle, toOccurrenceReference } from '../../lib/calendar/occurrences';
import type { CalendarEvent, RecurrenceScope } from '../../lib/calendar/types';
import { useConfirm } from '../dialogs';
import { useEventWrites } from './eventWrites';
import { useRequestScope } from './recurrenceScope';
import { useReportWriteFailure } from './writeFailure';

/** Returns a function that asks first, deletes `event` and resolves to whether it was deleted. */
export function useDeleteEvent(): (event: CalendarEvent) => Promise<boolean> {
  const { deleteEvent } = useEventWrites();
  const confirmAction = useConfirm();
  const requestScope = useRequestScope();
  const reportWriteFailure = useReportWriteFailure();

  async function confirmDeletion(event: CalendarEvent): Promise<RecurrenceScope | null> {
    const quotedTitle = `“${getEventTitle(event)}”`;
    if (event.isRecurring) {
      return requestScope({
        title: 'Delete repeating event?',
        message: `Delete ${quotedTitle} just this once, or from here on? Earlier events stay.`,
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
    } catch (error) {
      await reportWriteFailure('Couldn’t delete the event', occurrence, error);
      return false;
    }
  };
}
