import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '@app/store/sessionStore';

import { renderScreen } from '../../../../dev/testing/renderScreen';

function grantPermission({ services }) {
  services.push.permissionStatus = 'granted';
}

async function expectRegisteredTokens(api, expectedTokens: string[]) {
  await waitFor(() =>
    expect(api.getRequests('put', '/me/push-token').map(({ body }) => body)).toEqual(
      expectedTokens.map(token => ({ token, platform: 'android' })),
    ),
  );
}

test('prompts only when the user asks for it', async () => {
  const { api, services } = await renderScreen('NotificationSettings');
  const enableButton = await screen.findByRole('button', { name: 'Turn on' });
  expect(services.push.permissionStatus).toBe('undetermined');

  await fireEvent.press(enableButton);

  await expectRegisteredTokens(api, ['fake-push-token']);
  expect(screen.queryByRole('button', { name: 'Turn on' })).not.toBeOnTheScreen();
});

test('links to the system settings after a denial', async () => {
  const { services } = await renderScreen('NotificationSettings');
  services.push.isPermissionGrantedOnRequest = false;

  await fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await fireEvent.press(await screen.findByRole('button', { name: /^Open settings/i }));

  expect(services.links.settingsOpenCount).toBe(1);
});

test('registers the token at start-up and after a rotation', async () => {
  const { api, services } = await renderScreen('Profile', { prepare: grantPermission });
  await expectRegisteredTokens(api, ['fake-push-token']);

  await act(() => services.push.rotateToken('rotated-token'));

  await expectRegisteredTokens(api, ['fake-push-token', 'rotated-token']);
});

test('registers the token when the connection returns', async () => {
  const { api, setOnline } = await renderScreen('Profile', {
    isOffline: true,
    prepare: grantPermission,
  });

  await setOnline(true);

  await expectRegisteredTokens(api, ['fake-push-token']);
});

test('clears the system tray when the session ends', async () => {
  const { services } = await renderScreen('Profile');

  await act(() => endSession('signedOut'));

  expect(services.push.dismissAllCount).toBe(1);
});
