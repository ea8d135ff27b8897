import { apiClient } from '../client';
import type { Page, Schemas } from '../types';
import { buildIdempotencyHeader } from '../useIdempotencyKey';

export type SavedAddress = Schemas['SavedAddressDetail'];
export type SavedAddressInput = Schemas['SavedAddressCreate'];

function buildAddressPath(addressId: string): string {
  return `/me/addresses/${encodeURIComponent(addressId)}`;
}

/** An account has at most 20 addresses, so the first page holds all of them. */
export async function fetchAddresses(signal: AbortSignal): Promise<SavedAddress[]> {
  return (await apiClient.get<Page<SavedAddress>>('/me/addresses', { signal })).data.items;
}

export async function createAddress(
  body: SavedAddressInput,
  idempotencyKey: string,
): Promise<SavedAddress> {
  const headers = buildIdempotencyHeader(idempotencyKey);
  return (await apiClient.post<SavedAddress>('/me/addresses', body, { headers })).data;
}

export async function updateAddress(
  addressId: string,
  body: SavedAddressInput,
): Promise<SavedAddress> {
  return (await apiClient.patch<SavedAddress>(buildAddressPath(addressId), body)).data;
}

export async function deleteAddress(addressId: string): Promise<void> {
  await apiClient.delete(buildAddressPath(addressId));
}
