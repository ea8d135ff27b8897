import type { Proposal } from '@api/endpoints/cravings';

export const CRITERIA = ['total', 'readyTime', 'rating'] as const;

export type Criterion = (typeof CRITERIA)[number];

/** A lower key is better. Ready times compare by the minute, as they are displayed. */
const SORT_KEYS: Record<Criterion, (proposal: Proposal) => number> = {
  total: proposal => proposal.totalMxn,
  readyTime: proposal => new Date(proposal.readyAt).setSeconds(0, 0),
  rating: proposal => -(proposal.kitchen.ratingAvg ?? 0),
};

export function sortProposals(proposals: Proposal[], criterion: Criterion): Proposal[] {
  const getSortKey = SORT_KEYS[criterion];
  return [...proposals].sort(
    (first, second) => getSortKey(first) - getSortKey(second) || first.totalMxn - second.totalMxn,
  );
}

/** The criteria on which no member of `proposals` beats `proposal` and at least one is worse. */
export function findLeadingCriteria(proposal: Proposal, proposals: Proposal[]): Criterion[] {
  return CRITERIA.filter(criterion => {
    const ownKey = SORT_KEYS[criterion](proposal);
    const allKeys = proposals.map(SORT_KEYS[criterion]);
    return ownKey === Math.min(...allKeys) && ownKey < Math.max(...allKeys);
  });
}
