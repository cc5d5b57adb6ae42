import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { ContactField } from '../../components/contacts/ContactField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectRow } from '../../components/form/SelectRow';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { TodoCalendarRow } from '../../components/todos/TodoCalendarRow';
import { type Confirmation, useConfirm } from '../../hooks/dialogs';
import { useNotificationPermission } from '../../hooks/notifications';
import { useNeedsTodoNotifications } from '../../hooks/todoAlerts';
import { useCreateTodo, useUpdateTodo } from '../../hooks/todos';
import { getTodoChanges } from '../../lib/todos/drafts';
import { hasDueTime } from '../../lib/todos/due';
import { PRIORITY_LABELS } from '../../lib/todos/labels';
import { type Todo, TODO_PRIORITIES } from '../../lib/todos/types';
import { useServices } from '../../services/services';
import { DueFields } from './DueFields';
import { TodoActions } from './TodoActions';
import { useTodoDeletion } from './todoDeletion';
import {
  type InitialTodoValues,
  todoFormSchema,
  type TodoFormValues,
  toFormValues,
  toTodoDraft,
} from './todoFormValues';

const PRIORITY_OPTIONS = TODO_PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

/** A reminder changes its list as a copy, which lacks the fields that expo-calendar cannot read. */
const MOVE_CONFIRMATION: Confirmation = {
  title: 'Move to another list?',
  message:
    'Any subtasks, attachments, tags, flag or priority set in the Reminders app will be lost. To keep them, move it in Reminders instead.',
  confirmLabel: 'Move',
};

type Props = {
  /** The to-do to change. Without it, the form creates one. */
  todo?: Todo;
  initialValues: InitialTodoValues;
};

export function TodoForm({ todo, initialValues }: Props): ReactNode {
  const createTodo = useCreateTodo();
  const updateTodo = useUpdateTodo();
  const getDeletion = useTodoDeletion();
  const confirmAction = useConfirm();
  const usesReminders = useServices().todoSource.kind === 'reminders';
  const needsNotifications = useNeedsTodoNotifications();
  const notificationPermission = useNotificationPermission();

  const defaultValues = toFormValues(initialValues);
  const form = useForm({ defaultValues, resolver: zodResolver(todoFormSchema) });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { field: calendarId } = useController({ control, name: 'calendarId' });
  const { field: due } = useController({ control, name: 'due' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: contact } = useController({ control, name: 'contact' });

  async function saveTodo(values: TodoFormValues): Promise<'saved' | 'cancelled'> {
    const draft = toTodoDraft(values);
    const movesReminder = usesReminders && todo && todo.calendarId !== draft.calendarId;
    if (movesReminder && !(await confirmAction(MOVE_CONFIRMATION))) return 'cancelled';

    if (todo) await updateTodo(todo.id, getTodoChanges(toTodoDraft(defaultValues), draft));
    else await createTodo(draft);

    const canPrompt = needsNotifications && notificationPermission.query.data === 'undetermined';
    if (hasDueTime(draft.due) && canPrompt) {
      notificationPermission.requestPermission().catch(console.warn);
    }
    return 'saved';
  }

  return (
    <FormScreen
      title={todo ? 'Edit to-do' : 'New to-do'}
      color="todos"
      form={form}
      onSave={saveTodo}
      isPrefilled={!todo && defaultValues.title !== ''}
      deletion={todo && { ...getDeletion(todo), label: 'Delete to-do' }}
    >
      {todo && <TodoActions todoId={todo.id} contact={contact.value} hasUnsavedChanges={isDirty} />}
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
      </RowGroup>
      <RowGroup>
        <TextField control={control} name="notes" label="Notes" layout="multiline" />
      </RowGroup>
    </FormScreen>
  );
}
