import { defineRoute, paginate } from '../routes';

export const chatRoutes = [
  defineRoute('get', '/orders/{order_id}/messages', ({ database, params, query }) =>
    paginate(
      database.messages.filter(({ orderId }) => orderId === params.order_id).reverse(),
      query,
    ),
  ),
  defineRoute('post', '/orders/{order_id}/messages/read', () => undefined),
];
