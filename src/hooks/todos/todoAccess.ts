import { useServices } from '../../services/services';
import { useIsOwned } from '../entitlements';
import { type Permission, usePermission } from '../permissions';

export function useTodoPermission(): Permission {
  return usePermission('reminders', useServices().todoSource.permission);
}

/** Whether the add-on is owned and its permission is granted. It never prompts. */
export function useIsTodoAccessGranted(): boolean {
  const isOwned = useIsOwned('todos');
  const { isGranted } = useTodoPermission();
  return isOwned && isGranted;
}
