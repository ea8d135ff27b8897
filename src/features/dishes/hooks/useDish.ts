import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchDish } from '@api/endpoints/dishes';
import { queryRoots } from '@api/queryRoots';

function buildDishQueryOptions(dishId: string) {
  return queryOptions({
    queryKey: [...queryRoots.dishes, 'detail', dishId],
    queryFn: ({ signal }) => fetchDish(dishId, signal),
  });
}

export function useDish(dishId: string) {
  return useQuery(buildDishQueryOptions(dishId));
}

export function usePrefetchDish(): (dishId: string) => void {
  const queryClient = useQueryClient();
  return dishId => void queryClient.prefetchQuery(buildDishQueryOptions(dishId));
}
