import { type ReactNode, useMemo } from 'react';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { EmptyState } from '../../components/states/EmptyState';
import { useFormatters } from '../../hooks/locale';
import { useOpenTodoIds } from '../../hooks/todos';
import type { DeviceCalendar } from '../../lib/calendar/types';
import { getTodoId, sortByCompletion, sortByDue } from '../../lib/todos/lists';
import type { Todo } from '../../lib/todos/types';
import { AllDoneCard } from './AllDoneCard';
import { DeletableTodoRow } from './DeletableTodoRow';

type Props = {
  todos: Todo[];
  /** Limits the list to this calendar. */
  calendar: DeviceCalendar | undefined;
  onAdd: () => void;
};

export function TodoList({ todos, calendar, onAdd }: Props): ReactNode {
  const { formatNumber } = useFormatters();
  const openIds = useOpenTodoIds(todos);

  const sections = useMemo((): ListSection<Todo>[] => {
    const listedTodos = todos.filter((todo) => !calendar || todo.calendarId === calendar.id);
    const openTodos = sortByDue(listedTodos.filter(({ id }) => openIds.has(id)));
    const completedTodos = sortByCompletion(listedTodos.filter(({ id }) => !openIds.has(id)));
    return [
      { key: 'open', header: `Open · ${formatNumber(openTodos.length)}`, items: openTodos },
      {
        key: 'done',
        header: `Done · ${formatNumber(completedTodos.length)}`,
        items: completedTodos,
      },
    ].filter(({ items }) => items.length > 0);
  }, [todos, calendar, openIds, formatNumber]);

  if (calendar && sections.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle"
        color="todos"
        title="Nothing here yet"
        message={`There are no to-dos in ${calendar.title}.`}
        action={{ label: 'Add first to-do', onPress: onAdd }}
      />
    );
  }
  const hasOpenTodos = sections.some(({ key }) => key === 'open');
  return (
    <GroupedList
      testID="todo-list"
      sections={sections}
      getItemKey={getTodoId}
      renderItem={(todo) => <DeletableTodoRow todo={todo} />}
      ListHeaderComponent={hasOpenTodos ? null : AllDoneCard}
    />
  );
}
