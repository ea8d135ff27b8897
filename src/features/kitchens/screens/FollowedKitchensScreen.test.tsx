import { screen, userEvent } from '@testing-library/react-native';

import { buildDishDetail, buildPublicKitchen } from '../../../../dev/api/builders/discovery';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

test('opens a followed kitchen', async () => {
  const kitchen = buildPublicKitchen({ isFollowed: true });
  await renderScreen('FollowedKitchens', { dishes: [buildDishDetail({ kitchen })] });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Cocina de Carmen, 1 dish today, from $80' }),
  );

  expect(getCurrentRoute()).toEqual({ name: 'KitchenDetail', params: { kitchenId: kitchen.id } });
});

test('leads to the Map when no kitchen is followed', async () => {
  await renderScreen('FollowedKitchens');

  await userEvent.press(await screen.findByRole('button', { name: "See what's nearby" }));

  expect(getCurrentRoute().name).toBe('Map');
});
