import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

test('customer-orders', async ({ phone, runScene, createNeighbours }) => {
  const { cook, customer, dish, placeOrder, reviewOrder, postCraving } = await createNeighbours();

  await runScene('empty', async () => {
    await phone.openRoute(customer, 'Orders');
    await phone.capture('Orders empty');
    await phone.tap('orders:lists.history');
    await phone.capture('History empty');
  });

  await runScene('lists', async () => {
    await reviewOrder();
    await placeOrder('declined');
    await placeOrder('accepted', 'preparing');
    await postCraving();
    await captureQueryStates(phone, customer, 'Orders');
    await phone.tap('orders:lists.history');
    await phone.captureAllPages('History');
  });

  await runScene('requested', async () => {
    const order = await placeOrder();
    await captureQueryStates(phone, customer, 'OrderDetail', { orderId: order.id });
    await phone.tap('orders:actions.cancelled');
    await phone.capture('Cancel sheet');
    await phone.tap('orders:cancelSheet.cancelled.confirm');
    await phone.capture('Cancel sheet invalid');
    await phone.tap('orders:cancelSheet.reasons.plansChanged');
    await captureSubmitStates(phone, 'Cancel sheet', 'orders:cancelSheet.cancelled.confirm');
  });

  await runScene('delivery', async () => {
    const order = await placeOrder('accepted', 'preparing', 'on_the_way');
    await phone.openRoute(customer, 'OrderDetail', { orderId: order.id });
    await phone.captureAllPages('OrderDetail on the way');
    await phone.tap('orders:actions.completed');
    await phone.capture('Order received sheet');
    await phone.openRoute(customer, 'OrderDetail', { orderId: order.id });
    await phone.capture('OrderDetail completed');
  });

  await runScene('pickup and declined', async () => {
    const pickupOrder = await customer.placeOrder(dish);
    await cook.advanceOrder(pickupOrder, 'accepted', 'preparing', 'ready_for_pickup');
    const declinedOrder = await placeOrder('declined');
    await phone.openRoute(customer, 'OrderDetail', { orderId: pickupOrder.id });
    await phone.captureAllPages('OrderDetail ready for pickup');
    await phone.navigate('OrderDetail', { orderId: declinedOrder.id });
    await phone.capture('OrderDetail declined');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    const order = await longest.placeOrder('accepted');
    await longest.postCraving();
    await phone.openRoute(longest.customer, 'Orders');
    await phone.capture('Orders longest');
    await phone.navigate('OrderDetail', { orderId: order.id });
    await phone.captureAllPages('OrderDetail longest');
  });
});
