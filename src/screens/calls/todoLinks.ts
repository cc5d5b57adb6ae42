import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useToday } from '../../hooks/clock';
import { useShowError } from '../../hooks/dialogs';
import { useRequireProduct } from '../../hooks/entitlements';
import { useShowSnackbar } from '../../hooks/snackbar';
import {
  useCreateTodo,
  useDefaultTodoCalendar,
  useIsTodoAccessGranted,
  useSetTodoCompleted,
  useTodos,
} from '../../hooks/todos';
import { createCallBackDraft, findOpenCallBackTodo } from '../../lib/calls/callBackTodo';
import type { CallEntry } from '../../lib/calls/types';
import type { RootNavigation } from '../../navigation/types';
import { useServices } from '../../services/services';

type CallBackTodo = {
  /** The id of the open call-back to-do for this caller, if there is one. */
  todoId: string | undefined;
  addTodo: () => void;
};

export function useCallBackTodo(call: CallEntry): CallBackTodo {
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const requireProduct = useRequireProduct();
  const showError = useShowError();
  const showSnackbar = useShowSnackbar();
  const { data: todos = [] } = useTodos();
  const isAccessGranted = useIsTodoAccessGranted();
  const calendar = useDefaultTodoCalendar();
  const createTodo = useCreateTodo();
  const isSavingRef = useRef(false);

  async function addTodo(): Promise<void> {
    const draft = createCallBackDraft(call, today);
    // The editor asks for the permission, or explains that no list is writable.
    if (!isAccessGranted || !calendar)
      return navigation.navigate('TodoEditor', { initialValues: draft });
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await createTodo({ ...draft, calendarId: calendar.id });
      showSnackbar({ text: `“${draft.title}” is due today` });
    } catch {
      showError('Couldn’t add the to-do', 'Please try again.');
    }
    isSavingRef.current = false;
  }

  return {
    todoId: findOpenCallBackTodo(todos, call)?.id,
    addTodo: () => requireProduct('todos', () => void addTodo()),
  };
}

/** Returns a function that asks whether to complete the to-do `todoId`, if it is still open. */
export function useOfferTodoCompletion(todoId: string | undefined): () => void {
  const { dialogs } = useServices();
  const setTodoCompleted = useSetTodoCompleted();
  const todo = useTodos().data?.find(({ id }) => id === todoId);

  async function offerCompletion(): Promise<void> {
    if (!todo || todo.completed) return;
    const isDone = await dialogs.showDialog({
      title: 'Is this to-do done?',
      message: todo.title,
      actions: [{ label: 'Mark as done', value: true }],
      cancelLabel: 'Keep open',
    });
    if (isDone) setTodoCompleted(todo.id, true);
  }

  return () => void offerCompletion();
}
