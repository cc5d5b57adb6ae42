import type { ReactNode } from 'react';
import { useLinks } from '../../hooks/links';
import type { Permission } from '../../hooks/permissions';
import type { ColorName } from '../../theme';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';

type Props = { permission: Permission; icon: IconName; message: string; color?: ColorName };

/** Offers to turn on a `permission` that the screen can work without. Draws nothing once granted. */
export function PermissionNotice({ permission, ...noticeProps }: Props): ReactNode {
  const { query, isGranted, requestPermission } = permission;
  const { openSystemSettings } = useLinks();
  if (isGranted || query.isPending) return null;

  function enablePermission(): void {
    if (query.data === 'denied') openSystemSettings();
    else requestPermission().catch(openSystemSettings);
  }

  return <Notice {...noticeProps} action={{ label: 'Turn on', onPress: enablePermission }} />;
}
