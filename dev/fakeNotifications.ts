// SCAFFOLD
import type { NotificationService } from '../src/services/notifications';
import { createFakePermission } from './fakePermission';
import type { FakeContext } from './scenario';

export function createFakeNotifications({ scenario }: FakeContext): NotificationService {
  return {
    ...createFakePermission('notifications', scenario),
    replaceScheduled: async () => undefined,
    getLaunchUrl: async () => null,
    subscribeToUrls: () => () => undefined,
  };
}
