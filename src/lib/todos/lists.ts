import { type CalendarDate, containsDate, type DateRange } from '../dates/calendarDate';
import { getDueDate, hasDueTime } from './due';
import { type Todo, TODO_PRIORITIES } from './types';

const MAX_DATE: CalendarDate = '9999-12-31';

function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Sorts by due date with undated last; within a date, by time, then priority, then title. */
export function sortByDue(todos: readonly Todo[]): Todo[] {
  return todos
    .map((todo) => ({
      todo,
      date: todo.due === null ? MAX_DATE : getDueDate(todo.due),
      time: hasDueTime(todo.due) ? todo.due : Number.MAX_SAFE_INTEGER,
      priority: TODO_PRIORITIES.indexOf(todo.priority),
      title: todo.title.toLowerCase(),
    }))
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) ||
        first.time - second.time ||
        second.priority - first.priority ||
        compareStrings(first.title, second.title),
    )
    .map(({ todo }) => todo);
}

/** Sorts by `completedAt`, latest first. */
export function sortByCompletion(todos: readonly Todo[]): Todo[] {
  return [...todos].sort((first, second) => (second.completedAt ?? 0) - (first.completedAt ?? 0));
}

/** Returns the open and completed to-dos that are due on `date`. */
export function listTodosDueOn(todos: readonly Todo[], date: CalendarDate): Todo[] {
  return sortByDue(todos.filter(({ due }) => due !== null && getDueDate(due) === date));
}

/** Returns the to-dos that are due in `week` or undated. */
export function listWeekTodos(todos: readonly Todo[], week: DateRange): Todo[] {
  return sortByDue(todos.filter(({ due }) => due === null || containsDate(week, getDueDate(due))));
}

export function countOpenTodos(todos: readonly Todo[]): number {
  return todos.filter(({ completed }) => !completed).length;
}

/** Counts the open to-dos that were due before `week`. It is 0 unless `week` contains `today`. */
export function countOverdueBeforeWeek(
  todos: readonly Todo[],
  week: DateRange,
  today: CalendarDate,
): number {
  if (!containsDate(week, today)) return 0;
  return countOpenTodos(todos.filter(({ due }) => due !== null && getDueDate(due) < week.start));
}

export function getTodoId({ id }: Todo): string {
  return id;
}
