import { useMutation, useQueryClient } from '@tanstack/react-query';

import { hasErrorStatus } from '@api/ApiError';
import type { Order } from '@api/endpoints/orders';
import { createReview, updateReview } from '@api/endpoints/reviews';
import { invalidateRoots } from '@api/invalidation';
import type { Schemas } from '@api/types';

type ReviewContent = Omit<Schemas['ReviewCreate'], 'orderId'>;

export function useSaveReview(order: Order) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (content: ReviewContent) =>
      order.review
        ? updateReview(order.review.id, content)
        : createReview({ orderId: order.id, ...content }),
    onSuccess: () => void invalidateRoots(queryClient, ['orders', 'reviews', 'kitchens', 'dishes']),
    onError: error => {
      // After a lost response the review exists. With the refetched order, a retry edits it.
      if (hasErrorStatus(error, 409)) void invalidateRoots(queryClient, ['orders']);
    },
  });
}
