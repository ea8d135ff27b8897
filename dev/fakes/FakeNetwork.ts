import type { NetworkService } from '@platform/types';

import { ListenerSet } from './ListenerSet';

export class FakeNetwork implements NetworkService {
  private isConnected = true;
  private readonly listeners = new ListenerSet<boolean>();

  isOnline = (): boolean => this.isConnected;

  subscribe = this.listeners.add;

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      this.listeners.emit(isOnline);
    }
  }
}
