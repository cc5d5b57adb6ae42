import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { useSelectableVehicles } from '../../../hooks/vehicles/vehicles';
import type { RecordKind, Vehicle } from '../../../lib/vehicles/types';
import type { RootNavigation } from '../../../navigation/types';

export type RecordFormProps<Item> = {
  /** Null for a new record. */
  record: Item | null;
  vehicles: Vehicle[];
  initialVehicle: Vehicle;
};

type Props<Item> = {
  kind: RecordKind;
  /** Undefined for a new record. */
  recordId: string | undefined;
  recordQuery: UseQueryResult<Item | null>;
  /** The vehicle of a new record. It defaults to the one driven last. */
  vehicleId: string | undefined;
  children: (formProps: RecordFormProps<Item>) => ReactNode;
};

/** Loads what the form of a trip, refuel or cost needs, and draws each state that has no form. */
export function RecordLoader<Item extends { vehicleId: string }>({
  kind,
  recordId,
  recordQuery,
  vehicleId,
  children,
}: Props<Item>): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const selectedId = recordQuery.data?.vehicleId ?? vehicleId;
  const vehiclesQuery = useSelectableVehicles(selectedId);

  function renderForm(record: Item | null, vehicles: Vehicle[]): ReactNode {
    if (recordId !== undefined && !record) {
      return (
        <EmptyState
          icon="trash"
          color="car"
          title={`This ${kind} has been deleted`}
          message="It’s no longer in your car log."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    const initialVehicle = vehicles.find(({ id }) => id === selectedId) ?? vehicles[0];
    if (!initialVehicle) {
      return (
        <EmptyState
          icon="car"
          color="car"
          title="Add a vehicle first"
          message={`A name is all it needs. Your ${kind} will be waiting here.`}
          action={{ label: 'Add vehicle', onPress: () => navigation.navigate('VehicleEditor', {}) }}
        />
      );
    }
    return children({ record, vehicles, initialVehicle });
  }

  return (
    <QueryContent query={recordQuery} errorTitle={`Couldn’t load this ${kind}`}>
      {(record) => (
        <QueryContent query={vehiclesQuery} errorTitle="Couldn’t load your vehicles">
          {(vehicles) => renderForm(record, vehicles)}
        </QueryContent>
      )}
    </QueryContent>
  );
}
