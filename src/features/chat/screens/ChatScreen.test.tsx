import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@app/navigation/navigationRef';
import { openRoute } from '@app/navigation/pendingRoute';
import { Text } from '@components/ui/Text';

import { buildOrder } from '../../../../dev/api/builders/orders';
import { CURRENT_USER_ID } from '../../../../dev/api/builders/users';
import { getRenderedMessages, renderChat, sendMessage } from '../../../../dev/testing/renderChat';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

jest.mock('@components/ui/Text', () => {
  const textModule = jest.requireActual('@components/ui/Text');
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

const MESSAGES_PATH = '/orders/{order_id}/messages';

function buildBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

async function scrollList(offset: number) {
  await fireEvent.scroll(await screen.findByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: 3000 },
      layoutMeasurement: { width: 400, height: 600 },
    },
  });
}

test('shows the empty state before the first message', async () => {
  await renderChat();

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('loads the history again after a failure', async () => {
  let recover;
  await renderChat({
    bodies: ['Hola'],
    prepare: ({ api }) => (recover = api.fail('get', MESSAGES_PATH, 'network')),
  });
  await screen.findByRole('button', { name: 'Retry' });

  recover();
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Hola')).toBeOnTheScreen();
});

test('sends the trimmed draft and clears the field', async () => {
  const { messages } = await renderChat();

  await sendMessage('  Sin cebolla ');

  await waitFor(() => expect(getRenderedMessages()).toEqual(['Sin cebolla, Sent']));
  expect(messages.map(({ body }) => body)).toEqual(['Sin cebolla']);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('keeps a draft that is too long and names the limit', async () => {
  await renderChat();

  await sendMessage('🌮'.repeat(1001));

  expect(screen.getByText('Use 1000 characters or fewer. You have 1001.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('🌮'.repeat(1001));
});

test('keeps the draft across a restart', async () => {
  const { restartApp } = await renderChat();
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Es la puerta');

  await restartApp();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Es la puerta');
});

test.each([
  ['customer', "I'm here"],
  ['cook', 'Come on over'],
])('sends a quick reply of the %s', async (role, reply) => {
  await renderChat({ order: { role } });

  await fireEvent.press(await screen.findByRole('button', { name: reply }));

  await waitFor(() => expect(getRenderedMessages()).toEqual([`${reply}, Sent`]));
});

test('sends a quick reply once on a double tap', async () => {
  await renderChat();

  await fireEvent.press(await screen.findByRole('button', { name: "I'm here" }));
  await fireEvent.press(screen.getByRole('button', { name: "I'm here" }));

  await waitFor(() => expect(getRenderedMessages()).toEqual(["I'm here, Sent"]));
});

test("announces only the counterpart's messages to a screen reader", async () => {
  const { order, storeMessage, emitSocketEvent } = await renderChat();
  await screen.findByText('No messages yet');

  await emitSocketEvent('chat:message', storeMessage({ senderId: CURRENT_USER_ID }));
  await emitSocketEvent('chat:message', storeMessage({ body: 'Ya casi' }));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    [`${order.counterpart.name}: Ya casi`],
  ]);
});

test.each([
  ['returns to the order below the chat', true, ['Tabs', 'OrderDetail']],
  ["keeps another order's screen", false, ['Tabs', 'OrderDetail', 'Chat', 'OrderDetail']],
])('"View order" %s', async (_, isSameOrder, expectedNames) => {
  const orders = [buildOrder({ canChat: true }), buildOrder()];
  const params = { orderId: orders[isSameOrder ? 0 : 1].id };
  await renderScreen('OrderDetail', { params, orders });
  await act(() => openRoute({ name: 'Chat', params: { orderId: orders[0].id } }));

  await fireEvent.press(await screen.findByRole('button', { name: 'View order' }));

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(expectedNames);
  expect(getCurrentRoute().params).toEqual({ orderId: orders[0].id });
});

test('shows read-only history after the lock', async () => {
  await renderChat({ order: { status: 'completed', canChat: false }, bodies: ['Provecho'] });

  expect(await screen.findByText('Provecho')).toBeOnTheScreen();
  expect(screen.getByText(/This chat is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('marks an incoming message as read', async () => {
  const { api, storeMessage, emitSocketEvent } = await renderChat({ bodies: ['Hola'] });
  await screen.findByText('Hola');

  await emitSocketEvent('chat:message', storeMessage({ body: 'Ya casi' }));

  await waitFor(() =>
    expect(api.getRequests('post', `${MESSAGES_PATH}/read`).at(-1)?.body).toEqual({ sequence: 2 }),
  );
});

test('counts the messages that arrive above the end, until the list returns to it', async () => {
  const { storeMessage, emitSocketEvent } = await renderChat({ bodies: buildBodies(30) });
  await scrollList(0);

  const sentAt = new Date(Date.now() + 60_000).toISOString();
  await emitSocketEvent('chat:message', storeMessage({ sentAt }));
  expect(await screen.findByRole('button', { name: '1 new message' })).toBeOnTheScreen();

  await scrollList(2400);
  expect(screen.queryByRole('button', { name: '1 new message' })).not.toBeOnTheScreen();
});

test('loads the older page at the top of the list', async () => {
  const { api } = await renderChat({ bodies: buildBodies(60) });

  await fireEvent(await screen.findByTestId('message-list'), 'startReached');

  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  expect(api.getRequests('get', MESSAGES_PATH).map(({ query }) => query.cursor)).toContain('50');
});

test.each(['longPress', 'accessibilityTap', 'accessibilityAction'])(
  'opens the report form for a received message on %s',
  async eventName => {
    const { messages } = await renderChat({ bodies: ['Spam'] });

    await fireEvent(await screen.findByRole('button', { name: /^Spam/ }), eventName);
    await fireEvent.press(screen.getByRole('button', { name: /^Report/ }));

    expect(getCurrentRoute()).toEqual({
      name: 'Report',
      params: { targetType: 'message', targetId: messages[0].id },
    });
  },
);

test('renders only the new row when a message joins 2,000 others', async () => {
  const { storeMessage, emitSocketEvent } = await renderChat({
    bodies: buildBodies(2000),
    prepare: ({ api }) =>
      api.override('get', MESSAGES_PATH, ({ database }) => ({
        items: [...database.messages].reverse(),
        nextCursor: null,
      })),
  });
  await screen.findByText('Message 2000');
  // The list mounts the rows above its last one when it first scrolls, which this message causes.
  await emitSocketEvent('chat:message', storeMessage({ body: 'Message 2001' }));
  await screen.findByText('Message 1995');
  jest.mocked(Text).mockClear();

  await emitSocketEvent('chat:message', storeMessage({ body: 'Message 2002' }));
  await screen.findByText('Message 2002');

  const renderedTexts = jest.mocked(Text).mock.calls.map(([{ children }]) => String(children));
  expect(renderedTexts.filter(text => text.startsWith('Message '))).toEqual(['Message 2002']);
});
