import { eq, getTableColumns } from 'drizzle-orm';
import type { DateRange } from '../../lib/dates/calendarDate';
import type { CostItem, WithVehicle } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { costs, vehicles } from '../schema/vehicles';
import { buildFilterCondition, buildRangeCondition, type RecordFilter } from './conditions';

/** Returns the costs that match `filter`, oldest first. */
export async function listCosts(orm: Orm, filter: RecordFilter): Promise<CostItem[]> {
  return orm.select().from(costs).where(buildFilterCondition(costs, filter)).orderBy(costs.date);
}

/** Returns the costs of all vehicles in `range`, oldest first. */
export async function listCostsInRange(
  orm: Orm,
  range: DateRange,
): Promise<WithVehicle<CostItem>[]> {
  return orm
    .select({ ...getTableColumns(costs), vehicle: vehicles })
    .from(costs)
    .innerJoin(vehicles, eq(vehicles.id, costs.vehicleId))
    .where(buildRangeCondition(costs, range))
    .orderBy(costs.date);
}

export async function findCost(orm: Orm, id: string): Promise<CostItem | null> {
  return (await orm.select().from(costs).where(eq(costs.id, id)).get()) ?? null;
}

export async function saveCost(orm: Orm, cost: CostItem): Promise<void> {
  await orm.insert(costs).values(cost).onConflictDoUpdate({ target: costs.id, set: cost });
}
