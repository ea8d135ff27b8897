import { act, screen } from '@testing-library/react-native';

import { buildCraving, buildNearbyCraving } from '../../dev/api/builders/cravings';
import { buildNotification } from '../../dev/api/builders/notifications';
import { buildOrder } from '../../dev/api/builders/orders';
import { renderScreen } from '../../dev/testing/renderScreen';
import { LIVE_REFETCH_INTERVAL_MS } from './queryClient';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test.each([
  ['Orders', 'customer', 'orders', title => buildOrder({ title })],
  ['Orders', 'customer', 'cravings', text => buildCraving({ text })],
  ['Orders', 'cook', 'orders', title => buildOrder({ title, role: 'cook' })],
  ['Cravings', 'cook', 'cravings', text => buildNearbyCraving({ text })],
  ['Notifications', 'customer', 'notifications', title => buildNotification({ title })],
])('%s of the %s shows changed %s without a socket event', async (name, role, table, build) => {
  const { database } = await renderScreen(name, { role, [table]: [build('Pozole rojo')] });
  await screen.findAllByText(/Pozole rojo/);
  database[table] = [build('Tinga de pollo')];

  await act(() => jest.advanceTimersByTimeAsync(LIVE_REFETCH_INTERVAL_MS));

  expect(await screen.findAllByText(/Tinga de pollo/)).not.toHaveLength(0);
});
