import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildNotification } from '../../../../dev/api/builders/notifications';
import { buildUser, CURRENT_USER_ID } from '../../../../dev/api/builders/users';
import { renderChat } from '../../../../dev/testing/renderChat';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

jest.mock('expo-haptics');

const REF_ID = '00000000-0000-4000-8000-999999999999';

function buildPush({ id, type, refId, role, title, body }, recipientId = CURRENT_USER_ID) {
  return { type, refId, title, body, data: { notificationId: id, role, recipientId } };
}

async function expectRoute(expectedRoute) {
  await waitFor(() => expect(getCurrentRoute()).toEqual(expectedRoute));
}

describe.each([
  ['new_craving_nearby', 'cook', { name: 'ProposalForm', params: { cravingId: REF_ID } }],
  ['new_proposal', 'customer', { name: 'CravingDetail', params: { cravingId: REF_ID } }],
  ['proposal_accepted', 'cook', { name: 'OrderDetail', params: { orderId: REF_ID } }],
  ['order_status', 'customer', { name: 'OrderDetail', params: { orderId: REF_ID } }],
  ['new_message', 'customer', { name: 'Chat', params: { orderId: REF_ID } }],
  ['new_review', 'cook', { name: 'ReceivedReviews', params: { role: 'cook' } }],
  ['menu_published', 'customer', { name: 'KitchenDetail', params: { kitchenId: REF_ID } }],
  ['unknown_type', 'customer', { name: 'Notifications' }],
])('%s', (type, role, expectedRoute) => {
  const notification = buildNotification({ type, role, refId: REF_ID });

  test('opens from the foreground banner', async () => {
    const { emitSocketEvent } = await renderScreen('Profile', { role });
    await emitSocketEvent('notification:new', notification);

    await fireEvent.press(screen.getByText(notification.title));

    await expectRoute(expectedRoute);
  });

  test('opens from the background', async () => {
    const { services } = await renderScreen('Profile', { role });

    await act(() => services.push.emitOpen(buildPush(notification)));

    await expectRoute(expectedRoute);
  });

  test('opens from a cold start', async () => {
    await renderScreen('Profile', {
      role,
      prepare: ({ services }) => services.push.emitOpen(buildPush(notification)),
    });

    await expectRoute(expectedRoute);
  });
});

test('opens after sign-in and the location gate', async () => {
  const notification = buildNotification({ type: 'new_message' });
  const { services } = await renderScreen('SignIn');
  services.signIn.nextResult = { subject: 'ana', displayName: 'Ana' };
  services.push.emitOpen(buildPush(notification));

  await fireEvent.press(screen.getByRole('button', { name: /Google/ }));
  await waitFor(() => expect(getCurrentRoute().name).toBe('LocationGate'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  await expectRoute({ name: 'Chat', params: { orderId: notification.refId } });
});

test("switches to the notification's role", async () => {
  const { services } = await renderScreen('Profile', { user: buildUser({ isCook: true }) });

  await act(() =>
    services.push.emitOpen(buildPush(buildNotification({ type: 'new_message', role: 'cook' }))),
  );

  await waitFor(() => expect(getCurrentRoute().name).toBe('Chat'));
  expect(services.storage.getItem('role')).toContain('cook');
});

test("opens the kitchen's reviews over the customer's", async () => {
  const user = buildUser({ isCook: true, kitchenId: REF_ID });
  const { services } = await renderScreen('ReceivedReviews', { user });

  await act(() =>
    services.push.emitOpen(buildPush(buildNotification({ type: 'new_review', role: 'cook' }))),
  );

  expect(await screen.findByRole('tab', { name: /kitchen/i, selected: true })).toBeOnTheScreen();
});

test('shows no banner for a push to the previous account', async () => {
  const notification = buildNotification();
  const { services } = await renderScreen('Profile');

  await act(() => services.push.emitMessage(buildPush(notification, 'previous-user')));

  expect(screen.queryByText(notification.title)).not.toBeOnTheScreen();
});

test('does not open a push to the previous account', async () => {
  const { services } = await renderScreen('Profile');

  await act(() => services.push.emitOpen(buildPush(buildNotification(), 'previous-user')));

  expect(getCurrentRoute().name).toBe('Profile');
});

test.each([
  ['new_craving_nearby', 'cook'],
  ['new_proposal', 'customer'],
  ['proposal_accepted', 'cook'],
  ['order_status', 'customer'],
  ['new_message', 'customer'],
  ['menu_published', 'customer'],
])('says so when the record of %s is gone', async (type, role) => {
  const { services } = await renderScreen('Profile', { role });

  await act(() => services.push.emitOpen(buildPush(buildNotification({ type, role }))));

  expect(await screen.findByText('We could not find that.')).toBeOnTheScreen();
});

test('alerts once for a notification that arrives on the socket and as a push', async () => {
  const notification = buildNotification();
  const { services, emitSocketEvent } = await renderScreen('Profile');

  await emitSocketEvent('notification:new', notification);
  await act(() => services.push.emitMessage(buildPush(notification)));

  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('refreshes the list and shows the banner when only the push arrives', async () => {
  const notification = buildNotification();
  const { services, database } = await renderScreen('Notifications');
  await screen.findByText('All quiet here');
  database.notifications.push(notification);

  await act(() => services.push.emitMessage(buildPush(notification)));

  await waitFor(() => expect(screen.getAllByText(notification.title)).toHaveLength(2));
});

test('shows no banner for a muted type', async () => {
  const notification = buildNotification();
  const user = buildUser({ notificationSettings: { order_status: false } });
  const { emitSocketEvent } = await renderScreen('Profile', { user });

  await emitSocketEvent('notification:new', notification);

  expect(screen.queryByText(notification.title)).not.toBeOnTheScreen();
});

test('shows a banner for every chat except the open one', async () => {
  const { order, emitSocketEvent } = await renderChat();
  const type = 'new_message';

  await emitSocketEvent('notification:new', buildNotification({ type, title: 'Other chat' }));
  await emitSocketEvent(
    'notification:new',
    buildNotification({ type, title: 'Open chat', refId: order.id }),
  );

  expect(screen.getByText('Other chat')).toBeOnTheScreen();
  expect(screen.queryByText('Open chat')).not.toBeOnTheScreen();
});
