import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchCravingReach } from '@api/endpoints/cravings';
import { queryRoots } from '@api/queryRoots';
import type { Coordinates } from '@platform/types';

export function useCravingReach(pin: Coordinates | null) {
  return useQuery({
    queryKey: [...queryRoots.kitchens, 'cravingReach', pin?.lat, pin?.lng],
    queryFn: pin
      ? ({ signal }) => fetchCravingReach({ lat: pin.lat, lng: pin.lng }, signal)
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}
