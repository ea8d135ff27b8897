import type { KitchenDaySummary, Order, OrderStatus } from '@api/endpoints/orders';
import type { Role } from '@api/types';

import { createId } from './ids';
import { CURRENT_USER_ID } from './users';

export function buildOrder(overrides: Partial<Order> = {}): Order {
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
    serverCancellationCause: null,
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

const NEXT_STATUSES: Record<Role, Partial<Record<OrderStatus, OrderStatus[]>>> = {
  cook: {
    requested: ['accepted', 'declined', 'cancelled'],
    accepted: ['preparing', 'cancelled'],
  },
  customer: {
    requested: ['cancelled'],
    accepted: ['cancelled'],
    on_the_way: ['completed'],
    ready_for_pickup: ['completed'],
  },
};

function listAllowedStatuses({ role, fulfilment }: Order, status: OrderStatus): OrderStatus[] {
  if (role === 'cook' && status === 'preparing') {
    return [fulfilment === 'delivery' ? 'on_the_way' : 'ready_for_pickup'];
  }
  return NEXT_STATUSES[role][status] ?? [];
}

/** `order` after a transition to `status`, with the fields that the server derives from it. */
export function buildTransitionedOrder(order: Order, status: OrderStatus): Order {
  const createdAt = new Date().toISOString();
  const isFinal = ['completed', 'cancelled', 'declined'].includes(status);
  return {
    ...order,
    status,
    updatedAt: createdAt,
    finishedAt: isFinal ? createdAt : null,
    statusEvents: [...order.statusEvents, { status, createdAt }],
    allowedStatuses: listAllowedStatuses(order, status),
    canChat: order.canChat || status === 'accepted',
    canReview: status === 'completed',
  };
}

/** An order that started as `requested` and then went through `statuses`. */
export function buildOrderWithHistory(
  statuses: OrderStatus[],
  overrides: Partial<Order> = {},
): Order {
  const order = buildOrder(overrides);
  const requestedOrder = { ...order, allowedStatuses: listAllowedStatuses(order, 'requested') };
  return { ...statuses.reduce(buildTransitionedOrder, requestedOrder), ...overrides };
}

export function buildKitchenDaySummary(
  overrides: Partial<KitchenDaySummary> = {},
): KitchenDaySummary {
  return {
    waitingOrderCount: 0,
    preparationItems: [],
    salesTodayMxn: 0,
    salesLastSevenDaysMxn: 0,
    dailySales: [],
    ...overrides,
  };
}
