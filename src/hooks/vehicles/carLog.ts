import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Orm } from '../../db/database';
import type { DateRange } from '../../lib/dates/calendarDate';
import { useDatabase } from '../database';
import { useIsOwned } from '../entitlements';
import { DATABASE_QUERY_KEY } from '../queryClient';

/** Prefix of every query on vehicles, trips, refuels and costs. */
export const CAR_LOG_KEY = [DATABASE_QUERY_KEY, 'carLog'];

/** `key` must contain every value that `read` depends on. */
export function useCarLogQuery<Data>(
  key: unknown[],
  read: (orm: Orm) => Promise<Data> | Data,
): UseQueryResult<Data> {
  const { orm } = useDatabase();
  // An unused result is dropped at once, so that a form never starts from an outdated one.
  return useQuery({ queryKey: [...CAR_LOG_KEY, ...key], queryFn: () => read(orm), gcTime: 0 });
}

/** Reads nothing and yields an empty list unless the car manager is owned. */
export function useRangeQuery<Item>(
  name: string,
  range: DateRange,
  listInRange: (orm: Orm, range: DateRange) => Promise<Item[]>,
): UseQueryResult<Item[]> {
  const isOwned = useIsOwned('carManager');
  return useCarLogQuery([name, range, isOwned], (orm) => (isOwned ? listInRange(orm, range) : []));
}

/** Returns a function that runs `write` in a transaction and then reloads the car log's queries. */
export function useCarLogWrite<Input, Result>(
  write: (orm: Orm, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const { runTransaction } = useDatabase();
  const queryClient = useQueryClient();
  return async (input) => {
    const result = await runTransaction((transaction) => write(transaction, input));
    void queryClient.invalidateQueries({ queryKey: CAR_LOG_KEY });
    return result;
  };
}
