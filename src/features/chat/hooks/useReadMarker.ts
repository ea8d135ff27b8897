import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { markMessagesRead } from '@api/endpoints/chat';
import { invalidateRoots } from '@api/invalidation';
import { useIsOffline } from '@api/useIsOffline';

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Reports the messages up to `sequence` as read while the chat is on screen. */
export function useReadMarker(orderId: string, sequence: number): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  const { mutate: markRead } = useMutation({
    mutationFn: (readSequence: number) => markMessagesRead(orderId, readSequence),
    onSuccess: () => invalidateRoots(queryClient, ['orders', 'notifications']),
  });

  useEffect(() => {
    if (isFocused && isForeground && !isOffline) {
      markRead(sequence);
    }
  }, [isFocused, isForeground, isOffline, markRead, sequence]);
}
