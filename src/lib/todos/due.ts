import {
  type CalendarDate,
  getMinuteOfDay,
  type Instant,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toCalendarDate,
  toInstant,
} from '../dates/calendarDate';
import type { Todo, TodoDue } from './types';

const DEFAULT_DUE_MINUTE = 9 * MINUTES_PER_HOUR;

export type DueStatus = 'none' | 'overdue' | 'today' | 'upcoming';

export function hasDueTime(due: TodoDue | null): due is Instant {
  return typeof due === 'number';
}

export function getDueDate(due: TodoDue): CalendarDate {
  return hasDueTime(due) ? toCalendarDate(due) : due;
}

/** A timed to-do is overdue after its time, a date-only one from the next day. */
export function getDueStatus({ due, completed }: Todo, now: Instant): DueStatus {
  if (due === null || completed) return 'none';
  const today = toCalendarDate(now);
  const isOverdue = hasDueTime(due) ? due < now : due < today;
  if (isOverdue) return 'overdue';
  return getDueDate(due) === today ? 'today' : 'upcoming';
}

/** Returns 09:00 on `date`; if that is the day of `now`, the next full hour or 23:59 instead. */
export function suggestDueTime(date: CalendarDate, now: Instant): Instant {
  if (date !== toCalendarDate(now)) return toInstant(date, DEFAULT_DUE_MINUTE);
  const nextHour = Math.floor(getMinuteOfDay(now) / MINUTES_PER_HOUR) + 1;
  return toInstant(date, Math.min(nextHour * MINUTES_PER_HOUR, MINUTES_PER_DAY - 1));
}
