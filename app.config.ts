// Lets Expo load the TypeScript plugins below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { withSettingsBundle } from './plugins/withSettingsBundle';
import { withSettingsLink } from './plugins/withSettingsLink';

const APPLICATION_ID = 'app.sennight.mobile';
const ICON_BACKGROUND_COLOR = '#0A0A0A';
const NOTIFICATION_COLOR = '#1668C9';

/** Added by the project template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Sennight',
  slug: 'sennight',
  scheme: 'sennight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission:
          'Sennight shows your events in your week and saves the changes you make to them.',
        remindersPermission: 'Sennight shows your reminders as to-dos and saves the ones you add.',
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Sennight shows your contacts’ birthdays and lets you link a contact to a to-do or a call.',
      },
    ],
    // The interface is English, and the pagers assume a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested on iOS. App Store Connect requires both texts because the APIs are linked.
        locationWhenInUsePermission:
          'Sennight looks up the places in your events to show them on a map. It doesn’t track where you are.',
        motionUsagePermission: 'Sennight doesn’t use your motion or fitness activity.',
      },
    ],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: NOTIFICATION_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default withSettingsBundle(withSettingsLink(withoutPushEntitlement(config)));
