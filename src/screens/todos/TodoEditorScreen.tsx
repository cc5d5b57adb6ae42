import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useCalendarPreferences } from '../../hooks/calendars';
import { findDefaultCalendar } from '../../lib/events/writableCalendars';
import type { RootScreenProps } from '../../navigation/types';
import { TodoForm } from './TodoForm';
import { TodoPermissionGate } from './TodoPermissionGate';
import { type TodoScreenData, useTodoScreenData } from './todoScreenData';

export function TodoEditorScreen({ navigation, route }: RootScreenProps<'TodoEditor'>): ReactNode {
  const { todoId, initialValues } = route.params;
  const { defaultTodoCalendarId } = useCalendarPreferences();
  const query = useTodoScreenData();

  // The form keeps the first result, so that a later reload cannot discard what was entered.
  const [snapshot, setSnapshot] = useState(query.data);
  if (!snapshot && query.data) setSnapshot(query.data);
  const snapshotQuery = { ...query, data: snapshot, isError: query.isError && !snapshot };

  function renderUnavailable(title: string, message: string): ReactNode {
    const action = { label: 'Go back', onPress: navigation.goBack };
    return (
      <EmptyState
        icon="checkmark-circle"
        color="todos"
        title={title}
        message={message}
        action={action}
      />
    );
  }

  function renderEditForm({ todos }: TodoScreenData): ReactNode {
    const todo = todos.find(({ id }) => id === todoId);
    if (!todo)
      return renderUnavailable('This to-do is gone', 'It may have been deleted elsewhere.');
    return <TodoForm todo={todo} initialValues={todo} />;
  }

  function renderCreateForm({ calendars }: TodoScreenData): ReactNode {
    const preferredIds = [initialValues?.calendarId, defaultTodoCalendarId];
    const calendar = findDefaultCalendar(calendars, preferredIds);
    if (!calendar) {
      return renderUnavailable('No list to add to', 'Create a list in the Reminders app first.');
    }
    return <TodoForm initialValues={{ ...initialValues, calendarId: calendar.id }} />;
  }

  return (
    <TodoPermissionGate>
      <QueryContent query={snapshotQuery} errorTitle="Couldn’t load your to-dos">
        {todoId ? renderEditForm : renderCreateForm}
      </QueryContent>
    </TodoPermissionGate>
  );
}
