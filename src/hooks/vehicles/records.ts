import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RecordFilter } from '../../db/vehicles/conditions';
import {
  countRecords,
  deleteRecord,
  listRecordPage,
  RECORD_PAGE_SIZE,
} from '../../db/vehicles/records';
import type { RecordKind, VehicleRecord } from '../../lib/vehicles/types';
import { useDatabase } from '../database';
import { CAR_LOG_KEY, useCarLogQuery, useCarLogWrite } from './carLog';

function flattenPages({ pages }: InfiniteData<VehicleRecord[]>): VehicleRecord[] {
  return pages.flat();
}

/** The data holds the records of the pages loaded so far, newest first. */
export function useRecordPages(
  kind: RecordKind,
  filter: RecordFilter,
): UseInfiniteQueryResult<VehicleRecord[]> {
  const { orm } = useDatabase();
  return useInfiniteQuery({
    queryKey: [...CAR_LOG_KEY, 'recordPages', kind, filter],
    queryFn: ({ pageParam }) => listRecordPage(orm, kind, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === RECORD_PAGE_SIZE ? pages.length : null,
    select: flattenPages,
  });
}

export function useRecordCounts(
  vehicleId: string | undefined,
): UseQueryResult<Record<RecordKind, number>> {
  return useCarLogQuery(['recordCounts', vehicleId], (orm) =>
    vehicleId ? countRecords(orm, vehicleId) : { trip: 0, refuel: 0, cost: 0 },
  );
}

export function useDeleteRecord(): (record: Pick<VehicleRecord, 'kind' | 'id'>) => Promise<void> {
  return useCarLogWrite(deleteRecord);
}
