import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import { toCalendarDate } from '../../src/lib/dates/calendarDate';
import { DeviceDateTimePicker } from '../../src/services/device/DeviceDateTimePicker';
import { createDeviceFiles } from '../../src/services/device/files';
import { deviceClock } from '../../src/services/device/localization';
import { openSqliteExecutor } from '../../src/services/device/sqlite';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { NAMED_SCENARIOS } from '../namedScenarios';
import type { DevScenario } from '../scenario';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { getScenarioName } from './scenarioName';

declare global {
  /** Set by an end-to-end test before the page loads. */
  var devScenario: DevScenario | undefined;
  /** Lets an end-to-end test or the browser console control the fakes. */
  var devServices: FakeServices | undefined;
}

function loadScenario(): { name: string; scenario: DevScenario } {
  if (globalThis.devScenario) return { name: 'test', scenario: globalThis.devScenario };
  const name = getScenarioName();
  const createScenario = NAMED_SCENARIOS[name];
  if (!createScenario) {
    throw new RangeError(
      `scenario (${name}) must be one of ${Object.keys(NAMED_SCENARIOS).join(', ')}`,
    );
  }
  return { name, scenario: createScenario(toCalendarDate(deviceClock.getNow())) };
}

/** Stands in for another app: Sennight is in the background until the dialog is closed. */
async function simulateOtherApp({ dialogs, lifecycle }: FakeServices, url: string): Promise<void> {
  lifecycle.setForeground(false);
  await dialogs.showDialog({
    title: 'A phone opens another app here',
    message: url,
    actions: [],
    cancelLabel: 'Back to Sennight',
  });
  lifecycle.setForeground(true);
}

/** Returns the fakes with real SQLite. Each scenario has its own database and storage keys. */
export async function createPreviewServices(): Promise<FakeServices> {
  const { name, scenario } = loadScenario();
  const services = await createFakeServices(scenario, {
    clock: deviceClock,
    generateId: randomUUID,
    executeSql: await openSqliteExecutor(`${name}.db`),
    launchUrl: null,
    storage: {
      getItem: (key) => AsyncStorage.getItem(`${name}.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`${name}.${key}`, value),
    },
    DateTimePicker: Platform.OS === 'web' ? BrowserDateTimePicker : DeviceDateTimePicker,
  });

  AppState.addEventListener('change', (state) =>
    services.lifecycle.setForeground(state === 'active'),
  );
  services.files.hostFiles = Platform.OS === 'web' ? browserFiles : createDeviceFiles();
  services.links.subscribeToOpenedUrls((url) => void simulateOtherApp(services, url));
  globalThis.devServices = services;
  return services;
}
