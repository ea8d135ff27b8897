import { apiClient } from '../client';
import type { Schemas } from '../types';

export async function fetchMe(signal?: AbortSignal): Promise<Schemas['UserProfile']> {
  return (await apiClient.get<Schemas['UserProfile']>('/me', { signal })).data;
}

export async function updateMe(
  update: Schemas['UserProfileUpdate'],
): Promise<Schemas['UserProfile']> {
  return (await apiClient.patch<Schemas['UserProfile']>('/me', update)).data;
}

export async function fetchDeletionPreview(
  signal?: AbortSignal,
): Promise<Schemas['DeletionPreview']> {
  return (await apiClient.get<Schemas['DeletionPreview']>('/me/deletion-preview', { signal })).data;
}

export async function deleteMe(): Promise<void> {
  await apiClient.delete('/me');
}
