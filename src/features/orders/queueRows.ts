import type { Order } from '@api/endpoints/orders';

const GROUP_NAMES = ['requested', 'accepted', 'preparing', 'handover'] as const;

export type QueueGroupName = (typeof GROUP_NAMES)[number];

export type QueueRow =
  | { type: 'header'; id: QueueGroupName; orders: Order[] }
  | { type: 'order'; id: string; order: Order };

function getGroupName({ status }: Order): QueueGroupName {
  return GROUP_NAMES.find(name => name === status) ?? 'handover';
}

function getDueTime({ scheduledAt, createdAt }: Order): number {
  return Date.parse(scheduledAt ?? createdAt);
}

/** Waiting orders expire oldest first, which is the server's order. The others sort by due time. */
function listGroupOrders(activeOrders: Order[], name: QueueGroupName): Order[] {
  const orders = activeOrders.filter(order => getGroupName(order) === name);
  return name === 'requested'
    ? orders
    : orders.sort((first, second) => getDueTime(first) - getDueTime(second));
}

export function buildQueueRows(activeOrders: Order[]): QueueRow[] {
  return GROUP_NAMES.flatMap((name): QueueRow[] => {
    const orders = listGroupOrders(activeOrders, name);
    const orderRows = orders.map((order): QueueRow => ({ type: 'order', id: order.id, order }));
    return orders.length > 0 ? [{ type: 'header', id: name, orders }, ...orderRows] : [];
  });
}
