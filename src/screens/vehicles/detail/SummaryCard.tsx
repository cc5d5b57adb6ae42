import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { QueryContent } from '../../../components/states/QueryContent';
import { useConsumptionHistory, usePeriodSummary } from '../../../hooks/vehicles/summary';
import type { DateRange } from '../../../lib/dates/calendarDate';
import type { Vehicle } from '../../../lib/vehicles/types';
import { SummarySkeleton } from './SummarySkeleton';
import { VehicleSummary } from './VehicleSummary';

type Props = { vehicle: Vehicle; range: DateRange | undefined };

/** Loads the figures of `range` and draws them, or their loading or error state, on a card. */
export function SummaryCard({ vehicle, range }: Props): ReactNode {
  const summaryQuery = usePeriodSummary({ vehicleId: vehicle.id, range });
  const historyQuery = useConsumptionHistory(vehicle.id);
  const stateProps = { errorTitle: 'Couldn’t load the summary', skeleton: <SummarySkeleton /> };
  return (
    <Card>
      <QueryContent query={summaryQuery} {...stateProps}>
        {(summary) => (
          <QueryContent query={historyQuery} {...stateProps}>
            {(history) => (
              <VehicleSummary
                summary={summary}
                history={history}
                range={range}
                fuelType={vehicle.fuelType}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Card>
  );
}
