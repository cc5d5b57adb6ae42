import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { countNewRecords, planImport, type VehiclePlan } from '../lib/import/plan';
import type { Answers } from '../lib/import/questions';
import { type FileContent, readContent } from '../lib/import/readContent';
import type { ParsedFile } from '../lib/import/tables';
import type { TargetOptions } from '../lib/import/targets';
import type { Orm } from './database';
import { costs, refuels, trips } from './schema/vehicles';
import { listVehicleLogs } from './vehicleLogs';
import { listVehicles, saveVehicle } from './vehicles/vehicles';

const RECORDS_PER_PROGRESS_STEP = 250;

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

/**
 * Binds all `rows` as one JSON parameter, which is several times faster than a parameter for each
 * cell. SQLite's parsing can change the last bit of a number, so use it only for numbers from text.
 */
async function insertAsJson<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const cells = Object.keys(getTableColumns(table)).map((key) => sql`value ->> ${key}`);
  await orm
    .insert(table)
    .select(sql`select ${sql.join(cells, sql`, `)} from json_each(${JSON.stringify(rows)})`);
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
      for (let offset = 0; offset < records.length; offset += RECORDS_PER_PROGRESS_STEP) {
        const rows = records
          .slice(offset, offset + RECORDS_PER_PROGRESS_STEP)
          .map((record) => ({ ...record, id: generateId(), vehicleId }));
        await insertAsJson(orm, table, rows);
        savedCount += rows.length;
        onProgress(savedCount / totalCount);
      }
    }
  }
  return vehicleIds;
}
