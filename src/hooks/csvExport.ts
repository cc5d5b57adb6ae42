import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { countExportRecords, exportRecords } from '../db/exportRecords';
import type { ExportKind } from '../lib/export/exportFiles';
import { useServices } from '../services/services';
import { useToday } from './clock';
import { useDatabase } from './database';
import { useRegion } from './locale';
import { DATABASE_QUERY_KEY } from './queryClient';
import { useSettings } from './settings';

// Neither hook checks an entitlement: the records belong to the user even if an add-on is locked.

/** A `vehicleId` of null selects all vehicles. */
export function useExportCounts(
  vehicleId: string | null,
): UseQueryResult<Record<ExportKind, number>> {
  const { orm } = useDatabase();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'exportCounts', vehicleId],
    queryFn: () => countExportRecords(orm, vehicleId),
    placeholderData: keepPreviousData,
    // No write invalidates this query, so its result must not outlive the screen.
    gcTime: 0,
  });
}

/** The mutation writes the records of one kind as CSV and opens the share sheet. */
export function useShareCsv(vehicleId: string | null): UseMutationResult<void, Error, ExportKind> {
  const { files } = useServices();
  const { orm } = useDatabase();
  const settings = useSettings();
  const { decimalSeparator } = useRegion();
  const today = useToday();
  return useMutation({
    mutationFn: async (kind) => {
      const text = await exportRecords(orm, { kind, vehicleId }, { ...settings, decimalSeparator });
      await files.shareTextFile({ name: `sennight-${kind}-${today}.csv`, type: 'csv', text });
    },
  });
}
