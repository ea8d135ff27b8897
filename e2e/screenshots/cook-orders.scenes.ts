import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

test('cook-orders', async ({ phone, runScene, createNeighbours }) => {
  const { cook, customer, placeOrder, completeOrder } = await createNeighbours();

  await runScene('empty', async () => {
    await phone.openRoute(cook, 'Orders');
    await phone.capture('Orders empty');
    await phone.tap('orders:lists.history');
    await phone.capture('History empty');
  });

  await runScene('queue', async () => {
    await completeOrder();
    await placeOrder('accepted', 'preparing');
    await placeOrder('accepted');
    await placeOrder();
    await placeOrder();
    await captureQueryStates(phone, cook, 'Orders');
    await phone.openRoute(cook, 'Orders');
    await phone.tap('orders:summary.toPrepare');
    await phone.capture('Preparation sheet');
    await phone.tap('common:actions.close', 'orders:lists.history');
    await phone.capture('History');
    await phone.tap('orders:lists.active', 'orders:queue.selectAll');
    await phone.capture('Orders selected');
    await captureSubmitStates(phone, 'Batch', 'orders:queue.batch.accepted_other');
  });

  await runScene('partial batch failure', async () => {
    const cancelledOrder = await placeOrder();
    await phone.openRoute(cook, 'Orders');
    await phone.tap('orders:queue.selectAll');
    await phone.page.route('**/order-updates', async route => {
      await customer.request('PATCH', `/orders/${cancelledOrder.id}/status`, {
        status: 'cancelled',
        cancelReason: 'Cambié de planes',
      });
      await route.continue();
    });
    await phone.tap('orders:queue.batch.accepted_other');
    await phone.revealText('orders:queue.failed_one');
    await phone.capture('Batch partly failed');
    await phone.network.removeRoutes();
  });

  await runScene('detail', async () => {
    const order = await placeOrder();
    await phone.openRoute(cook, 'OrderDetail', { orderId: order.id });
    await phone.captureAllPages('OrderDetail requested');
    await phone.tap('orders:actions.declined');
    await phone.capture('Decline sheet');
    await cook.advanceOrder(order, 'accepted', 'preparing');
    await phone.openRoute(cook, 'OrderDetail', { orderId: order.id });
    await phone.captureAllPages('OrderDetail preparing');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    await longest.placeOrder('accepted');
    await longest.placeOrder();
    await longest.cook.request('PATCH', '/me/kitchen', { active: false });
    await phone.openRoute(longest.cook, 'Orders');
    await phone.captureAllPages('Orders longest, paused');
  });
});
