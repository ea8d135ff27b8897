import { useQuery } from '@tanstack/react-query';

import { fetchKitchen } from '@api/endpoints/kitchens';
import { queryRoots } from '@api/queryRoots';

export function useKitchen(kitchenId: string) {
  return useQuery({
    queryKey: [...queryRoots.kitchens, 'detail', kitchenId],
    queryFn: ({ signal }) => fetchKitchen(kitchenId, signal),
  });
}
