import type { EventDetails, EventDraft, EventTiming, RecurrenceScope } from '../calendar/types';
import { getMinuteOfDay, MILLISECONDS_PER_MINUTE } from '../dates/calendarDate';
import { UnsupportedSeriesChangeError } from '../series/errors';
import { movePattern } from '../series/movePattern';
import { formatRuleParts, parseRuleParts } from '../series/ruleParts';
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
    const pattern = { ...parseRuleParts(event.recurrenceRule), COUNT: undefined, UNTIL: undefined };
    const movedParts = movePattern(pattern, getStartWallTime(event), getStartWallTime(timing));
    const isSameDay = getFirstDate(timing) === getFirstDate(event);
    return { scopes, movedPattern: isSameDay ? null : formatRuleParts(movedParts) };
  } catch (error) {
    if (!(error instanceof UnsupportedSeriesChangeError)) throw error;
    return { scopes: ['this'], movedPattern: null };
  }
}
