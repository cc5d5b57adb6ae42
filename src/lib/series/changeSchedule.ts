import type { EventDraft } from '../calendar/types';
import type { Instant } from '../dates/calendarDate';
import { listRuleStarts } from './expandSchedule';
import { movePattern } from './movePattern';
import { formatDateValue, formatRuleParts, getUntilInstant, parseRuleParts } from './ruleParts';
import { createSchedule, extractOccurrence, type Schedule } from './schedule';
import { fromWallTime, toWallTime } from './wallTime';

type ScheduleChanges = Partial<Pick<EventDraft, 'timing' | 'recurrenceRule'>>;

type ChangedSchedule = {
  schedule: Schedule;
  /** Returns the new start of the occurrence that had `start` before the change. */
  mapStart: (start: Instant) => Instant;
};

/** Bounds the work for a distant UNTIL, which is kept as it is. */
const MAX_COUNTED_OCCURRENCES = 1000;

/** Returns `rule` for the start of `moved`, with as many occurrences as it has in `original`. */
export function moveRule(rule: string, original: Schedule, moved: Schedule): string {
  const parts = movePattern(
    parseRuleParts(rule),
    toWallTime(original.start, original.timeZone),
    toWallTime(moved.start, moved.timeZone),
  );
  if (!parts.UNTIL) return formatRuleParts(parts);

  const count = listRuleStarts(original, { maxCount: MAX_COUNTED_OCCURRENCES }).length;
  let until = toWallTime(getUntilInstant(parts, original.timeZone), original.timeZone);
  if (count < MAX_COUNTED_OCCURRENCES) {
    const endlessRule = formatRuleParts({ ...parts, UNTIL: undefined });
    const movedStarts = listRuleStarts({ ...moved, rule: endlessRule }, { maxCount: count + 1 });
    const movedCount = movedStarts.filter((start) => start <= until).length;
    if (movedCount !== count) until = movedStarts[count - 1] ?? until;
  }
  return formatRuleParts({
    ...parts,
    UNTIL: formatDateValue(fromWallTime(until, moved.timeZone), moved.allDay),
  });
}

/**
 * Returns the single occurrence of `schedule` at `start`, with `timing` if that is given.
 * It keeps its time zone; `deviceTimeZone` applies if an all-day occurrence becomes timed.
 */
export function changeOccurrence(
  schedule: Schedule,
  start: Instant,
  { timing }: ScheduleChanges,
  deviceTimeZone: string,
): Schedule {
  if (!timing) return extractOccurrence(schedule, start);
  return createSchedule(timing, schedule.allDay ? deviceTimeZone : schedule.timeZone);
}

/** Applies the `changes` of the occurrence at `occurrenceStart` to all occurrences of `schedule`. */
export function changeSchedule(
  schedule: Schedule,
  occurrenceStart: Instant,
  changes: ScheduleChanges,
  deviceTimeZone: string,
): ChangedSchedule {
  const { timing, recurrenceRule } = changes;
  const occurrence = changeOccurrence(schedule, occurrenceStart, changes, deviceTimeZone);
  if (recurrenceRule === null) return { schedule: occurrence, mapStart: (start) => start };
  const rule = recurrenceRule ?? schedule.rule;
  if (!timing) return { schedule: { ...schedule, rule }, mapStart: (start) => start };

  const wallTimeShift =
    toWallTime(occurrence.start, occurrence.timeZone) -
    toWallTime(occurrenceStart, schedule.timeZone);
  const shiftStart = (start: Instant): Instant =>
    start === occurrenceStart
      ? occurrence.start
      : fromWallTime(toWallTime(start, schedule.timeZone) + wallTimeShift, occurrence.timeZone);

  const moved: Schedule = { ...occurrence, start: shiftStart(schedule.start), rule };
  if (rule && !recurrenceRule) moved.rule = moveRule(rule, schedule, moved);

  // Monthly occurrences do not all move by the same amount, so rule starts are matched by index.
  function mapStart(start: Instant): Instant {
    const wallTime = toWallTime(start, schedule.timeZone);
    const index = listRuleStarts(schedule, { before: wallTime + 1 }).indexOf(wallTime);
    if (recurrenceRule || index === -1) return shiftStart(start);
    const movedStart = listRuleStarts(moved, { maxCount: index + 1 })[index];
    return movedStart === undefined ? shiftStart(start) : fromWallTime(movedStart, moved.timeZone);
  }

  return {
    schedule: {
      ...moved,
      addedStarts: schedule.addedStarts.map(mapStart),
      excludedStarts: schedule.excludedStarts.map(mapStart),
    },
    mapStart,
  };
}
