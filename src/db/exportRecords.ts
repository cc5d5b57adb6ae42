import { sumBy } from '../lib/collections';
import {
  createCallsCsv,
  createCarLogCsv,
  type ExportKind,
  type ExportOptions,
  makeNamesUnique,
} from '../lib/export/exportFiles';
import type { Vehicle } from '../lib/vehicles/types';
import { listAllCalls } from './calls';
import type { Orm } from './database';
import { calls } from './schema/calls';
import { listVehicleLogs } from './vehicleLogs';
import { countRecords } from './vehicles/records';
import { listVehicles } from './vehicles/vehicles';

async function listExportedVehicles(orm: Orm, vehicleId: string | null): Promise<Vehicle[]> {
  const vehicles = makeNamesUnique(await listVehicles(orm));
  return vehicles.filter(({ id }) => vehicleId === null || id === vehicleId);
}

/** A `vehicleId` of null selects all vehicles, archived ones too. */
export async function countExportRecords(
  orm: Orm,
  vehicleId: string | null,
): Promise<Record<ExportKind, number>> {
  const vehicles = await listExportedVehicles(orm, vehicleId);
  const counts = await Promise.all(vehicles.map(({ id }) => countRecords(orm, id)));
  return {
    calls: await orm.$count(calls),
    trips: sumBy(counts, (count) => count.trip),
    refuels: sumBy(counts, (count) => count.refuel),
    costs: sumBy(counts, (count) => count.cost),
  };
}

/** Returns the CSV text of the records of `kind`. A `vehicleId` of null selects all vehicles. */
export async function exportRecords(
  orm: Orm,
  { kind, vehicleId }: { kind: ExportKind; vehicleId: string | null },
  options: ExportOptions,
): Promise<string> {
  if (kind === 'calls') return createCallsCsv(await listAllCalls(orm), options);
  const logs = await listVehicleLogs(orm, await listExportedVehicles(orm, vehicleId));
  return createCarLogCsv(kind, logs, options);
}
