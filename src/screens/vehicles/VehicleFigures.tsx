import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/clock';
import { useVehicleFormatters } from '../../hooks/vehicles/formatters';
import { useConsumptionHistory, useOdometer, usePeriodSummary } from '../../hooks/vehicles/summary';
import { calculateAverageConsumption } from '../../lib/vehicles/consumption';
import { createPeriod } from '../../lib/vehicles/periods';
import type { Vehicle } from '../../lib/vehicles/types';
import { FigureRow } from './FigureRow';

type Props = { vehicle: Vehicle; onPress: () => void };

/** A vehicle's odometer, its average consumption and its cost this year. */
export function VehicleFigures({ vehicle, onPress }: Props): ReactNode {
  const formatters = useVehicleFormatters();
  const { range } = createPeriod('year', useToday());
  const odometerQuery = useOdometer(vehicle);
  const summaryQuery = usePeriodSummary({ vehicleId: vehicle.id, range });
  const historyQuery = useConsumptionHistory(vehicle.id);

  const failedQueries = [odometerQuery, summaryQuery, historyQuery].filter(
    ({ isError }) => isError,
  );
  if (failedQueries.length > 0) {
    const retryQueries = (): void => failedQueries.forEach((query) => void query.refetch());
    return (
      <Notice
        icon="alert-circle"
        color="error"
        message="Couldn’t load the figures."
        action={{ label: 'Try again', onPress: retryQueries }}
      />
    );
  }

  const odometer = odometerQuery.data;
  const consumption = calculateAverageConsumption(historyQuery.data?.intervals ?? []);
  const figures = [
    {
      value: odometer === undefined ? null : formatters.formatDistance(odometer),
      caption: 'odometer',
    },
    {
      value: consumption ? formatters.formatConsumptionValue(consumption, vehicle.fuelType) : null,
      caption: formatters.getConsumptionUnit(vehicle.fuelType).symbol,
    },
    {
      value: summaryQuery.data ? formatters.formatTotal(summaryQuery.data.totalCost) : null,
      caption: 'this year',
    },
  ];
  return (
    <Touchable onPress={onPress}>
      <FigureRow figures={figures} variant="heading" />
    </Touchable>
  );
}
