import { screen } from '@testing-library/react-native';
import { flushUpdates, openTab, pressButton } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const BUY_STANDARD = 'Buy Standard for €4.99';
const LOCKED_TITLE = 'This is part of Standard';

function querySheet() {
  return screen.queryByTestId('upgrade-sheet');
}

describe('a locked screen', () => {
  it('opens the upgrade sheet over the locked view', async () => {
    await renderApp({ link: 'search', ownedProductIds: [] });

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_STANDARD })).toBeEnabled();
  });

  it('reopens the declined sheet from the locked view', async () => {
    await renderApp({ link: 'search', ownedProductIds: [] });
    await pressButton('Not now');
    expect(querySheet()).toBeNull();

    await pressButton('Unlock Standard');

    expect(querySheet()).toBeOnTheScreen();
  });

  it.each([BUY_STANDARD, 'Restore purchases'])('unlocks on "%s"', async (buttonName) => {
    await renderApp({ link: 'search', ownedProductIds: [], restorableProductIds: ['standard'] });

    await pressButton(buttonName);

    expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
    expect(querySheet()).toBeNull();
  });

  it('closes the sheet when a deep link leaves the screen', async () => {
    const app = await renderApp({ link: 'search', ownedProductIds: [] });

    await app.openLink('settings');

    expect(querySheet()).toBeNull();
  });

  it('opens no sheet for a refund until the screen is focused', async () => {
    const { services } = await renderApp({ link: 'search' });
    await openTab('Week');
    await flushUpdates(() => services.billing.setOwnedProductIds([]));
    expect(querySheet()).toBeNull();

    await openTab('More');

    expect(querySheet()).toBeOnTheScreen();
  });
});

describe('a locked action', () => {
  const ACTION_LABEL = 'Import from a fuel app';

  it('navigates away from Settings after the purchase', async () => {
    await renderApp({ link: 'settings', ownedProductIds: [] });
    await pressButton(ACTION_LABEL);

    await pressButton('Buy Car manager for €2.99');

    expect(screen.queryByText('Week starts on')).toBeNull();
  });

  it('stays on Settings after "Not now"', async () => {
    await renderApp({ link: 'settings', ownedProductIds: [] });
    await pressButton(ACTION_LABEL);

    await pressButton('Not now');

    expect(screen.getByText('Week starts on')).toBeOnTheScreen();
  });
});
