import { useCallback } from 'react';

import { openRoute } from '@app/navigation/pendingRoute';

import { getNotificationTarget, type NotificationLink } from '../notificationTypes';
import { useMarkNotificationsRead } from './useNotifications';

export function useOpenNotification(): (notification: NotificationLink) => void {
  const markRead = useMarkNotificationsRead();

  return useCallback(
    notification => {
      if (notification.id) {
        markRead({ notificationIds: [notification.id] });
      }
      openRoute(getNotificationTarget(notification), notification.role);
    },
    [markRead],
  );
}
