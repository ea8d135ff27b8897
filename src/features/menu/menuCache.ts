import type { QueryClient } from '@tanstack/react-query';

import { fetchOwnDishes, type MenuDish } from '@api/endpoints/menu';
import { invalidateRoots } from '@api/invalidation';
import { buildPagedQueryOptions, flattenPages } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';

export const ownMenuKey = [...queryRoots.menu, 'summary'];

/** A single page holds every dish, because one that is on sale today can be of any age. */
export const ownDishesOptions = buildPagedQueryOptions(
  [...queryRoots.menu, 'dishes'],
  async ({ signal }) => ({ items: await fetchOwnDishes(signal), nextCursor: null }),
);

export function invalidateMenu(queryClient: QueryClient): Promise<void> {
  return invalidateRoots(queryClient, ['menu', 'dishes', 'kitchens']);
}

async function updateCachedDishes(
  queryClient: QueryClient,
  update: (dishes: MenuDish[]) => MenuDish[],
): Promise<void> {
  const { queryKey } = ownDishesOptions;
  // A fetch that started before the change would overwrite it with the previous values.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    data => data && { ...data, pages: [{ items: update(flattenPages(data)), nextCursor: null }] },
  );
  void invalidateMenu(queryClient);
}

export function cacheDishes(queryClient: QueryClient, savedDishes: MenuDish[]): Promise<void> {
  return updateCachedDishes(queryClient, dishes => [
    ...savedDishes.filter(saved => !dishes.some(({ id }) => id === saved.id)),
    ...dishes.map(dish => savedDishes.find(({ id }) => id === dish.id) ?? dish),
  ]);
}

export function removeCachedDish(queryClient: QueryClient, dishId: string): Promise<void> {
  return updateCachedDishes(queryClient, dishes => dishes.filter(({ id }) => id !== dishId));
}
