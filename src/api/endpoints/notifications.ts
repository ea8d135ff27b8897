import { apiClient } from '../client';
import type { PageRequest } from '../pagination';
import type { Page, Schemas } from '../types';

type NotificationPage = Page<Schemas['NotificationItem']>;

export async function fetchNotifications({
  cursor,
  signal,
}: PageRequest): Promise<NotificationPage> {
  return (await apiClient.get<NotificationPage>('/notifications', { params: { cursor }, signal }))
    .data;
}

export async function fetchUnreadNotificationCount(signal: AbortSignal): Promise<number> {
  const response = await apiClient.get<Schemas['UnreadNotificationCount']>(
    '/notifications/unread-count',
    { signal },
  );
  return response.data.unreadCount;
}

export async function markNotificationsRead(body: Schemas['NotificationsRead']): Promise<void> {
  await apiClient.post('/notifications/read', body);
}

export async function updatePushToken(body: Schemas['PushTokenUpdate']): Promise<void> {
  await apiClient.put('/me/push-token', body);
}
