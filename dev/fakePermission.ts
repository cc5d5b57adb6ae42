import { allowsAccess, type PermissionName, type PermissionStatus } from '../src/lib/permissions';
import type { PermissionService } from '../src/services/system';
import type { DevScenario } from './scenario';

export type FakePermission = PermissionService & {
  /** Simulates a change in the system settings. */
  setPermission: (status: PermissionStatus) => void;
  /** Throws unless access is granted, as the device modules do. */
  assertGranted: () => void;
};

export function createFakePermission(name: PermissionName, scenario: DevScenario): FakePermission {
  const answer = scenario.deniedPermissions?.includes(name) ? 'denied' : 'granted';
  let status: PermissionStatus = scenario.undeterminedPermissions?.includes(name)
    ? 'undetermined'
    : answer;

  return {
    getPermission: async () => status,
    requestPermission: async () => {
      if (status === 'undetermined') status = answer;
      return status;
    },
    setPermission: (newStatus) => {
      status = newStatus;
    },
    assertGranted: () => {
      if (!allowsAccess(status)) throw new Error(`Permission "${name}" is ${status}`);
    },
  };
}
