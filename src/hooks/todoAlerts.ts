import { useCallback, useEffect } from 'react';
import { listTodoAlerts } from '../lib/todos/alerts';
import type { Todo } from '../lib/todos/types';
import { useServices } from '../services/services';
import { useIsOwned } from './entitlements';
import { useOnForeground } from './lifecycle';
import { useNotificationPermission } from './notifications';
import { useShowSnackbar } from './snackbar';
import { useTodos } from './todos';

const TODOS_URL = 'sennight://todos';
const NO_TODOS: Todo[] = [];

/** False for device reminders: the system alerts for those, and a notification would be a duplicate. */
export function useNeedsTodoNotifications(): boolean {
  return useServices().todoSource.kind === 'database';
}

/** Reschedules the notifications after each change of the to-dos and on each foreground. */
export function useTodoAlerts(): void {
  const { clock, notifications } = useServices();
  const showSnackbar = useShowSnackbar();
  const needsNotifications = useNeedsTodoNotifications();
  const canNotify = useNotificationPermission().isGranted;
  const { data: storedTodos } = useTodos();
  const todos = useIsOwned('todos') ? storedTodos : NO_TODOS;

  const scheduleAlerts = useCallback(() => {
    // `todos` is undefined during a pending or failed read, which must not cancel any alert.
    if (!needsNotifications || !canNotify || !todos) return;
    const alerts = listTodoAlerts(todos, clock.getNow()).map((alert) => ({
      ...alert,
      url: TODOS_URL,
    }));
    notifications
      .replaceScheduled('todos', alerts)
      .catch(() => showSnackbar({ text: 'Couldn’t update your to-do alerts.' }));
  }, [needsNotifications, canNotify, todos, clock, notifications, showSnackbar]);

  useEffect(() => scheduleAlerts(), [scheduleAlerts]);
  useOnForeground(scheduleAlerts);
}
