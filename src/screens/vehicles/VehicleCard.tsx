import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeVehicle } from '../../lib/vehicles/labels';
import type { Vehicle } from '../../lib/vehicles/types';
import { sizes, spacing } from '../../theme';
import { useOpenNewRecord } from './openNewRecord';
import { VehicleFigures } from './VehicleFigures';

const QUICK_ACTIONS = [
  { kind: 'trip', label: 'Trip' },
  { kind: 'refuel', label: 'Refuel' },
] as const;

type Props = { vehicle: Vehicle; onPress: () => void };

export function VehicleCard({ vehicle, onPress }: Props): ReactNode {
  const openNewRecord = useOpenNewRecord(vehicle.id);
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.header}>
        <IconDisc icon="car" color="car" size={44} isSolid />
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={2}>
            {vehicle.name}
          </Text>
          <Text variant="secondary" color="secondary" numberOfLines={1}>
            {describeVehicle(vehicle)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Touchable>
      <VehicleFigures vehicle={vehicle} onPress={onPress} />
      <View style={styles.actions}>
        {QUICK_ACTIONS.map(({ kind, label }) => (
          <Button
            key={kind}
            label={label}
            accessibilityLabel={`Add ${kind} to ${vehicle.name}`}
            icon="add"
            variant="tinted"
            color="car"
            onPress={() => openNewRecord(kind)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: sizes.rowInset },
  header: { flexDirection: 'row', alignItems: 'center', gap: sizes.rowGap },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
