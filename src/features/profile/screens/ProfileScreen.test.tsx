import { screen, userEvent } from '@testing-library/react-native';

import { usePreferencesStore } from '@app/store/preferencesStore';

import { buildUser } from '../../../../dev/api/builders/users';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

test('shows the name and phone number', async () => {
  await renderScreen('Profile');

  expect(screen.getByText('Ana García')).toBeOnTheScreen();
  expect(screen.getByText('55 1234 5678')).toBeOnTheScreen();
});

test('switches a cook to the kitchen view and keeps it after a restart', async () => {
  const { restartApp } = await renderScreen('Profile', { user: buildUser({ isCook: true }) });

  await userEvent.press(screen.getByRole('tab', { name: 'Kitchen' }));
  await restartApp();

  expect(screen.getByRole('tab', { name: 'Kitchen' })).toBeSelected();
  expect(getCurrentRoute().name).toBe('Profile');
});

test('changes the language of the app and of requests', async () => {
  const { api, restartApp } = await renderScreen('Profile');

  await userEvent.press(screen.getByRole('button', { name: 'Language, English' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await restartApp();

  expect(screen.getByRole('button', { name: 'Idioma, Español' })).toBeOnTheScreen();
  expect(api.getRequests('get', '/me').at(-1).headers['Accept-Language']).toBe('es');
});

test('changes the theme', async () => {
  await renderScreen('Profile');

  await userEvent.press(screen.getByRole('button', { name: 'Appearance, Automatic' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('opens kitchen setup for a customer who switches to the kitchen view', async () => {
  await renderScreen('Profile');

  await userEvent.press(screen.getByRole('tab', { name: 'Kitchen' }));

  expect(getCurrentRoute().name).toBe('KitchenForm');
});

test.each([
  ['Terms of use', 'terms'],
  ['Privacy notice', 'privacy'],
  ['How to erase your data', 'account-deletion'],
])('opens the page "%s"', async (name, page) => {
  const { services } = await renderScreen('Profile');

  await userEvent.press(screen.getByRole('button', { name }));

  expect(services.links.openedUrls).toEqual([
    `${services.config.apiUrl}/legal/${page}?language=en`,
  ]);
});
