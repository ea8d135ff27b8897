import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../dev/api/builders/users';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/renderScreen';
import { parseDeepLink } from './deepLinks';
import { navigationRef } from './navigationRef';
import { openRoute } from './pendingRoute';

const KITCHEN_ID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

test.each(['', '/', '?source=whatsapp'])('parses a kitchen link that ends in "%s"', suffix => {
  expect(parseDeepLink(`itacate://kitchens/${KITCHEN_ID}${suffix}`)).toEqual({
    name: 'KitchenDetail',
    params: { kitchenId: KITCHEN_ID },
  });
});

test.each(['itacate://kitchens/', 'itacate://kitchens/../me', `itacate://orders/${KITCHEN_ID}`])(
  'ignores %s',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);

test('opens a pending route after sign-in and the location gate', async () => {
  const { services } = await renderScreen('SignIn');
  await act(() => openRoute({ name: 'EditProfile' }));
  services.signIn.nextResult = { subject: 'ana', displayName: null };

  await userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('EditProfile'));
});

test('switches to the role of the route', async () => {
  await renderScreen('EditProfile', { user: buildUser({ isCook: true }) });

  await act(() => openRoute({ name: 'Tabs', params: { screen: 'Profile' } }, 'cook'));

  expect(await screen.findByRole('tab', { name: 'Kitchen' })).toBeSelected();
});

test('does not open a second copy of the current screen', async () => {
  await renderScreen('EditProfile');

  await act(() => openRoute({ name: 'EditProfile' }));

  expect(navigationRef.getRootState().routes.map(route => route.name)).toEqual([
    'Tabs',
    'EditProfile',
  ]);
});

test('opens the kitchen of the link that launched the app', async () => {
  await renderScreen('Profile', {
    prepare: ({ services }) => {
      services.links.initialUrl = `itacate://kitchens/${KITCHEN_ID}`;
    },
  });

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'KitchenDetail', params: { kitchenId: KITCHEN_ID } }),
  );
});

async function openRouteAboveSheet() {
  await renderScreen('Profile');
  await pressButton(/^Language/);
  await screen.findByRole('button', { name: 'Close' });
  await act(() => openRoute({ name: 'EditProfile' }));
}

test('hides an open sheet while a route covers its screen', async () => {
  await openRouteAboveSheet();

  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
});

test('shows the sheet again on return to its screen', async () => {
  await openRouteAboveSheet();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
