import { setLanguagePreference } from '@app/i18n';
import { startSession, useSessionStore } from '@app/store/sessionStore';

import { createDatabase } from '../../dev/api/database';
import { FakeApi } from '../../dev/api/FakeApi';
import { FakeHttpError } from '../../dev/api/routes';
import { apiClient } from './client';
import { fetchMe } from './endpoints/users';

let api;

beforeEach(async () => {
  api = new FakeApi(createDatabase());
  apiClient.defaults.adapter = api.adapter;
  await setLanguagePreference('en');
  startSession({ token: 'first-token', user: api.database.user });
});

test('sends the bearer token and the language', async () => {
  await fetchMe();

  expect(api.requests[0].headers).toMatchObject({
    Authorization: 'Bearer first-token',
    'Accept-Language': 'en',
  });
});

test("exposes the server's error body", async () => {
  const body = {
    code: 'invalid_input',
    message: 'Check the fields.',
    fieldErrors: { displayName: 'Too long.' },
  };
  api.fail('get', '/me', { status: 422, ...body });

  await expect(fetchMe()).rejects.toMatchObject({ status: 422, isRetryable: false, ...body });
});

test.each([
  ['network', 'network', /couldn't connect/, true],
  ['timeout', 'timeout', /taking too long/, true],
  [{ status: 413 }, 'payload_too_large', /too large/, false],
  [{ status: 502 }, 'server_error', /isn't responding/, true],
])('translates the bodyless failure %j', async (failure, code, expectedMessage, isRetryable) => {
  api.fail('get', '/me', failure);

  await expect(fetchMe()).rejects.toMatchObject({
    code,
    isRetryable,
    message: expect.stringMatching(expectedMessage),
  });
});

test('ends the session on a 401', async () => {
  api.fail('get', '/me', { status: 401 });

  await expect(fetchMe()).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState()).toEqual({ session: null, endReason: 'expired' });
});

test('keeps a new session when a request of the previous one gets a 401', async () => {
  api.override('get', '/me', () => {
    startSession({ token: 'second-token', user: api.database.user });
    throw new FakeHttpError(401);
  });

  await expect(fetchMe()).rejects.toMatchObject({ status: 401 });

  expect(useSessionStore.getState().session.token).toBe('second-token');
});
