import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import {
  type CallCursor,
  type CallPage,
  deleteCall,
  findCall,
  listCallPage,
  listCallsByNames,
  listCallsInRange,
  listLinkedNumbers,
  listLoggedNumbers,
  saveCall,
} from '../db/calls';
import type { CallDraft, CallEntry, LoggedNumber } from '../lib/calls/types';
import { type ContactAliases, createAliasMatcher, listAliases } from '../lib/contacts/aliases';
import type { ContactReference } from '../lib/contacts/types';
import type { DateRange } from '../lib/dates/calendarDate';
import { useServices } from '../services/services';
import { usePeople } from './contacts';
import { useDatabase } from './database';
import { useIsOwned } from './entitlements';
import { useRegion } from './locale';
import { DATABASE_QUERY_KEY } from './queryClient';

const CALL_LISTS_KEY = [DATABASE_QUERY_KEY, 'calls', 'list'];

type CallSearchResult = { searchText: string; calls: CallEntry[] };

function flattenPages({
  pages,
}: InfiniteData<CallPage & { searchText: string }>): CallSearchResult {
  return { searchText: pages[0]?.searchText ?? '', calls: pages.flatMap((page) => page.entries) };
}

/** Returns the loaded pages of matching calls, newest first. The last result stays while loading. */
export function useCalls(searchText: string): UseInfiniteQueryResult<CallSearchResult> {
  const { orm } = useDatabase();
  return useInfiniteQuery({
    queryKey: [...CALL_LISTS_KEY, 'pages', searchText],
    queryFn: async ({ pageParam }) => ({
      searchText,
      ...(await listCallPage(orm, searchText, pageParam)),
    }),
    initialPageParam: null as CallCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

/** Returns the calls in `range`, oldest first; none without the add-on. */
export function useCallsInRange(range: DateRange): UseQueryResult<CallEntry[]> {
  const { orm } = useDatabase();
  const isOwned = useIsOwned('callLog');
  return useQuery({
    queryKey: [...CALL_LISTS_KEY, 'range', range, isOwned],
    queryFn: async () => (isOwned ? listCallsInRange(orm, range) : []),
    // An unused range is dropped at once, so that paging through weeks does not grow the cache.
    gcTime: 0,
  });
}

/** Former names come from the call log, so there are none while it loads or without the add-on. */
export function useContactAliases(reference: ContactReference): ContactAliases {
  const { orm } = useDatabase();
  const { regionCode } = useRegion();
  const isOwned = useIsOwned('callLog');
  const people = usePeople();
  const { data: linkedNumbers } = useQuery({
    queryKey: [...CALL_LISTS_KEY, 'linkedNumbers', isOwned],
    queryFn: async () => (isOwned ? listLinkedNumbers(orm) : []),
  });
  return useMemo(
    () => listAliases(reference, people, linkedNumbers ?? [], regionCode),
    [reference, people, linkedNumbers, regionCode],
  );
}

/** Returns the calls under `aliases`, newest first; none without the add-on. */
export function useContactCalls(aliases: ContactAliases): UseQueryResult<CallEntry[]> {
  const { orm } = useDatabase();
  const isOwned = useIsOwned('callLog');
  const people = usePeople();
  const names = aliases.map(({ name }) => name);
  return useQuery({
    queryKey: [...CALL_LISTS_KEY, 'names', names, isOwned],
    queryFn: async () => (isOwned ? listCallsByNames(orm, names) : []),
    select: useCallback(
      (calls: CallEntry[]) => calls.filter(createAliasMatcher(people, aliases)),
      [people, aliases],
    ),
  });
}

type LoggedNumbersQuery = { queryKey: unknown[]; queryFn: () => Promise<LoggedNumber[]> };

/** Returns a factory of the query for the numbers logged under a name; none without the add-on. */
export function useLoggedNumbersQueryFactory(): (name: string) => LoggedNumbersQuery {
  const { orm } = useDatabase();
  const isOwned = useIsOwned('callLog');
  return useCallback(
    (name) => ({
      queryKey: [...CALL_LISTS_KEY, 'numbers', name, isOwned],
      queryFn: async () => (isOwned ? listLoggedNumbers(orm, name) : []),
    }),
    [orm, isOwned],
  );
}

/** The data is null if no call has `id`. Writes do not invalidate it: each editor reads it once. */
export function useCall(id: string): UseQueryResult<CallEntry | null> {
  const { orm } = useDatabase();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'calls', 'entry', id],
    queryFn: () => findCall(orm, id),
    gcTime: 0,
  });
}

/** Returns a function that saves a call. It replaces the entry with the same `id`, if any. */
export function useSaveCall(): (call: CallDraft & Partial<CallEntry>) => Promise<void> {
  const { orm } = useDatabase();
  const { clock, generateId } = useServices();
  const queryClient = useQueryClient();
  return async ({ id = generateId(), createdAt = clock.getNow(), ...draft }) => {
    await saveCall(orm, { ...draft, id, createdAt });
    void queryClient.invalidateQueries({ queryKey: CALL_LISTS_KEY });
  };
}

export function useDeleteCall(): (id: string) => Promise<void> {
  const { orm } = useDatabase();
  const queryClient = useQueryClient();
  return async (id) => {
    await deleteCall(orm, id);
    void queryClient.invalidateQueries({ queryKey: CALL_LISTS_KEY });
  };
}
