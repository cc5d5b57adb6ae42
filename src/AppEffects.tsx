import { useBirthdayReminders } from './hooks/birthdayReminders';
import { useClockUpdates } from './hooks/clock';
import { useEntitlementSync } from './hooks/entitlementSync';
import { useDeviceDataRefresh, useTimeZoneReload } from './hooks/lifecycle';
import { useSettingsPaneSync } from './hooks/settingsPaneSync';
import { useTodoAlerts } from './hooks/todoAlerts';

/** Runs the effects that belong to no screen. It is a leaf, so its updates render nothing else. */
export function AppEffects(): null {
  useClockUpdates();
  useDeviceDataRefresh();
  useTimeZoneReload();
  useEntitlementSync();
  useSettingsPaneSync();
  useBirthdayReminders();
  useTodoAlerts();
  return null;
}
