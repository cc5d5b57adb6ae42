import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import type {
  CalendarEvent,
  EventDetails,
  EventDraft,
  RecurrenceScope,
} from '../../../lib/calendar/types';
import type { CalendarDate, Instant } from '../../../lib/dates/calendarDate';

/** The fields of expo-calendar's event from which an occurrence is read. */
export type ListedEvent = Pick<
  ExpoCalendarEvent,
  'id' | 'calendarId' | 'allDay' | 'startDate' | 'endDate'
> & {
  title?: string | null;
  location?: string | null;
  notes?: string | null;
  status?: string | null;
  recurrenceRule?: unknown;
  isDetached?: boolean;
  originalId?: string | null;
};

/** An occurrence with its native object, which is valid only during the current queued task. */
export type NativeOccurrence<NativeEvent = ExpoCalendarEvent> = {
  occurrence: CalendarEvent;
  nativeEvent: NativeEvent;
};

/** The part of `CalendarService` that differs between iOS and Android. */
export type CalendarPlatform<NativeEvent extends ListedEvent> = {
  canChangeEventCalendar: boolean;
  /** Returns null if there is no default calendar or the calendars report `isPrimary` themselves. */
  getDefaultCalendarId: () => string | null;
  /** Returns the day of an all-day event that contains `instant`. */
  toAllDayDate: (instant: Instant) => CalendarDate;
  listEvents: (calendar: ExpoCalendar, start: Date, end: Date) => Promise<NativeEvent[]>;
  readDetails: (
    target: NativeOccurrence<NativeEvent>,
  ) => Promise<Pick<EventDetails, 'isRecurring' | 'recurrenceRule' | 'alertOffsets'>>;
  /** Resolves to the id of the new event. */
  createEvent: (draft: EventDraft, calendar: ExpoCalendar) => Promise<string>;
  /** Resolves to the id of the event that contains the changed occurrence. */
  updateEvent: (
    target: NativeOccurrence<NativeEvent>,
    changes: Partial<EventDraft>,
    scope: RecurrenceScope,
  ) => Promise<string>;
  deleteEvent: (target: NativeOccurrence<NativeEvent>, scope: RecurrenceScope) => Promise<void>;
};
