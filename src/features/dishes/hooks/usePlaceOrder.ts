import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@api/ApiError';
import { createOrder } from '@api/endpoints/orders';
import { getResourceRoots, invalidateRoots } from '@api/invalidation';
import type { Schemas } from '@api/types';
import { useIdempotencyKey } from '@api/useIdempotencyKey';

export function usePlaceOrder() {
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();

  return useMutation({
    mutationFn: (body: Schemas['OrderCreate']) =>
      withIdempotencyKey(body, key => createOrder(body, key)),
    onSuccess: () => {
      void invalidateRoots(queryClient, [...getResourceRoots('orders'), 'addresses']);
    },
    // A rejection means that the dish on screen is stale. The mutation stays pending during the
    // refetch, so that the message appears together with the current total, portions and choices.
    onError: async error => {
      if (error instanceof ApiError && !error.isRetryable) {
        await invalidateRoots(queryClient, getResourceRoots('dishes'));
      }
    },
  });
}
