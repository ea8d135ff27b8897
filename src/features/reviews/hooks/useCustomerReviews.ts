import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchReceivedReviews } from '@api/endpoints/reviews';
import { buildPagedQueryOptions } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';

/** The reviews that kitchens wrote about the signed-in user. */
export function useCustomerReviews() {
  return useInfiniteQuery(
    buildPagedQueryOptions([...queryRoots.reviews, 'customer'], fetchReceivedReviews),
  );
}
