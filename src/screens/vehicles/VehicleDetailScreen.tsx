import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useRecordCounts } from '../../hooks/vehicles/records';
import { useVehicle } from '../../hooks/vehicles/vehicles';
import type { LogsScreenProps } from '../../navigation/types';
import { VehicleLog } from './detail/VehicleLog';

const ERROR_TITLE = 'Couldn’t load this vehicle';

export function VehicleDetailScreen({
  navigation,
  route,
}: LogsScreenProps<'VehicleDetail'>): ReactNode {
  const vehicleQuery = useVehicle(route.params.vehicleId);
  const countsQuery = useRecordCounts(route.params.vehicleId);
  const isFocused = useIsFocused();
  const isDeleted = vehicleQuery.data === null && !vehicleQuery.isFetching;

  // Waiting for the focus keeps this from closing the screen that removed the vehicle.
  useEffect(() => {
    if (isDeleted && isFocused) navigation.popTo('Vehicles');
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen>
      <QueryContent query={vehicleQuery} errorTitle={ERROR_TITLE}>
        {(vehicle) => (
          <QueryContent query={countsQuery} errorTitle={ERROR_TITLE}>
            {(recordCounts) =>
              vehicle && (
                <VehicleLog key={vehicle.id} vehicle={vehicle} recordCounts={recordCounts} />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
