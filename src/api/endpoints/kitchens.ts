import { apiClient } from '../client';
import { fetchAllPages, MAX_PAGE_SIZE, type PageRequest } from '../pagination';
import type { Page, Schemas } from '../types';
import type { NearbySearch } from './dishes';

export type FollowedKitchen = Schemas['FollowedKitchen'];
export type KitchenDetail = Schemas['KitchenDetail'];
export type KitchenPin = Schemas['KitchenPin'];
export type PublicKitchen = Schemas['PublicKitchen'];

export function buildKitchenPath(kitchenId: string): string {
  return `/kitchens/${encodeURIComponent(kitchenId)}`;
}

/** Reads every page, because clusters and the dish count need all the pins. */
export function fetchKitchenPins(search: NearbySearch, signal: AbortSignal): Promise<KitchenPin[]> {
  return fetchAllPages(async cursor => {
    const params = { ...search, cursor, limit: MAX_PAGE_SIZE };
    return (await apiClient.get<Page<KitchenPin>>('/kitchens', { params, signal })).data;
  });
}

export async function fetchKitchen(kitchenId: string, signal: AbortSignal): Promise<KitchenDetail> {
  return (await apiClient.get<KitchenDetail>(buildKitchenPath(kitchenId), { signal })).data;
}

export async function fetchFollowedKitchens({
  cursor,
  signal,
}: PageRequest): Promise<Page<FollowedKitchen>> {
  const config = { params: { cursor }, signal };
  return (await apiClient.get<Page<FollowedKitchen>>('/me/followed-kitchens', config)).data;
}

export async function followKitchen(kitchenId: string): Promise<void> {
  await apiClient.put(`${buildKitchenPath(kitchenId)}/follow`);
}

export async function unfollowKitchen(kitchenId: string): Promise<void> {
  await apiClient.delete(`${buildKitchenPath(kitchenId)}/follow`);
}
