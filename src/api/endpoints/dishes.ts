import { apiClient } from '../client';
import { MAX_PAGE_SIZE, type PageRequest } from '../pagination';
import type { paths } from '../schema';
import type { Page, Schemas } from '../types';

export type DishDetail = Schemas['DishDetail'];
export type NearbyDish = Schemas['NearbyDish'];
/** The centre and filters that `GET /dishes` and `GET /kitchens` share. */
export type NearbySearch = Omit<paths['/dishes']['get']['parameters']['query'], 'cursor' | 'limit'>;

export function buildDishPath(dishId: string): string {
  return `/dishes/${encodeURIComponent(dishId)}`;
}

export async function fetchNearbyDishes(
  search: NearbySearch,
  { cursor, signal }: PageRequest,
): Promise<Page<NearbyDish>> {
  const params = { ...search, cursor, limit: MAX_PAGE_SIZE };
  return (await apiClient.get<Page<NearbyDish>>('/dishes', { params, signal })).data;
}

export async function fetchDish(dishId: string, signal: AbortSignal): Promise<DishDetail> {
  return (await apiClient.get<DishDetail>(buildDishPath(dishId), { signal })).data;
}
