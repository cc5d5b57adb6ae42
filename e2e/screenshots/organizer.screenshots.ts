import { buildCall } from '../../test/builders/calls';
import { buildOrganizerScenario } from '../../test/builders/organizer';
import { buildTodo } from '../../test/builders/todos';
import { openApp, test } from '../support/app';
import { captureScreen, LANDSCAPE_SIZE } from '../support/captureScreen';

const ORDINARY_DAY = buildOrganizerScenario('2027-01-08');
const BUSY_DAY = {
  ...ORDINARY_DAY,
  todos: [
    ...ORDINARY_DAY.todos,
    buildTodo({ title: 'Order hinges', due: '2027-01-08', completed: true, completedAt: 0 }),
  ],
  calls: [
    ...ORDINARY_DAY.calls,
    buildCall({ at: '2027-01-08T08:12Z', direction: 'missed', durationMin: 0 }),
  ],
};

const SCENARIOS_BY_STATE = {
  busy: BUSY_DAY,
  empty: { contacts: BUSY_DAY.contacts },
  error: { ...BUSY_DAY, failingSqlPattern: 'from "trips"' },
  'calendar-denied': { ...BUSY_DAY, deniedPermissions: ['calendar'] },
};

for (const [state, scenario] of Object.entries(SCENARIOS_BY_STATE)) {
  test(`day log, ${state}`, async ({ page }) => {
    await openApp(page, { path: 'day/2027-01-08', scenario });
    await captureScreen(page, `day-log-${state}`);
    await page.setViewportSize(LANDSCAPE_SIZE);
    await captureScreen(page, `day-log-${state}`);
  });
}
