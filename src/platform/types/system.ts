import type { Unsubscribe } from './common';

/** Synchronous, persistent and, on the phone, encrypted. Compatible with Zustand's `StateStorage`. */
export interface StorageService {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface NetworkService {
  /** True until the device or the reachability probe reports otherwise. */
  isOnline(): boolean;
  /** `listener` is called on changes only. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LinkService {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  shareText(message: string): Promise<void>;
  /** The deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** A deep link arrived while the app was running. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export interface AppearanceService {
  /** Sets the scheme of what the system draws for the app: dialogs, pickers and share sheets. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

export interface CrashReporter {
  /** Reports a handled error, without any property other than its name, message and stack. */
  recordError(error: unknown): void;
}

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
}
