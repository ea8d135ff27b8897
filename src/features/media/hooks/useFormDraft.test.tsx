import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { startSession } from '@app/store/sessionStore';

import { buildUser } from '../../../../dev/api/builders/users';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderComponent } from '../../../../dev/testing/renderComponent';
import { useDraftAutosave, useFormDraft } from './useFormDraft';

const values = { text: '2027-01-10T20:00:00.000Z', wantedBy: new Date(2027, 0, 10, 14) };
let restoredValues;

function Form({ formKey }) {
  const draft = useFormDraft(formKey);
  useDraftAutosave(draft, values);
  restoredValues = draft.restoredValues;
  return null;
}

function emitAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
}

/** A killed process runs no cleanup, so the storage is copied before the form unmounts. */
async function killProcess({ storage }) {
  const services = createFakeServices();
  storage.getAllKeys().forEach(key => services.storage.setItem(key, storage.getItem(key)));
  await screen.unmount();
  return services;
}

async function killInBackground() {
  const services = await renderComponent(<Form formKey="craving" />);
  emitAppState('background');
  return killProcess(services);
}

beforeEach(() => jest.useFakeTimers());

test('restores text and dates after a kill in the background', async () => {
  await renderComponent(<Form formKey="craving" />, await killInBackground());

  expect(restoredValues).toEqual(values);
});

test('restores nothing into another form', async () => {
  await renderComponent(<Form formKey="dish" />, await killInBackground());

  expect(restoredValues).toBeNull();
});

test('restores nothing for another account', async () => {
  const services = await killInBackground();
  startSession({ token: 'token', user: buildUser() });

  await renderComponent(<Form formKey="craving" />, services);

  expect(restoredValues).toBeNull();
});

test('restores nothing after an hour', async () => {
  const services = await killInBackground();
  jest.setSystemTime(Date.now() + 60 * 60 * 1000);

  await renderComponent(<Form formKey="craving" />, services);

  expect(restoredValues).toBeNull();
});

test('deletes the draft when the app returns', async () => {
  const { storage } = await renderComponent(<Form formKey="craving" />);

  emitAppState('background');
  emitAppState('active');

  expect(storage.getAllKeys()).toEqual([]);
});
