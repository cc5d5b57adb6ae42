import type { Services } from '../src/services/services';
import type { SqlExecutor } from '../src/services/system';
import { createFakeBilling } from './fakeBilling';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeContacts } from './fakeContacts';
import { createFakeDialogs } from './fakeDialogs';
import { createFakeFiles } from './fakeFiles';
import { createFakeGeocoder, getFakeMapView } from './fakeMaps';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeSettingsPane } from './fakeSettingsPane';
import {
  createFakeHaptics,
  createFakeLifecycle,
  createFakeLinks,
  createFakeOrientation,
  FAKE_REGION,
} from './fakeSystem';
import { createFakeTodoSource } from './fakeTodoSource';
import type { DevScenario, FakeContext } from './scenario';
import { seedStorage } from './seedStorage';

/** The services that differ between the preview and Jest. */
type HostServices = Pick<Services, 'clock' | 'generateId' | 'storage' | 'DateTimePicker'> & {
  executeSql: SqlExecutor;
  launchUrl: string | null;
};

/** Seeds the storage on first use and returns the fakes. The inferred type includes their controls. */
export async function createFakeServices(scenario: DevScenario, host: HostServices) {
  const { executeSql, launchUrl, ...hostServices } = host;
  const dialogs = createFakeDialogs();
  const context: FakeContext = { scenario, storage: host.storage, clock: host.clock, dialogs };
  const region = { ...FAKE_REGION, ...scenario.region };
  await seedStorage(context, executeSql);

  const executeOrFail: SqlExecutor = async (statement, parameters) => {
    if (scenario.failingSqlPattern && new RegExp(scenario.failingSqlPattern).test(statement)) {
      throw new Error(`Statement matches failingSqlPattern: ${statement}`);
    }
    return executeSql(statement, parameters);
  };

  return {
    ...hostServices,
    appVersion: '1.0.0',
    billing: createFakeBilling(context),
    calendar: createFakeCalendar(context),
    contacts: createFakeContacts(context),
    dialogs,
    files: createFakeFiles(context),
    geocoder: createFakeGeocoder(context),
    getRegion: () => region,
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(launchUrl),
    notifications: createFakeNotifications(context),
    openSqlExecutor: async () => executeOrFail,
    orientation: createFakeOrientation(),
    settingsPane: createFakeSettingsPane(),
    todoSource: createFakeTodoSource(context),
    MapView: getFakeMapView(context),
  } satisfies Services;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;
