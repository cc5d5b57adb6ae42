// SCAFFOLD
import { PRODUCT_IDS, type ProductId } from '../src/lib/purchases/products';
import type { FakeContext } from './scenario';

export type BillingScenario = { ownedProductIds?: ProductId[]; isStoreOffline?: boolean };
/** Returns the entitlements that the app has stored before its first launch in `scenario`. */
export function getCachedEntitlements(scenario: BillingScenario): object {
  return Object.fromEntries((scenario.ownedProductIds ?? PRODUCT_IDS).map((id) => [id, true]));
}
export function createFakeBilling(_context: FakeContext): object {
  return {};
}
