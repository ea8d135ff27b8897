import { useQuery } from '@tanstack/react-query';

import { fetchAppliedCravings } from '@api/endpoints/cravings';
import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import { useCurrentUser } from '@api/useCurrentUser';

import { cravingKeys } from '../cravingCache';
import { applyExpiry, getPendingProposals } from '../cravingRules';
import { useCravingExpiry } from './useCravingExpiry';

/**
 * Keeps the pins of the cook's pending proposals in memory, for use without a connection. The query
 * is active for the whole session, so every event and expiry that ends a grant removes its pin.
 */
export function useGrantedPins(): void {
  const { isCook } = useCurrentUser();
  const { data = [] } = useQuery({
    queryKey: cravingKeys.granted,
    queryFn: async ({ signal }) => {
      const { items } = await fetchAppliedCravings({ cursor: undefined, signal });
      return items.map(applyExpiry).filter(craving => getPendingProposals(craving).length > 0);
    },
    enabled: isCook,
    refetchInterval: ({ state }) => Boolean(state.data?.length) && LIVE_REFETCH_INTERVAL_MS,
    meta: { persist: false },
  });
  useCravingExpiry(data);
}
