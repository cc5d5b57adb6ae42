import type { VehicleLog } from '../lib/import/vehicleLog';
import type { Vehicle } from '../lib/vehicles/types';
import type { Orm } from './database';
import { listCosts } from './vehicles/costs';
import { listRefuels } from './vehicles/refuels';
import { listTrips } from './vehicles/trips';

/** Returns each of `vehicles` with all its records, oldest first. */
export async function listVehicleLogs(orm: Orm, vehicles: Vehicle[]): Promise<VehicleLog[]> {
  return Promise.all(
    vehicles.map(async (vehicle) => {
      const filter = { vehicleId: vehicle.id };
      return {
        vehicle,
        refuels: await listRefuels(orm, filter),
        costs: await listCosts(orm, filter),
        trips: await listTrips(orm, filter),
      };
    }),
  );
}
