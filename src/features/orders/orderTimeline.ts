import type { Order, OrderStatus } from '@api/endpoints/orders';
import type { TimelineStep } from '@components/ui';

import { isCancellationStatus } from './orderStatus';

export interface OrderStep {
  status: OrderStatus;
  state: TimelineStep['state'];
  createdAt?: string;
}

function listUpcomingStatuses(order: Order): OrderStatus[] {
  if (order.finishedAt) return [];
  const handoverStatus = order.fulfilment === 'delivery' ? 'on_the_way' : 'ready_for_pickup';
  const statuses: OrderStatus[] = [
    'requested',
    'accepted',
    'preparing',
    handoverStatus,
    'completed',
  ];
  return statuses.slice(statuses.indexOf(order.status) + 1);
}

function getEventState(order: Order, status: OrderStatus): OrderStep['state'] {
  if (isCancellationStatus(status)) return 'failed';
  return status === order.status && !order.finishedAt ? 'current' : 'done';
}

export function buildOrderSteps(order: Order): OrderStep[] {
  return [
    ...order.statusEvents.map(event => ({ ...event, state: getEventState(order, event.status) })),
    ...listUpcomingStatuses(order).map(status => ({ status, state: 'upcoming' as const })),
  ];
}
