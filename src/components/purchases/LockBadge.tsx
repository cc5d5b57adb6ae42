import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ProductId } from '../../lib/purchases/products';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PRODUCT_DESCRIPTIONS } from './productDescriptions';

/** Marks a row that requires `productId`. */
export function LockBadge({ productId }: { productId: ProductId }): ReactNode {
  return (
    <View style={useStyles().badge}>
      <Icon name="lock-closed" size={12} color="secondary" />
      <Text variant="event" color="secondary" isFixed>
        {productId === 'standard' ? PRODUCT_DESCRIPTIONS.standard.name : 'Add-on'}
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
