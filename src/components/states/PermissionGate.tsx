import type { ReactNode } from 'react';
import { useLinks } from '../../hooks/links';
import type { Permission } from '../../hooks/permissions';
import type { ColorName } from '../../theme';
import type { IconName } from '../Icon';
import { EmptyState } from './EmptyState';
import { QueryContent } from './QueryContent';

type Props = {
  permission: Permission;
  icon: IconName;
  color?: ColorName;
  /** The title before the system has asked. */
  requestTitle: string;
  /** Such as "Calendar access is off". */
  deniedTitle: string;
  /** Why the app needs the permission. */
  reason: string;
  skeleton?: ReactNode;
  children: ReactNode;
};

/** Draws `children` once `permission` is granted, and the way to grant it until then. */
export function PermissionGate({
  permission,
  icon,
  color,
  requestTitle,
  deniedTitle,
  reason,
  skeleton,
  children,
}: Props): ReactNode {
  const { openSystemSettings } = useLinks();
  if (permission.isGranted) return children;

  const settingsAction = { label: 'Open Settings', onPress: openSystemSettings };
  const requestAction = {
    label: 'Continue',
    onPress: () => void permission.requestPermission().catch(openSystemSettings),
  };
  return (
    <QueryContent query={permission.query} errorTitle="Couldn’t check access" skeleton={skeleton}>
      {(status) => (
        <EmptyState
          icon={icon}
          color={color}
          title={status === 'denied' ? deniedTitle : requestTitle}
          message={reason}
          action={status === 'denied' ? settingsAction : requestAction}
        />
      )}
    </QueryContent>
  );
}
