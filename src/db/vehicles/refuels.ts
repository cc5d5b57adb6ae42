import { and, desc, eq, getTableColumns, max, ne, sql } from 'drizzle-orm';
import type { DateRange } from '../../lib/dates/calendarDate';
import type { RefuelReading } from '../../lib/vehicles/consumption';
import {
  findOdometerConflict,
  type OdometerConflict,
  type RefuelNeighbours,
} from '../../lib/vehicles/refuelOrder';
import type { Refuel, WithVehicle } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { refuels, vehicles } from '../schema/vehicles';
import { buildFilterCondition, buildRangeCondition, type RecordFilter } from './conditions';

/** Returns the refuels that match `filter`, oldest first. */
export async function listRefuels(orm: Orm, filter: RecordFilter): Promise<Refuel[]> {
  return orm
    .select()
    .from(refuels)
    .where(buildFilterCondition(refuels, filter))
    .orderBy(refuels.date, refuels.odometer);
}

/** Returns the refuels of all vehicles in `range`, oldest first. */
export async function listRefuelsInRange(
  orm: Orm,
  range: DateRange,
): Promise<WithVehicle<Refuel>[]> {
  return orm
    .select({ ...getTableColumns(refuels), vehicle: vehicles })
    .from(refuels)
    .innerJoin(vehicles, eq(vehicles.id, refuels.vehicleId))
    .where(buildRangeCondition(refuels, range))
    .orderBy(refuels.date, refuels.odometer);
}

/** Returns only the columns that consumption depends on, in no defined order. */
export async function listRefuelReadings(orm: Orm, vehicleId: string): Promise<RefuelReading[]> {
  const { id, date, odometer, litres, fullTank, isPreviousRefuelMissing } = refuels;
  return orm
    .select({ id, date, odometer, litres, fullTank, isPreviousRefuelMissing })
    .from(refuels)
    .where(eq(refuels.vehicleId, vehicleId));
}

/** Returns the stations of a vehicle's refuels, the most recently used first. */
export async function listRecentStations(orm: Orm, vehicleId: string): Promise<string[]> {
  const rows = await orm
    .select({ station: refuels.station })
    .from(refuels)
    .where(eq(refuels.vehicleId, vehicleId))
    .groupBy(refuels.station)
    .orderBy(desc(max(refuels.date)));
  return rows.flatMap(({ station }) => station ?? []);
}

export async function findRefuel(orm: Orm, id: string): Promise<Refuel | null> {
  return (await orm.select().from(refuels).where(eq(refuels.id, id)).get()) ?? null;
}

async function findNeighbours(orm: Orm, refuel: Refuel): Promise<RefuelNeighbours> {
  // Among refuels at the same instant, a stored one keeps its position and a new one is last.
  const storedOdometer = (await findRefuel(orm, refuel.id))?.odometer ?? Number.MAX_SAFE_INTEGER;
  const position = sql`(${refuel.date}, ${storedOdometer})`;
  const rowPosition = sql`(${refuels.date}, ${refuels.odometer})`;
  const isOtherRefuel = and(eq(refuels.vehicleId, refuel.vehicleId), ne(refuels.id, refuel.id));
  const [previous = null] = await orm
    .select()
    .from(refuels)
    .where(and(isOtherRefuel, sql`${rowPosition} <= ${position}`))
    .orderBy(desc(refuels.date), desc(refuels.odometer))
    .limit(1);
  const [next = null] = await orm
    .select()
    .from(refuels)
    .where(and(isOtherRefuel, sql`${rowPosition} > ${position}`))
    .orderBy(refuels.date, refuels.odometer)
    .limit(1);
  return { previous, next };
}

/** Saves `refuel` and returns null, or saves nothing and returns its conflict with a neighbour. */
export async function saveRefuelInOrder(
  orm: Orm,
  refuel: Refuel,
): Promise<OdometerConflict | null> {
  const conflict = findOdometerConflict(refuel.odometer, await findNeighbours(orm, refuel));
  if (conflict) return conflict;
  await orm.insert(refuels).values(refuel).onConflictDoUpdate({ target: refuels.id, set: refuel });
  return null;
}
