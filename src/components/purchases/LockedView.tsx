import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useEndUpgradeRequest, useRequireProduct } from '../../hooks/entitlements';
import type { ProductId } from '../../lib/purchases/products';
import { EmptyState } from '../states/EmptyState';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

/** Opens the upgrade sheet each time its screen gains focus, and closes it when focus leaves. */
export function LockedView({ productId }: { productId: ProductId }): ReactNode {
  const requireProduct = useRequireProduct();
  const endUpgradeRequest = useEndUpgradeRequest();
  const { name, color, lockedTitle, lockedMessage } = PRODUCT_DESCRIPTIONS[productId];

  useFocusEffect(
    useCallback(() => {
      requireProduct(productId);
      return () => endUpgradeRequest(productId);
    }, [productId, requireProduct, endUpgradeRequest]),
  );

  return (
    <EmptyState
      icon="lock-closed"
      color={color}
      title={lockedTitle}
      message={lockedMessage}
      action={{ label: `Unlock ${name}`, onPress: () => requireProduct(productId) }}
    />
  );
}
