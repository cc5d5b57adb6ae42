import type { CalendarDate } from '../src/lib/dates/calendarDate';
import type { PermissionName } from '../src/lib/permissions';
import { createCalendarSample } from './sampleData/calendar';
import { createCallsSample } from './sampleData/calls';
import { createContactsSample } from './sampleData/contacts';
import type { SampleOptions } from './sampleData/sampleOptions';
import { createTodosSample } from './sampleData/todos';
import { createVehiclesSample } from './sampleData/vehicles';
import type { DevScenario } from './scenario';

const ALL_PERMISSIONS: PermissionName[] = [
  'calendar',
  'reminders',
  'contacts',
  'notifications',
  'location',
];

function createSample(
  today: CalendarDate,
  variant: SampleOptions['variant'] = 'typical',
): DevScenario {
  const options = { today, variant };
  return {
    ...createCalendarSample(options),
    ...createContactsSample(options),
    ...createTodosSample(options),
    ...createCallsSample(options),
    ...createVehiclesSample(options),
  };
}

/** The scenarios that `?scenario=NAME` selects. */
export const NAMED_SCENARIOS: Record<string, (today: CalendarDate) => DevScenario> = {
  default: (today) => createSample(today),
  free: (today) => ({ ...createSample(today), ownedProductIds: [] }),
  'first-launch': (today) => ({
    ...createCalendarSample({ today, variant: 'typical' }),
    ...createContactsSample({ today, variant: 'typical' }),
    ownedProductIds: [],
    undeterminedPermissions: ALL_PERMISSIONS,
  }),
  empty: () => ({}),
  denied: (today) => ({ ...createSample(today), deniedPermissions: ALL_PERMISSIONS }),
  'store-offline': (today) => ({
    ...createSample(today),
    ownedProductIds: [],
    isStoreOffline: true,
  }),
  large: (today) => createSample(today, 'large'),
  'long-text': (today) => createSample(today, 'longText'),
};
