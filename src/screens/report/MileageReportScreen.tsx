import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useVehicleTrips } from '../../hooks/mileageReport';
import { useVehicle } from '../../hooks/vehicles/vehicles';
import type { RootScreenProps } from '../../navigation/types';
import { NoTripsState } from './NoTripsState';
import { VehicleReport } from './VehicleReport';

export function MileageReportScreen({ route }: RootScreenProps<'MileageReport'>): ReactNode {
  const { vehicleId, period } = route.params;
  const vehicleQuery = useVehicle(vehicleId);
  const tripsQuery = useVehicleTrips(vehicleId);
  return (
    <Screen>
      <QueryContent query={vehicleQuery} errorTitle="Couldn’t load this vehicle">
        {(vehicle) => (
          <QueryContent query={tripsQuery} errorTitle="Couldn’t load your trips">
            {(trips) =>
              vehicle && trips.length > 0 ? (
                <VehicleReport vehicle={vehicle} trips={trips} initialRange={period} />
              ) : (
                <NoTripsState vehicle={vehicle} />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
