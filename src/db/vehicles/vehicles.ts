import { desc, eq, max, sql } from 'drizzle-orm';
import type { Vehicle } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { trips, vehicles } from '../schema/vehicles';

const CREATION_ORDER = sql`rowid`;

/** Returns all vehicles, archived ones too, in the order of their creation. */
export async function listVehicles(orm: Orm): Promise<Vehicle[]> {
  return orm.select().from(vehicles).orderBy(CREATION_ORDER);
}

/** Returns all vehicles, the one with the latest trip first. */
export async function listVehiclesByLastTrip(orm: Orm): Promise<Vehicle[]> {
  const lastTripDate = orm
    .select({ date: max(trips.date) })
    .from(trips)
    .where(eq(trips.vehicleId, vehicles.id));
  return orm.select().from(vehicles).orderBy(desc(lastTripDate), CREATION_ORDER);
}

export async function saveVehicle(orm: Orm, vehicle: Vehicle): Promise<void> {
  await orm
    .insert(vehicles)
    .values(vehicle)
    .onConflictDoUpdate({ target: vehicles.id, set: vehicle });
}

/** The foreign keys cascade to the vehicle's trips, refuels and costs. */
export async function deleteVehicle(orm: Orm, id: string): Promise<void> {
  await orm.delete(vehicles).where(eq(vehicles.id, id));
}
