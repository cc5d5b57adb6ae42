import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ProductId } from '../lib/purchases/products';
import { useStores } from '../store/stores';
import type { UpgradeRequest } from '../store/transientState';

export function useIsOwned(productId: ProductId): boolean {
  return useStore(useStores().entitlements, (entitlements) => entitlements[productId]);
}

export function usePendingProductIds(): ProductId[] {
  return useStore(useStores().transientState, (state) => state.pendingProductIds);
}

export type PurchaseStatus = 'owned' | 'pending';

/** Returns null if `productId` has not been bought. */
export function usePurchaseStatus(productId: ProductId): PurchaseStatus | null {
  const isOwned = useIsOwned(productId);
  const isPending = usePendingProductIds().includes(productId);
  if (isOwned) return 'owned';
  return isPending ? 'pending' : null;
}

/**
 * Returns a function that runs `action` if `productId` is owned. Otherwise it opens the upgrade
 * sheet, which shows `title` and runs `action` after a purchase or restore.
 */
export function useRequireProduct(): (
  productId: ProductId,
  action?: () => void,
  title?: string,
) => void {
  const { entitlements, transientState } = useStores();
  return useCallback(
    (productId, action, title) => {
      if (entitlements.getState()[productId]) action?.();
      else transientState.setState({ upgradeRequest: { productId, onUnlock: action, title } });
    },
    [entitlements, transientState],
  );
}

/** Returns the request that the upgrade sheet shows, or null while it is closed. */
export function useUpgradeRequest(): UpgradeRequest | null {
  return useStore(useStores().transientState, (state) => state.upgradeRequest);
}

/** Returns a function that ends the request for `productId`, and runs its action if now owned. */
export function useEndUpgradeRequest(): (productId: ProductId) => void {
  const { entitlements, transientState } = useStores();
  return useCallback(
    (productId) => {
      const { upgradeRequest } = transientState.getState();
      if (upgradeRequest?.productId !== productId) return;
      transientState.setState({ upgradeRequest: null });
      if (entitlements.getState()[productId]) upgradeRequest.onUnlock?.();
    },
    [entitlements, transientState],
  );
}
