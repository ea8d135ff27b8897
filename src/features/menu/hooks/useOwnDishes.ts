import {
  useInfiniteQuery,
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  createDish,
  deleteDish,
  setDishAvailability,
  updateDish,
  type MenuDish,
} from '@api/endpoints/menu';
import { invalidateRoots } from '@api/invalidation';
import { flattenPages } from '@api/pagination';
import type { Schemas } from '@api/types';
import { useIdempotencyKey } from '@api/useIdempotencyKey';

import { cacheDishes, invalidateMenu, ownDishesOptions, removeCachedDish } from '../menuCache';
import { clearPortionQueue } from '../portionQueue';

async function saveAvailability(dish: MenuDish, portionsLeft: number): Promise<MenuDish> {
  await clearPortionQueue(dish);
  return setDishAvailability(dish.id, portionsLeft);
}

export function useOwnDishes() {
  const query = useInfiniteQuery(ownDishesOptions);
  const dishes = useMemo(() => flattenPages(query.data), [query.data]);
  return { query, dishes };
}

/** Refetches the dishes with the last menu and the serving hours, which also change at midnight. */
export function useRefetchMenu(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateRoots(queryClient, ['menu', 'me']);
}

/** A positive count publishes `dish` for today, and 0 marks it sold out. */
export function useDishAvailability(dish: MenuDish) {
  const queryClient = useQueryClient();
  const mutationKey = ['dishAvailability', dish.id];
  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: (portionsLeft: number) => saveAvailability(dish, portionsLeft),
    onSuccess: savedDish => cacheDishes(queryClient, [savedDish]),
    onError: () => void invalidateMenu(queryClient),
  });
  // Read by key, because FlashList reuses a row for another dish.
  return { setPortionsLeft: mutateAsync, isSaving: useIsMutating({ mutationKey }) > 0 };
}

/** Creates a dish, or updates `dish`. A null `portionsLeft` leaves the availability unchanged. */
export function useSaveDish(dish: MenuDish | undefined) {
  const queryClient = useQueryClient();
  const withIdempotencyKey = useIdempotencyKey();

  async function saveDish(body: Schemas['DishCreate']): Promise<MenuDish> {
    if (!dish) {
      return withIdempotencyKey(body, key => createDish(body, key));
    }
    const { portionsLeft = null, ...content } = body;
    const updatedDish = await updateDish(dish.id, content);
    return portionsLeft === null ? updatedDish : saveAvailability(dish, portionsLeft);
  }

  return useMutation({
    mutationFn: saveDish,
    onSuccess: savedDish => cacheDishes(queryClient, [savedDish]),
    onError: () => void invalidateMenu(queryClient),
  });
}

export function useDeleteDish(onDeleted: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteDish,
    onSuccess: async (_result, dishId) => {
      await removeCachedDish(queryClient, dishId);
      onDeleted();
    },
    onError: () => void invalidateMenu(queryClient),
  });
}
