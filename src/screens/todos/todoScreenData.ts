import { useTodoCalendars, useTodos } from '../../hooks/todos';
import type { DeviceCalendar } from '../../lib/calendar/types';
import type { Todo } from '../../lib/todos/types';

export type TodoScreenData = { todos: Todo[]; calendars: DeviceCalendar[] };

type TodoScreenQuery = { data: TodoScreenData | undefined; isError: boolean; refetch: () => void };

/** Combines the two reads that the list and the editor need. */
export function useTodoScreenData(): TodoScreenQuery {
  const todosQuery = useTodos();
  const calendarsQuery = useTodoCalendars();
  const todos = todosQuery.data;
  const calendars = calendarsQuery.data;
  return {
    data: todos && calendars && { todos, calendars },
    isError: todosQuery.isError || calendarsQuery.isError,
    refetch: () => {
      if (todosQuery.isError) void todosQuery.refetch();
      if (calendarsQuery.isError) calendarsQuery.refetch();
    },
  };
}
