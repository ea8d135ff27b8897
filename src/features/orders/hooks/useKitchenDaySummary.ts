import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchKitchenDaySummary, type KitchenDaySummary } from '@api/endpoints/orders';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import { useRole } from '@app/store/roleStore';

import { orderKeys } from '../orderCache';

export function useKitchenDaySummary(): UseQueryResult<KitchenDaySummary> {
  return useQuery({
    queryKey: orderKeys.daySummary,
    queryFn: ({ signal }) => fetchKitchenDaySummary(signal),
    enabled: useRole() === 'cook',
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useWaitingOrderCount(): number {
  const { data } = useKitchenDaySummary();
  return useRole() === 'cook' ? (data?.waitingOrderCount ?? 0) : 0;
}
