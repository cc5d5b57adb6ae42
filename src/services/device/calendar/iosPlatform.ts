import {
  ExpoCalendarEvent,
  getDefaultCalendarSync,
  type ModifiableEventProperties,
} from 'expo-calendar';
import { getStartInstant } from '../../../lib/calendar/occurrences';
import type { EventDraft, EventTiming, RecurrenceScope } from '../../../lib/calendar/types';
import { toCalendarDate, toInstant } from '../../../lib/dates/calendarDate';
import { getFirstDate } from '../../../lib/events/timing';
import { moveRule } from '../../../lib/series/changeSchedule';
import { assertScopeAllowsChanges } from '../../../lib/series/errors';
import { endRuleAt, formatDateValue } from '../../../lib/series/ruleParts';
import { createSchedule, toScheduleInstant } from '../../../lib/series/schedule';
import { LOCAL_TIME_ZONE, MILLISECONDS_PER_SECOND } from '../../../lib/series/wallTime';
import type { CalendarPlatform, NativeOccurrence } from './calendarPlatform';
import { createAlarms, readAlertOffsets, replaceFirstAlarm } from './iosAlarms';
import { fromIosRule, toIosRule } from './iosRecurrence';

/** The native `update` accepts `calendarId`, which its TypeScript type omits. */
type EventFields = Partial<ModifiableEventProperties & Pick<ExpoCalendarEvent, 'calendarId'>>;

function getDefaultCalendarId(): string | null {
  try {
    return getDefaultCalendarSync().id;
  } catch {
    // It throws if the device has no writable calendar.
    return null;
  }
}

/** An all-day event lasts from local midnight to 23:59:59 of its last day. */
function toTimingFields(timing: EventTiming): EventFields {
  const end = timing.allDay ? toInstant(timing.end) - MILLISECONDS_PER_SECOND : timing.end;
  return {
    allDay: timing.allDay,
    startDate: new Date(getStartInstant(timing)).toISOString(),
    endDate: new Date(end).toISOString(),
  };
}

/** An absent field keeps its value and null clears it. */
function toChangedFields(
  { occurrence, nativeEvent }: NativeOccurrence,
  changes: Partial<EventDraft>,
  timeZone: string,
): EventFields {
  const { timing, recurrenceRule, alertOffset, ...content } = changes;
  // The TypeScript type of `notes` omits null, which the native `update` accepts.
  const fields = { ...content, ...(timing && toTimingFields(timing)) } as EventFields;
  // An all-day event has no time zone, and would float if it became timed without one.
  if (occurrence.allDay && timing?.allDay === false) fields.timeZone = timeZone;
  if (alertOffset !== undefined) fields.alarms = replaceFirstAlarm(nativeEvent, alertOffset);
  if (recurrenceRule !== undefined) {
    fields.recurrenceRule = recurrenceRule === null ? null : toIosRule(recurrenceRule);
  }
  return fields;
}

function readRule({ occurrence, nativeEvent }: NativeOccurrence): string | null {
  const rule = nativeEvent.recurrenceRule;
  return rule ? fromIosRule(rule, occurrence.allDay) : null;
}

/** Returns the rule that the series needs once `target` has `timing`, or null if it is unchanged. */
function getMovedRule(
  target: NativeOccurrence,
  timing: EventTiming,
): EventFields['recurrenceRule'] {
  const rule = readRule(target);
  if (rule === null) return null;
  // expo-calendar reports only a localized abbreviation of the event's own time zone.
  const original = createSchedule(target.occurrence, LOCAL_TIME_ZONE, rule);
  const movedRule = moveRule(rule, original, createSchedule(timing, LOCAL_TIME_ZONE));
  return movedRule === rule ? null : toIosRule(movedRule);
}

/** `instanceStartDate` is omitted, because it can match another event with the same start. */
function applyScope(
  { occurrence, nativeEvent }: NativeOccurrence,
  scope: RecurrenceScope,
): ExpoCalendarEvent {
  const includesFuture = occurrence.isRecurring && scope === 'future';
  return includesFuture ? nativeEvent.getOccurrenceSync({ futureEvents: true }) : nativeEvent;
}

/** Resolves to the saved event. */
async function saveChanges(
  target: NativeOccurrence,
  changes: Partial<EventDraft>,
  scope: RecurrenceScope,
  timeZone: string,
): Promise<ExpoCalendarEvent> {
  const { timing, recurrenceRule } = changes;
  const movesSeries = timing && scope === 'future' && recurrenceRule === undefined;
  const movedRule = movesSeries ? getMovedRule(target, timing) : null;
  const fields = toChangedFields(target, changes, timeZone);
  if (movedRule && !movedRule.occurrence) fields.recurrenceRule = movedRule;

  const event = applyScope(target, scope);
  await event.update(fields);

  // expo-calendar sets the dates before it clears `allDay`, so EventKit can drop their times.
  const becameTimed = target.occurrence.allDay && timing?.allDay === false;
  if (becameTimed && (event.startDate !== fields.startDate || event.endDate !== fields.endDate)) {
    await event.update(toTimingFields(timing));
  }
  // The remaining COUNT is known only after EventKit has split the series.
  if (movedRule?.occurrence) {
    const { occurrence, endDate } = event.recurrenceRule ?? movedRule;
    await event.update({ recurrenceRule: { ...movedRule, occurrence, endDate } });
  }
  return event;
}

/** Resolves to false if the series of `event` cannot be read. */
async function isFirstOccurrence(event: ExpoCalendarEvent): Promise<boolean> {
  const firstOccurrence = await ExpoCalendarEvent.get(event.id).catch(() => null);
  return firstOccurrence?.startDate === event.startDate;
}

async function updateEvent(
  target: NativeOccurrence,
  changes: Partial<EventDraft>,
  scope: RecurrenceScope,
  timeZone: string,
): Promise<string> {
  if (target.occurrence.isRecurring) assertScopeAllowsChanges(scope, changes);
  const removedRule = changes.recurrenceRule === null ? readRule(target) : null;
  if (removedRule === null) return (await saveChanges(target, changes, scope, timeZone)).id;

  // EventKit removes a rule from the whole series, which deletes its past occurrences too. The rule
  // therefore ends on the day of `target`, and is removed only if its series has no earlier start.
  const lastDate = getFirstDate(changes.timing ?? target.occurrence);
  const recurrenceRule = endRuleAt(removedRule, formatDateValue(toScheduleInstant(lastDate), true));
  const event = await saveChanges(target, { ...changes, recurrenceRule }, scope, timeZone);
  if (await isFirstOccurrence(event)) await event.update({ recurrenceRule: null });
  return event.id;
}

export function createIosPlatform(getTimeZone: () => string): CalendarPlatform<ExpoCalendarEvent> {
  return {
    canChangeEventCalendar: true,
    getDefaultCalendarId,
    toAllDayDate: toCalendarDate,
    listEvents: (calendar, start, end) => calendar.listEvents(start, end),

    readDetails: async (target) => ({
      isRecurring: target.occurrence.isRecurring,
      recurrenceRule: readRule(target),
      alertOffsets: readAlertOffsets(target.nativeEvent),
    }),

    createEvent: async (
      { title, location, notes, timing, recurrenceRule, alertOffset },
      calendar,
    ) => {
      const event = await calendar.createEvent({
        title,
        ...toTimingFields(timing),
        ...(!timing.allDay && { timeZone: getTimeZone() }),
        ...(location !== null && { location }),
        ...(notes !== null && { notes }),
        ...(recurrenceRule !== null && {
          recurrenceRule: toIosRule(recurrenceRule),
        }),
        alarms: createAlarms(alertOffset),
      });
      return event.id;
    },

    updateEvent: (target, changes, scope) => updateEvent(target, changes, scope, getTimeZone()),
    deleteEvent: (target, scope) => applyScope(target, scope).delete(),
  };
}
