import type { Order } from '@api/endpoints/orders';
import type { Schemas } from '@api/types';

import { buildKitchenDaySummary, buildTransitionedOrder } from '../builders/orders';
import { defineRoute, FakeHttpError, findRecord, paginate } from '../routes';

const CONFLICT_ERROR = { code: 'invalid_transition', message: 'This order has already changed.' };

function applyUpdate(
  order: Order,
  { status, cancelReason = null }: Schemas['OrderStatusUpdate'],
): Order {
  const cancelledBy = status === 'cancelled' || status === 'declined' ? order.role : null;
  return Object.assign(order, buildTransitionedOrder(order, status), { cancelReason, cancelledBy });
}

export const orderRoutes = [
  defineRoute('get', '/orders', ({ database, query }) => {
    const orders = database.orders.filter(
      order =>
        order.role === query.role && (order.finishedAt === null) === (query.state === 'active'),
    );
    return paginate(orders, query);
  }),
  defineRoute('get', '/orders/{order_id}', ({ database, params }) =>
    findRecord(database.orders, params.order_id),
  ),
  defineRoute('patch', '/orders/{order_id}/status', ({ database, params, body }) => {
    const order = findRecord(database.orders, params.order_id);
    if (!order.allowedStatuses.includes(body.status)) {
      throw new FakeHttpError(409, CONFLICT_ERROR);
    }
    return applyUpdate(order, body);
  }),
  defineRoute('post', '/me/kitchen/order-updates', ({ database, body }) => {
    const result: Schemas['OrderAdvanceResult'] = { orders: [], failures: [] };
    for (const { orderId, status } of body.updates) {
      const order = findRecord(database.orders, orderId);
      if (order.allowedStatuses.includes(status)) {
        result.orders.push(applyUpdate(order, { status }));
      } else {
        result.failures.push({
          orderId,
          error: { ...CONFLICT_ERROR, detail: `status=${order.status}` },
        });
      }
    }
    return result;
  }),
  defineRoute('get', '/me/kitchen/summary', ({ database }) =>
    buildKitchenDaySummary({
      waitingOrderCount: database.orders.filter(
        order => order.role === 'cook' && order.status === 'requested',
      ).length,
    }),
  ),
];
