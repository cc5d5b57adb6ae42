import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CalendarsScreen } from '../screens/calendars/CalendarsScreen';
import { DayScreen } from '../screens/day/DayScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MonthScreen } from '../screens/month/MonthScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { YearScreen } from '../screens/year/YearScreen';
import { createGatedLayout, useStackOptions, WITHOUT_HEADER } from './stackOptions';
import type { MoreStackParamList } from './types';

const Stack = createNativeStackNavigator<MoreStackParamList>();

export function MoreStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Group screenOptions={WITHOUT_HEADER}>
        <Stack.Screen name="More" component={MoreScreen} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen name="Month" component={MonthScreen} />
        <Stack.Screen name="Year" component={YearScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={createGatedLayout('standard')}>
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
      </Stack.Group>
      <Stack.Screen name="Calendars" component={CalendarsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Currency" component={CurrencyScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
    </Stack.Navigator>
  );
}
