import type { Schemas } from '@api/types';

import { createId } from './ids';
import { CURRENT_USER_ID } from './users';

export function buildOrder(
  overrides: Partial<Schemas['OrderDetail']> = {},
): Schemas['OrderDetail'] {
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    reference: 'K7M2',
    customerId: CURRENT_USER_ID,
    kitchenId: createId(),
    source: 'dish',
    dishId: createId(),
    cravingId: null,
    proposalId: null,
    title: 'Mole poblano',
    photoUrl: null,
    thumbnailUrl: null,
    choices: [],
    quantity: 1,
    unitPriceMxn: 80,
    itemsMxn: 80,
    deliveryMxn: 0,
    totalMxn: 80,
    paymentMethod: null,
    cashAmountMxn: null,
    fulfilment: 'pickup',
    customerNote: null,
    scheduledAt: null,
    status: 'requested',
    cancelReason: null,
    cancelledBy: null,
    createdAt,
    updatedAt: createdAt,
    finishedAt: null,
    deadlineAt: null,
    messageCount: 0,
    role: 'customer',
    counterpart: {
      userId: createId(),
      name: 'Cocina de Carmen',
      avatarUrl: null,
      phoneE164: null,
      ratingAvg: null,
      ratingCount: 0,
    },
    lat: null,
    lng: null,
    addressDetails: null,
    pickupLocation: null,
    statusEvents: [{ status: 'requested', createdAt }],
    allowedStatuses: [],
    canChat: false,
    unreadMessageCount: 0,
    canReview: false,
    review: null,
    canReorder: false,
    ...overrides,
  };
}
