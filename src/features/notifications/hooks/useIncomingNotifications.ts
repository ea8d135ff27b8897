import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { getNotificationRoots, invalidateRoots } from '@api/invalidation';
import { useCurrentUser } from '@api/useCurrentUser';
import { useSocketEvent } from '@api/useSocket';
import { navigationRef } from '@app/navigation/navigationRef';
import { useToast } from '@components/ui';
import { usePlatform } from '@platform/PlatformContext';
import type { PushMessage } from '@platform/types';

import {
  getNotificationIcon,
  isPushForAnotherUser,
  parsePushMessage,
  type NotificationLink,
} from '../notificationTypes';
import { useOpenNotification } from './useOpenNotification';

function isForOpenScreen({ type, refId }: NotificationLink): boolean {
  const route = navigationRef.getCurrentRoute();
  if (type === 'new_proposal') {
    return route?.name === 'CravingDetail' && route.params.cravingId === refId;
  }
  return type === 'new_message' && route?.name === 'Chat' && route.params.orderId === refId;
}

/** Shows foreground notifications as a banner, and opens the ones that the user taps. */
export function useIncomingNotifications(): void {
  const { push } = usePlatform();
  const { id: userId, notificationSettings } = useCurrentUser();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const openNotification = useOpenNotification();
  // In the foreground a notification arrives twice: on the socket and as a push.
  const receivedIds = useRef(new Set<string>());

  function registerArrival({ id }: NotificationLink): { isRepeat: boolean } {
    const isRepeat = id !== undefined && receivedIds.current.has(id);
    if (id) {
      receivedIds.current.add(id);
    }
    return { isRepeat };
  }

  function showBanner(notification: NotificationLink, title: string, message: string): void {
    const isMuted = notificationSettings[notification.type] === false;
    if (isMuted || isForOpenScreen(notification)) {
      return;
    }
    const icon = getNotificationIcon(notification.type);
    showToast({ title, message, icon, onPress: () => openNotification(notification) });
  }

  useSocketEvent('notification:new', notification => {
    // In the background the push alerts instead, also if it arrives after the app has returned.
    if (AppState.currentState !== 'background' && !registerArrival(notification).isRepeat) {
      showBanner(notification, notification.title, notification.body);
    }
  });

  const handlePush = useEffectEvent((message: PushMessage) => {
    const notification = parsePushMessage(message);
    if (isPushForAnotherUser(message, userId) || registerArrival(notification).isRepeat) {
      return;
    }
    // The socket event is late or lost, and a `chat:message` may be lost with it.
    void invalidateRoots(queryClient, [...getNotificationRoots(message.type), 'chat']);
    if (message.title && message.body) {
      showBanner(notification, message.title, message.body);
    }
  });
  useEffect(() => push.onMessage(message => handlePush(message)), [push]);

  // `push` keeps a tap until a listener exists, so one made before sign-in opens after it.
  const handleOpen = useEffectEvent((message: PushMessage) => {
    if (!isPushForAnotherUser(message, userId)) {
      openNotification(parsePushMessage(message));
    }
  });
  useEffect(() => push.onOpen(message => handleOpen(message)), [push]);
}
