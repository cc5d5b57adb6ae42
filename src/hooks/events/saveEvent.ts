import { toOccurrenceReference } from '../../lib/calendar/occurrences';
import type { EventDetails, EventDraft, OccurrenceReference } from '../../lib/calendar/types';
import { useEventWrites } from './eventWrites';
import { useRequestChangeScope } from './recurrenceScope';
import { useReportWriteFailure } from './writeFailure';

/** Each function reports a failure, and resolves to null if nothing was saved. */
type SaveEvent = {
  saveNewEvent: (draft: EventDraft) => Promise<OccurrenceReference | null>;
  /** Asks for the scope if `event` recurs. Empty `changes` cause no write. */
  saveChanges: (
    event: EventDetails,
    changes: Partial<EventDraft>,
  ) => Promise<OccurrenceReference | null>;
};

const FAILURE_TITLE = 'Couldn’t save the event';

export function useSaveEvent(): SaveEvent {
  const { createEvent, updateEvent } = useEventWrites();
  const requestChangeScope = useRequestChangeScope();
  const reportWriteFailure = useReportWriteFailure();

  return {
    saveNewEvent: (draft) =>
      createEvent(draft).catch((error) => reportWriteFailure(FAILURE_TITLE, draft, error)),
    saveChanges: async (event, changes) => {
      const occurrence = toOccurrenceReference(event);
      if (Object.keys(changes).length === 0) return occurrence;
      const scope = await requestChangeScope('Change repeating event?', event, changes);
      if (!scope) return null;
      return updateEvent(occurrence, changes, scope).catch((error) =>
        reportWriteFailure(FAILURE_TITLE, occurrence, error),
      );
    },
  };
}
