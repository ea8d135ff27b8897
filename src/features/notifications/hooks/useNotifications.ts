import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  fetchNotifications,
  fetchUnreadNotificationCount,
  markNotificationsRead,
} from '@api/endpoints/notifications';
import { invalidateRoots } from '@api/invalidation';
import { buildPagedQueryOptions } from '@api/pagination';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import { queryRoots } from '@api/queryRoots';

export function useNotifications() {
  // The server writes the texts, in the language of the request.
  const { language } = useTranslation().i18n;
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...buildPagedQueryOptions([...queryRoots.notifications, 'list', language], fetchNotifications),
    refetchInterval: isFocused && LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useUnreadNotificationCount(): number {
  const query = useQuery({
    queryKey: [...queryRoots.notifications, 'unreadCount'],
    queryFn: ({ signal }) => fetchUnreadNotificationCount(signal),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  return query.data ?? 0;
}

/** After a failure the notifications stay unread, so it needs no message. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => invalidateRoots(queryClient, ['notifications']),
  }).mutate;
}
