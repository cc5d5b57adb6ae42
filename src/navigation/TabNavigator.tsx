import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { useIsLowWindow } from '../hooks/windowSize';
import { BirthdaysScreen } from '../screens/birthdays/BirthdaysScreen';
import { TodosScreen } from '../screens/todos/TodosScreen';
import { useServices } from '../services/services';
import { fontWeights, typography, useTheme } from '../theme';
import { LogsStack } from './LogsStack';
import { MoreStack } from './MoreStack';
import type { TabParamList } from './types';
import { WeekStack } from './WeekStack';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} size={24} customColor={color} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { orientation } = useServices();
  const { bottom } = useSafeAreaInsets();
  const isLowWindow = useIsLowWindow();
  return (
    <Tab.Navigator
      screenListeners={({ route }) => ({
        focus: () => orientation.setRotationEnabled(route.name === 'WeekTab'),
      })}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.axis, fontWeight: fontWeights.medium },
        tabBarStyle:
          isLowWindow && route.name === 'WeekTab'
            ? { display: 'none' }
            : { height: TAB_BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen
        name="WeekTab"
        component={WeekStack}
        options={createTabOptions('Week', 'calendar', 'calendar-outline')}
      />
      <Tab.Screen
        name="Birthdays"
        component={BirthdaysScreen}
        options={createTabOptions('Birthdays', 'gift', 'gift-outline')}
      />
      <Tab.Screen
        name="Todos"
        component={TodosScreen}
        options={createTabOptions('To-dos', 'checkmark-circle', 'checkmark-circle-outline')}
      />
      <Tab.Screen
        name="LogsTab"
        component={LogsStack}
        options={createTabOptions('Logs', 'reader', 'reader-outline')}
      />
      <Tab.Screen
        name="MoreTab"
        component={MoreStack}
        options={createTabOptions(
          'More',
          'ellipsis-horizontal-circle',
          'ellipsis-horizontal-circle-outline',
        )}
      />
    </Tab.Navigator>
  );
}
