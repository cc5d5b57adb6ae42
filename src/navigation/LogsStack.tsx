import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useIsOwned } from '../hooks/entitlements';
import { CallsScreen } from '../screens/calls/CallsScreen';
import { VehicleDetailScreen } from '../screens/vehicles/VehicleDetailScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { createGatedLayout, useStackOptions, WITHOUT_HEADER } from './stackOptions';
import type { LogsStackParamList } from './types';

const Stack = createNativeStackNavigator<LogsStackParamList>();

export function LogsStack(): ReactNode {
  const ownsCallLog = useIsOwned('callLog');
  const ownsCarManager = useIsOwned('carManager');
  return (
    <Stack.Navigator
      initialRouteName={ownsCarManager && !ownsCallLog ? 'Vehicles' : 'Calls'}
      screenOptions={useStackOptions()}
    >
      <Stack.Group screenOptions={{ ...WITHOUT_HEADER, animation: 'none' }}>
        <Stack.Screen name="Calls" component={CallsScreen} />
        <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      </Stack.Group>
      <Stack.Screen
        name="VehicleDetail"
        component={VehicleDetailScreen}
        layout={createGatedLayout('carManager')}
        options={{ title: 'Vehicle' }}
      />
    </Stack.Navigator>
  );
}
