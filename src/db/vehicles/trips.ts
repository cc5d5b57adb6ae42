import { desc, eq, getTableColumns, max } from 'drizzle-orm';
import type { DateRange } from '../../lib/dates/calendarDate';
import type { DrivenRoute } from '../../lib/vehicles/suggestions';
import type { Trip, WithVehicle } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { trips, vehicles } from '../schema/vehicles';
import { buildFilterCondition, buildRangeCondition, type RecordFilter } from './conditions';

/** Returns the trips that match `filter`, oldest first. */
export async function listTrips(orm: Orm, filter: RecordFilter): Promise<Trip[]> {
  return orm
    .select()
    .from(trips)
    .where(buildFilterCondition(trips, filter))
    .orderBy(trips.date, trips.odoStart);
}

/** Returns the trips of all vehicles in `range`, oldest first. */
export async function listTripsInRange(orm: Orm, range: DateRange): Promise<WithVehicle<Trip>[]> {
  return orm
    .select({ ...getTableColumns(trips), vehicle: vehicles })
    .from(trips)
    .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
    .where(buildRangeCondition(trips, range))
    .orderBy(trips.date, trips.odoStart);
}

/** Returns the latest trip of each pair of places, over all vehicles, newest first. */
export async function listDrivenRoutes(orm: Orm): Promise<DrivenRoute[]> {
  const { fromPlace, toPlace, odoStart, odoEnd, purpose } = getTableColumns(trips);
  // With a single max() aggregate, SQLite takes the other columns from the row of that maximum.
  const date = max(trips.date).as('last_date');
  return orm
    .select({ fromPlace, toPlace, odoStart, odoEnd, purpose, date })
    .from(trips)
    .groupBy(fromPlace, toPlace)
    .orderBy(desc(date));
}

export async function findTrip(orm: Orm, id: string): Promise<Trip | null> {
  return (await orm.select().from(trips).where(eq(trips.id, id)).get()) ?? null;
}

export async function saveTrip(orm: Orm, trip: Trip): Promise<void> {
  await orm.insert(trips).values(trip).onConflictDoUpdate({ target: trips.id, set: trip });
}
