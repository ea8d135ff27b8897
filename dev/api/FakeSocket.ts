import { createEventEmitter } from '@api/createEventEmitter';
import type { Acknowledgement, ClientEvents, ServerEvents, SessionSocket } from '@api/socketEvents';

export type ClientEvent = {
  [Event in keyof ClientEvents]: { event: Event; payload: ClientEvents[Event] };
}[keyof ClientEvents];

export class FakeSocket implements SessionSocket {
  readonly sentEvents: ClientEvent[] = [];
  /** Replace it to refuse an event, or throw from it to lose the acknowledgement. */
  acknowledge: (clientEvent: ClientEvent) => Acknowledgement | Promise<Acknowledgement> = () => ({
    ok: true,
  });

  private readonly emitter = createEventEmitter<ServerEvents>();
  private isOpen = false;
  private isReachable = true;
  private hasConnectionGap = false;

  readonly subscribe = this.emitter.subscribe;
  readonly emitFromServer = this.emitter.emit;

  readonly isConnected = (): boolean => this.isOpen && this.isReachable;

  readonly connect = (): void => this.updateConnection(() => (this.isOpen = true));

  readonly close = (): void => this.updateConnection(() => (this.isOpen = false));

  setReachable(isReachable: boolean): void {
    this.hasConnectionGap ||= !isReachable;
    this.updateConnection(() => (this.isReachable = isReachable));
  }

  readonly emitWithAck: SessionSocket['emitWithAck'] = async (event, payload) => {
    if (!this.isConnected()) {
      throw new Error(`Cannot emit ${event}: the socket is disconnected`);
    }
    const clientEvent = { event, payload } as ClientEvent;
    this.sentEvents.push(clientEvent);
    return this.acknowledge(clientEvent);
  };

  private updateConnection(applyChange: () => void): void {
    const wasConnected = this.isConnected();
    applyChange();
    if (this.isConnected() && !wasConnected) {
      this.emitter.emit('connect', { isReconnection: this.hasConnectionGap });
    } else if (!this.isConnected() && wasConnected) {
      this.emitter.emit('disconnect', undefined);
    }
  }
}
