import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductId } from '../../lib/purchases/products';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

export function BenefitList({ productId }: { productId: ProductId }): ReactNode {
  const { benefits, color } = PRODUCT_DESCRIPTIONS[productId];
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark" color={color} />
          <Text style={styles.text}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
