import { useQueryClient } from '@tanstack/react-query';

import {
  getNotificationRoots,
  getResourceRoots,
  invalidateQueries,
  invalidateRoots,
} from './invalidation';
import { useSocketEvent } from './useSocket';

export function useLiveInvalidation(): void {
  const queryClient = useQueryClient();

  useSocketEvent('notification:new', ({ type }) => {
    void invalidateRoots(queryClient, getNotificationRoots(type));
  });
  useSocketEvent('resource:changed', ({ resource }) => {
    void invalidateRoots(queryClient, getResourceRoots(resource));
  });
  useSocketEvent('connect', ({ isReconnection }) => {
    if (isReconnection) {
      void invalidateQueries(queryClient);
    }
  });
  // If the session was revoked, `GET /me` responds 401, which ends it and closes the socket.
  useSocketEvent('refused', () => {
    void invalidateRoots(queryClient, ['me']);
  });
}
