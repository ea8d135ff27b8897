import { addHours } from 'date-fns';

import type { Craving, Proposal } from '@api/endpoints/cravings';
import { calculateTotal } from '@utils/money';

import { createId } from './ids';
import { CURRENT_USER_ID } from './users';

export const CRAVING_PIN = { lat: 19.401234, lng: -99.158765 };

/** A craving of the signed-in user. */
export function buildCraving(overrides: Partial<Craving> = {}): Craving {
  const wantedBy = overrides.wantedBy ?? addHours(new Date(), 2).toISOString();
  return {
    id: createId(),
    customerId: CURRENT_USER_ID,
    customer: { displayName: 'Ana Torres', ratingAvg: null, ratingCount: 0 },
    isOwn: true,
    text: 'Enchiladas verdes para dos',
    photoUrl: null,
    thumbnailUrl: null,
    budgetMxn: 150,
    fulfilment: 'delivery',
    wantedBy,
    expiresAt: wantedBy,
    status: 'open',
    createdAt: new Date().toISOString(),
    ...CRAVING_PIN,
    addressDetails: null,
    distanceMeters: null,
    proposals: [],
    orderId: null,
    canPropose: false,
    ...overrides,
  };
}

/** Another user's craving, as a cook sees it before applying. */
export function buildNearbyCraving(overrides: Partial<Craving> = {}): Craving {
  return buildCraving({
    customerId: createId(),
    isOwn: false,
    lat: null,
    lng: null,
    distanceMeters: 900,
    canPropose: true,
    ...overrides,
  });
}

/** Another user's craving, as a cook sees it with a pending proposal. */
export function buildAppliedCraving(overrides: Partial<Craving> = {}): Craving {
  const id = createId();
  const proposals = [buildProposal({ cravingId: id })];
  return buildNearbyCraving({ id, ...CRAVING_PIN, proposals, canPropose: false, ...overrides });
}

type ProposalOverrides = Partial<Omit<Proposal, 'kitchen'>> & {
  kitchen?: Partial<Proposal['kitchen']>;
};

export function buildProposal({ kitchen, ...overrides }: ProposalOverrides = {}): Proposal {
  const { priceMxn = 120, deliveryMxn = 20, kitchenId = createId() } = overrides;
  return {
    id: createId(),
    cravingId: createId(),
    kitchenId,
    kitchen: {
      id: kitchenId,
      ownerId: createId(),
      name: 'Cocina de Carmen',
      avatarUrl: null,
      ratingAvg: null,
      ratingCount: 0,
      ...kitchen,
    },
    distanceMeters: 900,
    priceMxn,
    deliveryMxn,
    totalMxn: calculateTotal(priceMxn, 1, deliveryMxn),
    readyAt: addHours(new Date(), 1).toISOString(),
    message: '',
    status: 'pending',
    isOverBudget: false,
    isLate: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
