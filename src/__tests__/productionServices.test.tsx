import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { flushUpdates } from '../../test/actions';
import { App } from '../App';
import { createDeviceServices } from '../services/device/createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
}));
jest.mock('expo-contacts/legacy', () => ({
  Fields: {},
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const localModules = {
    CalendarRows: {},
    SennightSettingsPane: { readValues: () => ({}), writeValues: jest.fn() },
    // The store never answers.
    SennightBilling: {
      getProducts: () => new Promise(jest.fn()),
      getPurchases: () => new Promise(jest.fn()),
      addListener: () => ({ remove: jest.fn() }),
    },
  };
  return {
    ...expo,
    requireNativeModule: (name) => localModules[name] ?? expo.requireNativeModule(name),
  };
});

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => {
    const execute = await jest.requireActual('../../test/database').createTestExecutor();
    return {
      prepareAsync: async (source) => ({
        executeForRawResultAsync: async (parameters) => ({
          getAllAsync: () => execute(source, parameters),
        }),
        finalizeAsync: jest.fn(),
      }),
    };
  },
}));

jest.mock('expo-calendar', () => {
  const now = new Date().toISOString();
  const event = { id: '7', calendarId: '1', title: 'Dentist', startDate: now, endDate: now };
  return {
    EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
    getCalendarPermissions: async () => ({ status: 'granted', granted: true }),
    getRemindersPermissions: async () => ({ status: 'undetermined', canAskAgain: true }),
    getCalendars: async () => [
      {
        id: '1',
        title: 'Home',
        color: '#4CAF6A',
        source: { name: 'Personal' },
        listEvents: async () => [event],
      },
    ],
  };
});

it('reaches the Week on the production services without waiting for the store', async () => {
  render(<App services={createDeviceServices()} />);
  await flushUpdates();

  expect(await screen.findByText(/Dentist/)).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
