import { toOccurrenceReference } from '../../lib/calendar/occurrences';
import type {
  EventDetails,
  EventDraft,
  EventTiming,
  OccurrenceReference,
  RecurrenceScope,
} from '../../lib/calendar/types';
import { type ChangeScopes, getChangeScopes } from '../../lib/events/changeScopes';
import type { Formatters } from '../../lib/locale/formatters';
import { describeRule } from '../../lib/recurrence/describeRule';
import { useFormatters } from '../locale';
import { useEventWrites } from './eventWrites';
import { useRequestScope } from './recurrenceScope';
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

function describeScopes(
  { scopes, movedPattern }: ChangeScopes,
  timing: EventTiming,
  formatters: Formatters,
): string {
  if (!scopes.includes('this')) return 'This change applies from here on. Earlier events stay.';
  if (!scopes.includes('future')) return 'To move the future events too, choose a new repeat.';
  const question = 'Change it just this once, or from here on?';
  if (!movedPattern) return `${question} Earlier events stay.`;
  return `${question} The repeat would become “${describeRule(movedPattern, timing, formatters)}”.`;
}

export function useSaveEvent(): SaveEvent {
  const { createEvent, updateEvent } = useEventWrites();
  const formatters = useFormatters();
  const requestScope = useRequestScope();
  const reportWriteFailure = useReportWriteFailure();

  function requestChangeScope(
    event: EventDetails,
    changes: Partial<EventDraft>,
  ): Promise<RecurrenceScope | null> {
    const changeScopes = getChangeScopes(event, changes);
    return requestScope({
      title: 'Change repeating event?',
      message: describeScopes(changeScopes, changes.timing ?? event, formatters),
      scopes: changeScopes.scopes,
    });
  }

  return {
    saveNewEvent: (draft) =>
      createEvent(draft).catch((error) => reportWriteFailure(FAILURE_TITLE, draft, error)),
    saveChanges: async (event, changes) => {
      const occurrence = toOccurrenceReference(event);
      if (Object.keys(changes).length === 0) return occurrence;
      const scope = event.isRecurring ? await requestChangeScope(event, changes) : 'this';
      if (!scope) return null;
      return updateEvent(occurrence, changes, scope).catch((error) =>
        reportWriteFailure(FAILURE_TITLE, occurrence, error),
      );
    },
  };
}
