import type { EventDraft, RecurrenceScope } from '../calendar/types';

/** Thrown before any write for a change that a series cannot represent. */
export class UnsupportedSeriesChangeError extends Error {
  override name = 'UnsupportedSeriesChangeError';
}

/** Throws if `changes` to a recurring event would affect occurrences outside `scope`. */
export function assertScopeAllowsChanges(
  scope: RecurrenceScope,
  changes: Partial<EventDraft>,
): void {
  if (scope === 'this' && changes.recurrenceRule !== undefined) {
    throw new UnsupportedSeriesChangeError('A change of recurrenceRule requires scope "future"');
  }
}
