import type { PermissionStatus, PushMessage, PushService, Unsubscribe } from '@platform/types';

import { ListenerSet } from './ListenerSet';

type ScriptedMessage = Pick<PushMessage, 'type' | 'refId'> & Partial<PushMessage>;

function createMessage({ type, refId, title, body, data }: ScriptedMessage): PushMessage {
  return { type, refId, title: title ?? null, body: body ?? null, data: { ...data, type, refId } };
}

export class FakePushService implements PushService {
  platform: PushService['platform'] = 'android';
  permissionStatus: PermissionStatus = 'undetermined';
  /** The user's answer to the permission prompt. */
  isPermissionGrantedOnRequest = true;
  token = 'fake-push-token';
  dismissAllCount = 0;

  private launchMessage: PushMessage | null = null;
  private readonly messageListeners = new ListenerSet<PushMessage>();
  private readonly openListeners = new ListenerSet<PushMessage>();
  private readonly tokenListeners = new ListenerSet<string>();

  register = (): Promise<string | null> => {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.isPermissionGrantedOnRequest ? 'granted' : 'denied';
    }
    return Promise.resolve(this.permissionStatus === 'granted' ? this.token : null);
  };

  getPermissionStatus = (): Promise<PermissionStatus> => Promise.resolve(this.permissionStatus);

  dismissAll = (): Promise<void> => {
    this.dismissAllCount += 1;
    return Promise.resolve();
  };

  onMessage = this.messageListeners.add;

  onTokenChange = this.tokenListeners.add;

  onOpen = (listener: (message: PushMessage) => void): Unsubscribe => {
    const { launchMessage } = this;
    this.launchMessage = null;
    if (launchMessage) {
      listener(launchMessage);
    }
    return this.openListeners.add(listener);
  };

  emitMessage(message: ScriptedMessage): void {
    this.messageListeners.emit(createMessage(message));
  }

  /** With no listener yet, `message` is kept as the tap that launched the app. */
  emitOpen(message: ScriptedMessage): void {
    if (this.openListeners.size === 0) {
      this.launchMessage = createMessage(message);
    } else {
      this.openListeners.emit(createMessage(message));
    }
  }

  rotateToken(token: string): void {
    this.token = token;
    this.tokenListeners.emit(token);
  }
}
