import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Implemented in modules/settings-pane. */
const ACTIVITY_NAME = 'app.sennight.settingspane.SettingsLinkActivity';

const SETTINGS_LINK_ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': ACTIVITY_NAME,
    'android:exported': 'true',
    'android:excludeFromRecents': 'true',
    'android:taskAffinity': '',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.APPLICATION_PREFERENCES' } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
    },
  ],
};

/** Adds a link to the Settings screen to the app's Android App info page. */
export const withSettingsLink: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherActivities = (application.activity ?? []).filter(
      (activity) => activity.$['android:name'] !== ACTIVITY_NAME,
    );
    application.activity = [...otherActivities, SETTINGS_LINK_ACTIVITY];
    return manifestConfig;
  });
