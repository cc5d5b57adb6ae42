import { useCallback, useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { HOUR_RANGE_NOTE } from '../lib/settings/options';
import { hasInvalidHourRange, parsePaneValues, toPaneValues } from '../lib/settings/paneValues';
import { useServices } from '../services/services';
import { useStores } from '../store/stores';
import { useOnForeground } from './lifecycle';
import { useSaveSettings } from './settings';
import { useShowSnackbar } from './snackbar';

/**
 * Synchronizes the settings with the system settings pane. Each change in the app is written to the
 * pane at once, so a difference at launch or on a foreground is a change made in the pane.
 */
export function useSettingsPaneSync(): void {
  const { settingsPane } = useServices();
  const { settings } = useStores();
  const saveSettings = useSaveSettings();
  const showSnackbar = useShowSnackbar();

  const importPaneValues = useCallback(() => {
    if (!settingsPane) return;
    const currentSettings = settings.getState();
    const paneValues = settingsPane.readValues(Object.keys(currentSettings));
    const newSettings = parsePaneValues(paneValues, currentSettings);
    if (!shallow(newSettings, currentSettings)) saveSettings(newSettings);
    if (hasInvalidHourRange(paneValues)) {
      showSnackbar({ text: `${HOUR_RANGE_NOTE} Your hours haven’t changed.` });
    }
    // Replaces the pane's missing and invalid values.
    settingsPane.writeValues(toPaneValues(newSettings));
  }, [settingsPane, settings, saveSettings, showSnackbar]);

  useOnForeground(importPaneValues);

  useEffect(() => {
    importPaneValues();
    return settings.subscribe((state) => settingsPane?.writeValues(toPaneValues(state)));
  }, [importPaneValues, settings, settingsPane]);
}
