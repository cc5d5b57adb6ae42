import type { ReactNode } from 'react';
import { useIsOwned } from '../../hooks/entitlements';
import type { ProductId } from '../../lib/purchases/products';
import { LockedView } from './LockedView';

type Props = { productId: ProductId; children: ReactNode };

/** Draws `children` if `productId` is owned, and otherwise the locked view under the upgrade sheet. */
export function EntitlementGate({ productId, children }: Props): ReactNode {
  return useIsOwned(productId) ? children : <LockedView productId={productId} />;
}
