import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../dev/api/builders/users';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

const ACCOUNT = { subject: 'ana', displayName: 'Ana García' };

async function pressProviderButton(provider) {
  await userEvent.press(screen.getByRole('button', { name: `Continue with ${provider}` }));
}

test('sends the Apple credential with its name and asks a new user for a phone number', async () => {
  const { api, services } = await renderScreen('SignIn', { user: buildUser({ phoneE164: null }) });
  services.signIn.nextResult = ACCOUNT;

  await pressProviderButton('Apple');

  expect(await screen.findByLabelText('WhatsApp number')).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/apple')[0].body).toEqual({
    idToken: 'dev:ana',
    nonce: 'development-nonce',
    authorizationCode: null,
    displayName: 'Ana García',
  });
});

test('takes a returning user to the location gate', async () => {
  const { services } = await renderScreen('SignIn');
  services.signIn.nextResult = ACCOUNT;

  await pressProviderButton('Google');

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});

test('shows no error when the user cancels', async () => {
  const { api, services } = await renderScreen('SignIn');
  services.signIn.nextResult = 'cancelled';

  await pressProviderButton('Google');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('names the provider that failed and reports the error', async () => {
  const { services } = await renderScreen('SignIn');
  services.signIn.nextResult = 'failure';

  await pressProviderButton('Apple');

  expect(
    await screen.findByText("We couldn't sign you in with Apple. Try again."),
  ).toBeOnTheScreen();
  expect(services.crashReporter.errors).toHaveLength(1);
});

test('allows a retry after the server was unreachable', async () => {
  const { api, services } = await renderScreen('SignIn');
  services.signIn.nextResult = ACCOUNT;
  const recover = api.fail('post', '/auth/google', 'network');
  await pressProviderButton('Google');
  await screen.findByText(/We couldn't connect/);

  recover();
  await pressProviderButton('Google');

  await waitFor(() => expect(getCurrentRoute().name).toBe('LocationGate'));
});

test("shows the server's message for a suspended account", async () => {
  const { api, services } = await renderScreen('SignIn');
  services.signIn.nextResult = ACCOUNT;
  api.fail('post', '/auth/google', { status: 403, message: 'This account is suspended.' });

  await pressProviderButton('Google');

  expect(await screen.findByText('This account is suspended.')).toBeOnTheScreen();
});

test.each([
  ['Términos', 'terms'],
  ['Privacidad', 'privacy'],
  ['Eliminar cuenta', 'account-deletion'],
])("opens %s in the app's language", async (name, page) => {
  const { services } = await renderScreen('SignIn', { language: 'es' });

  await userEvent.press(screen.getByRole('link', { name }));

  expect(services.links.openedUrls).toEqual([
    `${services.config.apiUrl}/legal/${page}?language=es`,
  ]);
});
