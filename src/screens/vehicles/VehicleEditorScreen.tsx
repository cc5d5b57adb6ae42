import type { ReactNode } from 'react';
import { QueryContent } from '../../components/states/QueryContent';
import { useRecordCounts } from '../../hooks/vehicles/records';
import { useVehicle } from '../../hooks/vehicles/vehicles';
import type { RootScreenProps } from '../../navigation/types';
import { VehicleForm } from './editors/VehicleForm';

const ERROR_TITLE = 'Couldn’t load this vehicle';

export function VehicleEditorScreen({ route }: RootScreenProps<'VehicleEditor'>): ReactNode {
  const { vehicleId } = route.params;
  const vehicleQuery = useVehicle(vehicleId);
  const countsQuery = useRecordCounts(vehicleId);
  return (
    <QueryContent query={vehicleQuery} errorTitle={ERROR_TITLE}>
      {(vehicle) => (
        <QueryContent query={countsQuery} errorTitle={ERROR_TITLE}>
          {(recordCounts) => <VehicleForm vehicle={vehicle} recordCounts={recordCounts} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}
