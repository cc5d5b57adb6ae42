import { useState } from 'react';
import { createOwnership, type Ownership } from '../lib/purchases/ownership';
import type { ProductId } from '../lib/purchases/products';
import type { Billing } from '../services/billing';
import { applyBillingTimeout } from '../services/billingTimeout';
import { useServices } from '../services/services';
import { useVerifyEntitlements } from './entitlementSync';
import { type StorePrices, useStorePrices } from './storePrices';

type CheckoutRequest = { type: 'buy'; productId: ProductId } | { type: 'restore' };

type CheckoutAttempt = {
  request: CheckoutRequest;
  status: 'running' | 'failed' | 'completed';
  /** The products that the store confirmed in answer to `request`. */
  ownedIds: ProductId[];
};

export type Checkout = StorePrices & {
  lastAttempt: CheckoutAttempt | null;
  isBusy: boolean;
  buyingProductId: ProductId | null;
  isRestoring: boolean;
  sendRequest: (request: CheckoutRequest) => void;
};

async function callBilling(billing: Billing, request: CheckoutRequest): Promise<Ownership> {
  if (request.type === 'restore') {
    return createOwnership({ ownedIds: await billing.restore(), isComplete: true });
  }
  const { productId, status } = await billing.buy(request.productId);
  return createOwnership({
    ownedIds: status === 'purchased' ? [productId] : [],
    pendingIds: status === 'pending' ? [productId] : [],
  });
}

/** The prices, and the buy and restore actions, of the Store screen or the upgrade sheet. */
export function useCheckout(): Checkout {
  const services = useServices();
  const prices = useStorePrices();
  const verifyEntitlements = useVerifyEntitlements();
  const [lastAttempt, setLastAttempt] = useState<CheckoutAttempt | null>(null);
  const runningRequest = lastAttempt?.status === 'running' ? lastAttempt.request : null;

  /** Does nothing if a newer request has replaced `request`. */
  function updateAttempt(request: CheckoutRequest, changes: Partial<CheckoutAttempt>): void {
    setLastAttempt((attempt) =>
      attempt?.request === request ? { ...attempt, ...changes } : attempt,
    );
  }

  async function completeRequest(request: CheckoutRequest): Promise<void> {
    const { ownedIds } = await verifyEntitlements(() => callBilling(services.billing, request));
    if (ownedIds.length > 0) services.haptics.playFeedback('success');
    updateAttempt(request, { status: 'completed', ownedIds });
  }

  function sendRequest(request: CheckoutRequest): void {
    setLastAttempt({ request, status: 'running', ownedIds: [] });
    // The timeout does not cancel completeRequest, so a late result is still applied.
    applyBillingTimeout(completeRequest(request), services).catch(() =>
      updateAttempt(request, { status: 'failed' }),
    );
  }

  return {
    ...prices,
    lastAttempt,
    isBusy: runningRequest !== null,
    buyingProductId: runningRequest?.type === 'buy' ? runningRequest.productId : null,
    isRestoring: runningRequest?.type === 'restore',
    sendRequest,
  };
}
