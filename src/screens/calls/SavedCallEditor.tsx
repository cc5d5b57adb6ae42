import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useCall } from '../../hooks/calls';
import { CallForm } from './CallForm';

export function SavedCallEditor({ callId }: { callId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <QueryContent query={useCall(callId)} errorTitle="Couldn’t load this call">
      {(call) =>
        call ? (
          <CallForm initialValues={call} savedCall={call} />
        ) : (
          <EmptyState
            icon="call"
            color="calls"
            title="This call has been deleted"
            message="It’s no longer in your log."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )
      }
    </QueryContent>
  );
}
