import { type CalendarDate, type Instant, toCalendarDate } from '../dates/calendarDate';
import type { Todo, TodoDue } from './types';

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
