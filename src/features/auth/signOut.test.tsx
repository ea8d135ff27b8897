import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderScreen';

async function confirmSignOut() {
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await userEvent.press(screen.getByRole('button', { name: 'Yes, sign out' }));
  await screen.findByRole('button', { name: 'Continue with Apple' });
}

function getRevokedAuthorizations(api) {
  return api.getRequests('post', '/auth/sign-out').map(({ headers }) => headers.Authorization);
}

test('revokes the session and closes the socket', async () => {
  const { api, socket } = await renderScreen('Profile');

  await confirmSignOut();

  expect(getRevokedAuthorizations(api)).toEqual(['Bearer session-token']);
  expect(socket.isConnected()).toBe(false);
});

test('leaves no account data in storage', async () => {
  const {
    services: { storage },
  } = await renderScreen('Profile');

  await confirmSignOut();

  const storedText = storage.getStoredText();
  expect(storedText).not.toMatch(/session-token|Ana García|Narvarte/);
  expect(storage.getItem('queryCache')).toBeNull();
});

test('revokes an offline sign-out on reconnection, also after a restart', async () => {
  const { api, setOnline, restartApp } = await renderScreen('Profile', { isOffline: true });
  await confirmSignOut();
  await restartApp();

  await setOnline(true);

  await waitFor(() => expect(getRevokedAuthorizations(api)).toEqual(['Bearer session-token']));
});
