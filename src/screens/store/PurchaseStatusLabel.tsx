import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PRODUCT_DESCRIPTIONS } from '../../components/purchases/productDescriptions';
import { Text } from '../../components/Text';
import type { PurchaseStatus } from '../../hooks/entitlements';
import type { ProductId } from '../../lib/purchases/products';
import { spacing } from '../../theme';

const STATUS_STYLES = {
  owned: { label: 'Owned', icon: 'checkmark-circle', color: 'success' },
  pending: { label: 'Pending', icon: 'time', color: 'warning' },
} as const;

type Props = { productId: ProductId; status: PurchaseStatus };

export function PurchaseStatusLabel({ productId, status }: Props): ReactNode {
  const { label, icon, color } = STATUS_STYLES[status];
  const { name } = PRODUCT_DESCRIPTIONS[productId];
  return (
    <View accessible aria-label={`${name}, ${label}`} style={styles.label}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="control" color={color} isFixed>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
