import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { ContentColumn } from '../../components/ContentColumn';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useVehicles } from '../../hooks/vehicles/vehicles';
import { describeVehicle } from '../../lib/vehicles/labels';
import type { Vehicle } from '../../lib/vehicles/types';
import type { LogsScreenProps } from '../../navigation/types';
import { VehicleCard } from './VehicleCard';

export function VehicleList(): ReactNode {
  const navigation = useNavigation<LogsScreenProps<'Vehicles'>['navigation']>();
  const vehiclesQuery = useVehicles();

  function openVehicle({ id }: Vehicle): void {
    navigation.navigate('VehicleDetail', { vehicleId: id });
  }

  function renderEmptyState(): ReactNode {
    return (
      <EmptyState
        icon="car"
        color="car"
        title="No vehicles yet"
        message="Keep your trips, refuels and costs together, and see what driving really costs you."
        action={{
          label: 'Add first vehicle',
          onPress: () => navigation.navigate('VehicleEditor', {}),
        }}
      >
        <Button
          label="Import from another app"
          variant="plain"
          color="car"
          onPress={() => navigation.navigate('Import', {})}
        />
      </EmptyState>
    );
  }

  function renderVehicles(vehicles: Vehicle[]): ReactNode {
    const activeVehicles = vehicles.filter((vehicle) => !vehicle.archived);
    const archivedVehicles = vehicles.filter((vehicle) => vehicle.archived);
    return (
      <ScrollView>
        <ContentColumn>
          {activeVehicles.map((vehicle) => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} onPress={() => openVehicle(vehicle)} />
          ))}
          {archivedVehicles.length > 0 && (
            <RowGroup label="Archived">
              {archivedVehicles.map((vehicle) => (
                <ListRow
                  key={vehicle.id}
                  leading={<IconDisc icon="archive" color="secondary" />}
                  title={vehicle.name}
                  subtitle={describeVehicle(vehicle)}
                  trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
                  onPress={() => openVehicle(vehicle)}
                />
              ))}
            </RowGroup>
          )}
        </ContentColumn>
      </ScrollView>
    );
  }

  return (
    <QueryContent query={vehiclesQuery} errorTitle="Couldn’t load your vehicles">
      {(vehicles) => (vehicles.length === 0 ? renderEmptyState() : renderVehicles(vehicles))}
    </QueryContent>
  );
}
