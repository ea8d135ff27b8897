import type { NearbySearch } from '@api/endpoints/dishes';

export const MAX_QUERY_LENGTH = 100;
export const PRICE_LIMITS_MXN = [60, 100];

/** An inactive filter is undefined, so that clearing all of them gives the unfiltered query key. */
export type DishFilters = Pick<
  NearbySearch,
  'query' | 'deliversToMe' | 'maxPriceMxn' | 'isVegetarian'
>;

export function hasActiveFilter({
  query,
  deliversToMe,
  maxPriceMxn,
  isVegetarian,
}: DishFilters): boolean {
  return [query, deliversToMe, maxPriceMxn, isVegetarian].some(value => value !== undefined);
}
