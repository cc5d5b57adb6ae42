import type { Alarm, ExpoCalendar, ExpoCalendarReminder } from 'expo-calendar';
import { type Instant, toCalendarDate, toInstant } from '../../lib/dates/calendarDate';
import { hasDueTime } from '../../lib/todos/due';
import type { TodoDue } from '../../lib/todos/types';
import type { Reminder, ReminderChanges } from '../todos';
import { toWritableAlarm } from './calendar/iosAlarms';
import { fromIosRule, toIosRule } from './calendar/iosRecurrence';

type NativeDetails = Parameters<ExpoCalendar['createReminder']>[0];

/** In a write, null clears a field and undefined keeps it. The library's types omit the null. */
type NullableDetails = { [Name in keyof NativeDetails]: NativeDetails[Name] | null };

function parseNativeDate(date: string | Date | null | undefined): Instant | null {
  return date ? new Date(date).getTime() : null;
}

function formatNativeDate(date: TodoDue): string {
  return new Date(hasDueTime(date) ? date : toInstant(date)).toISOString();
}

function readAlarms(reminder: ExpoCalendarReminder): Alarm[] {
  return (reminder.alarms ?? []).map(toWritableAlarm);
}

function isDueAlarm(alarm: Alarm, dueInstant: Instant | null): boolean {
  if (alarm.structuredLocation) return false;
  if (alarm.absoluteDate) return parseNativeDate(alarm.absoluteDate) === dueInstant;
  return !alarm.relativeOffset;
}

/** The `allDay` getter is false for a date-only reminder, so local midnight identifies one. */
function readDue(reminder: ExpoCalendarReminder): TodoDue | null {
  const instant = parseNativeDate(reminder.dueDate);
  if (instant === null) return null;
  const date = toCalendarDate(instant);
  const hasTime =
    instant !== toInstant(date) || readAlarms(reminder).some((alarm) => isDueAlarm(alarm, instant));
  return hasTime ? instant : date;
}

function toDueDetails(due: TodoDue | null, reminder?: ExpoCalendarReminder): NullableDetails {
  const previousDueInstant = parseNativeDate(reminder?.dueDate);
  const otherAlarms = (reminder ? readAlarms(reminder) : []).filter(
    (alarm) => !isDueAlarm(alarm, previousDueInstant),
  );
  if (due === null)
    return { startDate: null, dueDate: null, recurrenceRule: null, alarms: otherAlarms };
  const dueDate = formatNativeDate(due);
  return {
    // EventKit on iOS requires a start date for a due date, and a due date for a recurrence rule.
    startDate: dueDate,
    dueDate,
    allDay: !hasDueTime(due),
    alarms: hasDueTime(due) ? [{ absoluteDate: dueDate }, ...otherAlarms] : otherAlarms,
  };
}

export function toReminder(reminder: ExpoCalendarReminder): Reminder {
  const { id, calendarId } = reminder;
  if (!id) throw new Error(`A reminder in calendar "${calendarId}" has no id`);
  return {
    id,
    calendarId: calendarId ?? '',
    title: reminder.title?.trim() || 'Untitled',
    due: readDue(reminder),
    notes: reminder.notes || null,
    completed: reminder.completed ?? false,
    completedAt: parseNativeDate(reminder.completionDate),
  };
}

/** Converts `changes` to the details of a write to `reminder`, or to a new one if it is omitted. */
export function toNativeDetails(
  { due, completedAt, ...fields }: ReminderChanges,
  reminder?: ExpoCalendarReminder,
): NativeDetails {
  const details: NullableDetails = {
    ...fields,
    ...(due !== undefined && toDueDetails(due, reminder)),
    // A completion date implies `completed`, whose setter would replace it with the current time.
    ...(completedAt && { completed: undefined, completionDate: formatNativeDate(completedAt) }),
  };
  return details as NativeDetails;
}

/** Returns every field of `reminder` that expo-calendar can both read and write. */
export function toCopyDetails(reminder: ExpoCalendarReminder): NativeDetails {
  const { title, due, notes, completed, completedAt } = toReminder(reminder);
  const { location, url, recurrenceRule } = reminder;
  return {
    ...toNativeDetails({ title, due, notes, completed, completedAt }),
    location,
    url,
    alarms: readAlarms(reminder),
    // Reads and writes number the weekdays differently, so the rule passes through RRULE text.
    recurrenceRule: recurrenceRule && toIosRule(fromIosRule(recurrenceRule, false)),
  };
}
