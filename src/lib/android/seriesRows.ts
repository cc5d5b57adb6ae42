import type { RecurrenceScope } from '../calendar/types';
import { UnsupportedSeriesChangeError } from '../series/errors';
import { addImpliedParts } from '../series/impliedParts';
import type { Series } from '../series/types';
import { EVENT_STATUS_CANCELLED, type EventRows, type SeriesRows, type StoredRow } from './rows';
import { parseScheduleColumns } from './scheduleColumns';

/** Returns the rows of the exception with `id`, or those of the master. */
export function getEventRows({ master, exceptions }: SeriesRows, id: string): EventRows {
  return exceptions.find(({ event }) => event._id === id) ?? master;
}

/** Returns the first rule of `master` as it applies to event `id`, which is `master` or an exception. */
export function readOccurrenceRule(master: StoredRow, id: string): string | null {
  const rule = master.rrule?.split('\n')[0];
  if (!rule) return null;
  return id === master._id ? rule : addImpliedParts(rule, parseScheduleColumns(master));
}

/** Converts `rows` for a write with `scope`. Throws if the series cannot be split for it. */
export function parseSeriesRows(rows: SeriesRows, scope: RecurrenceScope): Series {
  const master = rows.master.event;
  // RFC 5545 deprecates EXRULE and multiple RRULEs, and `Schedule` represents neither.
  if (scope === 'future' && (master.exrule || master.rrule?.includes('\n'))) {
    throw new UnsupportedSeriesChangeError(`Event ${master._id} has an EXRULE or multiple RRULEs`);
  }
  return {
    master: { id: master._id, schedule: parseScheduleColumns(master) },
    exceptions: rows.exceptions.map(({ event }) => ({
      id: event._id,
      schedule: parseScheduleColumns(event),
      originalStart: Number(event.originalInstanceTime),
      isCancelled: event.eventStatus === EVENT_STATUS_CANCELLED,
    })),
    // The provider matches exceptions by `_sync_id`. Without one, an exception hides the series.
    canAddExceptions: Boolean(master._sync_id),
  };
}
