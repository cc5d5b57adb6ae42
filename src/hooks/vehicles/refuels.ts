import type { UseQueryResult } from '@tanstack/react-query';
import {
  findRefuel,
  listRecentStations,
  listRefuelsInRange,
  saveRefuelInOrder,
} from '../../db/vehicles/refuels';
import type { DateRange } from '../../lib/dates/calendarDate';
import type { OdometerConflict } from '../../lib/vehicles/refuelOrder';
import type { Refuel, WithVehicle } from '../../lib/vehicles/types';
import { useCarLogQuery, useCarLogWrite, useRangeQuery } from './carLog';

/** The data is null if no refuel has `id`. */
export function useRefuel(id: string | undefined): UseQueryResult<Refuel | null> {
  return useCarLogQuery(['refuel', id], (orm) => (id ? findRefuel(orm, id) : null));
}

/** Returns the refuels of all vehicles, oldest first; none unless the car manager is owned. */
export function useRefuelsInRange(range: DateRange): UseQueryResult<WithVehicle<Refuel>[]> {
  return useRangeQuery('refuelsInRange', range, listRefuelsInRange);
}

export function useRecentStations(vehicleId: string): UseQueryResult<string[]> {
  return useCarLogQuery(['recentStations', vehicleId], (orm) => listRecentStations(orm, vehicleId));
}

/** The returned function resolves to a conflict, and saves nothing, if the odometer is out of order. */
export function useSaveRefuel(): (refuel: Refuel) => Promise<OdometerConflict | null> {
  return useCarLogWrite(saveRefuelInOrder);
}
