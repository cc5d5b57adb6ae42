import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, opacity, radius, spacing } from '../../theme';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Action = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
};

type Props = { actions: Action[]; color: ColorName };

/** A row of equally wide buttons, each with its icon above its label. */
export function ActionTiles({ actions, color }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress, isDisabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.button, isDisabled && styles.disabled]}
        >
          <Card style={styles.tile}>
            <Icon name={icon} size={22} color={color} />
            <Text variant="event" color={color} isCentered isFixed>
              {label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  disabled: { opacity: opacity.disabled },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
});
