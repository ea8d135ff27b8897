import { apiClient } from '../client';
import type { PageRequest } from '../pagination';
import type { Schemas } from '../types';
import { buildKitchenPath } from './kitchens';

export type Review = Schemas['ReviewDetail'];
export type ReviewPage = Schemas['ReviewPage'];

const PAGE_SIZE = 20;

async function fetchReviewPage(path: string, { cursor, signal }: PageRequest): Promise<ReviewPage> {
  const params = { cursor, limit: PAGE_SIZE };
  return (await apiClient.get<ReviewPage>(path, { params, signal })).data;
}

export function fetchKitchenReviews(kitchenId: string, request: PageRequest): Promise<ReviewPage> {
  return fetchReviewPage(`${buildKitchenPath(kitchenId)}/reviews`, request);
}

export function fetchReceivedReviews(request: PageRequest): Promise<ReviewPage> {
  return fetchReviewPage('/me/reviews', request);
}

export async function createReview(body: Schemas['ReviewCreate']): Promise<Review> {
  return (await apiClient.post<Review>('/reviews', body)).data;
}

export async function updateReview(
  reviewId: string,
  body: Schemas['ReviewUpdate'],
): Promise<Review> {
  return (await apiClient.patch<Review>(`/reviews/${encodeURIComponent(reviewId)}`, body)).data;
}
