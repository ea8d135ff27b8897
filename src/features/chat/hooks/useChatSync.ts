import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateRoots } from '@api/invalidation';
import { useSocket, useSocketEvent } from '@api/useSocket';

import { startQueueSender } from '../startQueueSender';
import { cacheMessage } from './useChatHistory';

/** Sends the queue and stores incoming messages for the whole session, whichever screen is open. */
export function useChatSync(): void {
  const socket = useSocket();
  const queryClient = useQueryClient();

  useSocketEvent('chat:message', message => cacheMessage(queryClient, message));

  useEffect(
    () =>
      startQueueSender(socket, {
        onSent: message => cacheMessage(queryClient, message),
        // The usual cause is a chat that has locked, which the order reports as `canChat`.
        onRefused: () => void invalidateRoots(queryClient, ['orders']),
      }),
    [socket, queryClient],
  );
}
