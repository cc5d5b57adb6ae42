import { type Instant, MILLISECONDS_PER_DAY } from '../dates/calendarDate';
import { UnsupportedSeriesChangeError } from './errors';
import { canExpandExactly, listRuleStarts } from './expandSchedule';
import {
  endRuleAt,
  formatDateValue,
  formatRuleParts,
  getUntilInstant,
  parseRuleParts,
} from './ruleParts';
import { excludeStarts, type Schedule } from './schedule';
import {
  fromWallTime,
  getEpochDay,
  MILLISECONDS_PER_SECOND,
  toWallTime,
  type WallTime,
} from './wallTime';

type RuleSegment = Pick<Schedule, 'start' | 'rule'>;

/**
 * Returns the rule's starts before `splitStart`. `isTimeSkipped` is set if daylight saving skips the
 * rule's time on that day, so that `splitStart` has a later wall-clock time than the rule.
 */
function listPastStarts(
  schedule: Schedule,
  splitStart: Instant,
): { pastStarts: WallTime[]; isTimeSkipped: boolean } {
  const starts = listRuleStarts(schedule, { before: toWallTime(splitStart, schedule.timeZone) });
  const lastStart = starts.at(-1);
  const isTimeSkipped =
    lastStart !== undefined && fromWallTime(lastStart, schedule.timeZone) === splitStart;
  return { pastStarts: isTimeSkipped ? starts.slice(0, -1) : starts, isTimeSkipped };
}

/** Splits DTSTART and RRULE. A side on which they generate no start is absent. */
function splitRule(
  schedule: Schedule,
  splitStart: Instant,
): { past?: RuleSegment; future?: RuleSegment } {
  const { start, rule, timeZone, allDay } = schedule;
  if (start >= splitStart) return { future: { start, rule } };
  if (rule === null) return { past: { start, rule } };

  const parts = parseRuleParts(rule);
  const isAddedStart = schedule.addedStarts.includes(splitStart);
  if ((parts.COUNT || isAddedStart) && !canExpandExactly(parts)) {
    throw new UnsupportedSeriesChangeError(`Cannot count the occurrences of rule "${rule}"`);
  }

  const splitWallTime = toWallTime(splitStart, timeZone);
  const { pastStarts } = listPastStarts(schedule, splitStart);
  const futureCount = Number(parts.COUNT ?? Infinity) - pastStarts.length;
  if (futureCount <= 0 || getUntilInstant(parts, timeZone) < splitStart) {
    return { past: { start, rule } };
  }

  let futureStart = splitStart;
  // An RDATE cannot become DTSTART, from which the rule takes its time and phase.
  if (isAddedStart) {
    const nextStart = listRuleStarts(schedule, { maxCount: pastStarts.length + 1 })[
      pastStarts.length
    ];
    if (nextStart === undefined) return { past: { start, rule } };
    futureStart = fromWallTime(nextStart, timeZone);
  }

  // The past ends with UNTIL even if the rule has COUNT, so that it never depends on a computed
  // count. Calendar apps display UNTIL as a date, so it is on the previous day where possible.
  const previousDayEnd =
    getEpochDay(splitWallTime) * MILLISECONDS_PER_DAY - MILLISECONDS_PER_SECOND;
  const until = fromWallTime(
    Math.max(previousDayEnd, pastStarts.at(-1) ?? previousDayEnd),
    timeZone,
  );
  const pastRule = endRuleAt(rule, formatDateValue(until, allDay));
  const futureRule = parts.COUNT ? formatRuleParts({ ...parts, COUNT: String(futureCount) }) : rule;
  return { past: { start, rule: pastRule }, future: { start: futureStart, rule: futureRule } };
}

/**
 * Partitions `schedule` into the occurrences before `splitStart` and those from it on.
 * `past` is null if `splitStart` is the first start. `future` repeats at the time of `splitStart`.
 */
export function splitSchedule(
  schedule: Schedule,
  splitStart: Instant,
): { past: Schedule | null; future: Schedule } {
  const segments = splitRule(schedule, splitStart);

  function createSide(
    segment: RuleSegment | undefined,
    containsStart: (start: Instant) => boolean,
  ): Schedule {
    const addedStarts = schedule.addedStarts.filter(containsStart);
    return {
      ...schedule,
      ...(segment ?? { start: Math.min(splitStart, ...addedStarts), rule: null }),
      addedStarts,
      excludedStarts: schedule.excludedStarts.filter(containsStart),
    };
  }

  const past = createSide(segments.past, (start) => start < splitStart);
  const future = createSide(segments.future, (start) => start >= splitStart);
  return { past: past.start < splitStart ? past : null, future };
}

/**
 * Returns the `future` side of `schedule` with the wall-clock time of `schedule`. DTSTART cannot
 * have a time that daylight saving skips, so it then moves to the previous start, which is excluded.
 */
export function restoreRuleTime(future: Schedule, schedule: Schedule): Schedule {
  const { pastStarts, isTimeSkipped } = listPastStarts(schedule, future.start);
  const previousStart = pastStarts.at(-1);
  if (!isTimeSkipped || previousStart === undefined || future.rule === null) return future;

  const parts = parseRuleParts(future.rule);
  const rule = formatRuleParts({ ...parts, COUNT: parts.COUNT && String(Number(parts.COUNT) + 1) });
  const start = fromWallTime(previousStart, schedule.timeZone);
  return excludeStarts({ ...future, start, rule }, [start]);
}
