import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import { type DateRange, toInstant } from '../../lib/dates/calendarDate';
import type { costs, refuels, trips } from '../schema/vehicles';

type RecordTable = typeof trips | typeof refuels | typeof costs;

/** Selects one vehicle's records in `range`, or all of them without a `range`. */
export type RecordFilter = { vehicleId: string; range?: DateRange };

export function buildRangeCondition(table: RecordTable, range: DateRange): SQL | undefined {
  return and(gte(table.date, toInstant(range.start)), lt(table.date, toInstant(range.end)));
}

export function buildFilterCondition(
  table: RecordTable,
  { vehicleId, range }: RecordFilter,
): SQL | undefined {
  return and(eq(table.vehicleId, vehicleId), range && buildRangeCondition(table, range));
}
