import type { UseQueryResult } from '@tanstack/react-query';
import { findCost, listCostsInRange, saveCost } from '../../db/vehicles/costs';
import type { DateRange } from '../../lib/dates/calendarDate';
import type { CostItem, WithVehicle } from '../../lib/vehicles/types';
import { useCarLogQuery, useCarLogWrite, useRangeQuery } from './carLog';

/** The data is null if no cost has `id`. */
export function useCost(id: string | undefined): UseQueryResult<CostItem | null> {
  return useCarLogQuery(['cost', id], (orm) => (id ? findCost(orm, id) : null));
}

/** Returns the costs of all vehicles, oldest first; none unless the car manager is owned. */
export function useCostsInRange(range: DateRange): UseQueryResult<WithVehicle<CostItem>[]> {
  return useRangeQuery('costsInRange', range, listCostsInRange);
}

export function useSaveCost(): (cost: CostItem) => Promise<void> {
  return useCarLogWrite(saveCost);
}
