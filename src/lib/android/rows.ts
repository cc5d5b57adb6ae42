// The tables and columns of android.provider.CalendarContract that the app uses.

/** Values by column name. Numbers are decimal strings, which the provider converts. */
export type Row = Record<string, string | null>;

export type StoredRow = Row & { _id: string };

/** A row of Events with its rows of Reminders and Attendees. */
export type EventRows = { event: StoredRow; reminders: StoredRow[]; attendees: Row[] };

export type SeriesRows = { master: EventRows; exceptions: EventRows[] };

export type Table = 'events' | 'reminders' | 'attendees';

/** `path` is relative to `CalendarContract.CONTENT_URI`. */
export type RowOperation =
  | {
      type: 'insert';
      path: Table;
      values: Row;
      /** Maps a column to the index of the earlier insert in the batch whose row id it takes. */
      backReferences?: Record<string, number>;
    }
  | { type: 'update'; path: `${Table}/${string}`; values: Row }
  | { type: 'delete'; path: `${Table}/${string}` };

export const EVENT_STATUS_CANCELLED = '2';

/** The columns that a copy of an event inherits. An app that is no sync adapter may write them. */
export const EVENT_CONTENT_COLUMNS = [
  'calendar_id',
  'title',
  'eventLocation',
  'description',
  'eventColor',
  'eventColor_index',
  'eventStatus',
  'eventEndTimezone',
  'accessLevel',
  'availability',
  'organizer',
  'hasAttendeeData',
  'guestsCanModify',
  'guestsCanInviteOthers',
  'guestsCanSeeGuests',
  'customAppPackage',
  'customAppUri',
];

/** The columns that link an exception to an occurrence of its master. */
export const EXCEPTION_COLUMNS = [
  'original_id',
  'original_sync_id',
  'originalInstanceTime',
  'originalAllDay',
];

export const EVENT_COLUMNS = [
  ...EVENT_CONTENT_COLUMNS,
  ...EXCEPTION_COLUMNS,
  '_id',
  '_sync_id',
  'isOrganizer',
  'allDay',
  'eventTimezone',
  'dtstart',
  'dtend',
  'duration',
  'rrule',
  'rdate',
  'exrule',
  'exdate',
];

export const INSTANCE_COLUMNS = [
  '_id',
  'event_id',
  'title',
  'eventLocation',
  'description',
  'eventStatus',
  'allDay',
  'begin',
  'end',
  'rrule',
  'original_id',
];

export const REMINDER_COLUMNS = ['minutes', 'method'];

export const ATTENDEE_COLUMNS = [
  'attendeeName',
  'attendeeEmail',
  'attendeeRelationship',
  'attendeeType',
  'attendeeStatus',
  'attendeeIdentity',
  'attendeeIdNamespace',
];

/** Returns the values of `row` in `columns`, omitting nulls so that column defaults apply. */
export function pickColumns(row: Row, columns: string[]): Row {
  return Object.fromEntries(
    Object.entries(row).filter(([column, value]) => value !== null && columns.includes(column)),
  );
}
