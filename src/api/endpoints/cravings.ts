import { apiClient } from '../client';
import type { PageRequest } from '../pagination';
import type { Page, Schemas } from '../types';
import { buildIdempotencyHeader } from '../useIdempotencyKey';

export type Craving = Schemas['CravingDetail'];
export type CravingInput = Schemas['CravingCreate'];
export type CravingListState = 'active' | 'history';
export type Proposal = Schemas['ProposalDetail'];
export type ProposalInput = Schemas['ProposalCreate'];

function buildCravingPath(cravingId: string): string {
  return `/cravings/${encodeURIComponent(cravingId)}`;
}

function buildProposalPath(proposalId: string): string {
  return `/proposals/${encodeURIComponent(proposalId)}`;
}

export async function fetchOwnCravings(
  state: CravingListState,
  { cursor, signal }: PageRequest,
): Promise<Page<Craving>> {
  const config = { params: { state, cursor }, signal };
  return (await apiClient.get<Page<Craving>>('/cravings', config)).data;
}

export async function fetchNearbyCravings({ cursor, signal }: PageRequest): Promise<Page<Craving>> {
  const config = { params: { cursor }, signal };
  return (await apiClient.get<Page<Craving>>('/cravings/nearby', config)).data;
}

export async function fetchAppliedCravings({
  cursor,
  signal,
}: PageRequest): Promise<Page<Craving>> {
  const config = { params: { cursor }, signal };
  return (await apiClient.get<Page<Craving>>('/cravings/applied', config)).data;
}

export async function fetchCraving(cravingId: string, signal: AbortSignal): Promise<Craving> {
  return (await apiClient.get<Craving>(buildCravingPath(cravingId), { signal })).data;
}

export async function fetchCravingReach(
  pin: Pick<CravingInput, 'lat' | 'lng'>,
  signal: AbortSignal,
): Promise<Schemas['CravingReach']> {
  const config = { params: pin, signal };
  return (await apiClient.get<Schemas['CravingReach']>('/cravings/reach', config)).data;
}

export async function createCraving(body: CravingInput, idempotencyKey: string): Promise<Craving> {
  const headers = buildIdempotencyHeader(idempotencyKey);
  return (await apiClient.post<Craving>('/cravings', body, { headers })).data;
}

export async function cancelCraving(cravingId: string): Promise<Craving> {
  return (await apiClient.post<Craving>(`${buildCravingPath(cravingId)}/cancel`)).data;
}

export async function createProposal(
  cravingId: string,
  body: ProposalInput,
  idempotencyKey: string,
): Promise<Proposal> {
  const path = `${buildCravingPath(cravingId)}/proposals`;
  const headers = buildIdempotencyHeader(idempotencyKey);
  return (await apiClient.post<Proposal>(path, body, { headers })).data;
}

export async function acceptProposal(proposalId: string): Promise<Schemas['OrderDetail']> {
  const path = `${buildProposalPath(proposalId)}/accept`;
  return (await apiClient.post<Schemas['OrderDetail']>(path)).data;
}

export async function withdrawProposal(proposalId: string): Promise<Proposal> {
  return (await apiClient.post<Proposal>(`${buildProposalPath(proposalId)}/withdraw`)).data;
}
