import { ApiError } from '@api/ApiError';
import type { SessionSocket } from '@api/socketEvents';
import type { Schemas } from '@api/types';

import {
  getNextPendingMessage,
  removeQueuedMessage,
  setRefusalMessage,
  useChatQueueStore,
  type QueuedMessage,
} from './store/chatQueueStore';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

type Listeners = {
  onSent: (message: Schemas['ChatMessage']) => void;
  onRefused: () => void;
};

/**
 * Sends the queue one message at a time, so the server numbers the messages in the order in which
 * they were typed. Returns the function that stops sending.
 */
export function startQueueSender(socket: SessionSocket, listeners: Listeners): () => void {
  let isStopped = false;
  let isFlushing = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to false when `message` must be sent again. */
  async function sendMessage({ orderId, body, clientId }: QueuedMessage): Promise<boolean> {
    // Without an acknowledgement the outcome is unknown; the server deduplicates by clientId.
    const acknowledgement = await socket
      .emitWithAck('chat:send', { orderId, body, clientId })
      .catch(() => null);
    if (!acknowledgement || isStopped) {
      return false;
    }
    if (acknowledgement.ok) {
      if (acknowledgement.chatMessage) {
        listeners.onSent(acknowledgement.chatMessage);
      }
      removeQueuedMessage(clientId);
      return true;
    }
    const error = new ApiError(acknowledgement.status, acknowledgement.error);
    if (error.isRetryable) {
      return false;
    }
    setRefusalMessage(clientId, error.fieldErrors.body ?? error.message);
    listeners.onRefused();
    return true;
  }

  async function flushQueue(): Promise<void> {
    if (isFlushing) {
      return;
    }
    clearTimeout(retryTimer);
    isFlushing = true;
    let message = getNextPendingMessage();
    while (message && socket.isConnected() && (await sendMessage(message))) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      message = getNextPendingMessage();
    }
    isFlushing = false;
    if (message && socket.isConnected() && !isStopped) {
      retryTimer = setTimeout(requestFlush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function requestFlush(): void {
    void flushQueue();
  }

  const unsubscribeFromQueue = useChatQueueStore.subscribe(requestFlush);
  const unsubscribeFromSocket = socket.subscribe('connect', requestFlush);
  requestFlush();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromSocket();
  };
}
