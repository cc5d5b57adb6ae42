import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CallEditorScreen } from '../screens/calls/CallEditorScreen';
import { ContactScreen } from '../screens/contacts/ContactScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventEditorScreen } from '../screens/events/EventEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { MileageReportScreen } from '../screens/report/MileageReportScreen';
import { TodoEditorScreen } from '../screens/todos/TodoEditorScreen';
import { CostEditorScreen } from '../screens/vehicles/CostEditorScreen';
import { RefuelEditorScreen } from '../screens/vehicles/RefuelEditorScreen';
import { TripEditorScreen } from '../screens/vehicles/TripEditorScreen';
import { VehicleEditorScreen } from '../screens/vehicles/VehicleEditorScreen';
import { createGatedLayout, useStackOptions, WITHOUT_HEADER } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The tabs, and above them the details and editors that any tab can open. */
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={WITHOUT_HEADER} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} options={{ title: '' }} />
      <Stack.Screen name="Contact" component={ContactScreen} options={{ title: '' }} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen
        name="EventEditor"
        component={EventEditorScreen}
        layout={createGatedLayout('standard')}
        options={{ title: 'Event' }}
      />
      <Stack.Screen
        name="TodoEditor"
        component={TodoEditorScreen}
        layout={createGatedLayout('todos')}
        options={{ title: 'To-do' }}
      />
      <Stack.Screen
        name="CallEditor"
        component={CallEditorScreen}
        layout={createGatedLayout('callLog')}
        options={{ title: 'Call' }}
      />
      <Stack.Group screenLayout={createGatedLayout('carManager')}>
        <Stack.Screen
          name="VehicleEditor"
          component={VehicleEditorScreen}
          options={{ title: 'Vehicle' }}
        />
        <Stack.Screen name="TripEditor" component={TripEditorScreen} options={{ title: 'Trip' }} />
        <Stack.Screen
          name="RefuelEditor"
          component={RefuelEditorScreen}
          options={{ title: 'Refuel' }}
        />
        <Stack.Screen name="CostEditor" component={CostEditorScreen} options={{ title: 'Cost' }} />
        <Stack.Screen
          name="MileageReport"
          component={MileageReportScreen}
          options={{ title: 'Mileage report' }}
        />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
