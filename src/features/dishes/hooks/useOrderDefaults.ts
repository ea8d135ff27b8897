import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { SavedAddress } from '@api/endpoints/addresses';
import type { Order } from '@api/endpoints/orders';
import { useSavedAddresses } from '@features/addresses/hooks/useSavedAddresses';
import { buildOrderQueryOptions } from '@features/orders/hooks/useOrder';

export interface OrderDefaults {
  addresses: SavedAddress[];
  isReorder: boolean;
  /** Undefined during a reorder when the order failed to load. */
  previousOrder: Order | undefined;
}

/**
 * The data that prefills the order form: null while it loads, then constant. A failed request does
 * not block ordering, and a later refetch does not reset the form.
 */
export function useOrderDefaults(
  reorderOrderId: string | undefined,
  isDishFetching: boolean,
): OrderDefaults | null {
  const isReorder = reorderOrderId !== undefined;
  const addressesQuery = useSavedAddresses();
  const orderQuery = useQuery({
    ...buildOrderQueryOptions(reorderOrderId ?? ''),
    enabled: isReorder,
  });
  const [defaults, setDefaults] = useState<OrderDefaults | null>(null);

  // A reorder is fitted to today's portions and choices, so a cached dish is not enough.
  const isReorderLoading = isReorder && (orderQuery.isLoading || isDishFetching);
  if (!defaults && !addressesQuery.isLoading && !isReorderLoading) {
    setDefaults({
      addresses: addressesQuery.data ?? [],
      isReorder,
      previousOrder: orderQuery.data,
    });
  }
  return defaults;
}
