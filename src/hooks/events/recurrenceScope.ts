import { useCallback } from 'react';
import type { RecurrenceScope } from '../../lib/calendar/types';
import { useServices } from '../../services/services';

type ScopeQuestion = {
  title: string;
  message?: string;
  /** Defaults to both scopes. */
  scopes?: RecurrenceScope[];
  isDestructive?: boolean;
};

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
