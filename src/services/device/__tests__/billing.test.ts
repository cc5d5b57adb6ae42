import { Platform } from 'react-native';
import { type NativePurchase, requireBillingModule } from '../../../../modules/billing';
import { createDeviceBilling } from '../billing';

jest.mock('../../../../modules/billing', () => ({ requireBillingModule: jest.fn() }));

const CALL_LOG_SKU = 'app.sennight.call_log';
const NETWORK_ERROR = new Error('Network error');

function createPurchase(values: Partial<NativePurchase> = {}): NativePurchase {
  return { sku: CALL_LOG_SKU, state: 'purchased', ...values };
}

function createBilling(platform: 'ios' | 'android', purchases: NativePurchase[] = []) {
  const platformFunctions = {
    ios: { syncAccount: jest.fn().mockResolvedValue(true) },
    android: { acknowledgePurchase: jest.fn().mockResolvedValue(undefined) },
  };
  const nativeModule = {
    getProducts: jest.fn().mockResolvedValue([{ sku: CALL_LOG_SKU, price: '19,00 kr' }]),
    buy: jest.fn().mockResolvedValue('purchased'),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    addListener: jest.fn(),
    ...platformFunctions[platform],
  };
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(requireBillingModule).mockReturnValue(nativeModule);
  return { billing: createDeviceBilling(), nativeModule };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('returns the offered products with the prices of the store', async () => {
    const { billing } = createBilling(platform);

    expect(await billing.getProducts()).toEqual([{ id: 'callLog', price: '19,00 kr' }]);
  });

  it('rejects if the store offers no product', async () => {
    const { billing, nativeModule } = createBilling(platform);
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('0 products');
  });

  it('buys by SKU', async () => {
    const { billing, nativeModule } = createBilling(platform);

    await billing.buy('callLog');

    expect(nativeModule.buy).toHaveBeenCalledWith(CALL_LOG_SKU);
  });

  it.each(['purchased', 'pending', 'cancelled'])('returns a %s receipt', async (status) => {
    const { billing, nativeModule } = createBilling(platform);
    nativeModule.buy.mockResolvedValue(status);

    expect(await billing.buy('callLog')).toEqual({ productId: 'callLog', status });
  });

  it('restores only known, purchased products', async () => {
    const { billing } = createBilling(platform, [
      createPurchase(),
      createPurchase({
        sku: 'app.sennight.todos',
        state: platform === 'ios' ? 'revoked' : 'pending',
      }),
      createPurchase({ sku: 'app.sennight.unknown' }),
    ]);

    expect(await billing.restore()).toEqual(['callLog']);
  });

  it('listens to the native change event until unsubscribed', () => {
    const { billing, nativeModule } = createBilling(platform);
    const subscription = { remove: jest.fn() };
    const listener = jest.fn();
    nativeModule.addListener.mockReturnValue(subscription);

    const unsubscribe = billing.subscribeToChanges(listener);
    unsubscribe();

    expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('StoreKit', () => {
  it('prompts for sign-in only on restore', async () => {
    const { billing, nativeModule } = createBilling('ios');

    await billing.getOwnership();
    expect(nativeModule.syncAccount).not.toHaveBeenCalled();

    await billing.restore();
    expect(nativeModule.syncAccount).toHaveBeenCalled();
  });

  it('resolves restore to null if sign-in is cancelled', async () => {
    const { billing, nativeModule } = createBilling('ios');
    nativeModule.syncAccount.mockResolvedValue(false);

    expect(await billing.restore()).toBeNull();
  });

  it('never treats the silent query as complete', async () => {
    const { billing } = createBilling('ios');

    expect(await billing.getOwnership()).toMatchObject({ isComplete: false });
  });

  it('reports a refund as revoked', async () => {
    const { billing } = createBilling('ios', [createPurchase({ state: 'revoked' })]);

    expect(await billing.getOwnership()).toMatchObject({ ownedIds: [], revokedIds: ['callLog'] });
  });
});

describe('Google Play', () => {
  const unacknowledgedPurchase = createPurchase({ unacknowledgedToken: 'token-1' });

  it.each([
    ['buy', (billing) => billing.buy('callLog')],
    ['restore', (billing) => billing.restore()],
    ['getOwnership', (billing) => billing.getOwnership()],
  ])('acknowledges a purchase on %s', async (_name, callBilling) => {
    const { billing, nativeModule } = createBilling('android', [unacknowledgedPurchase]);

    await callBilling(billing);

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it.each([
    ['pending', { ...unacknowledgedPurchase, state: 'pending' }],
    ['already acknowledged', createPurchase({ unacknowledgedToken: null })],
  ])('does not acknowledge a purchase that is %s', async (_name, purchase) => {
    const { billing, nativeModule } = createBilling('android', [purchase]);

    await billing.getOwnership();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    const { billing, nativeModule } = createBilling('android', [unacknowledgedPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValue(NETWORK_ERROR);
    jest.spyOn(console, 'warn').mockImplementation();

    expect(await billing.getOwnership()).toMatchObject({ ownedIds: ['callLog'] });
  });

  it.each(['purchased', 'pending'])(
    'resolves "already owned" to the %s purchase',
    async (state) => {
      const { billing, nativeModule } = createBilling('android', [createPurchase({ state })]);
      nativeModule.buy.mockResolvedValue('alreadyOwned');

      expect(await billing.buy('callLog')).toEqual({ productId: 'callLog', status: state });
    },
  );

  it('rejects "already owned" if the store lists no such purchase', async () => {
    const { billing, nativeModule } = createBilling('android');
    nativeModule.buy.mockResolvedValue('alreadyOwned');

    await expect(billing.buy('callLog')).rejects.toThrow('lists no purchase');
  });

  it('reports a pending payment as not owned', async () => {
    const { billing } = createBilling('android', [createPurchase({ state: 'pending' })]);

    expect(await billing.getOwnership()).toMatchObject({ ownedIds: [], pendingIds: ['callLog'] });
  });

  it('treats the silent query as complete if the store is reachable', async () => {
    const { billing } = createBilling('android');

    expect(await billing.getOwnership()).toMatchObject({ isComplete: true });
  });

  it('returns the cached purchases as incomplete while offline', async () => {
    const { billing, nativeModule } = createBilling('android', [createPurchase()]);
    nativeModule.getProducts.mockRejectedValue(NETWORK_ERROR);

    expect(await billing.getOwnership()).toMatchObject({
      ownedIds: ['callLog'],
      isComplete: false,
    });
  });

  it('rejects a restore while offline', async () => {
    const { billing, nativeModule } = createBilling('android');
    nativeModule.getProducts.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.restore()).rejects.toBe(NETWORK_ERROR);
  });
});
