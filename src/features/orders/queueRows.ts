import type { Order } from '@api/endpoints/orders';

const GROUP_NAMES = ['requested', 'accepted', 'preparing', 'handover'] as const;

export type QueueGroupName = (typeof GROUP_NAMES)[number];

export type QueueRow =
  | { type: 'header'; id: QueueGroupName; orders: Order[] }
  | { type: 'order'; id: string; order: Order };

function getGroupName({ status }: Order): QueueGroupName {
  return GROUP_NAMES.find(name => name === status) ?? 'handover';
}

/** Groups the cook's active orders by stage, keeping the server's order within each group. */
export function buildQueueRows(activeOrders: Order[]): QueueRow[] {
  return GROUP_NAMES.flatMap((name): QueueRow[] => {
    const orders = activeOrders.filter(order => getGroupName(order) === name);
    const orderRows = orders.map((order): QueueRow => ({ type: 'order', id: order.id, order }));
    return orders.length > 0 ? [{ type: 'header', id: name, orders }, ...orderRows] : [];
  });
}
