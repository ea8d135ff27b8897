import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { fetchCraving, type Craving } from '@api/endpoints/cravings';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';

import { convertToPersistable, cravingKeys, findListedCraving } from '../cravingCache';
import { applyExpiry } from '../cravingRules';
import { useCravingExpiry } from './useCravingExpiry';

function useLiveCraving(cravingId: string, options: UseQueryOptions<Craving>) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useQuery({
    ...options,
    // A listed craving opens at once, also offline.
    initialData: () => findListedCraving(queryClient, cravingId),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      isFocused && state.data?.status === 'open' && LIVE_REFETCH_INTERVAL_MS,
  });
  useCravingExpiry(query.data ? [query.data] : []);
  return query;
}

export function useOwnCraving(cravingId: string) {
  return useLiveCraving(cravingId, {
    queryKey: cravingKeys.ownDetail(cravingId),
    queryFn: async ({ signal }) => convertToPersistable(await fetchCraving(cravingId, signal)),
  });
}

/** The only query that holds a granted pin. It is never persisted, and ends with its screen. */
export function useCookCraving(cravingId: string) {
  return useLiveCraving(cravingId, {
    queryKey: cravingKeys.cookDetail(cravingId),
    queryFn: async ({ signal }) => applyExpiry(await fetchCraving(cravingId, signal)),
    gcTime: 0,
    meta: { persist: false },
  });
}
