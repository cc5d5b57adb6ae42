import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, sizes, spacing } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; color: ColorName; onPress: () => void };

/** A button with its icon above its label. The tiles of a row share its width equally. */
export function Tile({ icon, label, color, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Card style={styles.card}>
        <Icon name={icon} size={22} color={color} />
        <Text variant="secondary" weight="semibold" isCentered isFixed>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: sizes.rowGap,
  },
});
