import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({})),
  recordError: jest.fn(),
}));

function getReport(error) {
  getApps.mockReturnValue([{}]);
  createCrashReporter().recordError(error);
  return recordError.mock.lastCall[1];
}

test('does not touch Crashlytics without Firebase files', () => {
  getApps.mockReturnValue([]);

  createCrashReporter().recordError(new Error('Failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('keeps the name, message and stack, and no other property', () => {
  const error = Object.assign(new TypeError('Failure'), { config: { data: 'secret' } });

  const report = getReport(error);

  expect(report).toMatchObject({ name: 'TypeError', message: 'Failure', stack: error.stack });
  expect(report).not.toHaveProperty('config');
});

test.each([
  '+525512345678',
  '55 1234 5678',
  '-99.15501',
  'Bearer abc.def',
  'eyJhbGc.eyJzdWI.c2ln',
  'ana@example.com',
])('redacts %s', value => {
  const report = getReport(new Error(`Invalid ${value} here`));

  expect(report.message).toBe('Invalid [redacted] here');
  expect(report.stack).not.toContain(value);
});

test('reports only the type of a thrown value that is not an Error', () => {
  expect(getReport({ phoneE164: '+525512345678' }).message).toBe(
    'A value of type object was thrown',
  );
});

describe('in a release build', () => {
  const crashlyticsHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();

  beforeEach(() => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    globalThis.HermesInternal = { enablePromiseRejectionTracker };
    getApps.mockReturnValue([{}]);
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    createCrashReporter();
  });

  afterEach(() => {
    jest.restoreAllMocks();
    delete globalThis.HermesInternal;
  });

  test('redacts an uncaught error before the Crashlytics handler receives it', () => {
    ErrorUtils.getGlobalHandler()(new Error('No user ana@example.com'), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('No user [redacted]'), true);
  });

  test('reports an unhandled promise rejection, redacted', () => {
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, new Error('No user ana@example.com'));

    expect(recordError.mock.lastCall[1].message).toBe('No user [redacted]');
  });
});
