import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type ImportChoices,
  type ImportPreview,
  previewImport,
  saveImport,
} from '../db/importRecords';
import type { VehiclePlan } from '../lib/import/plan';
import type { ParsedFile } from '../lib/import/tables';
import { useServices } from '../services/services';
import { useDatabase } from './database';
import { CAR_LOG_KEY, useCarLogWrite } from './vehicles/carLog';

/** `id` differs for each pick, since a file can change and keep its name. */
export type ImportFile = ParsedFile & { id: string; name: string };

/** The query fails with an `ImportRefusal` if `file` cannot be imported with `choices`. */
export function useImportPreview(
  file: ImportFile,
  choices: ImportChoices,
): UseQueryResult<ImportPreview> {
  const { orm } = useDatabase();
  return useQuery({
    queryKey: [...CAR_LOG_KEY, 'importPreview', file.id, choices],
    queryFn: () => previewImport(orm, file, choices),
    placeholderData: keepPreviousData,
    // A deep comparison of thousands of records would block the screen.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** Returns a function that saves `plans` in one transaction and resolves to their vehicles' ids. */
export function useSaveImport(
  onProgress: (fraction: number) => void,
): (plans: VehiclePlan[]) => Promise<string[]> {
  const { generateId } = useServices();
  return useCarLogWrite((orm, plans) => saveImport(orm, { plans, generateId, onProgress }));
}
