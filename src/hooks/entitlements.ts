import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ProductId } from '../lib/purchases/products';
import { useStores } from '../store/stores';

export function useIsOwned(productId: ProductId): boolean {
  return useStore(useStores().entitlements, (entitlements) => entitlements[productId]);
}

/**
 * Returns a function that runs `action` if `productId` is owned. Otherwise it opens the upgrade
 * sheet, which runs `action` after a purchase or restore.
 */
export function useRequireProduct(): (productId: ProductId, action?: () => void) => void {
  const { entitlements, transientState } = useStores();
  return useCallback(
    (productId, action) => {
      if (entitlements.getState()[productId]) action?.();
      else transientState.setState({ upgradeRequest: { productId, onUnlock: action } });
    },
    [entitlements, transientState],
  );
}
