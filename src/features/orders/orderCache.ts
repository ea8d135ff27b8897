import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Order, OrderListState } from '@api/endpoints/orders';
import { flattenPages } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';
import type { Page, Role } from '@api/types';

type OrderPages = InfiniteData<Page<Order>>;

const LISTS_KEY = [...queryRoots.orders, 'list'] as const;

export const orderKeys = {
  list: (role: Role, state: OrderListState) => [...LISTS_KEY, state, role] as const,
  detail: (orderId: string) => [...queryRoots.orders, 'detail', orderId] as const,
  daySummary: [...queryRoots.orders, 'daySummary'] as const,
};

export function findListedOrder(queryClient: QueryClient, orderId: string): Order | undefined {
  return queryClient
    .getQueriesData<OrderPages>({ queryKey: LISTS_KEY })
    .flatMap(([, pages]) => flattenPages(pages))
    .find(order => order.id === orderId);
}

/** Keeps an order that was opened earlier from showing an older status than its card. */
export function refreshCachedDetails(queryClient: QueryClient, listedOrders: Order[]): void {
  for (const order of listedOrders) {
    const cachedOrder = queryClient.getQueryData<Order>(orderKeys.detail(order.id));
    if (cachedOrder && cachedOrder.statusEvents.length < order.statusEvents.length) {
      queryClient.setQueryData(orderKeys.detail(order.id), order);
    }
  }
}

/** Shows the server's response at once, without waiting for the active lists to refetch. */
export function storeUpdatedOrders(queryClient: QueryClient, orders: Order[]): void {
  const ordersById = new Map(orders.map(order => [order.id, order]));
  orders.forEach(order => queryClient.setQueryData(orderKeys.detail(order.id), order));
  queryClient.setQueriesData<OrderPages>(
    { queryKey: [...LISTS_KEY, 'active'] },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items
            .map(order => ordersById.get(order.id) ?? order)
            .filter(order => order.finishedAt === null),
        })),
      },
  );
}
