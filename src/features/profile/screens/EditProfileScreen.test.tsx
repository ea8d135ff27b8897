import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/api/builders/users';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

async function saveName(name) {
  await userEvent.paste(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('shows the saved name on Profile', async () => {
  await renderScreen('EditProfile');

  await saveName('  Ana Ruiz ');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Profile'));
  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('shows a field error from the server and keeps the input', async () => {
  const { api } = await renderScreen('EditProfile');
  api.fail('patch', '/me', {
    status: 422,
    message: 'Check the fields.',
    fieldErrors: { displayName: 'Choose another name.' },
  });

  await saveName('Ana Ruiz');

  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Ruiz');
});

test('keeps Save disabled after a failed avatar upload until a retry succeeds', async () => {
  const { api } = await renderScreen('EditProfile');
  const recover = api.fail('post', '/media', 'network');
  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  await userEvent.press(screen.getByRole('button', { name: /Choose from library/ }));
  const retryButton = await screen.findByRole('button', { name: /Retry|Try again/ });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  recover();
  await userEvent.press(retryButton);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
});

test('removes the avatar', async () => {
  const user = buildUser({ avatarUrl: '/media/avatar.jpg' });
  const { api } = await renderScreen('EditProfile', { user });

  await userEvent.press(screen.getByRole('button', { name: /^Remove/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Profile'));
  expect(api.getRequests('patch', '/me')[0].body.avatarUrl).toBeNull();
});

test('disables Save while offline', async () => {
  await renderScreen('EditProfile', { isOffline: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
