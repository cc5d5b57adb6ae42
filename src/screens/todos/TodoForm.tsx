import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ContactField } from '../../components/contacts/ContactField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectRow } from '../../components/form/SelectRow';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { TodoCalendarRow } from '../../components/todos/TodoCalendarRow';
import { useNotificationPermission } from '../../hooks/notifications';
import { useNeedsTodoNotifications } from '../../hooks/todoAlerts';
import { useCreateTodo, useDeleteTodo, useUpdateTodo } from '../../hooks/todos';
import { getTodoChanges } from '../../lib/todos/drafts';
import { hasDueTime } from '../../lib/todos/due';
import { PRIORITY_LABELS } from '../../lib/todos/labels';
import { type Todo, TODO_PRIORITIES } from '../../lib/todos/types';
import { getDeletionPrompt } from './deletionPrompt';
import { DueFields } from './DueFields';
import { TodoContactActions } from './TodoContactActions';
import {
  type InitialTodoValues,
  todoFormSchema,
  type TodoFormValues,
  toFormValues,
  toTodoDraft,
} from './todoFormValues';

const PRIORITY_OPTIONS = TODO_PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

type Props = {
  /** The to-do to change. Without it, the form creates one. */
  todo?: Todo;
  initialValues: InitialTodoValues;
};

export function TodoForm({ todo, initialValues }: Props): ReactNode {
  const createTodo = useCreateTodo();
  const updateTodo = useUpdateTodo();
  const deleteTodo = useDeleteTodo();
  const needsNotifications = useNeedsTodoNotifications();
  const notificationPermission = useNotificationPermission();

  const defaultValues = toFormValues(initialValues);
  const form = useForm({ defaultValues, resolver: zodResolver(todoFormSchema) });
  const { control } = form;
  const { field: calendarId } = useController({ control, name: 'calendarId' });
  const { field: due } = useController({ control, name: 'due' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: contact } = useController({ control, name: 'contact' });

  async function saveTodo(values: TodoFormValues): Promise<void> {
    const draft = toTodoDraft(values);
    if (todo) await updateTodo(todo.id, getTodoChanges(toTodoDraft(defaultValues), draft));
    else await createTodo(draft);

    const canPrompt = needsNotifications && notificationPermission.query.data === 'undetermined';
    if (hasDueTime(draft.due) && canPrompt) {
      notificationPermission.requestPermission().catch(console.warn);
    }
  }

  return (
    <FormScreen
      title={todo ? 'Edit to-do' : 'New to-do'}
      color="todos"
      form={form}
      onSave={saveTodo}
      isPrefilled={!todo && defaultValues.title !== ''}
      deletion={
        todo && {
          ...getDeletionPrompt(todo),
          label: 'Delete to-do',
          onDelete: () => deleteTodo(todo.id),
        }
      }
    >
      <RowGroup>
        <TextField
          control={control}
          name="title"
          label="Title"
          layout="fullWidth"
          autoFocus={defaultValues.title === ''}
        />
      </RowGroup>
      <DueFields value={due.value} onChange={due.onChange} />
      <RowGroup>
        <TodoCalendarRow label="Calendar" value={calendarId.value} onChange={calendarId.onChange} />
        <SelectRow
          label="Priority"
          color="todos"
          options={PRIORITY_OPTIONS}
          value={priority.value}
          onChange={priority.onChange}
        />
      </RowGroup>
      <RowGroup>
        <ContactField color="todos" value={contact.value} onChange={contact.onChange} />
        {todo && contact.value && <TodoContactActions contact={contact.value} todoId={todo.id} />}
      </RowGroup>
      <RowGroup>
        <TextField control={control} name="notes" label="Notes" layout="multiline" />
      </RowGroup>
    </FormScreen>
  );
}
