import { PermissionStatus } from 'expo';
import { toPermissionStatus } from '../permissions';

it.each([
  ['undetermined', { status: PermissionStatus.UNDETERMINED, granted: false, canAskAgain: true }],
  ['denied', { status: PermissionStatus.UNDETERMINED, granted: false, canAskAgain: false }],
  ['denied', { status: PermissionStatus.DENIED, granted: false, canAskAgain: true }],
  ['granted', { status: PermissionStatus.GRANTED, granted: true, canAskAgain: true }],
  [
    'limited',
    {
      status: PermissionStatus.GRANTED,
      granted: true,
      canAskAgain: true,
      accessPrivileges: 'limited',
    },
  ],
] as const)('returns %s for %j', (expected, response) => {
  expect(toPermissionStatus(response)).toBe(expected);
});
