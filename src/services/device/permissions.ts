import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../../lib/permissions';

type DevicePermissionResponse = Pick<PermissionResponse, 'status' | 'granted' | 'canAskAgain'> & {
  accessPrivileges?: 'all' | 'limited' | 'none';
};

/**
 * Converts the `response` of an Expo permission query or request. A refusal is `denied` even while
 * `canAskAgain` is true, as it is after the first refusal on Android.
 */
export function toPermissionStatus(response: DevicePermissionResponse): PermissionStatus {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  return response.status === 'undetermined' && response.canAskAgain ? 'undetermined' : 'denied';
}
