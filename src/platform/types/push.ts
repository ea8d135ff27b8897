import type { PermissionStatus, Unsubscribe } from './common';

export interface PushMessage {
  /** A notification type. A newer server can send a type that this build does not know. */
  type: string;
  refId: string;
  title: string | null;
  body: string | null;
  /** The complete data payload, `type` and `refId` included. */
  data: Record<string, unknown>;
}

export interface PushService {
  /** The gateway that issued the token, as `PUT /me/push-token` names it. */
  readonly platform: 'ios' | 'android';
  /**
   * Shows the permission prompt if necessary. Resolves to the device token, or to `null` when
   * permission is denied or the build has no push configuration.
   */
  register(): Promise<string | null>;
  /** A push arrived in the foreground, where the system shows no banner for it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** The user tapped a push. The tap that launched the app goes to the first listener, once. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** Removes this app's delivered notifications from the system tray. */
  dismissAll(): Promise<void>;
  /** Never shows the permission prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
}
