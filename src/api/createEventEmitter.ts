type Listener<Payload> = (payload: Payload) => void;

export function createEventEmitter<Events>() {
  const listenersByEvent: { [Event in keyof Events]?: Set<Listener<Events[Event]>> } = {};

  return {
    subscribe<Event extends keyof Events>(event: Event, listener: Listener<Events[Event]>) {
      const listeners = (listenersByEvent[event] ??= new Set());
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit<Event extends keyof Events>(event: Event, payload: Events[Event]): void {
      listenersByEvent[event]?.forEach(listener => listener(payload));
    },
  };
}
