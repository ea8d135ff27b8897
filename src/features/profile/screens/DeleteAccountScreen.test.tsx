import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';

async function confirmDeletion() {
  await screen.findByText('What is removed');
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await userEvent.press(screen.getByRole('button', { name: 'Yes, delete' }));
}

test('lists the orders in progress with their outcome', async () => {
  const orders = [
    {
      id: 'first',
      title: 'Mole',
      thumbnailUrl: null,
      counterpartName: 'Carmen',
      willBeCancelled: true,
    },
    {
      id: 'second',
      title: 'Tinga',
      thumbnailUrl: null,
      counterpartName: null,
      willBeCancelled: false,
    },
  ];

  await renderScreen('DeleteAccount', {
    prepare: ({ api }) => api.override('get', '/me/deletion-preview', () => ({ orders })),
  });

  const rowTexts = await screen.findAllByText(/^(Mole|Tinga|Cancels|Continues)$/);
  expect(rowTexts.map(text => text.props.children)).toEqual([
    'Mole',
    'Cancels',
    'Tinga',
    'Continues',
  ]);
});

test('says that open cravings and pending proposals end', async () => {
  const preview = { orders: [], openCravingCount: 2, pendingProposalCount: 1 };

  await renderScreen('DeleteAccount', {
    prepare: ({ api }) => api.override('get', '/me/deletion-preview', () => preview),
  });

  expect(
    await screen.findByText(
      'Your 2 open cravings will be cancelled. Your pending proposal will be withdrawn.',
    ),
  ).toBeOnTheScreen();
});

test('deletes the account and returns to sign-in', async () => {
  const { api } = await renderScreen('DeleteAccount');

  await confirmDeletion();

  expect(await screen.findByText(/Your account was deleted/)).toBeOnTheScreen();
  expect(api.getRequests('delete', '/me')).toHaveLength(1);
});

test('keeps the session when the deletion fails', async () => {
  const { api } = await renderScreen('DeleteAccount');
  api.fail('delete', '/me', { status: 502 });

  await confirmDeletion();

  expect(await screen.findByText(/isn't responding/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yes, delete' })).toBeEnabled();
});

test('cannot delete until the orders have loaded', async () => {
  await renderScreen('DeleteAccount', {
    prepare: ({ api }) => api.fail('get', '/me/deletion-preview', 'timeout'),
  });

  expect(await screen.findByRole('button', { name: /Retry|Try again/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('loads the orders when the connection returns', async () => {
  const { setOnline } = await renderScreen('DeleteAccount', { isOffline: true });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByText('You have no orders in progress.')).toBeOnTheScreen();
});
