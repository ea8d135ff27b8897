import type { ErrorBody } from './ApiError';
import type { Role, Schemas } from './types';

// OpenAPI does not describe Socket.IO events, so their payloads are declared here.

export type ChangedResource = 'orders' | 'cravings' | 'dishes';

type NotificationEvent = {
  id: string;
  type: string;
  refId: string;
  role: Role;
  title: string;
  body: string;
};

type ChatMessageEvent = Schemas['ChatMessage'];

export type ServerEvents = {
  /** `isReconnection` is true when events may have been missed since the session's data loaded. */
  connect: { isReconnection: boolean };
  disconnect: undefined;
  /** The server refused the handshake or closed the connection. */
  refused: undefined;
  'notification:new': NotificationEvent;
  'resource:changed': { resource: ChangedResource; id: string };
  'chat:message': ChatMessageEvent;
};

export type ClientEvents = {
  'chat:join': { orderId: string };
  'chat:send': { orderId: string; body: string; clientId: string };
};

export type Acknowledgement =
  { ok: true; chatMessage?: ChatMessageEvent } | { ok: false; status: number; error: ErrorBody };

export type SessionSocket = {
  connect: () => void;
  close: () => void;
  isConnected: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: <Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ) => () => void;
  /** Rejects when disconnected. After the request timeout it rejects and reconnects. */
  emitWithAck: <Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event],
  ) => Promise<Acknowledgement>;
};

export type SocketFactory = (baseUrl: string, token: string) => SessionSocket;
