import { uuid } from 'expo';

import { getServerTime } from '@app/store/clockStore';
import { createPersistedStore } from '@app/store/createPersistedStore';

export type QueuedMessage = {
  clientId: string;
  orderId: string;
  body: string;
  queuedAt: string;
  /** The server's explanation after a refusal. A refused message is sent again only on request. */
  refusalMessage: string | null;
};

export const useChatQueueStore = createPersistedStore<{ messages: QueuedMessage[] }>(
  'chatQueue',
  'account',
  { messages: [] },
);

export function enqueueMessage(orderId: string, body: string): void {
  const message: QueuedMessage = {
    clientId: uuid.v4(),
    orderId,
    body,
    queuedAt: new Date(getServerTime()).toISOString(),
    refusalMessage: null,
  };
  useChatQueueStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function removeQueuedMessage(clientId: string): void {
  useChatQueueStore.setState(({ messages }) => ({
    messages: messages.filter(message => message.clientId !== clientId),
  }));
}

export function setRefusalMessage(clientId: string, refusalMessage: string | null): void {
  useChatQueueStore.setState(({ messages }) => ({
    messages: messages.map(message =>
      message.clientId === clientId ? { ...message, refusalMessage } : message,
    ),
  }));
}

export function getNextPendingMessage(): QueuedMessage | undefined {
  return useChatQueueStore.getState().messages.find(message => message.refusalMessage === null);
}
