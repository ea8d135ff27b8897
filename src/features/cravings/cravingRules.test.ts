import { buildNearbyCraving, buildProposal } from '../../../dev/api/builders/cravings';
import { calculateExpiry, getCookOutcome } from './cravingRules';

test.each([
  ['2027-01-10T22:00:00Z', '2027-01-10T22:00:00Z'],
  ['2027-01-13T20:00:00Z', '2027-01-11T20:00:00Z'],
])('a craving wanted by %s expires at %s', (wantedBy, expectedExpiry) => {
  const now = Date.parse('2027-01-10T20:00:00Z');

  expect(calculateExpiry(new Date(wantedBy), now)).toEqual(new Date(expectedExpiry));
});

test.each([
  ['open', 'pending', 'pending'],
  ['open', 'withdrawn', 'withdrawn'],
  ['matched', 'accepted', 'accepted'],
  ['matched', 'rejected', 'rejected'],
  ['expired', 'rejected', 'expired'],
  ['cancelled', 'rejected', 'cancelled'],
])('craving %s with proposal %s has the outcome %s', (status, proposalStatus, expectedOutcome) => {
  const proposals = [buildProposal({ status: proposalStatus })];

  expect(getCookOutcome(buildNearbyCraving({ status, proposals }))).toBe(expectedOutcome);
});

test('an open craving that refuses proposals is unavailable', () => {
  expect(getCookOutcome(buildNearbyCraving({ canPropose: false }))).toBe('unavailable');
});
