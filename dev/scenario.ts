import type { CallEntry } from '../src/lib/calls/types';
import type { Region } from '../src/lib/locale/region';
import type { PermissionName } from '../src/lib/permissions';
import type { Settings } from '../src/lib/settings/settings';
import type { Todo } from '../src/lib/todos/types';
import type { CostItem, Refuel, Trip, Vehicle } from '../src/lib/vehicles/types';
import type { Clock, KeyValueStorage } from '../src/services/system';
import type { BillingScenario } from './fakeBilling';
import type { CalendarScenario } from './fakeCalendar';
import type { ContactsScenario } from './fakeContacts';
import type { FakeDialogs } from './fakeDialogs';
import type { FilesScenario } from './fakeFiles';
import type { MapScenario } from './fakeMaps';
import type { TodoScenario } from './fakeTodoSource';

/** The initial state of the fake phone and of the app's storage. It is serializable as JSON. */
export type DevScenario = BillingScenario &
  CalendarScenario &
  ContactsScenario &
  FilesScenario &
  MapScenario &
  TodoScenario & {
    deniedPermissions?: PermissionName[];
    /** Not yet requested. A request grants them, unless they are in `deniedPermissions` too. */
    undeterminedPermissions?: PermissionName[];
    region?: Partial<Region>;
    settings?: Partial<Settings>;
    hiddenCalendarIds?: string[];
    /** SQL statements that match this regular expression reject. */
    failingSqlPattern?: string;
    todos?: Todo[];
    calls?: CallEntry[];
    vehicles?: Vehicle[];
    trips?: Trip[];
    refuels?: Refuel[];
    costs?: CostItem[];
  };

/** The arguments of every fake service. */
export type FakeContext = {
  scenario: DevScenario;
  /** For state that the phone or the store account keeps across restarts. Keys start with `fake.`. */
  storage: KeyValueStorage;
  clock: Clock;
  /** For stand-ins of system pickers and prompts. */
  dialogs: FakeDialogs;
};
