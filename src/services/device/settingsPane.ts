import { Platform } from 'react-native';
import { requireSettingsPaneModule } from '../../../modules/settings-pane';
import type { SettingsPane } from '../settingsPane';

/** Returns null on Android, whose App info page holds no values and links to the Settings screen. */
export function createDeviceSettingsPane(): SettingsPane | null {
  return Platform.OS === 'ios' ? requireSettingsPaneModule() : null;
}
