import { useCallback, useEffect } from 'react';
import { getPendingIds, getVerifiedFlags, type Ownership } from '../lib/purchases/ownership';
import { useServices } from '../services/services';
import { useStores } from '../store/stores';
import { useOnForeground } from './lifecycle';

type VerifyEntitlements = (queryOwnership: () => Promise<Ownership>) => Promise<Ownership>;

/** Returns a function that runs `queryOwnership` and applies its answer to the entitlements. */
export function useVerifyEntitlements(): VerifyEntitlements {
  const { clock } = useServices();
  const { entitlements, transientState } = useStores();
  return useCallback(
    async (queryOwnership) => {
      const flagsBeforeQuery = entitlements.getState();
      const ownership = await queryOwnership();
      const flags = getVerifiedFlags(ownership, flagsBeforeQuery);
      if (ownership.isComplete || Object.keys(flags).length > 0) {
        // A failed write loses only the cache, which the next launch's query rebuilds.
        entitlements.saveState({ ...flags, lastVerified: clock.getNow() }).catch(console.warn);
      }
      transientState.setState((state) => ({
        pendingProductIds: getPendingIds(ownership, state.pendingProductIds),
      }));
      return ownership;
    },
    [clock, entitlements, transientState],
  );
}

/** Verifies the entitlements at launch, on each foreground and when the store reports a change. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const verifyEntitlements = useVerifyEntitlements();
  const syncEntitlements = useCallback(() => {
    verifyEntitlements(() => billing.getOwnership()).catch(console.warn);
  }, [billing, verifyEntitlements]);

  useOnForeground(syncEntitlements);

  useEffect(() => {
    syncEntitlements();
    return billing.subscribeToChanges(syncEntitlements);
  }, [billing, syncEntitlements]);
}
