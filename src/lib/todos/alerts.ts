import type { Instant } from '../dates/calendarDate';
import { joinDetails } from '../text';
import { hasDueTime } from './due';
import type { Todo } from './types';

/** With the birthday reminders, this stays below Android's limit of 500 alarms. */
const MAX_ALERT_COUNT = 200;

type TodoAlert = { id: string; at: Instant; title: string; body: string };

/** Returns the nearest alerts after `now`: one for each open to-do that has a due time. */
export function listTodoAlerts(todos: readonly Todo[], now: Instant): TodoAlert[] {
  return todos
    .flatMap(({ id, title, due, completed, contactName }) =>
      !completed && hasDueTime(due) && due > now
        ? { id, at: due, title, body: joinDetails(['To-do due now', contactName]) }
        : [],
    )
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_ALERT_COUNT);
}
