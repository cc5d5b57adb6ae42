import type { Database } from '../src/db/database';
import { type ImportChoices, previewImport, saveImport } from '../src/db/importRecords';
import { listVehicleLogs } from '../src/db/vehicleLogs';
import { listVehicles } from '../src/db/vehicles/vehicles';
import { parseFile } from '../src/lib/import/parseFile';
import type { Answers } from '../src/lib/import/questions';
import { readContent } from '../src/lib/import/readContent';

let idCount = 0;

export function parseText(text: string) {
  return parseFile({ size: text.length, readText: async () => text });
}

/** Returns the content of `text`, merged with the vehicle and records of its first vehicle. */
export async function readText(text: string, answers: Answers = {}) {
  const content = await readContent(await parseText(text), answers);
  return { ...content, ...content.sourceLogs[0] };
}

/** Previews and saves `text` as the Import screen does. */
export async function importText(
  { orm, runTransaction }: Database,
  text: string,
  choices: Partial<ImportChoices> = {},
) {
  const { plans } = await previewImport(orm, await parseText(text), { answers: {}, ...choices });
  await runTransaction((transaction) =>
    saveImport(transaction, {
      plans,
      generateId: () => `imported-${++idCount}`,
      onProgress: () => undefined,
    }),
  );
}

export async function listStoredLogs({ orm }: Database) {
  return listVehicleLogs(orm, await listVehicles(orm));
}
