import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { navigationRef } from '@app/navigation/navigationRef';

import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

const NAME_LABEL = /name/i;
const TYPED_NAME = 'Lucía del Valle';

function emitAppState(state) {
  const calls = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(() => calls.forEach(([, listener]) => listener(state)));
}

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));

async function openEditedForm() {
  const context = await renderScreen('Profile');
  await act(() => navigationRef.navigate('EditProfile'));
  await fireEvent.changeText(await screen.findByLabelText(NAME_LABEL), TYPED_NAME);
  return context;
}

async function restartInBackground() {
  const context = await openEditedForm();
  await emitAppState('background');
  await context.restartApp();
  return context;
}

test('reopens the form with its values when the app is destroyed in the background', async () => {
  await restartInBackground();

  expect(await screen.findByLabelText(NAME_LABEL)).toHaveDisplayValue(TYPED_NAME);
});

test('asks before discarding restored values', async () => {
  await restartInBackground();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('does not reopen a form that the user left', async () => {
  const { restartApp } = await restartInBackground();
  await pressButton('Back');
  await pressButton('Discard');

  await restartApp();

  expect(getCurrentRoute().name).toBe('Profile');
});

test('deletes the draft when the app returns to the foreground', async () => {
  const { services } = await openEditedForm();

  await emitAppState('background');
  await emitAppState('active');

  expect(services.storage.getItem('formDraft')).toBeNull();
});

test('deletes the draft when the submission completes in the background', async () => {
  const { api, services } = await openEditedForm();
  const release = api.delay('patch', '/me');
  await pressButton(/^Save/);
  await emitAppState('background');

  await act(async () => release());

  await waitFor(() => expect(services.storage.getItem('formDraft')).toBeNull());
});
