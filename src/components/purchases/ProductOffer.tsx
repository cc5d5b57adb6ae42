import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCheckout } from '../../hooks/checkout';
import { useIsLowWindow } from '../../hooks/windowSize';
import type { ProductId } from '../../lib/purchases/products';
import { sizes, spacing } from '../../theme';
import { Button } from '../Button';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';
import { BenefitList } from './BenefitList';
import { BuyButton } from './BuyButton';
import { CheckoutNotice } from './CheckoutNotice';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';
import { RestoreButton } from './RestoreButton';

type Props = { productId: ProductId; title?: string; onDecline: () => void };

/** The content of the upgrade sheet. */
export function ProductOffer({ productId, title, onDecline }: Props): ReactNode {
  const checkout = useCheckout();
  const isLowWindow = useIsLowWindow();
  const { name, icon, color, upgradeTitle } = PRODUCT_DESCRIPTIONS[productId];
  return (
    <View testID="upgrade-sheet" style={styles.offer}>
      <View style={[styles.header, isLowWindow && styles.compactHeader]}>
        <IconDisc icon={icon} color={color} size={56} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title ?? upgradeTitle}
          </Text>
          <Text color="secondary">One purchase, no subscription.</Text>
        </View>
      </View>
      <BenefitList productId={productId} />
      <CheckoutNotice checkout={checkout} productIds={[productId]} />
      <View style={styles.actions}>
        <BuyButton checkout={checkout} productId={productId} label={`Buy ${name}`} />
        <View style={styles.secondaryActions}>
          <RestoreButton checkout={checkout} color={color} />
          <Button label="Not now" variant="plain" color="secondary" onPress={onDecline} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.md, paddingHorizontal: spacing.sm },
  header: { gap: sizes.rowGap, paddingTop: spacing.sm },
  compactHeader: { flexDirection: 'row', alignItems: 'center', paddingTop: 0 },
  titles: { flexShrink: 1, gap: spacing.xs },
  actions: { gap: spacing.xs },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
