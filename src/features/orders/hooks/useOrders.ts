import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { fetchOrders, MAX_ADVANCE_COUNT, type OrderListState } from '@api/endpoints/orders';
import { buildPagedQueryOptions } from '@api/pagination';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import type { Role } from '@api/types';

import { orderKeys, refreshCachedDetails } from '../orderCache';

export function useOrders(role: Role, state: OrderListState) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isCookQueue = role === 'cook' && state === 'active';
  // "Select all" covers loaded orders only, so a page of the queue holds a full batch.
  const limit = isCookQueue ? MAX_ADVANCE_COUNT : undefined;

  return useInfiniteQuery({
    ...buildPagedQueryOptions(orderKeys.list(role, state), async ({ cursor, signal }) => {
      const page = await fetchOrders({ role, state, cursor, limit }, signal);
      refreshCachedDetails(queryClient, page.items);
      return page;
    }),
    refetchInterval: state === 'active' && isFocused && LIVE_REFETCH_INTERVAL_MS,
  });
}
