import type { Ownership } from '../lib/purchases/ownership';
import type { ProductId, Receipt, StoreProduct } from '../lib/purchases/products';
import type { Unsubscribe } from './system';

/** The app store's billing. A call rejects if the store is unreachable or refuses it. */
export type Billing = {
  /** Omits the products that the store does not offer to this account. */
  getProducts: () => Promise<StoreProduct[]>;
  buy: (productId: ProductId) => Promise<Receipt>;
  /** Returns every id that the account owns, or null if the user cancels the sign-in prompt. */
  restore: () => Promise<ProductId[] | null>;
  /** Never prompts. While offline it can resolve to an incomplete answer. */
  getOwnership: () => Promise<Ownership>;
  /** Calls `listener` when a purchase changes outside `buy`, as on a late approval or a refund. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
};
