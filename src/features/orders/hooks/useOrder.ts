import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { fetchOrder, type Order } from '@api/endpoints/orders';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';

import { findListedOrder, orderKeys } from '../orderCache';

export function buildOrderQueryOptions(orderId: string) {
  return queryOptions({
    queryKey: orderKeys.detail(orderId),
    queryFn: ({ signal }) => fetchOrder(orderId, signal),
  });
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  return useQuery({
    ...buildOrderQueryOptions(orderId),
    // A list item is a complete order, so a listed order opens at once, also offline.
    initialData: () => findListedOrder(queryClient, orderId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      isFocused && state.data?.finishedAt === null && LIVE_REFETCH_INTERVAL_MS,
  });
}
