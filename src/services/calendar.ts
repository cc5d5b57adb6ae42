import type {
  CalendarEvent,
  DeviceCalendar,
  EventDetails,
  EventDraft,
  OccurrenceReference,
  RecurrenceScope,
} from '../lib/calendar/types';
import type { DateRange } from '../lib/dates/calendarDate';
import type { PermissionService } from './system';

/** Every read and write rejects while calendar permission is not granted. */
export type CalendarService = PermissionService & {
  /** Whether `updateEvent` accepts a change of `calendarId`. */
  canChangeEventCalendar: boolean;
  listCalendars: () => Promise<DeviceCalendar[]>;
  /**
   * Returns the occurrences of all calendars that overlap `range`, except cancelled ones.
   * Notes that an account stores as HTML are converted to plain text.
   */
  listEvents: (range: DateRange) => Promise<CalendarEvent[]>;
  /** Resolves to null if `occurrence` no longer exists. */
  getEventDetails: (occurrence: OccurrenceReference) => Promise<EventDetails | null>;
  createEvent: (draft: EventDraft) => Promise<OccurrenceReference>;
  /**
   * Writes only the fields in `changes`, where `timing` is the new timing of `occurrence`.
   * A new `recurrenceRule` starts at `occurrence`, and on a series it requires scope `future`.
   * Resolves to the reference of the changed occurrence, whose id can differ.
   */
  updateEvent: (
    occurrence: OccurrenceReference,
    changes: Partial<EventDraft>,
    scope: RecurrenceScope,
  ) => Promise<OccurrenceReference>;
  deleteEvent: (occurrence: OccurrenceReference, scope: RecurrenceScope) => Promise<void>;
};
