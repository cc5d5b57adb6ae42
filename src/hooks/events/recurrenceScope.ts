import { useCallback } from 'react';
import { toOccurrenceReference } from '../../lib/calendar/occurrences';
import type { CalendarEvent, EventDraft, RecurrenceScope } from '../../lib/calendar/types';
import { type ChangeScopes, getChangeScopes } from '../../lib/events/changeScopes';
import type { Formatters } from '../../lib/locale/formatters';
import { describeRule } from '../../lib/recurrence/describeRule';
import { useServices } from '../../services/services';
import { useFormatters } from '../locale';

type ScopeQuestion = {
  title: string;
  message?: string;
  /** Defaults to both scopes. */
  scopes?: RecurrenceScope[];
  isDestructive?: boolean;
};

type RequestChangeScope = (
  title: string,
  event: CalendarEvent,
  changes: Partial<EventDraft>,
) => Promise<RecurrenceScope | null>;

const SCOPE_LABELS: Record<RecurrenceScope, string> = {
  this: 'This event',
  future: 'All future events',
};

/** Returns a function that asks which occurrences to change. It resolves to null if cancelled. */
export function useRequestScope(): (question: ScopeQuestion) => Promise<RecurrenceScope | null> {
  const { dialogs } = useServices();
  return useCallback(
    ({ title, message, scopes = ['this', 'future'], isDestructive }) =>
      dialogs.showDialog({
        title,
        message,
        actions: scopes.map((value) => ({ label: SCOPE_LABELS[value], value, isDestructive })),
        cancelLabel: 'Cancel',
      }),
    [dialogs],
  );
}

function describeScopes(
  { scopes, movedPattern }: ChangeScopes,
  event: CalendarEvent,
  { timing = event, recurrenceRule, calendarId }: Partial<EventDraft>,
  formatters: Formatters,
): string {
  if (recurrenceRule === null)
    return 'The events after this one will be deleted. Earlier events stay.';
  if (calendarId) return 'The series changes calendar. Your phone may move earlier events too.';
  if (!scopes.includes('this')) return 'This change applies from here on. Earlier events stay.';
  if (!scopes.includes('future')) return 'To move the future events too, choose a new repeat.';
  const question = 'Change it just this once, or from here on?';
  if (!movedPattern) return `${question} Earlier events stay.`;
  return `${question} The repeat would become “${describeRule(movedPattern, timing, formatters)}”.`;
}

/** Returns a function that offers the scopes that `changes` allow. A single event needs no answer. */
export function useRequestChangeScope(): RequestChangeScope {
  const { calendar } = useServices();
  const formatters = useFormatters();
  const requestScope = useRequestScope();
  return useCallback(
    async (title, event, changes) => {
      if (!event.isRecurring) return 'this';
      // Without the rule both scopes are offered, and the write refuses an unsupported one.
      const details = await calendar
        .getEventDetails(toOccurrenceReference(event))
        .catch(() => null);
      const changeScopes = getChangeScopes(details ?? { ...event, recurrenceRule: null }, changes);
      const message = describeScopes(changeScopes, event, changes, formatters);
      const isDestructive = changes.recurrenceRule === null;
      return requestScope({ title, message, scopes: changeScopes.scopes, isDestructive });
    },
    [calendar, formatters, requestScope],
  );
}
