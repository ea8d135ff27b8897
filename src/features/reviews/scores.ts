import type { Schemas } from '@api/types';

/** Who is reviewed, which decides what each face means. */
export type ReviewTargetType = Schemas['ReviewTargetType'];

const SCORE_NAMES = ['veryBad', 'bad', 'fair', 'good', 'excellent'] as const;

/** The key, in the `reviews` namespace, of the meaning of a `score` from 1 to 5. */
export function getScoreKey(targetType: ReviewTargetType, score: number) {
  const scoreName = SCORE_NAMES[score - 1] as (typeof SCORE_NAMES)[number];
  return `scores.${targetType}.${scoreName}` as const;
}
