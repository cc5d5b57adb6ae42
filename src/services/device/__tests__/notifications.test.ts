import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifications } from '../notifications';

const mockRequests = new Map();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockRequests.set(request.identifier, request),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const BIRTHDAYS_URL = 'sennight://birthdays';
const TAP_RESPONSE = { notification: { request: { content: { data: { url: BIRTHDAYS_URL } } } } };

const notificationsModule = jest.mocked(Notifications);
let service;

function buildNotification(id: string, time = '2026-06-11T09:00') {
  return {
    id,
    at: Date.parse(time),
    title: 'Birthday today',
    body: 'Ann turns 36',
    url: BIRTHDAYS_URL,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2026-06-10T10:40') });
  mockRequests.clear();
  service = createDeviceNotifications();
});

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it.each([
    ['granted', true, true, 'granted'],
    ['undetermined', false, true, 'undetermined'],
    ['denied', false, true, 'undetermined'],
    ['denied', false, false, 'denied'],
    ['denied', true, true, 'denied'],
  ])(
    'reads status %s, granted %s and canAskAgain %s as %s',
    async (status, granted, canAskAgain, expected) => {
      notificationsModule.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

      expect(await service.getPermission()).toBe(expected);
    },
  );

  it('creates the channels that the Android prompt requires', async () => {
    notificationsModule.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await service.requestPermission();

    const channelIds = notificationsModule.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ['birthdays', 'todos'] : []);
  });
});

describe('replaceScheduled', () => {
  it('uses a date trigger on the channel of the group', async () => {
    const notification = buildNotification('a');

    await service.replaceScheduled('birthdays', [notification]);

    expect(mockRequests.get('birthdays:a').trigger).toEqual({
      type: 'date',
      date: notification.at,
      channelId: 'birthdays',
    });
  });

  it('replaces one group and leaves the other', async () => {
    await service.replaceScheduled('todos', [buildNotification('a')]);
    await service.replaceScheduled('birthdays', [buildNotification('a')]);

    await service.replaceScheduled('birthdays', [buildNotification('b')]);

    expect([...mockRequests.keys()]).toEqual(['todos:a', 'birthdays:b']);
  });

  it('applies overlapping calls in order', async () => {
    await Promise.all([
      service.replaceScheduled('birthdays', [buildNotification('a'), buildNotification('b')]),
      service.replaceScheduled('birthdays', [buildNotification('c')]),
    ]);

    expect([...mockRequests.keys()]).toEqual(['birthdays:c']);
  });

  it('skips a time that has passed', async () => {
    await service.replaceScheduled('birthdays', [buildNotification('a', '2026-06-10T10:40')]);

    expect(mockRequests.size).toBe(0);
  });

  it('keeps a due notification that Android has not delivered yet', async () => {
    await service.replaceScheduled('birthdays', [buildNotification('a', '2026-06-11T09:00')]);
    jest.setSystemTime(Date.parse('2026-06-11T09:05'));

    await service.replaceScheduled('birthdays', []);

    expect([...mockRequests.keys()]).toEqual(['birthdays:a']);
  });
});

describe('delivery', () => {
  it('shows a notification while the app is in the foreground', async () => {
    const [handler] = notificationsModule.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('returns the link of the launching tap and clears that tap', async () => {
    notificationsModule.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);

    expect(await service.getLaunchUrl()).toBe(BIRTHDAYS_URL);
    expect(notificationsModule.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports the link of a tap while the app runs', () => {
    const listener = jest.fn();
    service.subscribeToUrls(listener);
    const [emitResponse] =
      notificationsModule.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(TAP_RESPONSE);

    expect(listener).toHaveBeenCalledWith(BIRTHDAYS_URL);
  });
});
