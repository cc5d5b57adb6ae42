import { screen } from '@testing-library/react-native';
import { flushUpdates, pressButton } from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { createOwnership } from '../../../lib/purchases/ownership';

const BUY_STANDARD = 'Buy Standard for €4.99';
const BUY_TODOS = 'Buy To-dos for €1.99';
const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

function renderFreeTier(link: string, options = {}) {
  return renderApp({ link, ownedProductIds: [], ...options });
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

function advanceTime(durationMs: number) {
  return flushUpdates(() => jest.advanceTimersByTime(durationMs));
}

describe('the Store', () => {
  it('offers the products that are not owned at their store prices', async () => {
    await renderApp({ link: 'store', ownedProductIds: ['birthdays', 'callLog', 'carManager'] });

    expect(screen.getAllByText(/€/).map(({ children }) => children.join(''))).toEqual([
      'Buy for €4.99',
      '€1.99',
    ]);
  });

  it('sells an add-on without Standard', async () => {
    await renderFreeTier('store');

    await pressButton(BUY_TODOS);

    expect(screen.getByLabelText('To-dos, Owned')).toBeOnTheScreen();
    expect(getButton(BUY_STANDARD)).toBeEnabled();
  });

  it('describes an add-on in its upgrade sheet', async () => {
    await renderFreeTier('store');

    await pressButton('About Birthdays');

    expect(screen.getByTestId('upgrade-sheet')).toHaveTextContent(
      /Birthdays and ages from your contacts/,
    );
  });

  it('shows no error for a cancelled purchase', async () => {
    await renderFreeTier('store', { receiptStatus: 'cancelled' });

    await pressButton(BUY_TODOS);

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    expect(getButton(BUY_TODOS)).toBeEnabled();
  });

  it('unlocks a pending purchase once it is approved', async () => {
    const { services } = await renderFreeTier('store', { receiptStatus: 'pending' });
    await pressButton(BUY_TODOS);
    expect(screen.getByLabelText('To-dos, Pending')).toBeOnTheScreen();

    await flushUpdates(() => services.billing.setOwnedProductIds(['todos']));

    expect(screen.getByLabelText('To-dos, Owned')).toBeOnTheScreen();
    expect(screen.queryByText(/Waiting for approval/)).toBeNull();
  });

  it.each([
    [['standard', 'todos', 'callLog'], 'Restored Standard, To-dos and Call log.'],
    [[], 'Nothing to restore on this store account.'],
  ])('reports a restore of %j as "%s"', async (restorableProductIds, expectedMessage) => {
    await renderFreeTier('store', { restorableProductIds });

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('changes nothing if the sign-in for a restore is cancelled', async () => {
    const { services } = await renderApp({ link: 'store' });
    jest.spyOn(services.billing, 'restore').mockResolvedValue(null);

    await pressButton('Restore purchases');

    expect(screen.getAllByText('Owned')).toHaveLength(5);
    expect(screen.queryByText(/Nothing to restore|unavailable/)).toBeNull();
  });

  it('disables a product that the store does not offer', async () => {
    await renderFreeTier('store', { unlistedProductIds: ['todos'] });

    expect(getButton('Buy To-dos')).toBeDisabled();
  });
});

describe('an unreachable store', () => {
  it('loads the prices on "Try again"', async () => {
    const { scenario } = await renderFreeTier('store', { isStoreOffline: true });
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    scenario.isStoreOffline = false;

    await pressButton('Try again');

    expect(getButton(BUY_STANDARD)).toBeEnabled();
  });

  it('is reported although prices were loaded earlier', async () => {
    const app = await renderFreeTier('search');
    app.scenario.isStoreOffline = true;

    await app.openLink('store');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('repeats a failed purchase on "Try again"', async () => {
    const { scenario } = await renderFreeTier('store');
    scenario.isStoreOffline = true;
    await pressButton(BUY_TODOS);
    scenario.isStoreOffline = false;

    await pressButton('Try again');

    expect(screen.getByLabelText('To-dos, Owned')).toBeOnTheScreen();
  });
});

describe('a store that answers after 20 seconds', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());

  async function startSlowPurchase() {
    const app = await renderFreeTier('store');
    app.scenario.storeDelayMs = 20_000;
    await pressButton(BUY_TODOS);
    return app;
  }

  it('allows no second request during a purchase', async () => {
    await startSlowPurchase();

    expect(getButton(BUY_TODOS)).toBeDisabled();
    expect(getButton(BUY_STANDARD)).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  it('times out while loading prices', async () => {
    await renderFreeTier('store', { storeDelayMs: 20_000 });
    expect(getButton('Buy Standard')).toBeBusy();

    await advanceTime(15_000);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('times out during a purchase', async () => {
    await startSlowPurchase();

    await advanceTime(15_000);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(getButton(BUY_TODOS)).not.toBeBusy();
  });

  it('does not time out behind the payment sheet', async () => {
    const app = await startSlowPurchase();
    await app.enterBackground();

    await advanceTime(19_000);

    expect(getButton(BUY_TODOS)).toBeBusy();
  });

  it('applies the receipt that arrives after the timeout', async () => {
    await startSlowPurchase();
    await advanceTime(15_000);

    await advanceTime(5000);

    expect(screen.getByLabelText('To-dos, Owned')).toBeOnTheScreen();
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
  });
});

describe('entitlements', () => {
  it('are cached with the time of their verification', async () => {
    const app = await renderFreeTier('store');
    app.setNow('2026-06-10T12:00Z');

    await pressButton(BUY_TODOS);

    const cache = JSON.parse(await app.services.storage.getItem('entitlements'));
    expect(cache).toMatchObject({ todos: true, lastVerified: Date.parse('2026-06-10T12:00Z') });
  });

  it('apply on an offline launch', async () => {
    const app = await renderFreeTier('store');
    await pressButton(BUY_TODOS);
    app.scenario.isStoreOffline = true;

    await app.restartApp();

    expect(screen.getByLabelText('To-dos, Owned')).toBeOnTheScreen();
  });

  it('lose a product that was refunded while the app was in the background', async () => {
    const app = await renderApp({ link: 'store' });
    const ownership = createOwnership({ revokedIds: ['standard'] });
    jest.spyOn(app.services.billing, 'getOwnership').mockResolvedValue(ownership);

    await app.enterForeground();

    expect(getButton(BUY_STANDARD)).toBeEnabled();
  });

  it('keep a purchase that completed during a slow ownership query', async () => {
    const app = await renderFreeTier('store');
    let resolveQuery;
    const slowQuery = new Promise((resolve) => (resolveQuery = resolve));
    jest.spyOn(app.services.billing, 'getOwnership').mockReturnValue(slowQuery);
    await app.enterForeground();
    await pressButton(BUY_TODOS);

    await flushUpdates(() => resolveQuery(createOwnership({ isComplete: true })));

    expect(screen.getByLabelText('To-dos, Owned')).toBeOnTheScreen();
  });
});
