import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressByRole, selectOption } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

function renderSettings(options = {}) {
  return renderApp({ link: 'settings', ...options });
}

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

describe('More', () => {
  it('counts the visible calendars', async () => {
    const calendars = ['work', 'home'].map((id) => ({
      id,
      title: id,
      color: '#4F9DF5',
      isWritable: true,
    }));

    await renderApp({ link: 'more', calendars, hiddenCalendarIds: ['home'] });

    expect(getRow('Calendars')).toHaveAccessibilityValue({ text: '1 of 2' });
  });

  it.each([
    [[], 2],
    [['standard'], 0],
  ])('with %j owned shows %i lock badges', async (ownedProductIds, expectedCount) => {
    await renderApp({ link: 'more', ownedProductIds });

    expect(screen.queryAllByText('Standard')).toHaveLength(expectedCount);
  });

  it('opens Settings, which shows the app version', async () => {
    await renderApp({ link: 'more' });

    await pressButton('Settings');

    expect(screen.getByText('Sennight 1.0.0')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it.each([
    ['Week starts on', 'Sunday'],
    ['Day starts', '07:00'],
    ['Day ends', '21:00'],
    ['Distance', 'Miles'],
    ['Fuel volume', 'US gallons'],
    ['Currency', 'British Pound'],
    ['Remind me', '30 days before'],
  ])('keeps "%s: %s" after a restart', async (rowLabel, optionLabel) => {
    const app = await renderSettings({
      beforeRender: (services) => (services.settingsPane = null),
    });
    await selectOption(rowLabel, new RegExp(`^${optionLabel}`));

    await app.restartApp();

    expect(getRow(`${rowLabel}, ${optionLabel}`)).toBeOnTheScreen();
  });

  it.each([
    ['Day starts, 08:00', '17:00', '18:00'],
    ['Day ends, 18:00', '09:00', '08:00'],
  ])('in "%s" allows %s but not %s', async (rowName, validHour, invalidHour) => {
    await renderSettings({ settings: { hourFrom: 8, hourTo: 18 } });

    await pressButton(rowName);

    expect(screen.getByRole('radio', { name: validHour })).toBeEnabled();
    expect(screen.getByRole('radio', { name: invalidHour })).toBeDisabled();
  });

  it('shows hours on the 12-hour clock of the phone', async () => {
    await renderSettings({ settings: { hourTo: 21 }, region: { uses24HourClock: false } });

    expect(getRow('Day ends, 9 PM')).toBeOnTheScreen();
  });

  it.each([
    [null, 'Never'],
    [Date.parse('2026-05-04T12:00'), '4 May'],
  ])('shows lastBackupAt %s as "%s"', async (lastBackupAt, expectedText) => {
    await renderSettings({
      beforeRender: ({ storage }) =>
        storage.setItem('localState', JSON.stringify({ lastBackupAt })),
    });

    expect(getRow('Back up and restore')).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe('the currency list', () => {
  async function searchCurrency(query: string) {
    await renderSettings();
    await pressButton('Currency, Euro');
    await enterText('Search currencies', query);
  }

  it('saves a search result and returns to Settings', async () => {
    await searchCurrency('swed');

    await pressByRole('radio', 'Swedish Krona, SEK');

    expect(getRow('Currency, Swedish Krona')).toBeOnTheScreen();
  });

  it('offers the whole list if nothing matches', async () => {
    await searchCurrency('doubloon');

    await pressButton('Show all currencies');

    expect(screen.getByRole('radio', { name: 'Euro, EUR' })).toBeChecked();
  });
});

describe('the system settings pane', () => {
  it('receives the regional defaults at first launch', async () => {
    const { services } = await renderSettings({
      region: { measurementSystem: 'uk', currencyCode: 'GBP' },
    });

    expect(services.settingsPane.values).toMatchObject({ unit: 'mi', currency: 'GBP' });
  });

  it('receives a change made in the app', async () => {
    const { services } = await renderSettings();

    await selectOption('Day starts', '07:00');

    expect(services.settingsPane.values.hourFrom).toBe('7');
  });

  it('is read at launch', async () => {
    await renderSettings({
      beforeRender: ({ settingsPane }) => settingsPane.writeValues({ unit: 'mi' }),
    });

    expect(getRow('Distance, Miles')).toBeOnTheScreen();
  });

  it('is read on returning to the foreground', async () => {
    const app = await renderSettings();
    app.services.settingsPane.values.weekStart = 'sat';

    await app.enterForeground();

    expect(getRow('Week starts on, Saturday')).toBeOnTheScreen();
  });

  it('has an invalid hour range reverted, with an explanation', async () => {
    const app = await renderSettings({ settings: { hourFrom: 8, hourTo: 18 } });
    app.services.settingsPane.values.hourFrom = '20';

    await app.enterForeground();

    expect(app.services.settingsPane.values.hourFrom).toBe('8');
    expect(screen.getByText(/The day has to start before it ends/)).toBeOnTheScreen();
  });
});
