import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../dev/testing/renderScreen';

test.each([
  [
    'notification:new',
    {
      id: 'id',
      type: 'order_status',
      refId: 'order',
      role: 'customer',
      title: 'Title',
      body: 'Body',
    },
  ],
  ['resource:changed', { resource: 'orders', id: 'order' }],
  ['connect', { isReconnection: true }],
])('refetches an open orders query on %s', async (event, payload) => {
  const { api, emitSocketEvent } = await renderScreen('DeleteAccount');
  await screen.findByText('What is removed');

  await emitSocketEvent(event, payload);

  await waitFor(() => expect(api.getRequests('get', '/me/deletion-preview')).toHaveLength(2));
});

test('does not refetch orders when a craving changes', async () => {
  const { api, emitSocketEvent } = await renderScreen('DeleteAccount');
  await screen.findByText('What is removed');

  await emitSocketEvent('resource:changed', { resource: 'cravings', id: 'craving' });

  expect(api.getRequests('get', '/me/deletion-preview')).toHaveLength(1);
});

test('returns to sign-in when the socket was refused because the session is revoked', async () => {
  const { api, emitSocketEvent } = await renderScreen('Profile');
  api.fail('get', '/me', { status: 401 });

  await emitSocketEvent('refused', undefined);

  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
});
