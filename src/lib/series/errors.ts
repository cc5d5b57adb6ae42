import type { EventDraft, RecurrenceScope } from '../calendar/types';

/** Thrown before any write for a change that a series cannot represent. */
export class UnsupportedSeriesChangeError extends Error {
  override name = 'UnsupportedSeriesChangeError';
}

/** Thrown before any write for a change that only the organizer of an event may make. */
export class NotOrganizerError extends Error {
  override name = 'NotOrganizerError';
}

/** Throws if `changes` to a recurring event would affect occurrences outside `scope`. */
export function assertScopeAllowsChanges(
  scope: RecurrenceScope,
  changes: Partial<EventDraft>,
): void {
  const seriesFields = ['recurrenceRule', 'calendarId'] as const;
  const changedField = seriesFields.find((field) => changes[field] !== undefined);
  if (scope === 'this' && changedField) {
    throw new UnsupportedSeriesChangeError(`A change of ${changedField} requires scope "future"`);
  }
}
