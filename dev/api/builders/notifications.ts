import type { Schemas } from '@api/types';

import { createId } from './ids';

export function buildNotification(
  overrides: Partial<Schemas['NotificationItem']> = {},
): Schemas['NotificationItem'] {
  return {
    id: createId(),
    type: 'order_status',
    refId: createId(),
    role: 'customer',
    orderStatus: 'accepted',
    title: 'Order accepted!',
    body: 'Cocina de Carmen will make Mole poblano for you.',
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
