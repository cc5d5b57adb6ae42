import { createOwnership } from '../src/lib/purchases/ownership';
import { PRODUCT_IDS, type ProductId, type Receipt } from '../src/lib/purchases/products';
import type { Billing } from '../src/services/billing';
import { createEmitter } from './emitter';
import type { FakeContext } from './scenario';

const ACCOUNT_KEY = 'fake.storeAccount';

const PRICES: Record<ProductId, string> = {
  standard: '€4.99',
  birthdays: '€1.99',
  todos: '€1.99',
  callLog: '€1.99',
  carManager: '€2.99',
};

export type BillingScenario = {
  /** Owned by the account and cached by the app. The default is every product. */
  ownedProductIds?: ProductId[];
  /** Owned by the account, but found only by `restore`. */
  restorableProductIds?: ProductId[];
  /** Omitted by `getProducts`. */
  unlistedProductIds?: ProductId[];
  /** The status of each receipt. The default is `purchased`. */
  receiptStatus?: Receipt['status'];
  isStoreOffline?: boolean;
  /** Delays `getProducts`, `buy` and `restore`. */
  storeDelayMs?: number;
};

type FakeBilling = Billing & {
  /** Simulates a change outside the app: an added id is an approval, a removed one a refund. */
  setOwnedProductIds: (productIds: ProductId[]) => Promise<void>;
};

type StoreAccount = { ownedIds: ProductId[]; pendingIds: ProductId[] };

function getInitialOwnedIds(scenario: BillingScenario): ProductId[] {
  return scenario.ownedProductIds ?? [...PRODUCT_IDS];
}

/** Returns the entitlements that the app has stored before its first launch in `scenario`. */
export function getCachedEntitlements(scenario: BillingScenario): object {
  return Object.fromEntries(getInitialOwnedIds(scenario).map((id) => [id, true]));
}

export function createFakeBilling({ scenario, storage }: FakeContext): FakeBilling {
  const changeEmitter = createEmitter<void>();

  async function loadAccount(): Promise<StoreAccount> {
    const json = await storage.getItem(ACCOUNT_KEY);
    return json ? JSON.parse(json) : { ownedIds: getInitialOwnedIds(scenario), pendingIds: [] };
  }

  async function saveAccount(changes: Partial<StoreAccount>): Promise<StoreAccount> {
    const { ownedIds, pendingIds } = { ...(await loadAccount()), ...changes };
    const account = {
      ownedIds: [...new Set(ownedIds)],
      pendingIds: pendingIds.filter((id) => !ownedIds.includes(id)),
    };
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    return account;
  }

  async function connectToStore(): Promise<void> {
    const { storeDelayMs } = scenario;
    if (storeDelayMs) await new Promise((resolve) => setTimeout(resolve, storeDelayMs));
    if (scenario.isStoreOffline) throw new Error('Billing call failed: isStoreOffline is true');
  }

  return {
    getProducts: async () => {
      await connectToStore();
      const listedIds = PRODUCT_IDS.filter((id) => !scenario.unlistedProductIds?.includes(id));
      return listedIds.map((id) => ({ id, price: PRICES[id] }));
    },
    buy: async (productId) => {
      await connectToStore();
      const { ownedIds, pendingIds } = await loadAccount();
      const status = scenario.receiptStatus ?? 'purchased';
      if (status === 'purchased') await saveAccount({ ownedIds: [...ownedIds, productId] });
      if (status === 'pending') await saveAccount({ pendingIds: [...pendingIds, productId] });
      return { productId, status };
    },
    restore: async () => {
      await connectToStore();
      const { ownedIds } = await loadAccount();
      const { restorableProductIds = [] } = scenario;
      return (await saveAccount({ ownedIds: [...ownedIds, ...restorableProductIds] })).ownedIds;
    },
    getOwnership: async () =>
      createOwnership(
        scenario.isStoreOffline ? {} : { ...(await loadAccount()), isComplete: true },
      ),
    subscribeToChanges: changeEmitter.subscribe,
    setOwnedProductIds: async (ownedIds) => {
      await saveAccount({ ownedIds });
      changeEmitter.emit();
    },
  };
}
