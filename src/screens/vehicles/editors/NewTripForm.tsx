import { type ReactNode, useState } from 'react';
import { QueryContent } from '../../../components/states/QueryContent';
import { useDrivenRoutes, useTripStart } from '../../../hooks/vehicles/trips';
import type { TripDraft } from '../../../lib/vehicles/trips';
import type { Trip } from '../../../lib/vehicles/types';
import { useGetCurrentMinute } from './currentMinute';
import type { RecordFormProps } from './RecordLoader';
import { TripForm } from './TripForm';

const ERROR_TITLE = 'Couldn’t load your earlier trips';

type Props = RecordFormProps<Trip> & { initialValues: Partial<TripDraft> };

/** Loads the history that the form's proposals use, so that no tap can precede them. */
export function NewTripForm({ initialValues, ...formProps }: Props): ReactNode {
  const getCurrentMinute = useGetCurrentMinute();
  const [date] = useState(() => initialValues.date ?? getCurrentMinute());
  const startQuery = useTripStart(formProps.initialVehicle, date);
  const routesQuery = useDrivenRoutes();
  return (
    <QueryContent query={startQuery} errorTitle={ERROR_TITLE}>
      {() => (
        <QueryContent query={routesQuery} errorTitle={ERROR_TITLE}>
          {() => <TripForm {...formProps} givenValues={{ ...initialValues, date }} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}
