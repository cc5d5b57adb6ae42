import type { ExpoCalendar } from 'expo-calendar';
import { getOccurrenceKey } from '../../../lib/calendar/occurrences';
import type { CalendarEvent, EventTiming } from '../../../lib/calendar/types';
import { createRange } from '../../../lib/collections';
import {
  addCalendarDays,
  countDaysBetween,
  type DateRange,
  toLocalDate,
} from '../../../lib/dates/calendarDate';
import { toPlainText } from '../../../lib/events/plainText';
import type { CalendarPlatform, ListedEvent, NativeOccurrence } from './calendarPlatform';

/** iOS silently truncates a query to four years. */
const MAX_QUERY_DAYS = 400;

type ToAllDayDate = CalendarPlatform<ListedEvent>['toAllDayDate'];

function readTiming(event: ListedEvent, toAllDayDate: ToAllDayDate): EventTiming {
  const start = new Date(event.startDate).getTime();
  const end = Math.max(start, new Date(event.endDate).getTime());
  if (!event.allDay) return { allDay: false, start, end };
  // Android ends an all-day event at the next midnight, and iOS at 23:59:59 of its last day.
  const lastDate = toAllDayDate(Math.max(start, end - 1));
  return { allDay: true, start: toAllDayDate(start), end: addCalendarDays(lastDate, 1) };
}

function toCalendarEvent(event: ListedEvent, toAllDayDate: ToAllDayDate): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location || null,
    notes: toPlainText(event.notes ?? '') || null,
    isRecurring: Boolean(event.recurrenceRule || event.isDetached || event.originalId),
    ...readTiming(event, toAllDayDate),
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
export async function listOccurrences<NativeEvent extends ListedEvent>(
  calendar: ExpoCalendar,
  range: DateRange,
  platform: CalendarPlatform<NativeEvent>,
): Promise<NativeOccurrence<NativeEvent>[]> {
  const occurrencesByKey = new Map<string, NativeOccurrence<NativeEvent>>();
  for (const { start, end } of listQueryRanges(range)) {
    const nativeEvents = await platform.listEvents(calendar, toLocalDate(start), toLocalDate(end));
    for (const nativeEvent of nativeEvents) {
      if (nativeEvent.status === 'canceled') continue;
      const occurrence = toCalendarEvent(nativeEvent, platform.toAllDayDate);
      occurrencesByKey.set(getOccurrenceKey(occurrence), { occurrence, nativeEvent });
    }
  }
  return [...occurrencesByKey.values()];
}
