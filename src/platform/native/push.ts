import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { i18n } from '@app/i18n';

import type { PermissionStatus, PushMessage, PushService } from '../types';
import { isFirebaseConfigured } from './firebase';

const NEW_ORDERS_CHANNEL_ID = 'new_orders';
const NEW_ORDER_VIBRATION_MS = [0, 600, 250, 600, 250, 600];

const payloadSchema = z.looseObject({ type: z.string(), refId: z.string() });

function parseNotification({ request }: Notifications.Notification): PushMessage | null {
  const { title, body, data } = request.content;
  const payload = payloadSchema.safeParse(data).data;
  return payload ? { type: payload.type, refId: payload.refId, title, body, data: payload } : null;
}

/** The server names these channel IDs in each FCM message. */
async function createAndroidChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('media:pushChannels.default'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(NEW_ORDERS_CHANNEL_ID, {
    name: i18n.t('media:pushChannels.newOrders'),
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: NEW_ORDER_VIBRATION_MS,
    // The ringer's volume, which people keep louder than that of notifications.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
  });
}

async function registerDevice(): Promise<string | null> {
  if (Platform.OS === 'android') {
    // Android 13 shows the permission prompt only once a channel exists.
    await createAndroidChannels();
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted || (Platform.OS === 'android' && !isFirebaseConfigured())) {
    return null;
  }
  const token = await Notifications.getDevicePushTokenAsync();
  return String(token.data);
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 reports `denied` before the first prompt too.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export function createPushService(): PushService {
  const openedKeys = new Set<string>();

  // In the foreground the app shows its own banner, which a busy cook would miss without a sound.
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: request.content.data?.channel === NEW_ORDERS_CHANNEL_ID,
        shouldSetBadge: false,
      }),
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    register: registerDevice,
    getPermissionStatus,
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    onMessage: listener => {
      const subscription = Notifications.addNotificationReceivedListener(notification => {
        const message = parseNotification(notification);
        if (message) {
          listener(message);
        }
      });
      return () => subscription.remove();
    },

    onOpen: listener => {
      // The tap that launched the app can arrive both as the last response and as an event.
      const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
        const message = parseNotification(notification);
        // Pushes that share a collapse ID share an identifier, but not a date.
        const key = `${notification.request.identifier}:${notification.date}`;
        Notifications.clearLastNotificationResponse();
        if (message && !openedKeys.has(key)) {
          openedKeys.add(key);
          listener(message);
        }
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },

    onTokenChange: listener => {
      // Every `register` call also emits the unchanged token.
      let lastToken: string | null = null;
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data !== lastToken) {
          lastToken = String(data);
          listener(lastToken);
        }
      });
      return () => subscription.remove();
    },
  };
}
