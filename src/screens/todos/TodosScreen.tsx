import { useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { DiscButton } from '../../components/DiscButton';
import { EntitlementGate } from '../../components/purchases/EntitlementGate';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { listFilterCalendars } from '../../lib/todos/calendars';
import type { RootNavigation } from '../../navigation/types';
import { CalendarFilter } from './CalendarFilter';
import { TodoList } from './TodoList';
import { TodoPermissionGate } from './TodoPermissionGate';
import { type TodoScreenData, useTodoScreenData } from './todoScreenData';

export function TodosScreen(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const query = useTodoScreenData();
  const [filterId, setFilterId] = useState<string>();
  const filterCalendar = query.data?.calendars.find(({ id }) => id === filterId);

  // Leaving the tab clears the filter, which could hide the target of an alert or overdue link.
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Todos');
  if (!isCurrentTab && filterId) setFilterId(undefined);

  function addTodo(): void {
    navigation.navigate('TodoEditor', { initialValues: { calendarId: filterCalendar?.id } });
  }

  function renderContent({ todos, calendars }: TodoScreenData): ReactNode {
    if (todos.length === 0) {
      return (
        <EmptyState
          icon="checkmark-circle"
          color="todos"
          title="No to-dos yet"
          message="Note what needs doing and see it under your week."
          action={{ label: 'Add first to-do', onPress: addTodo }}
        />
      );
    }
    return (
      <>
        <CalendarFilter
          calendars={listFilterCalendars(calendars, todos)}
          selectedId={filterCalendar?.id}
          onSelect={setFilterId}
        />
        <TodoList
          key={filterCalendar?.id}
          todos={todos}
          calendar={filterCalendar}
          onAdd={addTodo}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="To-dos">
        {query.data && <DiscButton icon="add" label="Add to-do" color="todos" onPress={addTodo} />}
      </ScreenHeader>
      <EntitlementGate productId="todos">
        <TodoPermissionGate>
          <QueryContent query={query} errorTitle="Couldn’t load your to-dos">
            {renderContent}
          </QueryContent>
        </TodoPermissionGate>
      </EntitlementGate>
    </Screen>
  );
}
