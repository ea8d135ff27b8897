import { screen, userEvent, waitFor } from '@testing-library/react-native';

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

test('disables Save while offline', async () => {
  await renderScreen('EditProfile', { isOffline: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
