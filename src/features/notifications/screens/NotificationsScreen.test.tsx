import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildNotification } from '../../../../dev/api/builders/notifications';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

test('shows the empty state', async () => {
  await renderScreen('Notifications');

  expect(await screen.findByText('All quiet here')).toBeOnTheScreen();
});

test('groups notifications by day and counts the unread ones', async () => {
  const yesterday = subDays(new Date(), 1).toISOString();
  const notifications = [
    buildNotification(),
    buildNotification(),
    buildNotification({ read: true, createdAt: yesterday }),
  ];

  await renderScreen('Notifications', { notifications });

  expect(await screen.findAllByRole('header', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(2);
  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test('opens a notification and marks only that one read', async () => {
  const notifications = [
    buildNotification({ type: 'new_message', title: 'New message' }),
    buildNotification(),
  ];
  await renderScreen('Notifications', { notifications });

  await fireEvent.press(await screen.findByRole('button', { name: /New message/ }));

  await waitFor(() => expect(notifications.map(({ read }) => read)).toEqual([true, false]));
  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { orderId: notifications[0].refId } });
});

test('marks only the listed notifications read on exit', async () => {
  const notifications = [buildNotification({ createdAt: subDays(new Date(), 1).toISOString() })];
  await renderScreen('Notifications', { notifications });
  await screen.findByText('1 unread');
  await screen.findByText(notifications[0].title);
  notifications.unshift(buildNotification());

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(() => expect(notifications.map(({ read }) => read)).toEqual([false, true]));
});

test('marks nothing read when the list did not load', async () => {
  const { api } = await renderScreen('Notifications', {
    notifications: [buildNotification()],
    prepare: ({ api }) => api.fail('get', '/notifications', 'network'),
  });
  await screen.findByRole('button', { name: 'Retry' });

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(api.getRequests('post', '/notifications/read')).toEqual([]);
});
