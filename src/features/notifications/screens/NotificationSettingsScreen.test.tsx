import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';

function findMessagesSwitch() {
  return screen.findByRole('switch', { name: 'Messages' });
}

test.each([
  ['customer', 5],
  ['cook', 7],
])('offers the types that a %s can receive', async (role, expectedCount) => {
  await renderScreen('NotificationSettings', { role });

  expect(await screen.findAllByRole('switch')).toHaveLength(expectedCount);
});

test('saves a muted type', async () => {
  const { database } = await renderScreen('NotificationSettings');

  await fireEvent.press(await findMessagesSwitch());

  await waitFor(() => expect(database.user.notificationSettings).toEqual({ new_message: false }));
  expect(await findMessagesSwitch()).not.toBeChecked();
});

test('restores the switch when the save fails', async () => {
  const { api } = await renderScreen('NotificationSettings');
  api.fail('patch', '/me', { status: 503, code: 'service_unavailable', message: 'Try later.' });

  await fireEvent.press(await findMessagesSwitch());

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  await waitFor(async () => expect(await findMessagesSwitch()).toBeChecked());
});

test('disables the switches offline', async () => {
  await renderScreen('NotificationSettings', { isOffline: true });

  expect(await findMessagesSwitch()).toBeDisabled();
});
