import type { CalendarDate, Instant } from '../dates/calendarDate';

export type DeviceCalendar = {
  id: string;
  title: string;
  /** `#RRGGBB`. */
  color: string;
  accountName: string;
  isWritable: boolean;
  /** Whether the system puts new events in this calendar. */
  isPrimary: boolean;
  /** Whether the system generates this calendar from the contacts' birthdays. */
  isBirthdayCalendar: boolean;
  /** Android returns no events of a calendar that is hidden device-wide. */
  isHiddenBySystem: boolean;
};

/** `end` is exclusive in both variants. */
export type EventTiming =
  | { allDay: true; start: CalendarDate; end: CalendarDate }
  | { allDay: false; start: Instant; end: Instant };

/** One occurrence. All occurrences of a series share `id`. */
export type CalendarEvent = EventTiming & {
  id: string;
  calendarId: string;
  /** Empty if the event has no title; display it with `getEventTitle`. */
  title: string;
  location: string | null;
  notes: string | null;
  isRecurring: boolean;
};

/** An event of a visible calendar, with that calendar's colour. */
export type VisibleEvent = CalendarEvent & { color: string };

/** Identifies one occurrence. It is serializable, so it can be a route parameter. */
export type OccurrenceReference = Pick<CalendarEvent, 'id' | 'calendarId' | 'start'>;

export type EventDetails = CalendarEvent & {
  /** A complete RFC 5545 RRULE value, such as `FREQ=WEEKLY;BYDAY=MO,WE`. */
  recurrenceRule: string | null;
  /** Minutes before the start, one entry per alarm. A negative entry is after the start. */
  alertOffsets: number[];
};

/** The fields that the app can write. */
export type EventDraft = {
  calendarId: string;
  title: string;
  timing: EventTiming;
  location: string | null;
  notes: string | null;
  recurrenceRule: string | null;
  /** The first entry of `alertOffsets`. Writing it keeps the event's other alarms. */
  alertOffset: number | null;
};

/** The occurrences that a write applies to. It has no effect on an event that does not recur. */
export type RecurrenceScope = 'this' | 'future';
