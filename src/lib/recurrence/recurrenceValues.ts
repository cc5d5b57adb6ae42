// The editor's repeat fields, and their conversion to and from an RRULE value.
import type { EventTiming } from '../calendar/types';
import { addCalendarMonths, type CalendarDate } from '../dates/calendarDate';
import { getFirstDate } from '../events/timing';
import {
  formatRecurrence,
  type Frequency,
  parseRecurrence,
  type Recurrence,
  type RecurrenceEnd,
} from './recurrence';

export const MAX_INTERVAL = 999;
export const MAX_OCCURRENCE_COUNT = 999;
const DEFAULT_MONTH_COUNT = 3;

type Pattern = Pick<Recurrence, 'frequency' | 'interval' | 'weekdays'>;

const PRESETS = ['daily', 'weekly', 'biweekly', 'monthly', 'yearly'] as const;

const PRESET_PATTERNS: Record<(typeof PRESETS)[number], Pattern> = {
  daily: { frequency: 'DAILY', interval: 1, weekdays: [] },
  weekly: { frequency: 'WEEKLY', interval: 1, weekdays: [] },
  biweekly: { frequency: 'WEEKLY', interval: 2, weekdays: [] },
  monthly: { frequency: 'MONTHLY', interval: 1, weekdays: [] },
  yearly: { frequency: 'YEARLY', interval: 1, weekdays: [] },
};

export type RepeatMode = (typeof PRESETS)[number] | 'never' | 'custom' | 'inexpressible';

export type RecurrenceValues = {
  mode: RepeatMode;
  /** `frequency`, `interval` and `weekdays` apply in `custom` mode only. */
  frequency: Frequency;
  interval: string;
  weekdays: number[];
  endType: RecurrenceEnd['type'];
  /** Null until the user picks a date; read it with `getEndDate`. */
  endDate: CalendarDate | null;
  count: string;
  weekStartCode: string | null;
  /** The rule of `inexpressible` mode, which is written back unchanged. */
  inexpressibleRule: string | null;
};

export type RecurrenceError = 'invalidInterval' | 'invalidCount' | 'repeatEndsBeforeStart';

const DEFAULT_VALUES: RecurrenceValues = {
  mode: 'never',
  frequency: 'WEEKLY',
  interval: '1',
  weekdays: [],
  endType: 'never',
  endDate: null,
  count: '10',
  weekStartCode: null,
  inexpressibleRule: null,
};

function findMode({ frequency, interval, weekdays }: Pattern): RepeatMode {
  const preset = PRESETS.find(
    (name) =>
      PRESET_PATTERNS[name].frequency === frequency && PRESET_PATTERNS[name].interval === interval,
  );
  return preset && weekdays.length === 0 ? preset : 'custom';
}

export function toRecurrenceValues(rule: string | null, timing: EventTiming): RecurrenceValues {
  if (rule === null) return DEFAULT_VALUES;
  const recurrence = parseRecurrence(rule, timing);
  if (!recurrence) return { ...DEFAULT_VALUES, mode: 'inexpressible', inexpressibleRule: rule };
  const { end, interval, ...otherValues } = recurrence;
  return {
    ...DEFAULT_VALUES,
    ...otherValues,
    mode: findMode(recurrence),
    interval: String(interval),
    endType: end.type,
    ...(end.type === 'date' && { endDate: end.lastDate }),
    ...(end.type === 'count' && { count: String(end.count) }),
  };
}

/** Returns null in the modes that have no editable pattern. */
export function getPattern({
  mode,
  frequency,
  interval,
  weekdays,
}: RecurrenceValues): Pattern | null {
  if (mode === 'never' || mode === 'inexpressible') return null;
  if (mode !== 'custom') return PRESET_PATTERNS[mode];
  return {
    frequency,
    interval: Number(interval),
    weekdays: frequency === 'WEEKLY' ? weekdays : [],
  };
}

/** `custom` mode starts from the pattern of the preset that it replaces. */
export function changeRepeatMode(values: RecurrenceValues, mode: RepeatMode): RecurrenceValues {
  const pattern = getPattern(values);
  if (!pattern || mode !== 'custom' || values.mode === 'custom') return { ...values, mode };
  return { ...values, ...pattern, interval: String(pattern.interval), mode };
}

export function getEndDate({ endDate }: RecurrenceValues, timing: EventTiming): CalendarDate {
  return endDate ?? addCalendarMonths(getFirstDate(timing), DEFAULT_MONTH_COUNT);
}

function getEnd(values: RecurrenceValues, timing: EventTiming): RecurrenceEnd {
  if (values.endType === 'date') return { type: 'date', lastDate: getEndDate(values, timing) };
  if (values.endType === 'count') return { type: 'count', count: Number(values.count) };
  return { type: 'never' };
}

function isIntegerUpTo(text: string, maximum: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= maximum;
}

/** Checks only the fields that the mode and the end type of `values` use. */
export function validateRecurrence(
  values: RecurrenceValues,
  timing: EventTiming,
): RecurrenceError[] {
  if (!getPattern(values)) return [];
  const errors: RecurrenceError[] = [];
  if (values.mode === 'custom' && !isIntegerUpTo(values.interval, MAX_INTERVAL)) {
    errors.push('invalidInterval');
  }
  if (values.endType === 'count' && !isIntegerUpTo(values.count, MAX_OCCURRENCE_COUNT)) {
    errors.push('invalidCount');
  }
  if (values.endType === 'date' && getEndDate(values, timing) < getFirstDate(timing)) {
    errors.push('repeatEndsBeforeStart');
  }
  return errors;
}

/** Returns the RRULE value of valid `values`, or null if the event does not repeat. */
export function toRule(values: RecurrenceValues, timing: EventTiming): string | null {
  if (values.mode === 'inexpressible') return values.inexpressibleRule;
  const pattern = getPattern(values);
  if (!pattern) return null;
  const { weekStartCode } = values;
  return formatRecurrence(
    { ...pattern, end: getEnd(values, timing), weekStartCode },
    timing.allDay,
  );
}
