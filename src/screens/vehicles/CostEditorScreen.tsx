import type { ReactNode } from 'react';
import { useCost } from '../../hooks/vehicles/costs';
import type { RootScreenProps } from '../../navigation/types';
import { CostForm } from './editors/CostForm';
import { RecordLoader } from './editors/RecordLoader';

export function CostEditorScreen({ route }: RootScreenProps<'CostEditor'>): ReactNode {
  const { costId, vehicleId } = route.params;
  const costQuery = useCost(costId);
  return (
    <RecordLoader kind="cost" recordId={costId} recordQuery={costQuery} vehicleId={vehicleId}>
      {(formProps) => <CostForm {...formProps} />}
    </RecordLoader>
  );
}
