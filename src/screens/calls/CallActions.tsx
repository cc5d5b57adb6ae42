import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionTiles } from '../../components/contacts/ActionTiles';
import { useRecordEditors } from '../../components/contacts/useRecordEditors';
import { useHasPhoneNumber, useStartCall } from '../../hooks/dialing';
import type { CallEntry } from '../../lib/calls/types';
import type { RootNavigation } from '../../navigation/types';
import { useCallBackTodo } from './todoLinks';

export function CallActions({ call }: { call: CallEntry }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const contact = { contactId: call.contactId, name: call.name };
  const hasPhoneNumber = useHasPhoneNumber(contact) || call.number !== null;
  const startCall = useStartCall();
  const { openTodoEditor } = useRecordEditors();
  const { todoId, addTodo } = useCallBackTodo(call);
  return (
    <ActionTiles
      actions={[
        hasPhoneNumber && {
          icon: 'call',
          label: 'Call',
          color: 'calls',
          onPress: () => startCall({ contact, number: call.number ?? undefined }),
        },
        {
          icon: 'checkmark-circle',
          label: todoId ? 'View to-do' : 'Call-back to-do',
          color: 'todos',
          onPress: todoId ? () => openTodoEditor(todoId) : addTodo,
        },
        {
          icon: 'person-circle',
          label: 'View contact',
          color: 'accent',
          onPress: () => navigation.navigate('Contact', { contact }),
        },
      ]}
    />
  );
}
