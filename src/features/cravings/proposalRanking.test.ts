import { buildProposal } from '../../../dev/api/builders/cravings';
import { findLeadingCriteria, sortProposals } from './proposalRanking';

const cheapest = buildProposal({ priceMxn: 110, deliveryMxn: 0, readyAt: '2027-01-10T21:00:00Z' });
const soonest = buildProposal({
  priceMxn: 100,
  deliveryMxn: 30,
  readyAt: '2027-01-10T20:00:00Z',
  kitchen: { ratingAvg: 3.5 },
});
const bestRated = buildProposal({
  priceMxn: 150,
  readyAt: '2027-01-10T20:30:00Z',
  kitchen: { ratingAvg: 4.8 },
});
const proposals = [bestRated, cheapest, soonest];

test.each([
  ['total', [cheapest, soonest, bestRated]],
  ['readyTime', [soonest, bestRated, cheapest]],
  ['rating', [bestRated, soonest, cheapest]],
])('sorts by %s', (criterion, expectedProposals) => {
  expect(sortProposals(proposals, criterion)).toEqual(expectedProposals);
});

test('marks the leader of each criterion', () => {
  expect(proposals.map(proposal => findLeadingCriteria(proposal, proposals))).toEqual([
    ['rating'],
    ['total'],
    ['readyTime'],
  ]);
});

test('marks nothing on a single proposal', () => {
  expect(findLeadingCriteria(bestRated, [bestRated])).toEqual([]);
});

test('treats ready times within the same minute as equal', () => {
  const secondsLater = { ...cheapest, readyAt: '2027-01-10T21:00:40Z' };

  expect(findLeadingCriteria(cheapest, [cheapest, secondsLater])).toEqual([]);
});
