import { desc, eq } from 'drizzle-orm';
import type { RecordKind, VehicleRecord } from '../../lib/vehicles/types';
import type { Orm } from '../database';
import { costs, refuels, trips } from '../schema/vehicles';
import { buildFilterCondition, type RecordFilter } from './conditions';

export const RECORD_PAGE_SIZE = 50;

const RECORD_TABLES = { trip: trips, refuel: refuels, cost: costs };

/** Each order matches its table's index, so a page needs no sort. */
const NEWEST_FIRST_ORDERS = {
  trip: [desc(trips.date), desc(trips.odoStart)],
  refuel: [desc(refuels.date), desc(refuels.odometer)],
  cost: [desc(costs.date)],
};

/** Returns the page at `pageIndex` of the records of `kind` that match `filter`, newest first. */
export async function listRecordPage(
  orm: Orm,
  kind: RecordKind,
  filter: RecordFilter,
  pageIndex: number,
): Promise<VehicleRecord[]> {
  const table = RECORD_TABLES[kind];
  const rows = await orm
    .select()
    .from(table)
    .where(buildFilterCondition(table, filter))
    .orderBy(...NEWEST_FIRST_ORDERS[kind])
    .limit(RECORD_PAGE_SIZE)
    .offset(pageIndex * RECORD_PAGE_SIZE);
  return rows.map((row) => ({ kind, ...row }) as VehicleRecord);
}

export async function countRecords(
  orm: Orm,
  vehicleId: string,
): Promise<Record<RecordKind, number>> {
  return {
    trip: await orm.$count(trips, eq(trips.vehicleId, vehicleId)),
    refuel: await orm.$count(refuels, eq(refuels.vehicleId, vehicleId)),
    cost: await orm.$count(costs, eq(costs.vehicleId, vehicleId)),
  };
}

export async function deleteRecord(
  orm: Orm,
  { kind, id }: Pick<VehicleRecord, 'kind' | 'id'>,
): Promise<void> {
  const table = RECORD_TABLES[kind];
  await orm.delete(table).where(eq(table.id, id));
}
