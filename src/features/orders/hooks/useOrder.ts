import { useQuery } from '@tanstack/react-query';

import { fetchOrder } from '@api/endpoints/orders';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import { queryRoots } from '@api/queryRoots';

export function useOrder(orderId: string) {
  return useQuery({
    queryKey: [...queryRoots.orders, 'detail', orderId],
    queryFn: ({ signal }) => fetchOrder(orderId, signal),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}
