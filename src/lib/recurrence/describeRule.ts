import type { EventTiming } from '../calendar/types';
import { type CalendarDate, createCalendarDate, getDateParts } from '../dates/calendarDate';
import { getFirstDate } from '../events/timing';
import type { Formatters } from '../locale/formatters';
import {
  parseNumberList,
  parseRuleParts,
  parseWeekdayEntry,
  type RuleParts,
} from '../series/ruleParts';
import {
  type Frequency,
  FREQUENCY_UNITS,
  isFrequency,
  parseRecurrenceEnd,
  type RecurrenceEnd,
} from './recurrence';
import { getWeekdayIndex, sortWeekdays } from './weekdays';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONDAY_TO_FRIDAY_TEXT = 'weekdays';
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** Keyed by the sorted weekday indexes. */
const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1,2,3,4,5': 'weekday',
  '6,0': 'weekend day',
  '1,2,3,4,5,6,0': 'day',
};

const DESCRIBED_PART_NAMES: Record<Frequency, string[]> = {
  DAILY: ['BYDAY'],
  WEEKLY: ['BYDAY'],
  MONTHLY: ['BYDAY', 'BYMONTHDAY', 'BYSETPOS'],
  YEARLY: ['BYDAY', 'BYMONTHDAY', 'BYSETPOS', 'BYMONTH'],
};

function parseWeekdays(list: string): number[] {
  return sortWeekdays(list.split(',').map((entry) => parseWeekdayEntry(entry).weekdayIndex));
}

/** Returns "a", "a and b" or "a, b and c". */
function joinWithAnd(items: (string | undefined)[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** A negative `position` counts from the end. */
function describePosition(position: number): string {
  if (position === -1) return 'last';
  const word = ORDINAL_WORDS[Math.abs(position) - 1] ?? formatOrdinal(Math.abs(position));
  return position < 0 ? `${word} to last` : word;
}

function describeWeekdays(weekdays: number[]): string {
  if (WEEKDAY_SET_NAMES[weekdays.join()] === 'weekday') return MONDAY_TO_FRIDAY_TEXT;
  return joinWithAnd(weekdays.map((weekday) => WEEKDAY_NAMES[weekday]));
}

/** Returns text such as "the second Tuesday", or null if there is no short form. */
function describeWeekdaysOfMonth(weekdayList: string, positionList?: string): string | null {
  const entries = weekdayList.split(',').map(parseWeekdayEntry);
  if (!positionList) {
    return joinWithAnd(
      entries.map(({ ordinal, weekdayIndex }) => {
        const determiner = ordinal ? `the ${describePosition(ordinal)}` : 'each';
        return `${determiner} ${WEEKDAY_NAMES[weekdayIndex]}`;
      }),
    );
  }
  const weekdays = parseWeekdays(weekdayList);
  const name =
    weekdays.length === 1 ? describeWeekdays(weekdays) : WEEKDAY_SET_NAMES[weekdays.join()];
  if (!name || entries.some(({ ordinal }) => ordinal !== 0)) return null;
  return `the ${joinWithAnd(parseNumberList(positionList).map(describePosition))} ${name}`;
}

function describeDaysOfMonth(
  { BYDAY, BYMONTHDAY, BYSETPOS }: RuleParts,
  startDate: CalendarDate,
): string | null {
  if (BYDAY) return BYMONTHDAY ? null : describeWeekdaysOfMonth(BYDAY, BYSETPOS);
  if (BYSETPOS) return null;
  const days = BYMONTHDAY ? parseNumberList(BYMONTHDAY) : [getDateParts(startDate).day];
  const names = days.map((day) => (day < 0 ? `${describePosition(day)} day` : formatOrdinal(day)));
  return `the ${joinWithAnd(names)}`;
}

function describeDaysOfYear(
  parts: RuleParts,
  startDate: CalendarDate,
  { formatDate }: Formatters,
): string | null {
  const { year, month } = getDateParts(startDate);
  const months = parts.BYMONTH ? parseNumberList(parts.BYMONTH) : [month];
  // In these cases the days are counted within the year, not within each month.
  if (!parts.BYMONTH && (parts.BYDAY || parts.BYMONTHDAY)) return null;
  if (parts.BYSETPOS && months.length > 1) return null;

  const days = describeDaysOfMonth(parts, startDate);
  const monthNames = months.map((value) => formatDate(createCalendarDate(year, value, 1), 'month'));
  return days && `${days} of ${joinWithAnd(monthNames)}`;
}

/** Returns an empty string for a plain daily rule, and null if there is no short form. */
function describeDays(
  frequency: Frequency,
  parts: RuleParts,
  startDate: CalendarDate,
  formatters: Formatters,
): string | null {
  const selectorNames = Object.keys(parts).filter((name) => name.startsWith('BY'));
  if (selectorNames.some((name) => !DESCRIBED_PART_NAMES[frequency].includes(name))) return null;
  if (frequency === 'YEARLY') return describeDaysOfYear(parts, startDate, formatters);
  if (frequency === 'MONTHLY') return describeDaysOfMonth(parts, startDate);
  if (parts.BYDAY) return describeWeekdays(parseWeekdays(parts.BYDAY));
  return frequency === 'WEEKLY' ? describeWeekdays([getWeekdayIndex(startDate)]) : '';
}

function describeEnd(end: RecurrenceEnd, { formatCount, formatDate }: Formatters): string {
  if (end.type === 'date') return `, until ${formatDate(end.lastDate, 'longDayMonthYear')}`;
  if (end.type === 'count')
    return end.count === 1 ? ', once' : `, ${formatCount(end.count, 'time')}`;
  return '';
}

/** Returns text such as "Every 2 weeks on Monday, 12 times". `timing` is that of one occurrence. */
export function describeRule(rule: string, timing: EventTiming, formatters: Formatters): string {
  const parts = parseRuleParts(rule);
  const end = describeEnd(parseRecurrenceEnd(parts, timing), formatters);
  if (!isFrequency(parts.FREQ)) return `On a custom schedule${end}`;

  const interval = Number(parts.INTERVAL ?? 1);
  const unit = FREQUENCY_UNITS[parts.FREQ];
  const period = interval > 1 ? formatters.formatCount(interval, unit) : unit;
  const days =
    describeDays(parts.FREQ, parts, getFirstDate(timing), formatters) ?? 'a custom schedule';
  if (days === MONDAY_TO_FRIDAY_TEXT && interval === 1) return `Every weekday${end}`;
  return days ? `Every ${period} on ${days}${end}` : `Every ${period}${end}`;
}
