import { countNewRecords, planImport, type VehiclePlan } from '../lib/import/plan';
import type { Answers } from '../lib/import/questions';
import { type FileContent, readContent } from '../lib/import/readContent';
import type { ParsedFile } from '../lib/import/tables';
import type { TargetOptions } from '../lib/import/targets';
import type { Orm } from './database';
import { insertRows } from './insertRows';
import { costs, refuels, trips } from './schema/vehicles';
import { listVehicleLogs } from './vehicleLogs';
import { listVehicles, saveVehicle } from './vehicles/vehicles';

export type ImportChoices = TargetOptions & { answers: Answers };

export type ImportPreview = FileContent & { plans: VehiclePlan[] };

type ImportRequest = {
  plans: VehiclePlan[];
  generateId: () => string;
  /** Receives the saved fraction of the records. */
  onProgress: (fraction: number) => void;
};

/** Returns what importing `file` would do, without writing. Rejects with an `ImportRefusal`. */
export async function previewImport(
  orm: Orm,
  file: ParsedFile,
  choices: ImportChoices,
): Promise<ImportPreview> {
  const content = await readContent(file, choices.answers);
  const storedLogs = await listVehicleLogs(orm, await listVehicles(orm));
  return { ...content, plans: await planImport(content.sourceLogs, storedLogs, choices) };
}

/** Saves the new records and returns the ids of their vehicles. Call it in a transaction. */
export async function saveImport(
  orm: Orm,
  { plans, generateId, onProgress }: ImportRequest,
): Promise<string[]> {
  const totalCount = countNewRecords(plans);
  const vehicleIds: string[] = [];
  let savedCount = 0;

  for (const { source, target, newRecords } of plans) {
    const vehicleId = target?.id ?? generateId();
    if (!target) await saveVehicle(orm, { ...source.vehicle, id: vehicleId });
    vehicleIds.push(vehicleId);

    const recordsByTable = [
      [refuels, newRecords.refuels],
      [costs, newRecords.costs],
      [trips, newRecords.trips],
    ] as const;
    for (const [table, records] of recordsByTable) {
      const rows = records.map((record) => ({ ...record, id: generateId(), vehicleId }));
      await insertRows(orm, table, rows, (rowCount) => {
        savedCount += rowCount;
        onProgress(savedCount / totalCount);
      });
    }
  }
  return vehicleIds;
}
