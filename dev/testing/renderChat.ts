import { fireEvent, screen } from '@testing-library/react-native';

import type { Acknowledgement } from '@api/socketEvents';
import type { Schemas } from '@api/types';

import { buildMessage } from '../api/builders/chat';
import { buildOrder } from '../api/builders/orders';
import { CURRENT_USER_ID } from '../api/builders/users';
import type { ClientEvent } from '../api/FakeSocket';
import { renderScreen, type TestEnvironment } from './renderScreen';

interface ChatOptions {
  order?: Partial<Schemas['OrderDetail']>;
  /** The counterpart's messages, oldest first. */
  bodies?: string[];
  prepare?: (environment: TestEnvironment) => void;
}

/** Renders an open chat whose socket stores each sent message, once per `clientId`. */
export async function renderChat({ bodies = [], prepare, ...options }: ChatOptions = {}) {
  const order = buildOrder({ status: 'accepted', canChat: true, ...options.order });
  const messages: Schemas['ChatMessage'][] = [];

  function storeMessage(fields: Partial<Schemas['ChatMessage']>): Schemas['ChatMessage'] {
    const senderId = order.counterpart.userId;
    const message = buildMessage({
      orderId: order.id,
      senderId,
      sequence: messages.length + 1,
      ...fields,
    });
    messages.push(message);
    return message;
  }

  function acknowledge({ event, payload }: ClientEvent): Acknowledgement {
    if (event === 'chat:join') {
      return { ok: true };
    }
    const storedMessage = messages.find(({ clientId }) => clientId === payload.clientId);
    return {
      ok: true,
      chatMessage: storedMessage ?? storeMessage({ ...payload, senderId: CURRENT_USER_ID }),
    };
  }

  bodies.forEach(body => storeMessage({ body }));
  const app = await renderScreen('Chat', {
    params: { orderId: order.id },
    role: order.role,
    orders: [order],
    messages,
    prepare: environment => {
      environment.socket.acknowledge = acknowledge;
      prepare?.(environment);
    },
  });
  return { ...app, order, messages, storeMessage, acknowledge };
}

export async function sendMessage(body: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Message'), body);
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

/** Each rendered message as "body, status", from top to bottom. */
export function getRenderedMessages(): string[] {
  function getRowTop(node: ReturnType<typeof screen.getByTestId> | null): number {
    const style = node?.props.style as { top?: number } | undefined;
    return style?.top ?? (node ? getRowTop(node.parent) : 0);
  }
  // The list recycles its rows, so their order in the tree is not their order on screen.
  return screen
    .queryAllByTestId('chat-message')
    .sort((first, second) => getRowTop(first) - getRowTop(second))
    .map(row => String(row.props.accessibilityLabel).replace(/, [^,]+$/, ''));
}
