import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../lib/color';
import type { ProductId } from '../lib/purchases/products';
import { type ColorName, radius, spacing, useTheme } from '../theme';
import { FormRow } from './form/FormRow';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './purchases/LockBadge';
import { PRODUCT_DESCRIPTIONS } from './purchases/productDescriptions';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  color?: ColorName;
  label: string;
  value?: string;
  /** The product that the destination requires and the user does not own. */
  missingProductId?: ProductId;
  onPress: () => void;
};

/** A row with an icon tile that opens another screen. */
export function MenuRow({
  icon,
  color = 'secondary',
  label,
  value,
  missingProductId,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const iconTile = (
    <View style={[styles.iconTile, { backgroundColor: applyOpacity(colors[color], 0.16) }]}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value}
      accessibilityHint={missingProductId && `Needs ${PRODUCT_DESCRIPTIONS[missingProductId].name}`}
      onPress={() => onPress()}
    >
      <FormRow leading={iconTile} label={label} chevron="forward">
        {value ? (
          <Text variant="field" color="secondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {missingProductId && <LockBadge productId={missingProductId} />}
      </FormRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 9,
    marginRight: spacing.xs,
    borderRadius: radius.sm,
  },
  value: { flexShrink: 0 },
});
