import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRODUCT_DESCRIPTIONS } from '../../components/purchases/productDescriptions';
import { Touchable } from '../../components/Touchable';
import type { Checkout } from '../../hooks/checkout';
import { usePurchaseStatus, useRequireProduct } from '../../hooks/entitlements';
import type { ProductId } from '../../lib/purchases/products';
import { sizes, spacing } from '../../theme';
import { PriceButton } from './PriceButton';
import { ProductSummary } from './ProductSummary';
import { PurchaseStatusLabel } from './PurchaseStatusLabel';

type Props = { checkout: Checkout; productId: ProductId };

/** The price buys the add-on; the rest of the row opens its upgrade sheet. */
export function AddOnRow({ checkout, productId }: Props): ReactNode {
  const status = usePurchaseStatus(productId);
  const requireProduct = useRequireProduct();
  const { name, tagline } = PRODUCT_DESCRIPTIONS[productId];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`About ${name}`}
        accessibilityHint={tagline}
        disabled={status === 'owned' || checkout.isBusy}
        onPress={() => requireProduct(productId)}
        style={styles.summary}
      >
        <ProductSummary productId={productId} />
      </Touchable>
      {status ? (
        <PurchaseStatusLabel productId={productId} status={status} />
      ) : (
        <PriceButton checkout={checkout} productId={productId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.rowInset,
  },
  summary: { flex: 1, paddingVertical: 10 },
});
