import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryRoots, type QueryRoot } from './queryRoots';
import type { ChangedResource } from './socketEvents';

// An order takes or restores portions, and a dish edit changes the Map's pins.
const DISH_ROOTS: QueryRoot[] = ['dishes', 'kitchens', 'menu'];
const ORDER_ROOTS: QueryRoot[] = ['orders', ...DISH_ROOTS];

const ROOTS_BY_RESOURCE: Record<ChangedResource, QueryRoot[]> = {
  // The server also reports a hidden or erased message as a change of its order.
  orders: ['chat', ...ORDER_ROOTS],
  cravings: ['cravings'],
  dishes: DISH_ROOTS,
};

const ROOTS_BY_NOTIFICATION_TYPE: Record<string, QueryRoot[]> = {
  new_craving_nearby: ['cravings'],
  new_proposal: ['cravings'],
  proposal_accepted: ['cravings', 'orders'],
  order_status: ['cravings', ...ORDER_ROOTS],
  // Order cards show the unread count. The message itself arrives as `chat:message`.
  new_message: ['orders'],
  new_review: ['reviews', 'orders', 'kitchens', 'me'],
  menu_published: DISH_ROOTS,
};

/** Without `queryKey` it invalidates every query. */
export async function invalidateQueries(
  queryClient: QueryClient,
  queryKey?: QueryKey,
): Promise<void> {
  // Invalidation alone joins a first fetch that is in flight, whose response can be outdated.
  await queryClient.cancelQueries({
    queryKey,
    type: 'active',
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
}

export async function invalidateRoots(
  queryClient: QueryClient,
  roots: readonly QueryRoot[],
): Promise<void> {
  await Promise.all(roots.map(root => invalidateQueries(queryClient, queryRoots[root])));
}

export function getNotificationRoots(notificationType: string): QueryRoot[] {
  return ['notifications', ...(ROOTS_BY_NOTIFICATION_TYPE[notificationType] ?? [])];
}

export function getResourceRoots(resource: ChangedResource): QueryRoot[] {
  return ROOTS_BY_RESOURCE[resource];
}
