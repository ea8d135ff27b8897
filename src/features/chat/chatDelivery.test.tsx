import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIVE_REFETCH_INTERVAL_MS } from '@api/queryClient';
import { endSession } from '@app/store/sessionStore';

import { getRenderedMessages, renderChat, sendMessage } from '../../../dev/testing/renderChat';
import { JOIN_RETRY_DELAY_MS } from './hooks/useChatRoom';
import { useChatQueueStore } from './store/chatQueueStore';

const MESSAGES_PATH = '/orders/{order_id}/messages';

function buildRefusal(status: number, message = 'The chat is closed.') {
  return { ok: false, status, error: { code: 'refused', message } };
}

function getBodies(messages) {
  return messages.map(({ body }) => body);
}

function getSentBodies(socket) {
  return socket.sentEvents
    .filter(({ event }) => event === 'chat:send')
    .map(({ payload }) => payload.body);
}

async function expectMessages(expected: string[]) {
  await waitFor(() => expect(getRenderedMessages()).toEqual(expected));
}

afterEach(() => jest.useRealTimers());

test('keeps queued messages across a restart and sends them in order', async () => {
  const { messages, setOnline, restartApp } = await renderChat();
  await screen.findByText('No messages yet');
  await setOnline(false);
  await sendMessage('Uno');
  await sendMessage('Dos');
  await expectMessages(['Uno, Waiting to send', 'Dos, Waiting to send']);

  await restartApp();
  await setOnline(true);

  await expectMessages(['Uno, Sent', 'Dos, Sent']);
  expect(getBodies(messages)).toEqual(['Uno', 'Dos']);
});

test('sends the queue while another screen is open', async () => {
  const { messages, setOnline } = await renderChat();
  await screen.findByText('No messages yet');
  await setOnline(false);
  await sendMessage('Uno');
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await setOnline(true);

  await waitFor(() => expect(getBodies(messages)).toEqual(['Uno']));
});

test('waits for an acknowledgement before it sends the next message', async () => {
  const { socket } = await renderChat();
  socket.acknowledge = () => new Promise(() => {});

  await sendMessage('Uno');
  await sendMessage('Dos');

  expect(getSentBodies(socket)).toEqual(['Uno']);
});

test('shows each message once after drops before the send, the acknowledgement and the catch-up', async () => {
  const chat = await renderChat({ bodies: ['Hola'] });
  const { api, socket, setOnline, storeMessage, acknowledge } = chat;
  await expectMessages(['Hola, Received']);

  await setOnline(false);
  await sendMessage('Uno');
  storeMessage({ body: 'Missed 1' });

  socket.acknowledge = clientEvent => {
    const acknowledgement = acknowledge(clientEvent);
    if (clientEvent.event === 'chat:send') {
      chat.services.network.setOnline(false);
      throw new Error('Disconnected before the acknowledgement');
    }
    return acknowledgement;
  };
  await setOnline(true);
  await waitFor(() => expect(getSentBodies(socket)).toEqual(['Uno']));
  storeMessage({ body: 'Missed 2' });
  await sendMessage('Dos');

  socket.acknowledge = acknowledge;
  const releaseCatchUp = api.delay('get', MESSAGES_PATH);
  await setOnline(true);
  await waitFor(() => expect(getSentBodies(socket)).toEqual(['Uno', 'Uno', 'Dos']));
  await setOnline(false);
  storeMessage({ body: 'Missed 3' });
  await act(releaseCatchUp);
  await setOnline(true);

  await expectMessages([
    'Hola, Received',
    'Missed 1, Received',
    'Uno, Sent',
    'Missed 2, Received',
    'Dos, Sent',
    'Missed 3, Received',
  ]);
  expect(getBodies(chat.messages)).toEqual([
    'Hola',
    'Missed 1',
    'Uno',
    'Missed 2',
    'Dos',
    'Missed 3',
  ]);
});

test('joins the room again after a reconnection', async () => {
  const { socket, setOnline } = await renderChat();
  await screen.findByText('No messages yet');

  await setOnline(false);
  await setOnline(true);

  expect(socket.sentEvents.map(({ event }) => event)).toEqual(['chat:join', 'chat:join']);
});

test('joins the room again after a temporary refusal', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { socket } = await renderChat({
    prepare: ({ socket }) => {
      socket.acknowledge = jest.fn(socket.acknowledge).mockReturnValueOnce(buildRefusal(503));
    },
  });
  await screen.findByText('No messages yet');

  await act(() => jest.advanceTimersByTimeAsync(2 * JOIN_RETRY_DELAY_MS));

  expect(socket.sentEvents.map(({ event }) => event)).toEqual(['chat:join', 'chat:join']);
});

test('closes the socket offline, before its heartbeat notices', async () => {
  const { socket, setOnline } = await renderChat();
  await screen.findByText('No messages yet');
  socket.setReachable = jest.fn();

  await setOnline(false);

  expect(socket.isConnected()).toBe(false);
});

test('removes a hidden message when its order changes', async () => {
  const { order, messages, emitSocketEvent } = await renderChat({ bodies: ['Hola', 'Spam'] });
  await expectMessages(['Hola, Received', 'Spam, Received']);
  messages.pop();

  await emitSocketEvent('resource:changed', { resource: 'orders', id: order.id });

  await expectMessages(['Hola, Received']);
});

test('fetches a message that an event skipped', async () => {
  const { storeMessage, emitSocketEvent } = await renderChat({ bodies: ['Uno'] });
  await expectMessages(['Uno, Received']);

  storeMessage({ body: 'Dos' });
  await emitSocketEvent('chat:message', storeMessage({ body: 'Tres' }));

  await expectMessages(['Uno, Received', 'Dos, Received', 'Tres, Received']);
});

test('polls for a message whose event was lost without a disconnection', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { storeMessage } = await renderChat({ bodies: ['Uno'] });
  await expectMessages(['Uno, Received']);
  storeMessage({ body: 'Dos' });

  await act(() => jest.advanceTimersByTimeAsync(LIVE_REFETCH_INTERVAL_MS));

  await expectMessages(['Uno, Received', 'Dos, Received']);
});

test.each([429, 500])('sends again after status %d', async status => {
  const { socket, acknowledge } = await renderChat();
  await screen.findByText('No messages yet');
  socket.acknowledge = jest.fn(acknowledge).mockReturnValueOnce(buildRefusal(status));

  await sendMessage('Uno');

  await expectMessages(['Uno, Sent']);
});

describe('after a refusal', () => {
  async function renderRefusedMessage() {
    const { socket, acknowledge } = await renderChat();
    await screen.findByText('No messages yet');
    socket.acknowledge = jest.fn(acknowledge).mockReturnValueOnce(buildRefusal(409));
    await sendMessage('Uno');
    return screen.findByRole('button', { name: /^Uno, Not sent/ });
  }

  test('sends later messages', async () => {
    await renderRefusedMessage();

    await sendMessage('Dos');

    await expectMessages(['Dos, Sent', 'Uno, Not sent']);
  });

  test("shows the server's reason and sends again on request", async () => {
    await fireEvent.press(await renderRefusedMessage());
    expect(screen.getByText('The chat is closed.')).toBeOnTheScreen();

    await fireEvent.press(screen.getByRole('button', { name: 'Send again' }));

    await expectMessages(['Uno, Sent']);
  });

  test('deletes the message on request', async () => {
    await fireEvent.press(await renderRefusedMessage());

    await fireEvent.press(screen.getByRole('button', { name: 'Delete message' }));

    await expectMessages([]);
  });
});

test('clears the queue at sign-out', async () => {
  const { setOnline } = await renderChat();
  await screen.findByText('No messages yet');
  await setOnline(false);
  await sendMessage('Uno');

  await act(() => endSession('signedOut'));

  expect(useChatQueueStore.getState().messages).toEqual([]);
});
