import { Platform } from 'react-native';
import { type NativePurchase, requireBillingModule } from '../../../modules/billing';
import type { Ownership } from '../../lib/purchases/ownership';
import {
  PRODUCT_IDS,
  type ProductId,
  type Receipt,
  type StoreProduct,
} from '../../lib/purchases/products';
import type { Billing } from '../billing';

/** The ids in App Store Connect and the Play Console. Google Play allows no upper-case letters. */
const SKUS: Record<ProductId, string> = {
  standard: 'app.sennight.standard',
  birthdays: 'app.sennight.birthdays',
  todos: 'app.sennight.todos',
  callLog: 'app.sennight.call_log',
  carManager: 'app.sennight.car_manager',
};

function getIdsInState(purchases: NativePurchase[], state: NativePurchase['state']): ProductId[] {
  return PRODUCT_IDS.filter((id) =>
    purchases.some((purchase) => purchase.sku === SKUS[id] && purchase.state === state),
  );
}

export function createDeviceBilling(): Billing {
  const billingModule = requireBillingModule();
  const isAndroid = Platform.OS === 'android';

  async function getProducts(): Promise<StoreProduct[]> {
    const products = await billingModule.getProducts(Object.values(SKUS));
    if (products.length === 0) throw new Error('The store returned 0 products');
    return PRODUCT_IDS.flatMap((id) =>
      products.filter(({ sku }) => sku === SKUS[id]).map(({ price }) => ({ id, price })),
    );
  }

  /** Google Play refunds a purchase that is not acknowledged in 3 days, so each query retries. */
  async function queryAndAcknowledgePurchases(): Promise<NativePurchase[]> {
    const purchases = await billingModule.getPurchases();
    for (const { state, unacknowledgedToken } of purchases) {
      if (state === 'purchased' && unacknowledgedToken) {
        billingModule.acknowledgePurchase(unacknowledgedToken).catch(console.warn);
      }
    }
    return purchases;
  }

  /** Google Play reports a pending purchase as already owned too. */
  async function getExistingStatus(productId: ProductId): Promise<Receipt['status']> {
    const purchases = await queryAndAcknowledgePurchases();
    if (getIdsInState(purchases, 'purchased').includes(productId)) return 'purchased';
    if (getIdsInState(purchases, 'pending').includes(productId)) return 'pending';
    throw new Error(`The store reports productId (${productId}) as owned but lists no purchase`);
  }

  async function buy(productId: ProductId): Promise<Receipt> {
    const status = await billingModule.buy(SKUS[productId]);
    if (status === 'alreadyOwned') return { productId, status: await getExistingStatus(productId) };
    if (status === 'purchased' && isAndroid) queryAndAcknowledgePurchases().catch(console.warn);
    return { productId, status };
  }

  async function restore(): Promise<ProductId[] | null> {
    // Google Play has no restore call. The product query rejects if the store is unreachable.
    if (isAndroid) await getProducts();
    else if (!(await billingModule.syncAccount())) return null;
    return getIdsInState(await queryAndAcknowledgePurchases(), 'purchased');
  }

  function isStoreReachable(): Promise<boolean> {
    return getProducts().then(
      () => true,
      () => false,
    );
  }

  async function getOwnership(): Promise<Ownership> {
    // StoreKit reports a refund explicitly. Google Play only omits the refunded purchase.
    const isComplete = isAndroid && (await isStoreReachable());
    const purchases = await queryAndAcknowledgePurchases();
    return {
      ownedIds: getIdsInState(purchases, 'purchased'),
      pendingIds: getIdsInState(purchases, 'pending'),
      revokedIds: getIdsInState(purchases, 'revoked'),
      isComplete,
    };
  }

  return {
    getProducts,
    buy,
    restore,
    getOwnership,
    subscribeToChanges: (listener) => {
      const subscription = billingModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
