import { useQuery } from '@tanstack/react-query';

import { fetchCravingReach } from '@api/endpoints/cravings';
import { queryRoots } from '@api/queryRoots';
import type { Coordinates } from '@platform/types';

export function useCravingReach({ lat, lng }: Coordinates) {
  return useQuery({
    queryKey: [...queryRoots.kitchens, 'cravingReach', lat, lng],
    queryFn: ({ signal }) => fetchCravingReach({ lat, lng }, signal),
    gcTime: 0,
    meta: { persist: false },
  });
}
