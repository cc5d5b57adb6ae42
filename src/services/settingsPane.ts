import type { PaneValues } from '../lib/settings/paneValues';

/** The app's page in the system settings. Calls are synchronous, so a read cannot overtake a write. */
export type SettingsPane = {
  /** Omits the `keys` that have no stored value. */
  readValues: (keys: string[]) => PaneValues;
  writeValues: (values: PaneValues) => void;
};
