import { apiClient } from '../client';
import type { PageRequest } from '../pagination';
import type { Page, Schemas } from '../types';
import { buildOrderPath } from './orders';

/** Pages run from the newest message to the oldest. */
export async function fetchMessages(
  orderId: string,
  { cursor, signal }: Partial<PageRequest>,
): Promise<Page<Schemas['ChatMessage']>> {
  const response = await apiClient.get<Page<Schemas['ChatMessage']>>(
    `${buildOrderPath(orderId)}/messages`,
    { params: { cursor }, signal },
  );
  return response.data;
}

export async function markMessagesRead(orderId: string, sequence: number): Promise<void> {
  await apiClient.post(`${buildOrderPath(orderId)}/messages/read`, { sequence });
}
