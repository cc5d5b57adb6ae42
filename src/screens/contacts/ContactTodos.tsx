import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { PermissionNotice } from '../../components/states/PermissionNotice';
import { TodoRow } from '../../components/todos/TodoRow';
import { usePeople } from '../../hooks/contacts';
import { useFormatters } from '../../hooks/locale';
import { useOpenTodoIds, useTodoPermission, useTodos } from '../../hooks/todos';
import { type ContactAliases, createAliasMatcher } from '../../lib/contacts/aliases';
import { getTodoContact } from '../../lib/todos/contact';
import { sortByDue } from '../../lib/todos/lists';
import type { Todo } from '../../lib/todos/types';
import { SectionPlaceholder } from './SectionPlaceholder';

/** These rows are in the list's header, which is not virtualized. */
const PAGE_SIZE = 5;
const NO_TODOS: Todo[] = [];

export function ContactTodos({ aliases }: { aliases: ContactAliases }): ReactNode {
  const { formatCount } = useFormatters();
  const permission = useTodoPermission();
  const people = usePeople();
  const todosQuery = useTodos();
  const todos = todosQuery.data ?? NO_TODOS;
  const openIds = useOpenTodoIds(todos);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  const openTodos = useMemo(() => {
    const matchesPerson = createAliasMatcher(people, aliases);
    const matchingTodos = todos.filter((todo) => {
      const todoContact = getTodoContact(todo);
      return openIds.has(todo.id) && todoContact !== null && matchesPerson(todoContact);
    });
    return sortByDue(matchingTodos);
  }, [todos, openIds, people, aliases]);

  if (!permission.isGranted) {
    return (
      <PermissionNotice
        permission={permission}
        icon="checkmark-circle-outline"
        color="todos"
        message="Reminders access is off, so to-dos aren’t shown."
      />
    );
  }
  if (openTodos.length === 0) {
    return <SectionPlaceholder label="To-dos" query={todosQuery} emptyText="No open to-dos" />;
  }
  return (
    <RowGroup label={formatCount(openTodos.length, 'open to-do')}>
      {openTodos.slice(0, rowCount).map((todo) => (
        <TodoRow key={todo.id} todo={todo} />
      ))}
      {openTodos.length > rowCount && (
        <Button
          label="Show more"
          variant="plain"
          color="todos"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
