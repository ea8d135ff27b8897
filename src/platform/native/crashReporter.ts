import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';
import { isFirebaseConfigured } from './firebase';

/** Bearer tokens, e-mail addresses, coordinates and phone numbers. */
const PERSONAL_DATA = /Bearer \S+|\S+@\S+\.\w+|-?\d{1,3}\.\d{3,}|\+?\d(?:[ -]?\d){9,}/g;

/** Copies only the name, the frames and a redacted message: an HTTP error also holds its request. */
function createReport(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const message = error.message.replace(PERSONAL_DATA, '[redacted]');
  const stack = error.stack?.replace(error.message, () => message);
  return Object.assign(new Error(message), { name: error.name, stack });
}

export function createCrashReporter(): CrashReporter {
  // The first `getCrashlytics` call also installs the handlers for uncaught errors.
  const crashlytics = isFirebaseConfigured() ? getCrashlytics() : null;

  return {
    recordError: error => {
      if (crashlytics) {
        const report = createReport(error);
        recordError(crashlytics, report, report.name);
      }
    },
  };
}
