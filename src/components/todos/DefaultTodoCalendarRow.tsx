import type { ReactNode } from 'react';
import { useSaveCalendarPreferences } from '../../hooks/calendars';
import { useIsOwned, useRequireProduct } from '../../hooks/entitlements';
import { useLinks } from '../../hooks/links';
import { useDefaultTodoCalendar, useTodoPermission } from '../../hooks/todos';
import { FormRow } from '../form/FormRow';
import { TodoCalendarRow } from './TodoCalendarRow';

const LABEL = 'New to-dos';

/** Always draws one row. Without the add-on or its permission, the row leads to them. */
export function DefaultTodoCalendarRow(): ReactNode {
  const isOwned = useIsOwned('todos');
  const requireProduct = useRequireProduct();
  const { query, isGranted, requestPermission } = useTodoPermission();
  const { openSystemSettings } = useLinks();
  const defaultCalendar = useDefaultTodoCalendar();
  const savePreferences = useSaveCalendarPreferences();

  function requestAccess(): void {
    if (!isOwned) requireProduct('todos');
    else if (query.data === 'denied') openSystemSettings();
    else requestPermission().catch(openSystemSettings);
  }

  if (!isOwned || !isGranted) {
    const value = isOwned ? 'Allow access' : 'Unlock';
    return <FormRow label={LABEL} value={value} chevron="forward" onPress={requestAccess} />;
  }
  if (!defaultCalendar) return <FormRow label={LABEL} value="No reminder list" />;
  return (
    <TodoCalendarRow
      label={LABEL}
      value={defaultCalendar.id}
      onChange={(defaultTodoCalendarId) => savePreferences({ defaultTodoCalendarId })}
    />
  );
}
