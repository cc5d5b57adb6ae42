import type { ReactNode } from 'react';
import { useRequestedProductId } from '../../hooks/entitlements';
import { ProductSheet } from './ProductSheet';

/** Offers the product that `useRequireProduct` found missing. It is mounted once, above the navigator. */
export function UpgradeSheet(): ReactNode {
  const productId = useRequestedProductId();
  return productId && <ProductSheet key={productId} productId={productId} />;
}
