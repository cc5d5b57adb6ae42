import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionTiles } from '../../components/contacts/ActionTiles';
import { useHasPhoneNumber, useStartCall } from '../../hooks/dialing';
import type { CallEntry } from '../../lib/calls/types';
import type { RootNavigation } from '../../navigation/types';
import { useCallBackTodo } from './todoLinks';

export function CallActions({ call }: { call: CallEntry }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const contact = { contactId: call.contactId, name: call.name };
  const hasPhoneNumber = useHasPhoneNumber(contact) || call.number !== null;
  const startCall = useStartCall();
  const { todoId, addTodo } = useCallBackTodo(call);
  return (
    <ActionTiles
      color="calls"
      actions={[
        {
          icon: 'call',
          label: 'Call',
          isDisabled: !hasPhoneNumber,
          onPress: () => startCall({ contact, number: call.number ?? undefined }),
        },
        todoId
          ? {
              icon: 'checkmark-circle',
              label: 'View to-do',
              onPress: () => navigation.navigate('TodoEditor', { todoId }),
            }
          : { icon: 'add-circle', label: 'Call-back to-do', onPress: addTodo },
        {
          icon: 'person-circle',
          label: 'View contact',
          onPress: () => navigation.navigate('Contact', { contact }),
        },
      ]}
    />
  );
}
