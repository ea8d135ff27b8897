import { apiClient } from '../client';
import type { Page, Role, Schemas } from '../types';
import { buildIdempotencyHeader } from '../useIdempotencyKey';

export type Order = Schemas['OrderDetail'];
export type OrderStatus = Order['status'];
export type OrderAdvance = Schemas['OrderAdvance'];
export type OrderListState = 'active' | 'history';
export type KitchenDaySummary = Schemas['KitchenDaySummary'];

/** The server's limit on `updates` in one `advanceOrders` call. */
export const MAX_ADVANCE_COUNT = 100;

type OrderListParams = { role: Role; state: OrderListState; cursor?: string; limit?: number };

export function buildOrderPath(orderId: string): string {
  return `/orders/${encodeURIComponent(orderId)}`;
}

export async function fetchOrders(
  params: OrderListParams,
  signal?: AbortSignal,
): Promise<Page<Order>> {
  return (await apiClient.get<Page<Order>>('/orders', { params, signal })).data;
}

export async function fetchOrder(orderId: string, signal?: AbortSignal): Promise<Order> {
  return (await apiClient.get<Order>(buildOrderPath(orderId), { signal })).data;
}

export async function createOrder(
  body: Schemas['OrderCreate'],
  idempotencyKey: string,
): Promise<Order> {
  const headers = buildIdempotencyHeader(idempotencyKey);
  return (await apiClient.post<Order>('/orders', body, { headers })).data;
}

export async function updateOrderStatus(
  orderId: string,
  body: Schemas['OrderStatusUpdate'],
): Promise<Order> {
  return (await apiClient.patch<Order>(`${buildOrderPath(orderId)}/status`, body)).data;
}

export async function advanceOrders(
  updates: OrderAdvance[],
): Promise<Schemas['OrderAdvanceResult']> {
  const path = '/me/kitchen/order-updates';
  return (await apiClient.post<Schemas['OrderAdvanceResult']>(path, { updates })).data;
}

export async function fetchKitchenDaySummary(signal: AbortSignal): Promise<KitchenDaySummary> {
  return (await apiClient.get<KitchenDaySummary>('/me/kitchen/summary', { signal })).data;
}
