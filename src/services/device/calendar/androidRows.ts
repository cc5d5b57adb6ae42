import {
  ATTENDEE_COLUMNS,
  EVENT_COLUMNS,
  type EventRows,
  REMINDER_COLUMNS,
  type RowOperation,
  type SeriesRows,
  type StoredRow,
  type Table,
} from '../../../lib/android/rows';
import type { OccurrenceReference } from '../../../lib/calendar/types';

/** The native module in modules/calendar-rows. */
export type CalendarRowsModule = {
  /** `selection` is an SQL condition with one `?` for each of `selectionArguments`. */
  queryRows: (
    path: Table | `instances/when/${number}/${number}`,
    columns: string[],
    selection: string,
    selectionArguments: string[],
  ) => Promise<StoredRow[]>;
  /** Applies all `operations` or none. Resolves to the row id for each insert, and null otherwise. */
  applyBatch: (operations: RowOperation[]) => Promise<(string | null)[]>;
};

type EventReference = Pick<OccurrenceReference, 'id' | 'calendarId'>;

/** `_sync_id` is unique only within a calendar, so every query is limited to `calendarId`. */
async function queryEvents(
  rowsModule: CalendarRowsModule,
  calendarId: string,
  column: '_id' | '_sync_id' | 'original_id' | 'original_sync_id',
  value: string | null | undefined,
): Promise<StoredRow[]> {
  if (!value) return [];
  const selection = `${column} = ? AND calendar_id = ? AND deleted = 0`;
  return rowsModule.queryRows('events', EVENT_COLUMNS, selection, [value, calendarId]);
}

export function readReminderRows(
  rowsModule: CalendarRowsModule,
  eventId: string,
): Promise<StoredRow[]> {
  return rowsModule.queryRows('reminders', ['_id', ...REMINDER_COLUMNS], 'event_id = ?', [eventId]);
}

async function readEventRows(rowsModule: CalendarRowsModule, event: StoredRow): Promise<EventRows> {
  const attendeeColumns = ['_id', ...ATTENDEE_COLUMNS];
  return {
    event,
    reminders: await readReminderRows(rowsModule, event._id),
    attendees: await rowsModule.queryRows('attendees', attendeeColumns, 'event_id = ?', [
      event._id,
    ]),
  };
}

/**
 * Returns the master row of event `id`, or its own row if it has no master. An invitation to a
 * single occurrence is an exception without one.
 */
export async function readMasterRow(
  rowsModule: CalendarRowsModule,
  { id, calendarId }: EventReference,
): Promise<StoredRow> {
  const [event] = await queryEvents(rowsModule, calendarId, '_id', id);
  if (!event) throw new Error(`Calendar ${calendarId} has no event row with _id ${id}`);
  const [master] = event.original_sync_id
    ? await queryEvents(rowsModule, calendarId, '_sync_id', event.original_sync_id)
    : await queryEvents(rowsModule, calendarId, '_id', event.original_id);
  return master ?? event;
}

/** Reads the series of which `event` is the master or an exception. */
export async function readSeriesRows(
  rowsModule: CalendarRowsModule,
  event: EventReference,
): Promise<SeriesRows> {
  const master = await readMasterRow(rowsModule, event);
  const linkedRows = [
    ...(await queryEvents(rowsModule, event.calendarId, 'original_id', master._id)),
    ...(await queryEvents(rowsModule, event.calendarId, 'original_sync_id', master._sync_id)),
  ];
  const exceptions = [...new Map(linkedRows.map((row) => [row._id, row])).values()];
  return {
    master: await readEventRows(rowsModule, master),
    exceptions: await Promise.all(exceptions.map((row) => readEventRows(rowsModule, row))),
  };
}
