import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { Todo, TodoDraft, TodoFields } from '../../lib/todos/types';
import { useServices } from '../../services/services';
import { useShowError } from '../dialogs';
import { TODOS_KEYS, useTodoService } from './todoQueries';

type TodoCache = {
  addTodo: (todo: Todo) => void;
  patchTodo: (id: string, changes: Partial<Todo>) => void;
  removeTodo: (id: string) => void;
  reloadTodos: () => void;
};

/** A write updates the cached list instead of reading every to-do again. */
function useTodoCache(): TodoCache {
  const queryClient = useQueryClient();
  const queryKey = TODOS_KEYS[useServices().todoSource.kind];
  return useMemo(() => {
    function reloadTodos(): void {
      // Invalidation alone does not restart a first read that is still running.
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }

    function setTodos(update: (todos: Todo[]) => Todo[]): void {
      queryClient.setQueryData<Todo[]>(queryKey, (todos) => todos && update(todos));
      // A read that started before the write would overwrite its result.
      if (queryClient.isFetching({ queryKey }) > 0) reloadTodos();
    }

    return {
      addTodo: (todo) => setTodos((todos) => [...todos, todo]),
      patchTodo: (id, changes) =>
        setTodos((todos) => todos.map((todo) => (todo.id === id ? { ...todo, ...changes } : todo))),
      removeTodo: (id) => setTodos((todos) => todos.filter((todo) => todo.id !== id)),
      reloadTodos,
    };
  }, [queryClient, queryKey]);
}

/** The returned function rejects if the write fails. */
export function useCreateTodo(): (draft: TodoDraft) => Promise<Todo> {
  const todoService = useTodoService();
  const cache = useTodoCache();
  return useCallback(
    async (draft) => {
      const todo = await todoService.createTodo({ ...draft, completed: false, completedAt: null });
      cache.addTodo(todo);
      return todo;
    },
    [todoService, cache],
  );
}

/** The returned function rejects if the write fails. */
export function useUpdateTodo(): (id: string, changes: Partial<TodoFields>) => Promise<void> {
  const todoService = useTodoService();
  const cache = useTodoCache();
  return useCallback(
    async (id, changes) => cache.patchTodo(id, await todoService.updateTodo(id, changes)),
    [todoService, cache],
  );
}

/** The returned function rejects if the write fails. */
export function useDeleteTodo(): (id: string) => Promise<void> {
  const todoService = useTodoService();
  const cache = useTodoCache();
  return useCallback(
    async (id) => {
      await todoService.deleteTodo(id);
      cache.removeTodo(id);
    },
    [todoService, cache],
  );
}

/** Returns a function that updates optimistically, and reverts and reports a failed write. */
export function useSetTodoCompleted(): (id: string, completed: boolean) => void {
  const { clock, haptics } = useServices();
  const updateTodo = useUpdateTodo();
  const cache = useTodoCache();
  const showError = useShowError();
  return useCallback(
    (id, completed) => {
      const changes = { completed, completedAt: completed ? clock.getNow() : null };
      haptics.playFeedback(completed ? 'success' : 'selection');
      cache.patchTodo(id, changes);
      updateTodo(id, changes).catch(() => {
        cache.reloadTodos();
        showError('Couldn’t update the to-do', 'Nothing was changed. Please try again.');
      });
    },
    [clock, haptics, updateTodo, cache, showError],
  );
}
