import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CalendarsScreen } from '../screens/calendars/CalendarsScreen';
import { DayScreen } from '../screens/day/DayScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import { createGatedLayout, useStackOptions, WITHOUT_HEADER } from './stackOptions';
import type { WeekStackParamList } from './types';

const Stack = createNativeStackNavigator<WeekStackParamList>();

export function WeekStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Week" component={WeekScreen} options={WITHOUT_HEADER} />
      <Stack.Screen name="Day" component={DayScreen} options={WITHOUT_HEADER} />
      <Stack.Screen name="Search" component={SearchScreen} layout={createGatedLayout('standard')} />
      <Stack.Screen name="Calendars" component={CalendarsScreen} />
    </Stack.Navigator>
  );
}
