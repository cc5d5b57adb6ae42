import { useRef, useState } from 'react';
import { createOwnership, type Ownership } from '../lib/purchases/ownership';
import type { ProductId } from '../lib/purchases/products';
import type { Billing } from '../services/billing';
import { applyBillingTimeout } from '../services/billingTimeout';
import { useServices } from '../services/services';
import { useVerifyEntitlements } from './entitlementSync';
import { type StorePrices, useStorePrices } from './storePrices';

type CheckoutRequest = { type: 'buy'; productId: ProductId } | { type: 'restore' };

type CheckoutAttempt = { request: CheckoutRequest } & (
  { status: 'running' | 'failed' } | { status: 'completed'; ownership: Ownership }
);

export type Checkout = StorePrices & {
  lastAttempt: CheckoutAttempt | null;
  isBusy: boolean;
  buyingProductId: ProductId | null;
  isRestoring: boolean;
  sendRequest: (request: CheckoutRequest) => void;
};

async function callBilling(billing: Billing, request: CheckoutRequest): Promise<Ownership> {
  if (request.type === 'restore') {
    const ownedIds = await billing.restore();
    return createOwnership(ownedIds ? { ownedIds, isComplete: true } : {});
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
  const attemptCountRef = useRef(0);
  const runningRequest = lastAttempt?.status === 'running' ? lastAttempt.request : null;

  function sendRequest(request: CheckoutRequest): void {
    const attemptNumber = ++attemptCountRef.current;

    function reportAttempt(attempt: CheckoutAttempt): void {
      if (attemptNumber === attemptCountRef.current) setLastAttempt(attempt);
    }

    async function completeRequest(): Promise<void> {
      const ownership = await verifyEntitlements(() => callBilling(services.billing, request));
      if (ownership.ownedIds.length > 0) services.haptics.playFeedback('success');
      reportAttempt({ request, status: 'completed', ownership });
    }

    reportAttempt({ request, status: 'running' });
    // The timeout does not cancel completeRequest, so a late result is still applied.
    applyBillingTimeout(completeRequest(), services).catch(() =>
      reportAttempt({ request, status: 'failed' }),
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
