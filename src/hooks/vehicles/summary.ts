import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RecordFilter } from '../../db/vehicles/conditions';
import { getOdometer } from '../../db/vehicles/readings';
import { listRefuelReadings } from '../../db/vehicles/refuels';
import { getPeriodSummary } from '../../db/vehicles/summary';
import type { Instant } from '../../lib/dates/calendarDate';
import { buildConsumptionHistory, type ConsumptionHistory } from '../../lib/vehicles/consumption';
import type { PeriodSummary } from '../../lib/vehicles/summary';
import type { Vehicle } from '../../lib/vehicles/types';
import { useDatabase } from '../database';
import { CAR_LOG_KEY, useCarLogQuery } from './carLog';

/** Covers all refuels of a vehicle, because an interval can open before any page or period. */
export function useConsumptionHistory(vehicleId: string): UseQueryResult<ConsumptionHistory> {
  const { orm } = useDatabase();
  return useQuery({
    queryKey: [...CAR_LOG_KEY, 'consumptionHistory', vehicleId],
    queryFn: async () => buildConsumptionHistory(await listRefuelReadings(orm, vehicleId)),
  });
}

/** Keeps the previous summary as its data while that of a new `filter` loads. */
export function usePeriodSummary(filter: RecordFilter): UseQueryResult<PeriodSummary> {
  const { orm } = useDatabase();
  return useQuery({
    queryKey: [...CAR_LOG_KEY, 'periodSummary', filter],
    queryFn: () => getPeriodSummary(orm, filter),
    placeholderData: keepPreviousData,
  });
}

/** Returns the last reading up to and including `until`, or overall without `until`. */
export function useOdometer(vehicle: Vehicle, until?: Instant): UseQueryResult<number> {
  return useCarLogQuery(['odometer', vehicle, until], (orm) => getOdometer(orm, vehicle, until));
}
