import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';

type Props = { icon: IconName; label: string; onPress: () => void };

export function ViewTile({ icon, label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Icon name={icon} size={26} color="accent" />
        <Text weight="semibold">{label}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
