import { screen, userEvent } from '@testing-library/react-native';

import { buildBlockedUser } from '../../../../dev/api/builders/moderation';
import { renderScreen } from '../../../../dev/testing/renderScreen';

function renderList() {
  return renderScreen('BlockedUsers', { blockedUsers: [buildBlockedUser()] });
}

async function confirmUnblock() {
  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Mateo Ruiz' }));
  await userEvent.press(screen.getAllByRole('button', { name: 'Unblock' }).at(-1));
}

test('removes an unblocked account from the list', async () => {
  await renderList();

  await confirmUnblock();

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('shows a failure in the confirmation', async () => {
  const { api } = await renderList();
  api.fail('delete', '/me/blocks/{user_id}', {
    status: 503,
    code: 'service_unavailable',
    message: 'Try later.',
  });

  await confirmUnblock();

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
});

test('disables Unblock offline', async () => {
  const { setOnline } = await renderList();
  const unblockButton = await screen.findByRole('button', { name: 'Unblock Mateo Ruiz' });

  await setOnline(false);

  expect(unblockButton).toBeDisabled();
});
