import { fireEvent, render, screen } from '@testing-library/react-native';

import { ApiError } from '@api/ApiError';

import { getCurrentRoute, renderScreen } from '../../dev/testing/renderScreen';
import { QueryState } from './QueryState';
import { Text } from './ui';

async function renderCachedQuery(status) {
  const error = new ApiError(status, { code: 'error', message: 'Server message' });
  await render(
    <QueryState query={{ data: 'Mole', error }}>{title => <Text>{title}</Text>}</QueryState>,
  );
}

test('keeps cached data when a refetch fails', async () => {
  await renderCachedQuery(503);

  expect(screen.getByText('Mole')).toBeOnTheScreen();
});

test.each([403, 404])('hides cached data after a %d', async status => {
  await renderCachedQuery(status);

  expect(screen.queryByText('Mole')).not.toBeOnTheScreen();
  expect(screen.getByText('Server message')).toBeOnTheScreen();
});

test('offers to leave a record that no longer exists', async () => {
  await renderScreen('OrderDetail', { params: { orderId: 'missing' } });

  await fireEvent.press(await screen.findByRole('button', { name: 'Keep browsing' }));

  expect(getCurrentRoute().name).toBe('Profile');
});
