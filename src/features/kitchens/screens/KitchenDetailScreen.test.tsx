import { screen, userEvent } from '@testing-library/react-native';

import { buildDishDetail, buildPublicKitchen } from '../../../../dev/api/builders/discovery';
import { renderScreen } from '../../../../dev/testing/renderScreen';

async function renderKitchen(overrides = {}) {
  const kitchen = buildPublicKitchen(overrides);
  const view = await renderScreen('KitchenDetail', {
    params: { kitchenId: kitchen.id },
    dishes: [buildDishDetail({ kitchen })],
  });
  await screen.findByRole('header', { name: kitchen.name });
  return view;
}

test("shows the bio, today's dishes and the reviews", async () => {
  await renderKitchen();

  expect(screen.getByText('Guisados de casa.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mole poblano, $80, 5 left' })).toBeOnTheScreen();
  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

test.each([
  [false, 'Follow', 'Following'],
  [true, 'Following', 'Follow'],
])('toggles the follow from isFollowed=%s', async (isFollowed, label, expectedLabel) => {
  await renderKitchen({ isFollowed });

  await userEvent.press(screen.getByRole('button', { name: label }));

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('reports a follow that failed', async () => {
  const { api } = await renderKitchen();
  api.fail('put', '/kitchens/{kitchen_id}/follow', {
    status: 503,
    code: 'unavailable',
    message: 'Try later.',
  });

  await userEvent.press(screen.getByRole('button', { name: 'Follow' }));

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Follow' })).toBeEnabled();
});

test('has no follow button on an own kitchen', async () => {
  await renderKitchen({ isOwn: true });

  expect(screen.queryByRole('button', { name: 'Follow' })).not.toBeOnTheScreen();
});

test('says that a kitchen is paused', async () => {
  await renderKitchen({ active: false });

  expect(screen.getByText('This kitchen is paused for now.')).toBeOnTheScreen();
});
