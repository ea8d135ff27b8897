import { buildText, LONGEST_CONTENT, sendChatMessage } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates } from './support/states.ts';

const LONG_PRESS_MS = 900;
const MAX_MESSAGE_LENGTH = 1000;

test('chat', async ({ phone, runScene, createNeighbours }) => {
  const { cook, customer, placeOrder } = await createNeighbours();
  const order = await placeOrder();
  const params = { orderId: order.id };

  await runScene('empty', async () => {
    await phone.openRoute(customer, 'Chat', params);
    await phone.capture('Chat locked');
    await cook.advanceOrder(order, 'accepted');
    await phone.openRoute(customer, 'Chat', params);
    await phone.capture('Chat empty');
  });

  await runScene('conversation', async () => {
    await sendChatMessage(customer, order, '¡Hola! ¿Me lo puedes mandar con salsa aparte?');
    await sendChatMessage(cook, order, 'Claro que sí, Ana. En 20 minutos sale para allá.');
    await sendChatMessage(customer, order, '¡Gracias!');
    await captureQueryStates(phone, customer, 'Chat', params);
    await phone.findControl('Claro que sí').click({ delay: LONG_PRESS_MS });
    await phone.capture('Message options');
    await phone.tap('common:actions.close');
    await phone.fill('chat:composer.label', buildText(MAX_MESSAGE_LENGTH + 1));
    await phone.capture('Chat invalid');
    await phone.network.setOnline(false);
    await phone.fill('chat:composer.label', 'Toca el timbre 3');
    await phone.tap('common:actions.send');
    await phone.capture('Chat message queued offline');
    const { id: userId } = await customer.request('GET', '/me');
    await cook.request('POST', '/me/blocks', { userId });
    await phone.network.setOnline(true);
    await phone.revealText('chat:status.refused');
    await phone.capture('Chat message refused');
    await phone.findControl('Toca el timbre 3').click();
    await phone.capture('Refused message options');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    const longestOrder = await longest.placeOrder('accepted');
    await sendChatMessage(longest.customer, longestOrder, buildText(MAX_MESSAGE_LENGTH));
    await phone.openRoute(longest.cook, 'Chat', { orderId: longestOrder.id });
    await phone.capture('Chat longest');
  });
});
