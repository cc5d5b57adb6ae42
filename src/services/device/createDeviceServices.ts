import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { createDeviceBilling } from './billing';
import { createDeviceCalendar } from './calendar/createDeviceCalendar';
import { createDeviceContacts } from './contacts';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceDialogs } from './dialogs';
import { createDeviceFiles } from './files';
import { createDeviceGeocoder } from './geocoder';
import { deviceHaptics } from './haptics';
import { createDeviceLifecycle } from './lifecycle';
import { deviceLinks } from './links';
import { deviceClock, getDeviceRegion } from './localization';
import { getDeviceMapView } from './mapView';
import { createDeviceNotifications } from './notifications';
import { deviceOrientation } from './orientation';
import { createDeviceTodoSource } from './reminders';
import { createDeviceSettingsPane } from './settingsPane';
import { openSqliteExecutor } from './sqlite';

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    billing: createDeviceBilling(),
    calendar: createDeviceCalendar(),
    clock: deviceClock,
    contacts: createDeviceContacts(),
    dialogs: deviceDialogs,
    files: createDeviceFiles(),
    generateId: randomUUID,
    geocoder: createDeviceGeocoder(),
    getRegion: getDeviceRegion,
    haptics: deviceHaptics,
    lifecycle: createDeviceLifecycle(),
    links: deviceLinks,
    notifications: createDeviceNotifications(),
    openSqlExecutor: () => openSqliteExecutor('sennight.db'),
    orientation: deviceOrientation,
    settingsPane: createDeviceSettingsPane(),
    storage: AsyncStorage,
    todoSource: createDeviceTodoSource(),
    DateTimePicker: DeviceDateTimePicker,
    MapView: getDeviceMapView(),
  };
}
