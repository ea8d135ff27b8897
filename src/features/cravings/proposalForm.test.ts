import { addMinutes } from 'date-fns';

import { buildNearbyCraving, buildProposal } from '../../../dev/api/builders/cravings';
import { buildProposalValues, calculateProposalTotal, splitBudget } from './proposalForm';

const NOW = new Date('2027-01-10T20:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
  [150, '25', { priceMxn: '125', deliveryMxn: '25' }],
  [100.1, '$19.90', { priceMxn: '80.20', deliveryMxn: '19.90' }],
  [150, '', { priceMxn: '150', deliveryMxn: '0' }],
  [25, '25', { priceMxn: '25', deliveryMxn: '0' }],
  [20, '25', { priceMxn: '20', deliveryMxn: '0' }],
])(
  'splits a budget of %p with delivery %p without exceeding it',
  (budgetMxn, deliveryText, expectedAmounts) => {
    const amounts = splitBudget(budgetMxn, deliveryText);

    expect(amounts).toEqual(expectedAmounts);
    expect(calculateProposalTotal(amounts)).toBe(budgetMxn);
  },
);

test('has no total while the price is invalid', () => {
  expect(calculateProposalTotal({ priceMxn: 'cien', deliveryMxn: '25' })).toBeNull();
});

test.each([
  [20, 20],
  [45, 30],
  [120, 60],
  [600, 600],
])('for a craving wanted in %d minutes, suggests %d minutes', (leadMinutes, expectedMinutes) => {
  const craving = buildNearbyCraving({ wantedBy: addMinutes(NOW, leadMinutes).toISOString() });

  expect(buildProposalValues(craving, 25).readyAt).toEqual(addMinutes(NOW, expectedMinutes));
});

test('starts from the terms of a withdrawn proposal', () => {
  const terms = { priceMxn: 99.5, deliveryMxn: 0, message: 'Con arroz' };
  const craving = buildNearbyCraving({
    proposals: [buildProposal({ ...terms, status: 'withdrawn' })],
  });

  expect(buildProposalValues(craving, 25)).toMatchObject({
    priceMxn: '99.50',
    deliveryMxn: '0',
    message: 'Con arroz',
  });
});
