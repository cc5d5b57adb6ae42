import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createTodoService } from '../../db/todoService';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { listTodosDueOn } from '../../lib/todos/lists';
import type { Todo } from '../../lib/todos/types';
import { useServices } from '../../services/services';
import type { TodoService, TodoSource } from '../../services/todos';
import { useDatabase } from '../database';
import { DATABASE_QUERY_KEY, DEVICE_QUERY_KEY } from '../queryClient';
import { useIsTodoAccessGranted } from './todoAccess';

export const TODOS_KEYS: Record<TodoSource['kind'], QueryKey> = {
  reminders: [DEVICE_QUERY_KEY, 'todos'],
  database: [DATABASE_QUERY_KEY, 'todos'],
};

/** A disabled query still returns its cached data, so it gets a key that never has any. */
const NO_ACCESS_KEY = [DEVICE_QUERY_KEY, 'todosWithoutAccess'];

export function useTodoService(): TodoService {
  const { todoSource, generateId } = useServices();
  const database = useDatabase();
  return useMemo(
    () => createTodoService(todoSource, database, generateId),
    [todoSource, database, generateId],
  );
}

/** Returns all to-dos, unsorted. The query is pending while `useIsTodoAccessGranted` is false. */
export function useTodos(): UseQueryResult<Todo[]> {
  const { todoSource } = useServices();
  const todoService = useTodoService();
  const isAccessGranted = useIsTodoAccessGranted();
  return useQuery({
    queryKey: isAccessGranted ? TODOS_KEYS[todoSource.kind] : NO_ACCESS_KEY,
    queryFn: () => todoService.listTodos(),
    enabled: isAccessGranted,
  });
}

/** Returns the open and completed to-dos of `date`; empty while loading or without access. */
export function useTodosDueOn(date: CalendarDate): Todo[] {
  const { data: todos } = useTodos();
  return useMemo(() => listTodosDueOn(todos ?? [], date), [todos, date]);
}
