import type { DevScenario } from '../../dev/scenario';
import { buildTodo, TODO_CALENDARS } from '../../test/builders/todos';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { performTouchDrag } from '../support/touch';

const calendars = TODO_CALENDARS;

const SCENARIOS: Record<string, string | DevScenario> = {
  default: 'default',
  'long-text': 'long-text',
  large: 'large',
  empty: { calendars },
  'all-done': {
    calendars,
    todos: [buildTodo({ completed: true, completedAt: Date.parse('2027-01-08T09:00Z') })],
  },
  locked: { calendars, ownedProductIds: [] },
  'not-asked': { calendars, undeterminedPermissions: ['reminders'] },
  denied: { calendars, deniedPermissions: ['reminders'] },
  error: { calendars, failingSqlPattern: 'from "todos"' },
};

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`to-do list: ${name}`, async ({ page }) => {
    await openApp(page, { path: 'todos', scenario });
    await captureScreen(page, `todos-${name}`);
  });

  test(`to-do panel: ${name}`, async ({ page }) => {
    await openApp(page, { scenario });
    await captureScreen(page, `todo-panel-${name}`);
  });
}

test('to-do list: swiped row', async ({ page }) => {
  await openApp(page, { path: 'todos' });
  const { y } = await page.getByText('Book tyre change').boundingBox();
  await performTouchDrag(page, { x: 300, y }, { x: 150, y });
  await captureScreen(page, 'todos-swiped');
});

test('to-do list: empty calendar', async ({ page }) => {
  await openApp(page, { path: 'todos', scenario: { calendars, todos: [buildTodo()] } });
  await pressButton(page, 'Home');
  await captureScreen(page, 'todos-empty-calendar');
});

test('to-do editor: new', async ({ page }) => {
  await openApp(page, { path: 'todos' });
  await pressButton(page, 'Add to-do');
  await captureScreen(page, 'todo-editor-new');
  await pressButton(page, /^Calendar,/);
  await captureScreen(page, 'todo-editor-calendars');
});

test('to-do editor: existing', async ({ page }) => {
  await openApp(page, { path: 'todos' });
  await pressButton(page, /^Send revised quote/);
  await captureScreen(page, 'todo-editor-existing');
  await pressButton(page, /^Priority,/);
  await captureScreen(page, 'todo-editor-priorities');
});

test('to-do editor: reminder', async ({ page }) => {
  await openApp(page, {
    path: 'todos',
    scenario: { todoSourceKind: 'reminders', reminderLists: calendars, reminders: [buildTodo()] },
  });
  await pressButton(page, /^Send quote/);
  await captureScreen(page, 'todo-editor-reminder');
  await pressButton(page, /^Calendar,/);
  await page.getByRole('radio', { name: 'Home' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'todo-editor-move');
});

test('to-do editor: invalid and without permissions', async ({ page }) => {
  await openApp(page, {
    path: 'todos',
    scenario: { deniedPermissions: ['calendar', 'contacts', 'notifications'] },
  });
  await pressButton(page, 'Add first to-do');
  await pressButton(page, 'Tomorrow');
  await page.getByRole('switch', { name: 'Time and alert' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'todo-editor-invalid');
});
