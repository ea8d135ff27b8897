import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchKitchenReviews } from '@api/endpoints/reviews';
import { buildPagedQueryOptions } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';

/** Every page carries the kitchen's rating `summary`. */
export function useKitchenReviews(kitchenId: string) {
  return useInfiniteQuery(
    buildPagedQueryOptions([...queryRoots.reviews, 'kitchen', kitchenId], request =>
      fetchKitchenReviews(kitchenId, request),
    ),
  );
}
