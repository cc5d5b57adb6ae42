import type { ReactNode } from 'react';
import { DiscButton } from '../../components/DiscButton';
import { LogsHeader } from '../../components/logs/LogsHeader';
import { EntitlementGate } from '../../components/purchases/EntitlementGate';
import { Screen } from '../../components/Screen';
import { useIsOwned } from '../../hooks/entitlements';
import type { LogsScreenProps } from '../../navigation/types';
import { CallLog } from './CallLog';

export function CallsScreen({ navigation }: LogsScreenProps<'Calls'>): ReactNode {
  const isOwned = useIsOwned('callLog');

  function addCall(): void {
    navigation.navigate('CallEditor', {});
  }

  return (
    <Screen>
      <LogsHeader routeName="Calls">
        {isOwned && <DiscButton icon="add" label="Add call" color="calls" onPress={addCall} />}
      </LogsHeader>
      <EntitlementGate productId="callLog">
        <CallLog onAddCall={addCall} />
      </EntitlementGate>
    </Screen>
  );
}
