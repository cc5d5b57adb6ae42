import { useServices } from '../services/services';
import { type Permission, usePermission } from './permissions';

export function useNotificationPermission(): Permission {
  return usePermission('notifications', useServices().notifications);
}
