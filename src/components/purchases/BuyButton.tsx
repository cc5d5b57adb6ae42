import type { ReactNode } from 'react';
import type { Checkout } from '../../hooks/checkout';
import type { ProductId } from '../../lib/purchases/products';
import { Button } from '../Button';
import { getBuyAction } from './buyAction';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

type Props = {
  checkout: Checkout;
  productId: ProductId;
  /** The text before the price. */
  label: string;
};

export function BuyButton({ checkout, productId, label }: Props): ReactNode {
  const { price, ...buttonProps } = getBuyAction(checkout, productId);
  const { color } = PRODUCT_DESCRIPTIONS[productId];
  return <Button label={price ? `${label} for ${price}` : label} color={color} {...buttonProps} />;
}
