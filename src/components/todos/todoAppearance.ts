import { useStore } from 'zustand';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useTodoCalendars } from '../../hooks/todos';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { type DueStatus, getDueStatus } from '../../lib/todos/due';
import { formatTodoStatus, PRIORITY_LABELS } from '../../lib/todos/labels';
import type { Todo } from '../../lib/todos/types';
import { useStores } from '../../store/stores';
import type { ColorName } from '../../theme';

const STATUS_COLORS: Record<DueStatus, ColorName> = {
  none: 'secondary',
  overdue: 'error',
  today: 'todos',
  upcoming: 'secondary',
};

type TodoAppearance = {
  /** Undefined if the calendar no longer exists or cannot be read. */
  calendar: DeviceCalendar | undefined;
  status: DueStatus;
  statusColor: ColorName;
  statusText: string | null;
  accessibilityLabel: string;
};

/** Returns the values that every row of `todo` derives from the clock, region and calendars. */
export function useTodoAppearance(todo: Todo): TodoAppearance {
  const calendar = useTodoCalendars().data?.find(({ id }) => id === todo.calendarId);
  const status = useStore(useStores().transientState, ({ now }) => getDueStatus(todo, now));
  const statusText = formatTodoStatus(todo, status, useToday(), useFormatters());
  const priorityText = todo.priority !== 'none' && `${PRIORITY_LABELS[todo.priority]} priority`;
  const labelParts = [todo.title, statusText, todo.contactName, calendar?.title, priorityText];
  return {
    calendar,
    status,
    statusColor: STATUS_COLORS[status],
    statusText,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
