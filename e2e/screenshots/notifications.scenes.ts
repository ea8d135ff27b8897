import { LONGEST_CONTENT, sendChatMessage } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

test('notifications', async ({ phone, runScene, createNeighbours }) => {
  const { cook, customer, placeOrder, postCraving } = await createNeighbours();

  await runScene('list', async () => {
    await phone.openRoute(customer, 'Notifications');
    await phone.capture('Notifications empty');
    await cook.sendProposal(await postCraving());
    const order = await placeOrder('accepted', 'preparing');
    await sendChatMessage(cook, order, 'En 20 minutos sale para allá.');
    await captureQueryStates(phone, customer, 'Notifications');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    await longest.postCraving();
    await longest.reviewOrder();
    await phone.openRoute(longest.cook, 'Notifications');
    await phone.captureAllPages('Notifications longest');
  });

  await runScene('settings', async () => {
    await phone.openRoute(cook, 'NotificationSettings');
    await phone.captureAllPages('NotificationSettings');
    await captureSubmitStates(
      phone,
      'NotificationSettings',
      'notifications:settings.types.order_status.label',
    );
    await phone.configureService('push', { permissionStatus: 'denied' });
    await phone.openRoute(customer, 'NotificationSettings');
    await phone.capture('NotificationSettings permission refused');
  });

  await runScene('permission prompt', async () => {
    await phone.configureService('push', { permissionStatus: 'undetermined' });
    await phone.openRoute(customer, 'OrderDetail', { orderId: (await placeOrder()).id });
    await phone.revealText('notifications:permission.order.title');
    await phone.capture('Push permission prompt');
  });
});
