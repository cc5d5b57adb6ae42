import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getBuyAction } from '../../components/purchases/buyAction';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Checkout } from '../../hooks/checkout';
import type { ProductId } from '../../lib/purchases/products';
import { createThemedStyles, opacity, radius, sizes, useTheme } from '../../theme';

type Props = { checkout: Checkout; productId: ProductId };

export function PriceButton({ checkout, productId }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { price, accessibilityLabel, isBusy, isDisabled, onPress } = getBuyAction(
    checkout,
    productId,
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isDisabled && styles.disabled]}>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Text variant="control" color={price ? 'accent' : 'secondary'} isTabular isFixed>
            {price ?? 'Unavailable'}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: 66,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.rowGap,
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
  disabled: { opacity: opacity.disabled },
}));
