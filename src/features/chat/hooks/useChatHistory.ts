import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { fetchMessages } from '@api/endpoints/chat';
import { invalidateQueries } from '@api/invalidation';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import { queryRoots } from '@api/queryRoots';
import type { Schemas } from '@api/types';

import {
  addMessage,
  EMPTY_HISTORY,
  hasGap,
  mergeNewestPage,
  prependOlderPage,
  type ChatHistory,
} from '../chatHistory';

function getHistoryKey(orderId: string) {
  return [...queryRoots.chat, orderId];
}

function getCachedHistory(queryClient: QueryClient, orderId: string): ChatHistory {
  return queryClient.getQueryData<ChatHistory>(getHistoryKey(orderId)) ?? EMPTY_HISTORY;
}

export function refetchHistory(queryClient: QueryClient, orderId: string): Promise<void> {
  return invalidateQueries(queryClient, getHistoryKey(orderId));
}

export function cacheMessage(queryClient: QueryClient, message: Schemas['ChatMessage']): void {
  const history = addMessage(getCachedHistory(queryClient, message.orderId), message);
  queryClient.setQueryData(getHistoryKey(message.orderId), history);
  if (hasGap(history)) {
    void refetchHistory(queryClient, message.orderId);
  }
}

export function useChatHistory(orderId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getHistoryKey(orderId),
    queryFn: async ({ signal }) => {
      const previousHistory = getCachedHistory(queryClient, orderId);
      const page = await fetchMessages(orderId, { signal });
      return mergeNewestPage(getCachedHistory(queryClient, orderId), page, previousHistory);
    },
    staleTime: 0,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useLoadOlderMessages(orderId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cursor: string) => fetchMessages(orderId, { cursor }),
    onSuccess: (page, cursor) => {
      queryClient.setQueryData<ChatHistory>(
        getHistoryKey(orderId),
        history => history && prependOlderPage(history, page, cursor),
      );
    },
  });
}
