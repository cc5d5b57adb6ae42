import {
  EntityTypes,
  type ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
} from 'expo-calendar';
import {
  filterEventsInRange,
  getOccurrenceKey,
  getStartInstant,
} from '../../../lib/calendar/occurrences';
import type { CalendarEvent, OccurrenceReference } from '../../../lib/calendar/types';
import { toCalendarDate } from '../../../lib/dates/calendarDate';
import { getDayRange } from '../../../lib/dates/ranges';
import type { CalendarService } from '../../calendar';
import { toPermissionStatus } from '../permissions';
import { toDeviceCalendar } from './calendarMapper';
import type { CalendarPlatform, ListedEvent, NativeOccurrence } from './calendarPlatform';
import { enqueueCalendarTask } from './calendarQueue';
import { listOccurrences } from './listOccurrences';

async function findCalendar(calendarId: string): Promise<ExpoCalendar | undefined> {
  return (await getCalendars(EntityTypes.EVENT)).find(({ id }) => id === calendarId);
}

/** Android's provider accepts writes to read-only calendars, so the adapter checks first. */
async function getWritableCalendar(calendarId: string): Promise<ExpoCalendar> {
  const calendar = await findCalendar(calendarId);
  if (!calendar?.allowsModifications) {
    throw new Error(`calendarId ("${calendarId}") must identify a writable calendar`);
  }
  return calendar;
}

export function createCalendarService<NativeEvent extends ListedEvent>(
  platform: CalendarPlatform<NativeEvent>,
): CalendarService {
  // A lookup by id returns the first occurrence of a series, so the day is listed instead.
  async function findOccurrence(
    calendar: ExpoCalendar,
    { id, start }: OccurrenceReference,
  ): Promise<NativeOccurrence<NativeEvent> | undefined> {
    const day = getDayRange(toCalendarDate(getStartInstant({ start })));
    const candidates = await listOccurrences(calendar, day, platform);
    return candidates.find(({ occurrence }) => occurrence.id === id && occurrence.start === start);
  }

  async function getWritableOccurrence(
    reference: OccurrenceReference,
  ): Promise<NativeOccurrence<NativeEvent>> {
    const target = await findOccurrence(await getWritableCalendar(reference.calendarId), reference);
    if (!target) throw new Error(`Occurrence "${getOccurrenceKey(reference)}" does not exist`);
    return target;
  }

  return {
    canChangeEventCalendar: platform.canChangeEventCalendar,
    getPermission: async () => toPermissionStatus(await getCalendarPermissions()),
    requestPermission: async () => toPermissionStatus(await requestCalendarPermissions()),

    listCalendars: () =>
      enqueueCalendarTask(async () => {
        const calendars = (await getCalendars(EntityTypes.EVENT)).map(toDeviceCalendar);
        const defaultCalendarId = platform.getDefaultCalendarId();
        return calendars.map((calendar) =>
          calendar.id === defaultCalendarId ? { ...calendar, isPrimary: true } : calendar,
        );
      }),

    listEvents: (range) =>
      enqueueCalendarTask(async () => {
        const events: CalendarEvent[] = [];
        for (const calendar of await getCalendars(EntityTypes.EVENT)) {
          for (const { occurrence } of await listOccurrences(calendar, range, platform)) {
            events.push(occurrence);
          }
        }
        return filterEventsInRange(events, range);
      }),

    getEventDetails: (reference) =>
      enqueueCalendarTask(async () => {
        const calendar = await findCalendar(reference.calendarId);
        const target = calendar && (await findOccurrence(calendar, reference));
        return target ? { ...target.occurrence, ...(await platform.readDetails(target)) } : null;
      }),

    createEvent: (draft) =>
      enqueueCalendarTask(async () => {
        const id = await platform.createEvent(draft, await getWritableCalendar(draft.calendarId));
        return { id, calendarId: draft.calendarId, start: draft.timing.start };
      }),

    updateEvent: (reference, changes, scope) =>
      enqueueCalendarTask(async () => {
        const { calendarId = reference.calendarId, timing } = changes;
        if (calendarId !== reference.calendarId) await getWritableCalendar(calendarId);
        const id = await platform.updateEvent(
          await getWritableOccurrence(reference),
          changes,
          scope,
        );
        return { id, calendarId, start: timing?.start ?? reference.start };
      }),

    deleteEvent: (reference, scope) =>
      enqueueCalendarTask(async () =>
        platform.deleteEvent(await getWritableOccurrence(reference), scope),
      ),
  };
}
