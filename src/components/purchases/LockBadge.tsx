import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ProductId } from '../../lib/purchases/products';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

/** Names the product that unlocks a row. */
export function LockBadge({ productId }: { productId: ProductId }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Icon name="lock-closed" size={12} color="secondary" />
      <Text variant="event" color="secondary" isFixed>
        {PRODUCT_DESCRIPTIONS[productId].name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
