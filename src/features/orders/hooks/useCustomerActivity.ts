import { useMemo } from 'react';

import type { Craving } from '@api/endpoints/cravings';
import type { Order, OrderListState } from '@api/endpoints/orders';
import { flattenPages } from '@api/pagination';
import { useOwnCravings } from '@features/cravings/hooks/useOwnCravings';

import { mergeByTime } from '../mergeByTime';
import { useOrders } from './useOrders';

export type ActivityRow = { id: string; timestamp: number } & (
  { type: 'order'; order: Order } | { type: 'craving'; craving: Craving }
);

// Each `timestamp` is the column by which the server sorts that list.
function buildOrderRow(order: Order): ActivityRow {
  return {
    type: 'order',
    id: order.id,
    timestamp: Date.parse(order.finishedAt ?? order.createdAt),
    order,
  };
}

function buildCravingRow(craving: Craving): ActivityRow {
  return { type: 'craving', id: craving.id, timestamp: Date.parse(craving.createdAt), craving };
}

/** The customer's orders and cravings as one list. The orders show even if the cravings fail. */
export function useCustomerActivity(state: OrderListState) {
  const ordersQuery = useOrders('customer', state);
  const cravingsQuery = useOwnCravings(state);
  const { data: orderPages, hasNextPage: hasMoreOrders } = ordersQuery;
  const { data: cravingPages, hasNextPage: hasMoreCravings } = cravingsQuery;

  const { rows, nextSource } = useMemo(
    () =>
      mergeByTime([
        {
          name: 'orders',
          rows: flattenPages(orderPages).map(buildOrderRow),
          hasNextPage: hasMoreOrders,
        },
        {
          name: 'cravings',
          rows: flattenPages(cravingPages).map(buildCravingRow),
          hasNextPage: hasMoreCravings,
        },
      ]),
    [orderPages, hasMoreOrders, cravingPages, hasMoreCravings],
  );
  const isAwaitingCravings = cravingsQuery.isLoading && cravingsQuery.errorUpdateCount === 0;
  const dependsOnCravings = isAwaitingCravings || nextSource?.name === 'cravings';

  return {
    rows: orderPages && !isAwaitingCravings ? rows : [],
    /** The query that the list waits for or pages next. */
    query: orderPages && dependsOnCravings ? cravingsQuery : ordersQuery,
    hasCravingsError: ordersQuery.isSuccess && cravingsQuery.isError && !dependsOnCravings,
    refetch: () => Promise.all([ordersQuery.refetch(), cravingsQuery.refetch()]),
  };
}
