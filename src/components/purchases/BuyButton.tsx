import type { ReactNode } from 'react';
import type { Checkout } from '../../hooks/checkout';
import type { ProductId } from '../../lib/purchases/products';
import { Button } from '../Button';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

type Props = {
  checkout: Checkout;
  productId: ProductId;
  /** The text before the price. */
  label: string;
};

export function BuyButton({ checkout, productId, label }: Props): ReactNode {
  const { name, color } = PRODUCT_DESCRIPTIONS[productId];
  const price = checkout.getPrice(productId);
  const priceSuffix = price ? ` for ${price}` : '';
  const isBusy = price ? checkout.buyingProductId === productId : checkout.isLoading;
  return (
    <Button
      label={label + priceSuffix}
      accessibilityLabel={`Buy ${name}${priceSuffix}`}
      color={color}
      isBusy={isBusy}
      isDisabled={!isBusy && (!price || checkout.isBusy)}
      onPress={() => checkout.sendRequest({ type: 'buy', productId })}
    />
  );
}
