import type {
  LocalNotification,
  NotificationGroup,
  NotificationService,
} from '../src/services/notifications';
import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fakePermission';
import type { FakeContext } from './scenario';

type FakeNotifications = NotificationService &
  FakePermission & {
    /** Returns the pending notifications of `group`, or of all groups, earliest first. */
    listPending: (group?: NotificationGroup) => LocalNotification[];
    /** Simulates a tap on a delivered notification. */
    tapNotification: (notification: LocalNotification) => void;
  };

export function createFakeNotifications({ scenario, clock }: FakeContext): FakeNotifications {
  const urlEmitter = createEmitter<string>();
  const scheduled: Record<NotificationGroup, LocalNotification[]> = { birthdays: [], todos: [] };

  return {
    ...createFakePermission('notifications', scenario),
    replaceScheduled: async (group, notifications) => {
      scheduled[group] = notifications;
    },
    getLaunchUrl: async () => null,
    subscribeToUrls: urlEmitter.subscribe,
    listPending: (group) =>
      (group ? scheduled[group] : Object.values(scheduled).flat())
        .filter(({ at }) => at > clock.getNow())
        .sort((first, second) => first.at - second.at),
    tapNotification: ({ url }) => urlEmitter.emit(url),
  };
}
