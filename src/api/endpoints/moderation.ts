import { apiClient } from '../client';
import type { PageRequest } from '../pagination';
import type { Page, Schemas } from '../types';

export type BlockedUser = Schemas['BlockedUser'];
export type ReportReason = Schemas['ReportReason'];
export type ReportTargetType = Schemas['ReportTargetType'];

export async function createReport(body: Schemas['ReportCreate']): Promise<void> {
  await apiClient.post('/reports', body);
}

export async function fetchBlockedUsers({
  cursor,
  signal,
}: PageRequest): Promise<Page<BlockedUser>> {
  return (await apiClient.get<Page<BlockedUser>>('/me/blocks', { params: { cursor }, signal }))
    .data;
}

export async function blockUser(body: Schemas['BlockCreate']): Promise<void> {
  await apiClient.post('/me/blocks', body);
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/me/blocks/${encodeURIComponent(userId)}`);
}
