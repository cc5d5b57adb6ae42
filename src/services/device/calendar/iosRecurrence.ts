import type { Frequency, RecurrenceRule } from 'expo-calendar';
import {
  formatDateValue,
  formatRuleParts,
  getUntilInstant,
  parseNumberList,
  parseRuleParts,
  parseWeekdayEntry,
  WEEKDAY_CODES,
} from '../../../lib/series/ruleParts';
import { LOCAL_TIME_ZONE, toWallTime } from '../../../lib/series/wallTime';

/** expo-calendar reads weekdays as Sunday = 1 to Saturday = 7, but writes Monday = 1 to Sunday = 7. */
const WRITTEN_SUNDAY = 7;

function formatUntil(endDate: string | Date, allDay: boolean): string {
  const until = new Date(endDate).getTime();
  return formatDateValue(allDay ? toWallTime(until, LOCAL_TIME_ZONE) : until, allDay);
}

/** Converts a `rule` that was read from EventKit to an RRULE value. */
export function fromIosRule(rule: RecurrenceRule, allDay: boolean): string {
  return formatRuleParts({
    FREQ: rule.frequency.toUpperCase(),
    INTERVAL: rule.interval === 1 ? undefined : rule.interval?.toString(),
    BYMONTH: rule.monthsOfTheYear?.join(','),
    BYYEARDAY: rule.daysOfTheYear?.join(','),
    BYMONTHDAY: rule.daysOfTheMonth?.join(','),
    BYDAY: rule.daysOfTheWeek
      ?.map(
        ({ weekNumber, dayOfTheWeek }) => `${weekNumber || ''}${WEEKDAY_CODES[dayOfTheWeek - 1]}`,
      )
      .join(','),
    BYSETPOS: rule.setPositions?.join(','),
    COUNT: rule.occurrence?.toString(),
    UNTIL: rule.endDate ? formatUntil(rule.endDate, allDay) : undefined,
  });
}

/** Converts the RRULE value `rule` to the form that expo-calendar writes to EventKit. */
export function toIosRule(rule: string): RecurrenceRule {
  const parts = parseRuleParts(rule);
  const {
    FREQ = '',
    INTERVAL = '1',
    BYMONTH,
    BYYEARDAY,
    BYMONTHDAY,
    BYDAY,
    BYSETPOS,
    COUNT,
    UNTIL,
  } = parts;
  const weekdays = BYDAY?.split(',').map(parseWeekdayEntry);
  return {
    frequency: FREQ.toLowerCase() as Frequency,
    interval: Number(INTERVAL),
    ...(BYMONTH && { monthsOfTheYear: parseNumberList(BYMONTH) }),
    ...(BYYEARDAY && { daysOfTheYear: parseNumberList(BYYEARDAY) }),
    ...(BYMONTHDAY && { daysOfTheMonth: parseNumberList(BYMONTHDAY) }),
    ...(weekdays && {
      daysOfTheWeek: weekdays.map(({ ordinal, weekdayIndex }) => ({
        dayOfTheWeek: weekdayIndex || WRITTEN_SUNDAY,
        weekNumber: ordinal,
      })),
    }),
    ...(BYSETPOS && { setPositions: parseNumberList(BYSETPOS) }),
    ...(COUNT && { occurrence: Number(COUNT) }),
    ...(UNTIL && { endDate: new Date(getUntilInstant(parts, LOCAL_TIME_ZONE)).toISOString() }),
  };
}
