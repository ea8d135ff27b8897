import type { LinkService } from '@platform/types';

import { ListenerSet } from './ListenerSet';

export type LinkAction =
  { type: 'url'; url: string } | { type: 'share'; message: string } | { type: 'settings' };

export class FakeLinks implements LinkService {
  readonly openedUrls: string[] = [];
  readonly sharedMessages: string[] = [];
  settingsOpenCount = 0;
  initialUrl: string | null = null;
  canOpenUrls = true;

  private readonly urlListeners = new ListenerSet<string>();
  private readonly actionListeners = new ListenerSet<LinkAction>();

  openUrl = (url: string): Promise<void> => {
    if (!this.canOpenUrls) {
      return Promise.reject(new Error(`FakeLinks.canOpenUrls is false for url=${url}`));
    }
    this.openedUrls.push(url);
    this.actionListeners.emit({ type: 'url', url });
    return Promise.resolve();
  };

  openSettings = (): Promise<void> => {
    this.settingsOpenCount += 1;
    this.actionListeners.emit({ type: 'settings' });
    return Promise.resolve();
  };

  shareText = (message: string): Promise<void> => {
    this.sharedMessages.push(message);
    this.actionListeners.emit({ type: 'share', message });
    return Promise.resolve();
  };

  getInitialUrl = (): Promise<string | null> => Promise.resolve(this.initialUrl);

  onUrl = this.urlListeners.add;

  /** The preview's frame uses this to display what a phone would hand to another app. */
  onAction = this.actionListeners.add;

  emitUrl(url: string): void {
    this.urlListeners.emit(url);
  }
}
