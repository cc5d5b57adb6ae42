// The editor's values, and their conversion to a new event or to the changes of an existing one.
import { getStartInstant } from '../calendar/occurrences';
import type { EventDraft, EventTiming } from '../calendar/types';
import { addCalendarDays, getMinuteOfDay, toInstant } from '../dates/calendarDate';
import {
  getPattern,
  type RecurrenceError,
  type RecurrenceValues,
  toRecurrenceValues,
  toRule,
  validateRecurrence,
} from '../recurrence/recurrenceValues';
import { countDaysToNextWeekday } from '../recurrence/weekdays';
import { trimToNull } from '../text';
import { changeStart, endsBeforeStart, getFirstDate, isSameTiming } from './timing';

export type EventFormValues = Pick<
  EventDraft,
  'calendarId' | 'title' | 'timing' | 'alertOffset'
> & {
  location: string;
  notes: string;
  recurrence: RecurrenceValues;
};

export type ScheduleValues = Pick<EventFormValues, 'timing' | 'recurrence'>;

export type EventFormError = 'missingTitle' | 'endsBeforeStart' | RecurrenceError;

export function toFormValues(
  draft: Partial<EventDraft> & Pick<EventDraft, 'calendarId' | 'timing'>,
): EventFormValues {
  return {
    calendarId: draft.calendarId,
    title: draft.title ?? '',
    timing: draft.timing,
    location: draft.location ?? '',
    notes: draft.notes ?? '',
    recurrence: toRecurrenceValues(draft.recurrenceRule ?? null, draft.timing),
    alertOffset: draft.alertOffset ?? null,
  };
}

/**
 * Returns `timing` on the first of the chosen weekdays. A start on any other weekday would be an
 * additional occurrence.
 */
function getFirstOccurrenceTiming({ timing, recurrence }: ScheduleValues): EventTiming {
  const startDate = getFirstDate(timing);
  const dayCount = countDaysToNextWeekday(startDate, getPattern(recurrence)?.weekdays ?? []);
  if (dayCount === 0) return timing;
  const minuteOfDay = getMinuteOfDay(getStartInstant(timing));
  return changeStart(timing, toInstant(addCalendarDays(startDate, dayCount), minuteOfDay));
}

export function toDraft(values: EventFormValues): EventDraft {
  return {
    calendarId: values.calendarId,
    title: values.title.trim(),
    timing: getFirstOccurrenceTiming(values),
    location: trimToNull(values.location),
    notes: trimToNull(values.notes),
    recurrenceRule: toRule(values.recurrence, values.timing),
    alertOffset: values.alertOffset,
  };
}

/** Both rules are built for the same timing, so that moving an event is no change of its rule. */
function isRuleChanged(
  savedValues: ScheduleValues,
  { recurrence, timing }: ScheduleValues,
): boolean {
  return toRule(recurrence, timing) !== toRule(savedValues.recurrence, timing);
}

/** `savedValues` is null for a new event. Under a saved rule, an occurrence can move to any day. */
export function getTimingToSave(
  savedValues: ScheduleValues | null,
  values: ScheduleValues,
): EventTiming {
  if (savedValues && !isRuleChanged(savedValues, values)) return values.timing;
  return getFirstOccurrenceTiming(values);
}

/** Returns only the fields that differ, so that whatever the editor cannot show is not written. */
export function getEventChanges(
  savedValues: EventFormValues,
  values: EventFormValues,
): Partial<EventDraft> {
  const saved = toDraft(savedValues);
  const draft = toDraft(values);
  const hasNewRule = isRuleChanged(savedValues, values);
  const timing = getTimingToSave(savedValues, values);
  return {
    ...(draft.calendarId !== saved.calendarId && { calendarId: draft.calendarId }),
    ...(draft.title !== saved.title && { title: draft.title }),
    ...(!isSameTiming(timing, savedValues.timing) && { timing }),
    ...(draft.location !== saved.location && { location: draft.location }),
    ...(draft.notes !== saved.notes && { notes: draft.notes }),
    ...(hasNewRule && { recurrenceRule: draft.recurrenceRule }),
    ...(draft.alertOffset !== saved.alertOffset && { alertOffset: draft.alertOffset }),
  };
}

/**
 * `savedValues` is null for a new event. A saved event may stay untitled, and its repeat fields are
 * checked only once they differ, so that the last occurrence can move past the end of its series.
 */
export function validateEventForm(
  savedValues: EventFormValues | null,
  values: EventFormValues,
): EventFormError[] {
  const errors: EventFormError[] = [];
  const wasUntitled = savedValues?.title.trim() === '';
  if (values.title.trim() === '' && !wasUntitled) errors.push('missingTitle');
  if (endsBeforeStart(values.timing)) errors.push('endsBeforeStart');
  if (JSON.stringify(values.recurrence) !== JSON.stringify(savedValues?.recurrence)) {
    errors.push(...validateRecurrence(values.recurrence, getTimingToSave(savedValues, values)));
  }
  return errors;
}
