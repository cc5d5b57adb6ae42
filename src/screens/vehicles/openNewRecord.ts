import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RecordKind } from '../../lib/vehicles/types';
import type { RootNavigation } from '../../navigation/types';

/** Returns a function that opens the editor for a new record of the vehicle. */
export function useOpenNewRecord(vehicleId: string): (kind: RecordKind) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    (kind) => {
      if (kind === 'trip') navigation.navigate('TripEditor', { initialValues: { vehicleId } });
      else navigation.navigate(kind === 'refuel' ? 'RefuelEditor' : 'CostEditor', { vehicleId });
    },
    [navigation, vehicleId],
  );
}
