import { io } from 'socket.io-client';

import { i18n } from '@app/i18n';

import { buildAuthorizationHeader, REQUEST_TIMEOUT_MS } from './client';
import { createEventEmitter } from './createEventEmitter';
import type { Acknowledgement, ServerEvents, SessionSocket } from './socketEvents';

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const FORWARDED_EVENTS = ['notification:new', 'resource:changed', 'chat:message'] as const;

export function createSocket(baseUrl: string, token: string): SessionSocket {
  const socket = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    extraHeaders: buildAuthorizationHeader(token),
    auth: sendAuth => sendAuth({ token, language: i18n.language }),
  });
  const emitter = createEventEmitter<ServerEvents>();
  let hasConnectionGap = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io-client reconnects after transport failures only, never after a refusal.
  function handleRefusal(): void {
    emitter.emit('refused', undefined);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  socket.on('connect', () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    emitter.emit('connect', { isReconnection: hasConnectionGap });
  });
  socket.on('connect_error', () => {
    hasConnectionGap = true;
    if (!socket.active) {
      handleRefusal();
    }
  });
  socket.on('disconnect', reason => {
    hasConnectionGap = true;
    emitter.emit('disconnect', undefined);
    if (reason === 'io server disconnect') {
      handleRefusal();
    }
  });
  for (const event of FORWARDED_EVENTS) {
    socket.on(event, (payload: ServerEvents[typeof event]) => emitter.emit(event, payload));
  }

  return {
    connect: () => {
      socket.connect();
    },
    close: () => {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    isConnected: () => socket.connected,
    subscribe: emitter.subscribe,
    emitWithAck: async (event, payload) => {
      // socket.io-client would buffer the event and send it ahead of the caller's own retry.
      if (!socket.connected) {
        throw new Error(`Cannot emit ${event}: the socket is disconnected`);
      }
      try {
        return (await socket
          .timeout(REQUEST_TIMEOUT_MS)
          .emitWithAck(event, payload)) as Acknowledgement;
      } catch (error) {
        // After a network change the connection is dead, which the heartbeat detects only in 45 s.
        if (socket.connected) {
          socket.disconnect().connect();
        }
        throw error;
      }
    },
  };
}
