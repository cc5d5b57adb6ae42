import { type CalendarDate, toCalendarDate } from '../dates/calendarDate';
import type { DateFormatters } from '../locale/dateFormatters';
import { joinDetails } from '../text';
import { type DueStatus, getDueDate, hasDueTime } from './due';
import type { Todo, TodoDue, TodoPriority } from './types';

export const PRIORITY_LABELS: Record<TodoPriority, string> = {
  none: 'None',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

/** Returns "Today 16:00", "Overdue · Yesterday" or "Done · Mon 4 Jan"; null if open and undated. */
export function formatTodoStatus(
  { due, completed, completedAt }: Todo,
  status: DueStatus,
  today: CalendarDate,
  { formatRelativeDate, formatTime }: DateFormatters,
): string | null {
  if (completed) {
    if (completedAt === null) return 'Done';
    return joinDetails(['Done', formatRelativeDate(toCalendarDate(completedAt), today)]);
  }
  if (due === null) return null;
  const dateText = formatRelativeDate(getDueDate(due), today);
  const dueText = hasDueTime(due) ? `${dateText} ${formatTime(due)}` : dateText;
  return joinDetails([status === 'overdue' && 'Overdue', dueText]);
}

/** Returns "Overdue", "Today" or "Sat", for a list that covers one week. */
export function formatDueInWeek(
  due: TodoDue,
  status: DueStatus,
  { formatDate }: DateFormatters,
): string {
  if (status === 'overdue') return 'Overdue';
  return status === 'today' ? 'Today' : formatDate(getDueDate(due), 'weekdayShort');
}
