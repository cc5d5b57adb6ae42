import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import type {
  CalendarEvent,
  EventDetails,
  EventDraft,
  RecurrenceScope,
} from '../../../lib/calendar/types';
import type { CalendarDate, Instant } from '../../../lib/dates/calendarDate';

/** An occurrence with its native object, which is valid only during the current queued task. */
export type NativeOccurrence = { occurrence: CalendarEvent; nativeEvent: ExpoCalendarEvent };

/** The part of `CalendarService` that differs between iOS and Android. */
export type CalendarPlatform = {
  canChangeEventCalendar: boolean;
  /** Returns null if there is no default calendar or the calendars report `isPrimary` themselves. */
  getDefaultCalendarId: () => string | null;
  /** Returns the day of an all-day event that contains `instant`. */
  toAllDayDate: (instant: Instant) => CalendarDate;
  readDetails: (
    target: NativeOccurrence,
  ) => Promise<Pick<EventDetails, 'isRecurring' | 'recurrenceRule' | 'alertOffsets'>>;
  /** Resolves to the id of the new event. */
  createEvent: (draft: EventDraft, calendar: ExpoCalendar) => Promise<string>;
  /** Resolves to the id of the event that contains the changed occurrence. */
  updateEvent: (
    target: NativeOccurrence,
    changes: Partial<EventDraft>,
    scope: RecurrenceScope,
  ) => Promise<string>;
  deleteEvent: (target: NativeOccurrence, scope: RecurrenceScope) => Promise<void>;
};
