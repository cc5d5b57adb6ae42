import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/states/EmptyState';
import type { Vehicle } from '../../lib/vehicles/types';
import type { RootNavigation } from '../../navigation/types';

/** `vehicle` is null if it has been deleted. */
export function NoTripsState({ vehicle }: { vehicle: Vehicle | null }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const action =
    vehicle && !vehicle.archived
      ? {
          label: 'Add first trip',
          onPress: () =>
            navigation.navigate('TripEditor', { initialValues: { vehicleId: vehicle.id } }),
        }
      : { label: 'Go back', onPress: () => navigation.goBack() };
  return (
    <EmptyState
      icon="document-text"
      color="car"
      title="No trips to report"
      message="A mileage report lists a vehicle’s trips, with business and private totals."
      action={action}
    />
  );
}
