import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@api/ApiError';
import { invalidateRoots } from '@api/invalidation';
import { useSocket } from '@api/useSocket';

import { refetchHistory } from './useChatHistory';

export const JOIN_RETRY_DELAY_MS = 3_000;

/** Joins the order's room on every connection, then fetches what was sent before the join. */
export function useChatRoom(orderId: string, canChat: boolean): void {
  const socket = useSocket();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!canChat) {
      return;
    }
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function joinRoom(): Promise<void> {
      clearTimeout(retryTimer);
      // Without an acknowledgement the connection is lost, and the next one joins again.
      const acknowledgement = await socket.emitWithAck('chat:join', { orderId }).catch(() => null);
      if (!acknowledgement || isStopped) {
        return;
      }
      if (acknowledgement.ok) {
        await refetchHistory(queryClient, orderId);
      } else if (new ApiError(acknowledgement.status, acknowledgement.error).isRetryable) {
        retryTimer = setTimeout(() => void joinRoom(), JOIN_RETRY_DELAY_MS);
      } else {
        // The chat has locked since the order was cached.
        await invalidateRoots(queryClient, ['orders']);
      }
    }

    void joinRoom();
    const unsubscribe = socket.subscribe('connect', () => void joinRoom());
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [socket, queryClient, orderId, canChat]);
}
