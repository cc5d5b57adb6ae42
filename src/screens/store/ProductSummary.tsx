import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../components/IconDisc';
import { PRODUCT_DESCRIPTIONS } from '../../components/purchases/productDescriptions';
import { Text } from '../../components/Text';
import type { ProductId } from '../../lib/purchases/products';
import { sizes } from '../../theme';

type Props = { productId: ProductId; isFeatured?: boolean };

export function ProductSummary({ productId, isFeatured }: Props): ReactNode {
  const { name, icon, color, tagline } = PRODUCT_DESCRIPTIONS[productId];
  return (
    <View style={styles.summary}>
      <IconDisc icon={icon} color={color} size={isFeatured ? 44 : 40} isSolid={isFeatured} />
      <View style={styles.texts}>
        <Text variant={isFeatured ? 'subtitle' : 'rowTitle'}>{name}</Text>
        <Text variant="secondary" color="secondary">
          {tagline}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: sizes.rowGap },
  texts: { flexShrink: 1 },
});
