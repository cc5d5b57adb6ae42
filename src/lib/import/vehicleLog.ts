import type { CostItem, Refuel, Trip, Vehicle } from '../vehicles/types';

export type RecordLists = { refuels: Refuel[]; costs: CostItem[]; trips: Trip[] };

/** A vehicle with its records. */
export type VehicleLog = RecordLists & { vehicle: Vehicle };

export function getRecordCount({ refuels, costs, trips }: RecordLists): number {
  return refuels.length + costs.length + trips.length;
}
