import { defineRoute, findRecord, paginate } from '../routes';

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
];
