import type { LinkingOptions } from '@react-navigation/native';
import type { Services } from '../services/services';
import type { RootStackParamList } from './types';

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        WeekTab: { initialRouteName: 'Week', screens: { Week: 'week/:date?' } },
        Birthdays: 'birthdays',
        Todos: 'todos',
        LogsTab: { screens: { Calls: 'calls', Vehicles: 'vehicles' } },
        MoreTab: {
          initialRouteName: 'More',
          screens: {
            More: 'more',
            Day: 'day/:date?',
            Month: 'month/:date?',
            Year: 'year/:year?',
            Search: 'search',
            Map: 'map',
            Calendars: 'calendars',
            Settings: 'settings',
            Store: 'store',
          },
        },
      },
    },
  },
};

/** Routes the deep links that come from other apps and from tapped notifications. */
export function createLinking(
  { links, notifications }: Services,
  shouldOpenLaunchUrl: boolean,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['sennight://'],
    config: LINK_CONFIG,
    getInitialURL: async () => {
      if (!shouldOpenLaunchUrl) return null;
      return (await links.getLaunchUrl()) ?? notifications.getLaunchUrl();
    },
    subscribe: (listener) => {
      const unsubscribeFromLinks = links.subscribeToUrls(listener);
      const unsubscribeFromNotifications = notifications.subscribeToUrls(listener);
      return () => {
        unsubscribeFromLinks();
        unsubscribeFromNotifications();
      };
    },
  };
}
