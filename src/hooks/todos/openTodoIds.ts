import { useEffect, useMemo, useState } from 'react';
import type { Todo } from '../../lib/todos/types';

/** Long enough to see the checkbox animate, and to undo a mistaken tap. */
const COMPLETION_DELAY_MS = 700;

/** Returns the ids to list as open. A to-do leaves the set `COMPLETION_DELAY_MS` after completion. */
export function useOpenTodoIds(todos: readonly Todo[]): ReadonlySet<string> {
  const [delayedTodos, setDelayedTodos] = useState(todos);

  useEffect(() => {
    if (delayedTodos === todos) return;
    const timer = setTimeout(() => setDelayedTodos(todos), COMPLETION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [todos, delayedTodos]);

  return useMemo(() => {
    const openTodos = [...todos, ...delayedTodos].filter(({ completed }) => !completed);
    return new Set(openTodos.map(({ id }) => id));
  }, [todos, delayedTodos]);
}
