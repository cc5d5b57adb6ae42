import type { ReactNode } from 'react';
import { DiscButton } from '../../components/DiscButton';
import { LogsHeader } from '../../components/logs/LogsHeader';
import { EntitlementGate } from '../../components/purchases/EntitlementGate';
import { Screen } from '../../components/Screen';
import { useRequireProduct } from '../../hooks/entitlements';
import type { LogsScreenProps } from '../../navigation/types';
import { VehicleList } from './VehicleList';

export function VehiclesScreen({ navigation }: LogsScreenProps<'Vehicles'>): ReactNode {
  const requireProduct = useRequireProduct();
  return (
    <Screen>
      <LogsHeader routeName="Vehicles">
        <DiscButton
          icon="add"
          label="Add vehicle"
          color="car"
          onPress={() =>
            requireProduct('carManager', () => navigation.navigate('VehicleEditor', {}))
          }
        />
      </LogsHeader>
      <EntitlementGate productId="carManager">
        <VehicleList />
      </EntitlementGate>
    </Screen>
  );
}
