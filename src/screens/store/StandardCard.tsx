import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { BenefitList } from '../../components/purchases/BenefitList';
import { BuyButton } from '../../components/purchases/BuyButton';
import type { Checkout } from '../../hooks/checkout';
import { usePurchaseStatus } from '../../hooks/entitlements';
import { applyOpacity } from '../../lib/color';
import { createThemedStyles, spacing } from '../../theme';
import { ProductSummary } from './ProductSummary';
import { PurchaseStatusLabel } from './PurchaseStatusLabel';

export function StandardCard({ checkout }: { checkout: Checkout }): ReactNode {
  const styles = useStyles();
  const status = usePurchaseStatus('standard');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ProductSummary productId="standard" isFeatured />
        {status && <PurchaseStatusLabel productId="standard" status={status} />}
      </View>
      <BenefitList productId="standard" />
      {status !== 'owned' && <BuyButton checkout={checkout} productId="standard" label="Buy" />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    borderColor: applyOpacity(colors.accent, 0.5),
    backgroundColor: applyOpacity(colors.accent, 0.07),
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
