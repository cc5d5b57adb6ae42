import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_HOUR } from '../../lib/dates/calendarDate';
import type { PermissionStatus } from '../../lib/permissions';
import { createTaskQueue } from '../../lib/taskQueue';
import type { LocalNotification, NotificationGroup, NotificationService } from '../notifications';

/** Each group has an Android channel, which the system settings list by this name. */
const CHANNEL_NAMES: Record<NotificationGroup, string> = {
  birthdays: 'Birthdays',
  todos: 'To-dos',
};

/** iOS rejects a trigger whose time, rounded down to a second, has passed. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Android can deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission(): Promise<PermissionStatus> {
  // Android 13 reports `denied` before the first prompt, and sets `granted` even if the user has
  // switched the app's notifications off. `toPermissionStatus` would misread both.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  await createChannels();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

function isAwaitingDelivery({ content }: Notifications.NotificationRequest): boolean {
  const delay = Date.now() - Number(content.data?.at);
  return delay >= 0 && delay < MAX_DELIVERY_DELAY_MS;
}

async function replaceScheduled(
  group: NotificationGroup,
  notifications: LocalNotification[],
): Promise<void> {
  const prefix = `${group}:`;
  const identifiers = new Set(notifications.map(({ id }) => prefix + id));
  await createChannels();

  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const isObsolete =
      request.identifier.startsWith(prefix) && !identifiers.has(request.identifier);
    if (isObsolete && !isAwaitingDelivery(request)) {
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }

  // A request replaces the pending one that has the same identifier.
  for (const { id, at, title, body, url } of notifications) {
    if (at < Date.now() + MIN_TRIGGER_DELAY_MS) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + id,
      content: { title, body, sound: true, data: { at, url } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: group,
      },
    });
  }
}

/** Returns the link of a tap. It clears the stored tap, or a reload would open the link again. */
function consumeResponse(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createDeviceNotifications(): NotificationService {
  const enqueueTask = createTaskQueue();

  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    replaceScheduled: (group, notifications) =>
      enqueueTask(() => replaceScheduled(group, notifications)),
    getLaunchUrl: async () => consumeResponse(Notifications.getLastNotificationResponse()),
    subscribeToUrls: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeResponse(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
