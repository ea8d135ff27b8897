import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';
import { isFirebaseConfigured } from './firebase';

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled: (id: number, reason: unknown) => void;
    }): void;
  };
}

/** Bearer tokens, JWTs, e-mail addresses, coordinates and phone numbers. */
const PERSONAL_DATA = /Bearer \S+|eyJ[\w.-]+|\S+@\S+\.\w+|-?\d{1,3}\.\d{3,}|\+?\d(?:[ -]?\d){9,}/g;

/** Copies only the name, the frames and a redacted message: an HTTP error also holds its request. */
function createReport(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const message = error.message.replace(PERSONAL_DATA, '[redacted]');
  const stack = error.stack?.replace(error.message, () => message);
  return Object.assign(new Error(message), { name: error.name, stack });
}

/** Must run after `getCrashlytics`, whose handler reports an uncaught error's original message. */
function redactUncaughtErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(createReport(error), isFatal));
}

/** Crashlytics tracks only the `promise` polyfill, which Hermes replaces with its own Promise. */
function reportUnhandledRejections(reportError: CrashReporter['recordError']): void {
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
}

export function createCrashReporter(): CrashReporter {
  if (!isFirebaseConfigured()) {
    return { recordError: () => undefined };
  }
  const crashlytics = getCrashlytics();

  function reportError(error: unknown): void {
    const report = createReport(error);
    recordError(crashlytics, report, report.name);
  }

  // Debug builds send no reports, and keep React Native's own handlers and their error overlay.
  if (!__DEV__) {
    redactUncaughtErrors();
    reportUnhandledRejections(reportError);
  }
  return { recordError: reportError };
}
