import {
  type QueryFunctionContext,
  queryOptions,
  useQueries,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Coordinates } from '../lib/map/coordinates';
import type { GeocodingResult } from '../lib/map/placement';
import { createTaskQueue, type EnqueueTask } from '../lib/taskQueue';
import type { Geocoder } from '../services/maps';
import { useServices } from '../services/services';
import { type Permission, usePermission } from './permissions';
import { DEVICE_QUERY_KEY } from './queryClient';

export type Geocoding = {
  permission: Permission;
  resultsByAddress: Map<string, GeocodingResult>;
  /** Whether a request or the permission check rejected. An address without a match is no error. */
  hasError: boolean;
  retryFailedQueries: () => void;
};

const requestQueues = new WeakMap<Geocoder, EnqueueTask>();

/** Sends one request at a time: iOS limits the rate, and Android blocks a shared thread for each. */
function enqueueRequest(
  geocoder: Geocoder,
  address: string,
  { client, queryKey }: QueryFunctionContext,
): Promise<Coordinates | null> {
  const enqueueTask = requestQueues.get(geocoder) ?? createTaskQueue();
  requestQueues.set(geocoder, enqueueTask);
  return enqueueTask(async () => {
    // Addresses that have left the screen must not delay those that are on it.
    if (!client.getQueryCache().find({ queryKey })?.isActive()) {
      throw new Error(`The query for address "${address}" has no active observer`);
    }
    return geocoder.geocodeAddress(address);
  });
}

/** Geocodes each of the distinct `addresses` once per launch. A failed request is not cached. */
export function useGeocoding(addresses: readonly string[]): Geocoding {
  const { geocoder } = useServices();
  const permission = usePermission('location', geocoder);
  const queries = useQueries({
    queries: addresses.map((address) =>
      queryOptions({
        queryKey: [DEVICE_QUERY_KEY, 'geocoding', address],
        queryFn: (context) => enqueueRequest(geocoder, address, context),
        enabled: permission.isGranted,
        // A static query ignores the invalidation on returning to the foreground.
        staleTime: (query) => (query.state.status === 'success' ? 'static' : 0),
        gcTime: Infinity,
      }),
    ),
  });

  const canResolve = permission.isGranted || permission.query.isPending;
  const failedQueries = [permission.query, ...queries].filter((query) => query.isError);

  function toResult(query: UseQueryResult<Coordinates | null> | undefined): GeocodingResult {
    return query?.data ?? (query?.isPending && canResolve ? 'pending' : 'unresolved');
  }

  return {
    permission,
    resultsByAddress: new Map(
      addresses.map((address, index) => [address, toResult(queries[index])]),
    ),
    hasError: failedQueries.length > 0,
    retryFailedQueries: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
