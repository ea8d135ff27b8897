import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { advanceOrders, updateOrderStatus } from '@api/endpoints/orders';
import { getResourceRoots, invalidateRoots } from '@api/invalidation';
import type { Schemas } from '@api/types';

import { storeUpdatedOrders } from '../orderCache';

// Runs after a failure too: a 409 means that the order changed, and a timeout may have committed.
function refetchOrders(queryClient: QueryClient): void {
  void invalidateRoots(queryClient, [...getResourceRoots('orders'), 'cravings']);
}

export function useUpdateOrderStatus() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ orderId, ...body }: Schemas['OrderStatusUpdate'] & { orderId: string }) =>
      updateOrderStatus(orderId, body),
    onSuccess: order => storeUpdatedOrders(queryClient, [order]),
    onSettled: () => refetchOrders(queryClient),
  });
}

export function useAdvanceOrders() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: advanceOrders,
    onSuccess: ({ orders }) => storeUpdatedOrders(queryClient, orders),
    onSettled: () => refetchOrders(queryClient),
  });
}
