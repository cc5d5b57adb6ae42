import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { allowsAccess, type PermissionName, type PermissionStatus } from '../lib/permissions';
import type { PermissionService } from '../services/system';
import { DEVICE_QUERY_KEY } from './queryClient';

export type Permission = {
  query: UseQueryResult<PermissionStatus>;
  isGranted: boolean;
  /** Shows the system prompt and resolves to the user's answer. */
  requestPermission: () => Promise<PermissionStatus>;
};

function getPermissionKey(name: PermissionName): string[] {
  return [DEVICE_QUERY_KEY, 'permission', name];
}

export function usePermission(name: PermissionName, service: PermissionService): Permission {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getPermissionKey(name),
    queryFn: () => service.getPermission(),
  });

  const requestPermission = useCallback(async () => {
    const status = await service.requestPermission();
    // Closing the prompt triggers a foreground check, which can still read the previous status.
    await queryClient.cancelQueries({ queryKey: getPermissionKey(name) });
    queryClient.setQueryData(getPermissionKey(name), status);
    return status;
  }, [name, queryClient, service]);

  return { query, isGranted: allowsAccess(query.data), requestPermission };
}
