import { getApps } from '@react-native-firebase/app';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { NOTIFICATION_RINGTONE: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const payload = { type: 'new_message', refId: '42' };
const message = { ...payload, title: 'Title', body: 'Body', data: payload };
const listener = jest.fn();

function buildNotification(data = payload, date = 1) {
  return { date, request: { identifier: 'id', content: { title: 'Title', body: 'Body', data } } };
}

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

let push;

beforeEach(() => {
  getApps.mockReturnValue([{}]);
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'token' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  push = createPushService();
});

describe('register', () => {
  test('returns the device token', async () => {
    expect(await push.register()).toBe('token');
  });

  test('creates the channels on Android only', async () => {
    await push.register();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(isAndroid ? ['default', 'new_orders'] : []);
  });

  test('returns null when permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await push.register()).toBeNull();
  });

  test('needs Firebase on Android only', async () => {
    getApps.mockReturnValue([]);

    expect(await push.register()).toBe(isAndroid ? null : 'token');
  });

  test('rejects when the gateway issues no token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await expect(push.register()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });
});

test.each([
  ['granted', true, 'granted'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps status=%s and canAskAgain=%s to %s', async (status, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await push.getPermissionStatus()).toBe(expected);
});

test('shows no system banner in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification(buildNotification())).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

test('plays the sound of a new order in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  const notification = buildNotification({ ...payload, channel: 'new_orders' });

  expect(await handler.handleNotification(notification)).toMatchObject({ shouldPlaySound: true });
});

test('delivers only the foreground messages that have a payload', () => {
  push.onMessage(listener);

  emitEvent(Notifications.addNotificationReceivedListener, buildNotification());
  emitEvent(Notifications.addNotificationReceivedListener, buildNotification({}));

  expect(listener.mock.calls).toEqual([[message]]);
});

test('delivers the launch tap once when it also arrives as an event', () => {
  const response = { notification: buildNotification() };
  Notifications.getLastNotificationResponse.mockReturnValue(response);

  push.onOpen(listener);
  emitEvent(Notifications.addNotificationResponseReceivedListener, response);

  expect(listener.mock.calls).toEqual([[message]]);
});

test('delivers a tap on a later push with the same identifier', () => {
  push.onOpen(listener);

  for (const date of [1, 2]) {
    emitEvent(Notifications.addNotificationResponseReceivedListener, {
      notification: buildNotification(payload, date),
    });
  }

  expect(listener).toHaveBeenCalledTimes(2);
});

test('reports each new token once', () => {
  push.onTokenChange(listener);

  for (const data of ['first', 'first', 'second']) {
    emitEvent(Notifications.addPushTokenListener, { data });
  }

  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});
