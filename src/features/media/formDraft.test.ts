import { startSession } from '@app/store/sessionStore';

import { buildUser } from '../../../dev/api/builders/users';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { readDraft, writeDraft } from './formDraft';

const draft = {
  route: { name: 'CravingForm' },
  values: { text: '2027-01-10T20:00:00.000Z', wantedBy: new Date(2027, 0, 10, 14) },
  isReopened: false,
};
const { storage } = createFakeServices();

beforeEach(() => {
  jest.useFakeTimers();
  startSession({ token: 'token', user: buildUser() });
  writeDraft(storage, draft);
});

test('restores dates as dates and text as text', () => {
  expect(readDraft(storage).values).toEqual(draft.values);
});

test('returns no draft to another account', () => {
  startSession({ token: 'token', user: buildUser({ id: 'other-user' }) });

  expect(readDraft(storage)).toBeNull();
});

test('returns no draft after an hour', () => {
  jest.setSystemTime(Date.now() + 60 * 60 * 1000);

  expect(readDraft(storage)).toBeNull();
});

test('returns no draft of another version', () => {
  const storedDraft = JSON.parse(storage.getItem('formDraft'));
  storage.setItem('formDraft', JSON.stringify({ ...storedDraft, version: 0 }));

  expect(readDraft(storage)).toBeNull();
});
