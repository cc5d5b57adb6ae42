import { type ReactNode, useState } from 'react';
import { useEndUpgradeRequest, useIsOwned } from '../../hooks/entitlements';
import type { ProductId } from '../../lib/purchases/products';
import { Sheet } from '../Sheet';
import { ProductOffer } from './ProductOffer';

type Props = { productId: ProductId; title?: string };

/** Opens on mount and closes once `productId` is owned. The locked action continues after that. */
export function ProductSheet({ productId, title }: Props): ReactNode {
  const isOwned = useIsOwned(productId);
  const endUpgradeRequest = useEndUpgradeRequest();
  const [isDeclined, setIsDeclined] = useState(false);
  return (
    <Sheet isOpen={!isOwned && !isDeclined} onClose={() => endUpgradeRequest(productId)}>
      <ProductOffer productId={productId} title={title} onDecline={() => setIsDeclined(true)} />
    </Sheet>
  );
}
