import { sumBy } from '../collections';
import {
  DAYS_PER_WEEK,
  type Instant,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_HOUR,
} from '../dates/calendarDate';
import { formatDateValue, parseDateValue } from '../series/ruleParts';
import { isRecurringSchedule, type Schedule } from '../series/schedule';
import { MILLISECONDS_PER_SECOND } from '../series/wallTime';
import type { Row } from './rows';

const MILLISECONDS_BY_DURATION_UNIT = {
  W: DAYS_PER_WEEK * MILLISECONDS_PER_DAY,
  D: MILLISECONDS_PER_DAY,
  H: MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE,
  M: MILLISECONDS_PER_MINUTE,
  S: MILLISECONDS_PER_SECOND,
};

/** Accepts RFC 5545 durations and Android's variant without `T`, such as `P3600S`. */
function parseDuration(duration: string): number {
  return sumBy(Object.entries(MILLISECONDS_BY_DURATION_UNIT), ([unit, milliseconds]) => {
    const [, amount = 0] = new RegExp(`(\\d+)${unit}`).exec(duration) ?? [];
    return Number(amount) * milliseconds;
  });
}

/** The provider rejects an all-day duration in the form `PT86400S`. */
function formatDuration({ allDay, duration }: Schedule): string {
  return allDay
    ? `P${Math.ceil(duration / MILLISECONDS_PER_DAY)}D`
    : `PT${Math.round(duration / MILLISECONDS_PER_SECOND)}S`;
}

/** Parses an RDATE or EXDATE column: lines of `[timeZone;]value,value`. */
function parseDateList(text: string | null | undefined, allDay: boolean): Instant[] {
  return (text?.match(/\S+/g) ?? []).flatMap((line) => {
    const [values = '', timeZone = 'UTC'] = line.split(';').reverse();
    return values
      .split(',')
      .filter(Boolean)
      .map((value) => parseDateValue(value, allDay ? 'UTC' : timeZone));
  });
}

function formatDateList(starts: Instant[], allDay: boolean): string | null {
  return starts.map((start) => formatDateValue(start, allDay)).join(',') || null;
}

export function parseScheduleColumns(event: Row): Schedule {
  const allDay = event.allDay === '1';
  const start = Number(event.dtstart ?? event.originalInstanceTime);
  return {
    allDay,
    timeZone: allDay ? 'UTC' : event.eventTimezone || 'UTC',
    start,
    duration: event.duration ? parseDuration(event.duration) : Number(event.dtend ?? start) - start,
    rule: event.rrule || null,
    addedStarts: parseDateList(event.rdate, allDay),
    excludedStarts: parseDateList(event.exdate, allDay),
  };
}

/**
 * Returns every schedule column, changed or not, because the provider regenerates an event's
 * instances from the values of the update alone. A series has `duration` in place of `dtend`.
 */
export function formatScheduleColumns(schedule: Schedule): Row {
  const { allDay, start, duration } = schedule;
  const isRecurring = isRecurringSchedule(schedule);
  return {
    allDay: allDay ? '1' : '0',
    eventTimezone: schedule.timeZone,
    ...(allDay && { eventEndTimezone: null }),
    dtstart: String(start),
    dtend: isRecurring ? null : String(start + duration),
    duration: isRecurring ? formatDuration(schedule) : null,
    rrule: schedule.rule,
    rdate: formatDateList(schedule.addedStarts, allDay),
    exdate: formatDateList(schedule.excludedStarts, allDay),
  };
}
