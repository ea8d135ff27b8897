import { apiClient } from '../client';
import type { Page, Role, Schemas } from '../types';

type OrderListParams = { role: Role; state: 'active' | 'history'; cursor?: string };

export async function fetchOrders(
  params: OrderListParams,
  signal?: AbortSignal,
): Promise<Page<Schemas['OrderDetail']>> {
  return (await apiClient.get<Page<Schemas['OrderDetail']>>('/orders', { params, signal })).data;
}

export async function fetchOrder(
  orderId: string,
  signal?: AbortSignal,
): Promise<Schemas['OrderDetail']> {
  return (await apiClient.get<Schemas['OrderDetail']>(`/orders/${orderId}`, { signal })).data;
}
