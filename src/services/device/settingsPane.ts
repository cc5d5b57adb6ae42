// SCAFFOLD
import type { SettingsPane } from '../settingsPane';

export function createDeviceSettingsPane(): SettingsPane {
  throw new Error('SCAFFOLD');
}
