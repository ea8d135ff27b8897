import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { ServerEvents, SessionSocket } from './socketEvents';

export const SocketContext = createContext<SessionSocket | null>(null);

export function useSocket(): SessionSocket {
  const socket = use(SocketContext);
  if (!socket) {
    throw new Error('useSocket requires a session: SocketContext is null');
  }
  return socket;
}

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(event, payload => handleEvent(payload)), [socket, event]);
}
