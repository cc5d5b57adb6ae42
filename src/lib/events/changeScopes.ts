import type { EventDetails, EventDraft, EventTiming, RecurrenceScope } from '../calendar/types';
import { getMinuteOfDay, MILLISECONDS_PER_MINUTE } from '../dates/calendarDate';
import { parseRecurrence } from '../recurrence/recurrence';
import { getWeekdayIndex } from '../recurrence/weekdays';
import { UnsupportedSeriesChangeError } from '../series/errors';
import { movePattern } from '../series/movePattern';
import { formatRuleParts, parseRuleParts, WEEKDAY_CODES } from '../series/ruleParts';
import { toScheduleInstant } from '../series/schedule';
import type { WallTime } from '../series/wallTime';
import { getFirstDate } from './timing';

export type ChangeScopes = {
  scopes: RecurrenceScope[];
  /** The rule, without its end, that the series gets if all future occurrences change their day. */
  movedPattern: string | null;
};

function getStartWallTime(timing: EventTiming): WallTime {
  const minuteOfDay = timing.allDay ? 0 : getMinuteOfDay(timing.start);
  return toScheduleInstant(getFirstDate(timing)) + minuteOfDay * MILLISECONDS_PER_MINUTE;
}

function getMovedPattern(
  rule: string,
  oldTiming: EventTiming,
  newTiming: EventTiming,
): string | null {
  const pattern = { ...parseRuleParts(rule), COUNT: undefined, UNTIL: undefined };
  const oldDate = getFirstDate(oldTiming);
  const newDate = getFirstDate(newTiming);

  // An occurrence that was moved on its own has left its weekday, which is known only if unique.
  const weekdays = parseRecurrence(rule, oldTiming)?.weekdays ?? [];
  if (weekdays.length > 0 && !weekdays.includes(getWeekdayIndex(oldDate))) {
    const BYDAY = WEEKDAY_CODES[getWeekdayIndex(newDate)];
    return weekdays.length === 1 ? formatRuleParts({ ...pattern, BYDAY }) : null;
  }
  const movedParts = movePattern(pattern, getStartWallTime(oldTiming), getStartWallTime(newTiming));
  return newDate === oldDate ? null : formatRuleParts(movedParts);
}

/**
 * Returns the scopes in which a recurring `event` can take `changes`. A rule and a calendar belong
 * to the series, and some patterns, such as the last weekday of a month, cannot move as a whole.
 */
export function getChangeScopes(
  event: EventTiming & Pick<EventDetails, 'recurrenceRule'>,
  { timing, recurrenceRule, calendarId }: Partial<EventDraft>,
): ChangeScopes {
  if (recurrenceRule !== undefined || calendarId !== undefined) {
    return { scopes: ['future'], movedPattern: null };
  }
  const scopes: RecurrenceScope[] = ['this', 'future'];
  if (!timing || !event.recurrenceRule) return { scopes, movedPattern: null };

  try {
    return { scopes, movedPattern: getMovedPattern(event.recurrenceRule, event, timing) };
  } catch (error) {
    if (!(error instanceof UnsupportedSeriesChangeError)) throw error;
    return { scopes: ['this'], movedPattern: null };
  }
}
