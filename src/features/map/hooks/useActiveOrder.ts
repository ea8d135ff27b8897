import type { Order } from '@api/endpoints/orders';
import { useOrders } from '@features/orders/hooks/useOrders';

/** The customer's newest unfinished order. */
export function useActiveOrder(): Order | undefined {
  return useOrders('customer', 'active').data?.pages[0]?.items[0];
}
