import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchNearbyDishes } from '@api/endpoints/dishes';
import { fetchKitchenPins } from '@api/endpoints/kitchens';
import { buildPagedQueryOptions, flattenPages } from '@api/pagination';
import { queryRoots } from '@api/queryRoots';
import type { Coordinates } from '@platform/types';

import { hasActiveFilter, type DishFilters } from '../filters';

/** No event announces a neighbour's order or a stranger's new dish. */
const REFETCH_INTERVAL_MS = 60_000;

export type Nearby = ReturnType<typeof useNearby>;

export function useNearby({ lat, lng }: Coordinates, filters: DishFilters) {
  const search = { lat, lng, ...filters };
  const sharedOptions = {
    // Stops polling behind another screen, and refetches stale data on return.
    subscribed: useIsFocused(),
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { persist: !hasActiveFilter(filters) },
  };
  const dishesQuery = useInfiniteQuery({
    ...buildPagedQueryOptions([...queryRoots.dishes, 'nearby', search], request =>
      fetchNearbyDishes(search, request),
    ),
    ...sharedOptions,
  });
  const pinsQuery = useQuery({
    queryKey: [...queryRoots.kitchens, 'pins', search],
    queryFn: ({ signal }) => fetchKitchenPins(search, signal),
    ...sharedOptions,
  });
  const dishes = useMemo(() => flattenPages(dishesQuery.data), [dishesQuery.data]);

  return { dishes, dishesQuery, pinsQuery };
}
