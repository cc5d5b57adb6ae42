import type { ReactNode } from 'react';
import { useTrip } from '../../hooks/vehicles/trips';
import type { RootScreenProps } from '../../navigation/types';
import { NewTripForm } from './editors/NewTripForm';
import { RecordLoader } from './editors/RecordLoader';
import { TripForm } from './editors/TripForm';

export function TripEditorScreen({ route }: RootScreenProps<'TripEditor'>): ReactNode {
  const { tripId, initialValues = {} } = route.params;
  const tripQuery = useTrip(tripId);
  return (
    <RecordLoader
      kind="trip"
      recordId={tripId}
      recordQuery={tripQuery}
      vehicleId={initialValues.vehicleId}
    >
      {(formProps) =>
        formProps.record ? (
          <TripForm {...formProps} givenValues={formProps.record} />
        ) : (
          <NewTripForm {...formProps} initialValues={initialValues} />
        )
      }
    </RecordLoader>
  );
}
