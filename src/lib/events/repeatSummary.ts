import { type CalendarDate, getDateParts } from '../dates/calendarDate';
import type { Formatters } from '../locale/formatters';
import { describeRule } from '../recurrence/describeRule';
import { getPattern, toRule, validateRecurrence } from '../recurrence/recurrenceValues';
import { getTimingToSave, type ScheduleValues } from './eventForm';
import { getFirstDate } from './timing';

const DAYS_IN_SHORTEST_MONTH = 28;

/** Returns a sentence about an effect of `recurrence` that its fields do not show, or null. */
function describeSideEffect(
  { recurrence, timing }: ScheduleValues,
  firstDate: CalendarDate,
  { formatDate }: Formatters,
): string | null {
  const startDate = getFirstDate(timing);
  const frequency = getPattern(recurrence)?.frequency;
  if (firstDate !== startDate) {
    return `The first is on ${formatDate(firstDate, 'longWeekdayDayMonth')}.`;
  }
  if (frequency === 'MONTHLY' && getDateParts(startDate).day > DAYS_IN_SHORTEST_MONTH) {
    return 'Months without that day are skipped.';
  }
  return frequency === 'YEARLY' && startDate.endsWith('-02-29') ? 'In leap years only.' : null;
}

/** Restates the editor's repeat fields. Returns undefined without a rule or with an invalid number. */
export function describeRepeat(
  savedValues: ScheduleValues | null,
  values: ScheduleValues,
  formatters: Formatters,
): string | undefined {
  const { recurrence, timing } = values;
  const errors = validateRecurrence(recurrence, timing);
  const rule = toRule(recurrence, timing);
  const hasInvalidNumber = errors.includes('invalidInterval') || errors.includes('invalidCount');
  if (!rule || hasInvalidNumber) return undefined;

  const sentence = `${describeRule(rule, timing, formatters)}.`;
  const firstDate = getFirstDate(getTimingToSave(savedValues, values));
  const sideEffect = describeSideEffect(values, firstDate, formatters);
  return sideEffect ? `${sentence} ${sideEffect}` : sentence;
}
