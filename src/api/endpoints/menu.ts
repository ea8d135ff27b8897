import { apiClient } from '../client';
import { fetchAllPages, MAX_PAGE_SIZE } from '../pagination';
import type { Page, Schemas } from '../types';
import { buildIdempotencyHeader } from '../useIdempotencyKey';
import { buildDishPath } from './dishes';

export type LastMenu = Schemas['LastMenu'];
export type MenuDish = Schemas['MenuDish'];
export type OwnKitchen = Schemas['OwnKitchen'];
export type OwnMenu = Schemas['OwnMenu'];

export async function fetchOwnKitchen(signal: AbortSignal): Promise<OwnKitchen> {
  return (await apiClient.get<OwnKitchen>('/me/kitchen', { signal })).data;
}

export async function saveKitchen(body: Schemas['KitchenInput']): Promise<OwnKitchen> {
  return (await apiClient.put<OwnKitchen>('/me/kitchen', body)).data;
}

export async function setKitchenActivity(active: boolean): Promise<OwnKitchen> {
  return (await apiClient.patch<OwnKitchen>('/me/kitchen', { active })).data;
}

export async function fetchOwnMenu(signal: AbortSignal): Promise<OwnMenu> {
  return (await apiClient.get<OwnMenu>('/me/menu', { signal })).data;
}

export async function repeatLastMenu(): Promise<OwnMenu> {
  return (await apiClient.post<OwnMenu>('/me/menu/repeat')).data;
}

/** Reads every page. The server limits the number of dishes in a kitchen. */
export function fetchOwnDishes(signal: AbortSignal): Promise<MenuDish[]> {
  return fetchAllPages(async cursor => {
    const params = { cursor, limit: MAX_PAGE_SIZE };
    return (await apiClient.get<Page<MenuDish>>('/me/dishes', { params, signal })).data;
  });
}

export async function createDish(
  body: Schemas['DishCreate'],
  idempotencyKey: string,
): Promise<MenuDish> {
  const headers = buildIdempotencyHeader(idempotencyKey);
  return (await apiClient.post<MenuDish>('/dishes', body, { headers })).data;
}

export async function updateDish(dishId: string, body: Schemas['DishUpdate']): Promise<MenuDish> {
  return (await apiClient.patch<MenuDish>(buildDishPath(dishId), body)).data;
}

export async function deleteDish(dishId: string): Promise<void> {
  await apiClient.delete(buildDishPath(dishId));
}

/** Publishes the dish for today, or marks it sold out when `portionsLeft` is 0. */
export async function setDishAvailability(dishId: string, portionsLeft: number): Promise<MenuDish> {
  const path = `${buildDishPath(dishId)}/availability`;
  return (await apiClient.put<MenuDish>(path, { portionsLeft })).data;
}

export async function adjustDishPortions(
  dishId: string,
  portionDelta: number,
  idempotencyKey: string,
): Promise<MenuDish> {
  const path = `${buildDishPath(dishId)}/portion-adjustments`;
  const headers = buildIdempotencyHeader(idempotencyKey);
  return (await apiClient.post<MenuDish>(path, { portionDelta }, { headers })).data;
}
