import type { Instant } from '../lib/dates/calendarDate';
import type { PermissionService, Unsubscribe } from './system';

export type NotificationGroup = 'birthdays' | 'todos';

export type LocalNotification = {
  /** Unique within the group. */
  id: string;
  at: Instant;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
};

export type NotificationService = PermissionService & {
  /** Makes `notifications` the only pending ones of `group`. Other groups are unchanged. */
  replaceScheduled: (group: NotificationGroup, notifications: LocalNotification[]) => Promise<void>;
  /** Returns the `url` of the notification whose tap launched the app. */
  getLaunchUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
};
