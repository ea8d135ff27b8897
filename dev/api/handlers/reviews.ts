import type { Schemas } from '@api/types';

import { buildReview } from '../builders/reviews';
import { defineRoute, findRecord, paginate, requireRecord } from '../routes';

function buildReviewPage(
  allReviews: Schemas['ReviewDetail'][],
  targetId: string,
  query: Parameters<typeof paginate>[1],
): Schemas['ReviewPage'] {
  const reviews = allReviews.filter(review => review.targetId === targetId);
  const scores = reviews.map(review => review.emojiScore);
  const summary = {
    ratingAvg:
      scores.length > 0 ? scores.reduce((sum, score) => sum + score) / scores.length : null,
    ratingCount: scores.length,
    scoreCounts: [1, 2, 3, 4, 5].map(score => scores.filter(value => value === score).length),
  };
  return { ...paginate(reviews, query), summary };
}

export const reviewRoutes = [
  defineRoute('get', '/kitchens/{kitchen_id}/reviews', ({ database, params, query }) =>
    buildReviewPage(database.reviews, params.kitchen_id, query),
  ),
  defineRoute('get', '/me/reviews', ({ database, query }) =>
    buildReviewPage(database.reviews, database.user.id, query),
  ),
  defineRoute('post', '/reviews', ({ database, body }) => {
    const review = buildReview({ ...body, isOwn: true });
    const { id, emojiScore, comment, photoUrl } = review;
    const order = findRecord(database.orders, body.orderId);
    Object.assign(order, {
      canReview: false,
      review: { id, emojiScore, comment, photoUrl, canEdit: true },
    });
    return review;
  }),
  defineRoute('patch', '/reviews/{review_id}', ({ database, params, body }) => {
    const order = database.orders.find(({ review }) => review?.id === params.review_id);
    const { id, emojiScore, comment, photoUrl } = Object.assign(requireRecord(order?.review), body);
    return buildReview({ id, emojiScore, comment, photoUrl, isOwn: true });
  }),
];
