import { screen, within } from '@testing-library/react-native';
import { enterText, pressButton, pressByRole } from '../../../../test/actions';
import { buildTodo } from '../../../../test/builders/todos';
import { swipePager } from '../../../../test/pager';
import { renderApp } from '../../../../test/renderApp';
import { setTimeZone } from '../../../../test/timeZone';

const QUOTE = buildTodo({ title: 'Send quote', due: '2026-06-12' });

function renderWeek(options = {}) {
  return renderApp({ todos: [QUOTE], ...options });
}

function getPanel() {
  return within(screen.getByTestId('todo-panel'));
}

function listTitles() {
  return getPanel()
    .queryAllByRole('checkbox')
    .map(({ props }) => props.accessibilityLabel);
}

describe('list', () => {
  const todos = [
    buildTodo({ title: 'Renew passport' }),
    buildTodo({ title: 'Book tyres', due: '2026-06-16' }),
    buildTodo({ title: 'Pay invoice', completed: true, completedAt: 0 }),
    QUOTE,
  ];

  it('has the open to-dos that are due this week or undated', async () => {
    await renderWeek({ todos });

    expect(listTitles()).toEqual(['Send quote', 'Renew passport']);
  });

  it('follows a swipe to the next week', async () => {
    await renderWeek({ todos });

    await swipePager('week', 'next');

    expect(listTitles()).toEqual(['Book tyres', 'Renew passport']);
  });

  it('is shown while calendar access is off', async () => {
    await renderWeek({ deniedPermissions: ['calendar'] });

    expect(listTitles()).toEqual(['Send quote']);
  });

  it('is absent in landscape', async () => {
    await renderWeek({ orientation: 'landscape' });

    expect(screen.queryByTestId('todo-panel')).toBeNull();
  });
});

describe('actions', () => {
  it('keeps a ticked to-do in view', async () => {
    await renderWeek();

    await pressByRole('checkbox', 'Send quote');

    expect(getPanel().getByRole('checkbox')).toBeChecked();
  });

  it('saves a tick', async () => {
    const app = await renderWeek();
    await pressByRole('checkbox', 'Send quote');

    await app.restartApp();

    expect(getPanel().getByText('None due')).toBeOnTheScreen();
  });

  it('opens a to-do in the editor', async () => {
    await renderWeek();

    await pressButton(/^Send quote/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Send quote');
  });

  it('adds a to-do', async () => {
    await renderWeek();

    await pressButton('Add to-do');
    await enterText('Title', 'Order hinges');
    await pressButton('Save');

    expect(listTitles()).toEqual(['Send quote', 'Order hinges']);
  });

  it('stays collapsed after a restart', async () => {
    const app = await renderWeek();
    await pressButton('Collapse to-dos');

    await app.restartApp();

    expect(getPanel().getByText('1 open')).toBeOnTheScreen();
    expect(listTitles()).toEqual([]);
  });

  it('expands again', async () => {
    await renderWeek();
    await pressButton('Collapse to-dos');

    await pressButton('Expand to-dos');

    expect(listTitles()).toEqual(['Send quote']);
  });
});

describe('a to-do due on 12 June without a time, in New York', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it.each([
    ['Today', '2026-06-12T23:30'],
    ['Overdue', '2026-06-13T00:00'],
    ['1 overdue', '2026-06-15T09:00'],
  ])('reads "%s" at %s', async (expectedText, now) => {
    await renderWeek({ now });

    expect(getPanel().getByText(expectedText)).toBeOnTheScreen();
  });

  it('is reached through the overdue count', async () => {
    await renderWeek({ now: '2026-06-15T09:00' });

    await pressButton('1 overdue');

    expect(screen.getByRole('checkbox', { name: 'Send quote' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('offers the add-on while it is locked', async () => {
    await renderWeek({ ownedProductIds: [] });

    await pressButton('To-dos, Unlock');

    expect(screen.getByRole('button', { name: /^Buy To-dos/ })).toBeOnTheScreen();
  });

  it.each([
    ['No access to reminders, Turn on', { deniedPermissions: ['reminders'] }],
    ['See your to-dos here, Set up', { undeterminedPermissions: ['reminders'] }],
  ])('is the single line "%s"', async (expectedLabel, scenario) => {
    await renderWeek(scenario);

    expect(getPanel().getByRole('button')).toHaveAccessibleName(expectedLabel);
  });

  it('recovers from a failed read', async () => {
    const app = await renderWeek({ failingSqlPattern: 'from "todos"' });
    app.scenario.failingSqlPattern = undefined;

    await pressButton('Couldn’t load to-dos, Try again');

    expect(listTitles()).toEqual(['Send quote']);
  });
});
