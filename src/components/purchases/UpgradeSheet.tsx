import type { ReactNode } from 'react';
import { useUpgradeRequest } from '../../hooks/entitlements';
import { ProductSheet } from './ProductSheet';

/** Offers the product that `useRequireProduct` found missing. It is mounted once, above the navigator. */
export function UpgradeSheet(): ReactNode {
  const request = useUpgradeRequest();
  if (!request) return null;
  const { productId, title } = request;
  return <ProductSheet key={productId} productId={productId} title={title} />;
}
