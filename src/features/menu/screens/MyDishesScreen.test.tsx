import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMenuDish, buildOwnKitchen } from '../../../../dev/api/builders/menu';
import { pressControl } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

function renderDishes(menuDishes, options = {}) {
  return renderScreen('Dishes', { role: 'cook', menuDishes, ...options });
}

test('leads from the empty state to the dish form', async () => {
  await renderDishes([]);
  await screen.findByText('What are you cooking today?');

  await userEvent.press(screen.getAllByRole('button', { name: 'Add a dish' }).at(-1));

  expect(getCurrentRoute().name).toBe('DishForm');
});

test('retries a failed load', async () => {
  let recover;
  await renderDishes([buildMenuDish()], {
    prepare: ({ api }) => (recover = api.fail('get', '/me/dishes', 'timeout')),
  });
  await screen.findByRole('button', { name: 'Retry' });

  recover();
  await pressControl('button', 'Retry');

  expect(await screen.findByText('Mole poblano')).toBeOnTheScreen();
});

test("shows a dish from a later page on today's menu", async () => {
  const otherDishes = Array.from({ length: 100 }, () => buildMenuDish({ status: 'not_today' }));

  await renderDishes([...otherDishes, buildMenuDish({ title: 'Tinga' })]);

  expect(await screen.findByRole('switch', { name: 'Available today: Tinga' })).toBeChecked();
});

test('publishes a dish with its last count prefilled', async () => {
  await renderDishes([buildMenuDish({ status: 'not_today', initialPortionCount: 18 })]);

  await pressControl('switch', 'Available today: Mole poblano');
  expect(screen.getByLabelText('Portions')).toHaveDisplayValue('18');
  await pressControl('button', 'Publish for today');

  expect(await screen.findByText('18 portions left')).toBeOnTheScreen();
});

test('marks a dish sold out when its switch is turned off', async () => {
  await renderDishes([buildMenuDish()]);

  await pressControl('switch', 'Available today: Mole poblano');

  expect(await screen.findByText('Everything is sold out')).toBeOnTheScreen();
});

test('updates the count when an order arrives', async () => {
  const dish = buildMenuDish({ portionsLeft: 5 });
  const { emitSocketEvent } = await renderDishes([dish]);
  await screen.findByText('5 portions left');

  dish.portionsLeft = 3;
  await emitSocketEvent('resource:changed', { resource: 'orders', id: 'order-id' });

  expect(await screen.findByLabelText('portions of Mole poblano: 3')).toBeOnTheScreen();
});

test('deletes a dish only after confirmation', async () => {
  const { database } = await renderDishes([buildMenuDish({ status: 'not_today' })]);

  await pressControl('button', 'Delete Mole poblano');
  expect(database.menuDishes).toHaveLength(1);
  await pressControl('button', 'Delete');

  expect(await screen.findByText('What are you cooking today?')).toBeOnTheScreen();
});

test('previews the last menu and repeats it', async () => {
  await renderDishes([buildMenuDish({ status: 'not_today', availableDate: '2027-01-08' })]);

  await pressControl('button', 'Repeat the last menu');
  expect(screen.getByText('12 portions · $80')).toBeOnTheScreen();
  await pressControl('button', 'Publish 1 dish');

  expect(await screen.findByText('12 portions left')).toBeOnTheScreen();
  expect(screen.queryByText('Your last menu')).not.toBeOnTheScreen();
});

test('offers a retry when the last menu fails to load', async () => {
  let recover;
  await renderDishes([buildMenuDish({ status: 'not_today', availableDate: '2027-01-08' })], {
    prepare: ({ api }) => (recover = api.fail('get', '/me/menu', 'timeout')),
  });
  await screen.findByRole('button', { name: 'Retry' });

  recover();
  await pressControl('button', 'Retry');

  expect(await screen.findByRole('button', { name: 'Repeat the last menu' })).toBeOnTheScreen();
});

test('shares only the dishes that are on sale', async () => {
  const { services } = await renderDishes([
    buildMenuDish({ title: 'Mole' }),
    buildMenuDish({ title: 'Tinga', status: 'sold_out' }),
    buildMenuDish({ title: 'Pozole', status: 'not_today' }),
    buildMenuDish({ title: 'Birria', isHidden: true }),
  ]);

  await pressControl('button', "Share today's menu");

  expect(services.links.sharedMessages[0].match(/^•.*/gm)).toEqual(['• Mole — $80']);
});

test('replaces sharing with a link to the hours after closing', async () => {
  const servingWindow = { startsAt: '2020-01-01T19:00:00Z', endsAt: '2020-01-01T23:00:00Z' };
  await renderDishes([buildMenuDish()], { ownKitchen: buildOwnKitchen({ servingWindow }) });
  await screen.findByText('Closed for today');
  expect(screen.queryByRole('button', { name: "Share today's menu" })).not.toBeOnTheScreen();

  await pressControl('button', 'Change my hours');

  expect(getCurrentRoute().name).toBe('KitchenForm');
});

test('pauses a kitchen that has no dishes', async () => {
  await renderDishes([]);

  await pressControl('switch', 'Pause my kitchen');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('pauses the kitchen', async () => {
  const { database } = await renderDishes([buildMenuDish()]);

  await pressControl('switch', 'Pause my kitchen');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(database.ownKitchen.active).toBe(false);
});

test('leaves the pause switch off when the change fails', async () => {
  const { api } = await renderDishes([buildMenuDish()]);
  api.fail('patch', '/me/kitchen', { status: 503, message: 'Try later.' });

  await pressControl('switch', 'Pause my kitchen');

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Pause my kitchen' })).not.toBeChecked();
});

test('disables every change while offline', async () => {
  const { setOnline } = await renderDishes([buildMenuDish()]);
  await screen.findByRole('switch', { name: 'Pause my kitchen' });

  await setOnline(false);

  await waitFor(() => expect(screen.queryAllByRole('switch', { disabled: false })).toEqual([]));
  for (const name of [/^Decrease/, /^Increase/, /^Sold out/, 'Add a dish']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
