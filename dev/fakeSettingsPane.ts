import type { PaneValues } from '../src/lib/settings/paneValues';
import type { SettingsPane } from '../src/services/settingsPane';

type FakeSettingsPane = SettingsPane & {
  /** Change these to simulate an edit in the system settings. */
  values: PaneValues;
};

export function createFakeSettingsPane(): FakeSettingsPane {
  const values: PaneValues = {};
  return {
    values,
    readValues: (keys) =>
      Object.fromEntries(Object.entries(values).filter(([key]) => keys.includes(key))),
    writeValues: (newValues) => void Object.assign(values, newValues),
  };
}
