import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { fetchCraving, type Craving } from '@api/endpoints/cravings';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';

import {
  convertToPersistable,
  cravingKeys,
  findGrantedCraving,
  findListedCraving,
} from '../cravingCache';
import { applyExpiry } from '../cravingRules';
import { useCravingExpiry } from './useCravingExpiry';

/** `options.initialData` opens a listed craving at once, also offline. */
function useLiveCraving(options: UseQueryOptions<Craving>) {
  const isFocused = useIsFocused();
  const query = useQuery({
    ...options,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      isFocused && state.data?.status === 'open' && LIVE_REFETCH_INTERVAL_MS,
  });
  useCravingExpiry(query.data ? [query.data] : []);
  return query;
}

export function useOwnCraving(cravingId: string) {
  const queryClient = useQueryClient();
  return useLiveCraving({
    queryKey: cravingKeys.ownDetail(cravingId),
    queryFn: async ({ signal }) => convertToPersistable(await fetchCraving(cravingId, signal)),
    initialData: () => findListedCraving(queryClient, cravingId),
  });
}

/** Can hold a granted pin, so it is never persisted, and ends with its screen. */
export function useCookCraving(cravingId: string) {
  const queryClient = useQueryClient();
  return useLiveCraving({
    queryKey: cravingKeys.cookDetail(cravingId),
    queryFn: async ({ signal }) => applyExpiry(await fetchCraving(cravingId, signal)),
    initialData: () =>
      findGrantedCraving(queryClient, cravingId) ?? findListedCraving(queryClient, cravingId),
    gcTime: 0,
    meta: { persist: false },
  });
}
