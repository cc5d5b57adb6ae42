// SCAFFOLD
import type { NotificationService } from '../notifications';

export function createDeviceNotifications(): NotificationService {
  throw new Error('SCAFFOLD');
}
