import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { answerDialog, enterText, flushUpdates, openTab, pressButton } from '../../test/actions';
import { buildTimedEvent } from '../../test/builders/events';
import { renderApp } from '../../test/renderApp';
import { setTimeZone } from '../../test/timeZone';

const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00');

function setKeyboardHeight(height: number) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: height > 0, height }));
}

afterEach(() => setKeyboardHeight(0));

async function openChangedForm() {
  const app = await renderApp({ link: 'todos' });
  await pressButton('Add first to-do');
  await enterText('Title', 'Send quote');
  return app;
}

describe('a database that does not open', () => {
  it('shows an error screen', async () => {
    await renderApp({ failingSqlPattern: 'PRAGMA' });

    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  });

  it('can be opened again', async () => {
    const { scenario } = await renderApp({ failingSqlPattern: 'PRAGMA', events: [DENTIST] });

    scenario.failingSqlPattern = undefined;
    await pressButton('Try again');

    expect(screen.getByText(/Dentist/)).toBeOnTheScreen();
  });
});

it('returns to the Week after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({
    link: 'map',
    events: [{ ...DENTIST, location: 'Mill Lane' }],
    beforeRender: (services) => {
      services.MapView = () => {
        throw new Error('Injected failure');
      };
    },
  });
  consoleError.mockRestore();

  await pressButton('Back to my week');

  expect(screen.getByTestId('day-row-2026-06-12')).toHaveTextContent(/Dentist/);
});

describe('returning to the foreground', () => {
  it('rechecks permissions', async () => {
    const app = await renderApp({ deniedPermissions: ['calendar'], events: [DENTIST] });

    app.services.calendar.setPermission('granted');
    await app.enterForeground();

    expect(screen.getByText(/Dentist/)).toBeOnTheScreen();
  });

  it('advances to the current week', async () => {
    const app = await renderApp();

    app.setNow('2026-06-15T08:00');
    await app.enterForeground();

    expect(screen.getByText(/Week 25/)).toBeOnTheScreen();
  });

  it('reloads the app if the time zone has changed', async () => {
    const app = await renderApp();

    setTimeZone('Europe/Berlin');
    await app.enterForeground();

    expect(app.services.lifecycle.reloadCount).toBe(1);
  });

  it('postpones that reload until the open form is closed', async () => {
    const app = await openChangedForm();
    setTimeZone('Europe/Berlin');
    await app.enterForeground();
    expect(app.services.lifecycle.reloadCount).toBe(0);

    await pressButton('Save');

    expect(app.services.lifecycle.reloadCount).toBe(1);
  });
});

it('focuses a text field when its label is pressed', async () => {
  await renderApp({ link: 'calls' });
  await pressButton('Add call');
  const { focus } = TextInput.prototype;
  focus.mockClear();

  fireEvent.press(screen.getByText('Duration'));

  expect(focus.mock.contexts.map((input) => input.props['aria-label'])).toEqual(['Duration']);
});

it('announces the first error of a form that is not saved', async () => {
  await openChangedForm();
  await enterText('Title', ' ');

  await pressButton('Save');

  const [message] = AccessibilityInfo.announceForAccessibility.mock.lastCall;
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('shows a snackbar above the keyboard', async () => {
  setKeyboardHeight(300);
  const app = await renderApp();

  app.services.settingsPane.writeValues({ hourFrom: '20', hourTo: '8' });
  await app.enterForeground();

  expect(screen.getByTestId('snackbar')).toHaveStyle({ bottom: 308 });
});

it.each([
  ['Calls', ['callLog', 'carManager']],
  ['Car', ['carManager']],
])('opens the Logs tab on %s for an owner of %j', async (name, ownedProductIds) => {
  await renderApp({ link: 'more', ownedProductIds });

  await openTab('Logs');

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

describe('a deep link', () => {
  it('opens the Week if its path is unknown', async () => {
    await renderApp({ link: 'unknown/path' });

    expect(screen.getByText(/Week 24/)).toBeOnTheScreen();
  });

  it('asks before it replaces a changed form', async () => {
    const app = await openChangedForm();

    await app.openLink('birthdays');
    await answerDialog('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Send quote');
  });
});

it.each([
  ['Week', true],
  ['Logs', false],
])('on the %s tab sets rotation to %p', async (tabName, expected) => {
  const { services } = await renderApp({ link: 'more' });

  await openTab(tabName);

  expect(services.orientation.isRotationEnabled).toBe(expected);
});

it('closes a sheet with the Android back button', async () => {
  const { services } = await renderApp({ link: 'todos', ownedProductIds: [] });
  expect(screen.getByTestId('upgrade-sheet')).toBeOnTheScreen();

  await flushUpdates(services.lifecycle.pressBackButton);

  expect(screen.queryByTestId('upgrade-sheet')).toBeNull();
});
