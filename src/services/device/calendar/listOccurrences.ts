import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import { getOccurrenceKey } from '../../../lib/calendar/occurrences';
import type { CalendarEvent, EventTiming } from '../../../lib/calendar/types';
import { createRange } from '../../../lib/collections';
import {
  addCalendarDays,
  countDaysBetween,
  type DateRange,
  toLocalDate,
} from '../../../lib/dates/calendarDate';
import type { CalendarPlatform, NativeOccurrence } from './calendarPlatform';

/** iOS silently truncates a query to four years. */
const MAX_QUERY_DAYS = 400;

function readTiming(event: ExpoCalendarEvent, { toAllDayDate }: CalendarPlatform): EventTiming {
  const start = new Date(event.startDate).getTime();
  const end = Math.max(start, new Date(event.endDate).getTime());
  if (!event.allDay) return { allDay: false, start, end };
  // Android ends an all-day event at the next midnight, and iOS at 23:59:59 of its last day.
  const lastDate = toAllDayDate(Math.max(start, end - 1));
  return { allDay: true, start: toAllDayDate(start), end: addCalendarDays(lastDate, 1) };
}

function toCalendarEvent(event: ExpoCalendarEvent, platform: CalendarPlatform): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location || null,
    notes: event.notes || null,
    isRecurring: Boolean(event.recurrenceRule || event.isDetached || event.originalId),
    ...readTiming(event, platform),
  };
}

/** The ranges extend a day past both ends of `range`, because Android stores all-day events in UTC. */
function listQueryRanges(range: DateRange): DateRange[] {
  const start = addCalendarDays(range.start, -1);
  const dayCount = countDaysBetween(start, range.end) + 1;
  return createRange(0, Math.ceil(dayCount / MAX_QUERY_DAYS)).map((index) => ({
    start: addCalendarDays(start, index * MAX_QUERY_DAYS),
    end: addCalendarDays(start, Math.min((index + 1) * MAX_QUERY_DAYS, dayCount)),
  }));
}

/** Returns the occurrences of `calendar` in or adjacent to `range`, except cancelled ones. */
export async function listOccurrences(
  calendar: ExpoCalendar,
  range: DateRange,
  platform: CalendarPlatform,
): Promise<NativeOccurrence[]> {
  const occurrencesByKey = new Map<string, NativeOccurrence>();
  for (const { start, end } of listQueryRanges(range)) {
    for (const nativeEvent of await calendar.listEvents(toLocalDate(start), toLocalDate(end))) {
      if (nativeEvent.status === 'canceled') continue;
      const occurrence = toCalendarEvent(nativeEvent, platform);
      occurrencesByKey.set(getOccurrenceKey(occurrence), { occurrence, nativeEvent });
    }
  }
  return [...occurrencesByKey.values()];
}
