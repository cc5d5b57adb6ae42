import type { ReactNode } from 'react';
import { useRefuel } from '../../hooks/vehicles/refuels';
import type { RootScreenProps } from '../../navigation/types';
import { RecordLoader } from './editors/RecordLoader';
import { RefuelForm } from './editors/RefuelForm';

export function RefuelEditorScreen({ route }: RootScreenProps<'RefuelEditor'>): ReactNode {
  const { refuelId, vehicleId } = route.params;
  const refuelQuery = useRefuel(refuelId);
  return (
    <RecordLoader kind="refuel" recordId={refuelId} recordQuery={refuelQuery} vehicleId={vehicleId}>
      {(formProps) => <RefuelForm {...formProps} />}
    </RecordLoader>
  );
}
