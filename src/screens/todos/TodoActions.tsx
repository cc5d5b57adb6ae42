import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionTiles } from '../../components/contacts/ActionTiles';
import { useHasPhoneNumber, useStartCall } from '../../hooks/dialing';
import { useSetTodoCompleted, useTodos } from '../../hooks/todos';
import type { ContactReference } from '../../lib/contacts/types';
import type { RootNavigation } from '../../navigation/types';

type Props = { todoId: string; contact: ContactReference | null; hasUnsavedChanges: boolean };

/** The actions on a saved to-do. They apply at once, without a save of the form. */
export function TodoActions({ todoId, contact, hasUnsavedChanges }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const isCompleted = useTodos().data?.find(({ id }) => id === todoId)?.completed;
  const setTodoCompleted = useSetTodoCompleted();
  const hasPhoneNumber = useHasPhoneNumber(contact);
  const startCall = useStartCall();

  function completeTodo(): void {
    setTodoCompleted(todoId, true);
    if (!hasUnsavedChanges) navigation.goBack();
  }

  return (
    <ActionTiles
      actions={[
        {
          icon: isCompleted ? 'arrow-undo-circle' : 'checkmark-circle',
          label: isCompleted ? 'Reopen' : 'Mark done',
          color: 'todos',
          onPress: isCompleted ? () => setTodoCompleted(todoId, false) : completeTodo,
        },
        contact !== null &&
          hasPhoneNumber && {
            icon: 'call',
            label: 'Call',
            color: 'calls',
            onPress: () => startCall({ contact, todoId }),
          },
        contact !== null && {
          icon: 'person-circle',
          label: 'View contact',
          color: 'accent',
          onPress: () => navigation.navigate('Contact', { contact }),
        },
      ]}
    />
  );
}
