import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSocket } from '@api/useSocket';

import { refetchHistory } from './useChatHistory';

/** Joins the order's room on every connection, then fetches what was sent before the join. */
export function useChatRoom(orderId: string, canChat: boolean): void {
  const socket = useSocket();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!canChat) {
      return;
    }
    async function joinRoom(): Promise<void> {
      // After a failed join the next connection joins again, and polling covers the interval.
      const acknowledgement = await socket.emitWithAck('chat:join', { orderId }).catch(() => null);
      if (acknowledgement?.ok) {
        await refetchHistory(queryClient, orderId);
      }
    }
    void joinRoom();
    return socket.subscribe('connect', () => void joinRoom());
  }, [socket, queryClient, orderId, canChat]);
}
