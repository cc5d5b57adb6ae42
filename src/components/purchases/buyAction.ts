import type { Checkout } from '../../hooks/checkout';
import type { ProductId } from '../../lib/purchases/products';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

type BuyAction = {
  price: string | undefined;
  accessibilityLabel: string;
  /** True while the price loads or the purchase runs. */
  isBusy: boolean;
  /** True without a price, or while another request runs. */
  isDisabled: boolean;
  onPress: () => void;
};

/** Returns the state of a control that buys `productId`. */
export function getBuyAction(checkout: Checkout, productId: ProductId): BuyAction {
  const { name } = PRODUCT_DESCRIPTIONS[productId];
  const price = checkout.getPrice(productId);
  const isBusy = price ? checkout.buyingProductId === productId : checkout.isLoading;
  return {
    price,
    accessibilityLabel: price ? `Buy ${name} for ${price}` : `Buy ${name}`,
    isBusy,
    isDisabled: !isBusy && (!price || checkout.isBusy),
    onPress: () => checkout.sendRequest({ type: 'buy', productId }),
  };
}
