import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDishDetail, buildPublicKitchen } from '../../../../dev/api/builders/discovery';
import { buildOrder } from '../../../../dev/api/builders/orders';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/renderScreen';

const MOLE = { name: /^Mole poblano/ };
const CRAVING = { name: "I'm craving…" };

function buildMenu() {
  const pickupKitchen = buildPublicKitchen({
    name: 'Fonda Rosa',
    lat: 19.385,
    offersDelivery: false,
  });
  return [
    buildDishDetail(),
    buildDishDetail({ title: 'Nopales', priceMxn: 50, isVegetarian: true, kitchen: pickupKitchen }),
  ];
}

async function searchDishes(text) {
  await userEvent.press(await screen.findByRole('button', { name: 'Search dishes' }));
  await fireEvent.changeText(screen.getByLabelText('Search dishes'), text);
}

test('lists each dish with its price, kitchen, distance and delivery', async () => {
  await renderScreen('Map', { dishes: buildMenu() });

  expect(
    await screen.findByRole('button', {
      name: 'Mole poblano, $80, Cocina de Carmen, 800 m, $25 delivery',
    }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Nopales.*Pickup only$/ })).toBeOnTheScreen();
  expect(await screen.findByText('2 dishes · 2 kitchens')).toBeOnTheScreen();
});

test('opens a dish', async () => {
  const dish = buildDishDetail();
  await renderScreen('Map', { dishes: [dish] });

  await userEvent.press(await screen.findByRole('button', MOLE));

  expect(getCurrentRoute()).toEqual({ name: 'DishDetail', params: { dishId: dish.id } });
});

test('shows one craving button when nothing is cooking', async () => {
  await renderScreen('Map');
  await screen.findByText('Nothing cooking nearby today');

  await userEvent.press(screen.getByRole('button', CRAVING));

  expect(getCurrentRoute().name).toBe('CravingForm');
});

test('highlights the dishes of the selected kitchen', async () => {
  await renderScreen('Map', { dishes: buildMenu() });

  await userEvent.press(await screen.findByRole('button', { name: 'Fonda Rosa, from $50' }));

  expect(screen.getByRole('button', { name: /^Nopales/ })).toBeSelected();
  expect(screen.getByRole('button', MOLE)).not.toBeSelected();
});

test('clusters kitchens that would overlap', async () => {
  const dishes = [
    buildDishDetail(),
    buildDishDetail({ kitchen: buildPublicKitchen({ lat: 19.4026 }) }),
  ];
  await renderScreen('Map', { dishes });

  expect(await screen.findByRole('button', { name: '2 kitchens. Zoom in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /, from \$/ })).not.toBeOnTheScreen();
});

test.each([
  ['Vegetarian', '1 dish · 1 kitchen', /^Nopales/, /^Mole/],
  ['Up to $60', '1 dish · 1 kitchen', /^Nopales/, /^Mole/],
  ['Delivers to me', '1 dish · 1 kitchen', /^Mole/, /^Nopales/],
])('filters dishes and pins by "%s"', async (filter, summary, included, excluded) => {
  await renderScreen('Map', { dishes: buildMenu() });

  await userEvent.press(await screen.findByRole('button', { name: filter }));

  expect(await screen.findByText(summary)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: included })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: excluded })).not.toBeOnTheScreen();
});

test('offers a search without results as a prefilled craving', async () => {
  await renderScreen('Map', { dishes: buildMenu() });

  await searchDishes('  pozole ');
  await userEvent.press(await screen.findByRole('button', { name: 'Post it as a craving' }));

  expect(getCurrentRoute()).toEqual({
    name: 'CravingForm',
    params: { text: "I'm craving pozole" },
  });
});

test('restores the list when the filters are cleared', async () => {
  await renderScreen('Map', { dishes: buildMenu() });
  await searchDishes('pozole');

  await userEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByRole('button', MOLE)).toBeOnTheScreen();
});

test('opens the active order from its strip', async () => {
  const order = buildOrder();
  await renderScreen('Map', { dishes: buildMenu(), orders: [order] });

  await userEvent.press(await screen.findByRole('button', { name: 'Waiting for the kitchen' }));

  expect(getCurrentRoute()).toEqual({ name: 'OrderDetail', params: { orderId: order.id } });
});

test('retries after a timeout', async () => {
  let recover;
  await renderScreen('Map', {
    dishes: buildMenu(),
    prepare: ({ api }) => {
      recover = api.fail('get', '/dishes', 'timeout');
    },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  recover();

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', MOLE)).toBeOnTheScreen();
});

test('Retry loads the pins as well as the dishes', async () => {
  const recoveries = [];
  await renderScreen('Map', {
    dishes: buildMenu(),
    prepare: ({ api }) =>
      recoveries.push(
        api.fail('get', '/dishes', 'network'),
        api.fail('get', '/kitchens', 'network'),
      ),
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  recoveries.forEach(recover => recover());

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Fonda Rosa, from $50' })).toBeOnTheScreen();
});

test('paints cached dishes and pins on a cold start before any response', async () => {
  const { api, services, restartApp } = await renderScreen('Map', { dishes: buildMenu() });
  await waitFor(() =>
    expect(services.storage.getItem('queryCache')).toMatch(/(?=.*"pins")(?=.*"nearby")/),
  );
  api.delay('get', '/dishes');
  api.delay('get', '/kitchens');

  await restartApp();

  expect(await screen.findByRole('button', MOLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fonda Rosa, from $50' })).toBeOnTheScreen();
});

test('keeps the dishes and disables the craving button offline', async () => {
  const { setOnline } = await renderScreen('Map', { dishes: buildMenu() });
  await screen.findByRole('button', MOLE);

  await setOnline(false);

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', MOLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', CRAVING)).toBeDisabled();
});

test('lists dishes in a build without a map', async () => {
  await renderScreen('Map', {
    dishes: buildMenu(),
    prepare: ({ services }) => {
      services.map = { ...services.map, View: ({ fallback }) => fallback };
    },
  });

  expect(await screen.findByRole('button', MOLE)).toBeOnTheScreen();
});

test('searches around the device after locating it', async () => {
  const { api, services } = await renderScreen('Map', { dishes: buildMenu() });
  services.location.result = { status: 'success', coordinates: { lat: 19.41, lng: -99.16 } };

  await userEvent.press(screen.getByRole('button', { name: 'Go to my location' }));

  await waitFor(() =>
    expect(api.getRequests('get', '/dishes').at(-1).query).toMatchObject({
      lat: 19.41,
      lng: -99.16,
    }),
  );
});

test('links to Settings when location is denied', async () => {
  const { services } = await renderScreen('Map', { dishes: buildMenu() });
  services.location.result = { status: 'denied' };

  await userEvent.press(screen.getByRole('button', { name: 'Go to my location' }));
  await userEvent.press(await screen.findByText('Open settings'));

  expect(services.links.settingsOpenCount).toBe(1);
});
