import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addHours, startOfHour } from 'date-fns';

import { buildAddress } from '../../../../dev/api/builders/addresses';
import { buildDishDetail, buildPublicKitchen } from '../../../../dev/api/builders/discovery';
import { buildOrder } from '../../../../dev/api/builders/orders';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen, TEST_AREA } from '../../../../dev/testing/renderScreen';

const SOUP = { name: 'Sopa', options: ['Fideo', 'Lentejas'], defaultOption: 'Fideo' };

async function renderDish(overrides = {}, { reorderOrderId = undefined, ...options } = {}) {
  const dish = buildDishDetail(overrides);
  const view = await renderScreen('DishDetail', {
    params: { dishId: dish.id, reorderOrderId },
    dishes: [dish],
    ...options,
  });
  await screen.findByText('No reviews yet');
  return { ...view, dish, getOrderRequests: () => view.api.getRequests('post', '/orders') };
}

function pressTile(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

async function writeNote(text) {
  await pressButton('Note for the kitchen');
  await fireEvent.changeText(screen.getByLabelText('Your note'), text);
}

test('shows tags and allergens', async () => {
  await renderDish({ isVegetarian: true, spiceLevel: 2, allergens: ['gluten', 'sesame'] });

  expect(screen.getByText('Vegetarian')).toBeOnTheScreen();
  expect(screen.getByText('Spicy')).toBeOnTheScreen();
  expect(screen.getByText(/contains: gluten, sesame/)).toBeOnTheScreen();
});

test('shows every photo, numbered for screen readers', async () => {
  await renderDish({ photoUrls: ['/media/first.jpg', '/media/second.jpg'] });

  expect(screen.getAllByRole('image', { name: /[12] of 2/ })).toHaveLength(2);
});

test('orders with one tap, confirms it and opens the order', async () => {
  const { database, getOrderRequests } = await renderDish({ choiceGroups: [SOUP] });

  await pressButton('Order');

  expect(await screen.findByText('Order sent!')).toBeOnTheScreen();
  expect(getOrderRequests()[0].body).toMatchObject({
    quantity: 1,
    fulfilment: 'pickup',
    expectedTotalMxn: 80,
    choices: [{ name: 'Sopa', option: 'Fideo' }],
  });
  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'OrderDetail',
      params: { orderId: database.orders[0].id },
    }),
  );
});

test('totals in exact centavos, with delivery to the last address', async () => {
  const kitchen = buildPublicKitchen({ defaultDeliveryMxn: 10 });
  const addresses = [buildAddress(), buildAddress({ label: 'Oficina', lat: 19.4 })];
  const { getOrderRequests } = await renderDish({ priceMxn: 19.9, kitchen }, { addresses });
  await pressButton('Increase Quantity');
  await pressButton('Increase Quantity');
  expect(screen.getByLabelText('Total, delivered to Casa: $69.70')).toBeOnTheScreen();

  await pressButton('Order');

  await screen.findByText('Order sent!');
  expect(getOrderRequests()[0].body).toMatchObject({
    expectedTotalMxn: 69.7,
    lat: addresses[0].lat,
    addressDetails: 'Uxmal 214',
  });
});

test('sends no address with a pickup order', async () => {
  const { getOrderRequests } = await renderDish({}, { addresses: [buildAddress()] });

  await pressTile(/^Pickup/);
  await pressButton('Order');

  await screen.findByText('Order sent!');
  expect(getOrderRequests()[0].body).not.toHaveProperty('lat');
  expect(getOrderRequests()[0].body).not.toHaveProperty('addressDetails');
});

test('asks to confirm a new destination and can save it', async () => {
  const { database } = await renderDish();

  await pressTile(/^Delivery/);
  await fireEvent.changeText(screen.getByLabelText('Address details (optional)'), ' Uxmal 9 ');
  await userEvent.press(screen.getByRole('switch', { name: 'Save this address' }));
  await pressButton('Confirm address');

  expect(await screen.findByLabelText('Total, delivered to Home: $105')).toBeOnTheScreen();
  expect(database.addresses).toMatchObject([{ label: 'Home', addressDetails: 'Uxmal 9' }]);
});

test('prefills the details of a saved address that lies on the suggested pin', async () => {
  const distantAddress = buildAddress({ label: 'Oficina', lat: 19.5, addressDetails: 'Xola 5' });
  await renderDish(
    {},
    { addresses: [distantAddress, buildAddress({ lat: TEST_AREA.lat, lng: TEST_AREA.lng })] },
  );

  await pressTile(/^Delivery/);

  expect(screen.getByLabelText('Address details (optional)')).toHaveDisplayValue('Uxmal 214');
});

test('is pickup only outside the delivery radius', async () => {
  await renderDish(
    { kitchen: buildPublicKitchen({ deliveryRadiusKm: 0.5 }) },
    { addresses: [buildAddress()] },
  );
  expect(screen.getByRole('radio', { name: /^Pickup/ })).toBeChecked();

  await pressTile(/^Delivery, Pickup only/);

  expect(screen.getByRole('button', { name: 'Confirm address' })).toBeDisabled();
});

test('sends the choice, note and cash note', async () => {
  const { getOrderRequests } = await renderDish({ choiceGroups: [SOUP] });
  await pressButton('Lentejas');
  await writeNote(' Sin cebolla ');
  await pressButton("How I'll pay");
  await pressButton('Cash');
  expect(screen.queryByRole('button', { name: '$50' })).not.toBeOnTheScreen();
  await pressButton('$200');

  await pressButton('Order');

  await screen.findByText('Order sent!');
  expect(getOrderRequests()[0].body).toMatchObject({
    choices: [{ name: 'Sopa', option: 'Lentejas' }],
    customerNote: 'Sin cebolla',
    paymentMethod: 'cash',
    cashAmountMxn: 200,
  });
});

test('sends the picked time', async () => {
  const startsAt = addHours(startOfHour(new Date()), 24);
  const servingWindow = {
    startsAt: startsAt.toISOString(),
    endsAt: addHours(startsAt, 4).toISOString(),
  };
  const { getOrderRequests } = await renderDish({ kitchen: buildPublicKitchen({ servingWindow }) });
  await pressButton('When');
  await pressButton(/^Or pick a time/);
  await pressButton('Next hour');
  await pressButton('Done');

  await pressButton('Order');

  await screen.findByText('Order sent!');
  expect(getOrderRequests()[0].body.scheduledAt).toBe(addHours(startsAt, 1).toISOString());
});

test('opens the schedule row when the server refuses the time', async () => {
  const servingWindow = { startsAt: '2020-01-01T19:00:00Z', endsAt: '2020-01-01T23:00:00Z' };
  const { api } = await renderDish({ kitchen: buildPublicKitchen({ servingWindow }) });
  api.fail('post', '/orders', {
    status: 422,
    code: 'outside_serving_hours',
    message: 'Invalid.',
    fieldErrors: { scheduledAt: 'Pick another time.' },
  });

  await pressButton('Order');

  await screen.findAllByText('Pick another time.');
  expect(screen.getByRole('button', { name: 'When' })).toBeExpanded();
});

test('shows the new total after a price change and keeps the input', async () => {
  const { api, dish, getOrderRequests } = await renderDish();
  await writeNote('Sin cebolla');
  dish.priceMxn = 90;
  const recover = api.fail('post', '/orders', {
    status: 409,
    code: 'total_changed',
    message: 'The total is now $90.',
  });

  await pressButton('Order');
  expect(await screen.findByText('The total is now $90.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total for pickup: $90')).toBeOnTheScreen();
  recover();
  await pressButton('Order');

  await screen.findByText('Order sent!');
  expect(getOrderRequests()[1].body).toMatchObject({
    expectedTotalMxn: 90,
    customerNote: 'Sin cebolla',
  });
});

test('shows the remaining portions and keeps the quantity', async () => {
  const { api, dish } = await renderDish();
  await pressButton('Increase Quantity');
  dish.portionsLeft = 1;
  api.fail('post', '/orders', { status: 409, code: 'not_enough_portions', message: 'Too few.' });

  await pressButton('Order');

  expect(await screen.findByText('Only 1 left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity: 2')).toBeOnTheScreen();
});

test('replaces Order when the dish sells out first', async () => {
  const { api, dish } = await renderDish();
  Object.assign(dish, { portionsLeft: 0, canOrder: false, unavailableReason: 'sold_out' });
  api.fail('post', '/orders', { status: 409, code: 'sold_out', message: 'Sold out.' });

  await pressButton('Order');

  expect(await screen.findByText('This dish has sold out for today.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order' })).not.toBeOnTheScreen();
});

test('retries a timed-out order with the same idempotency key', async () => {
  const { api, getOrderRequests } = await renderDish();
  const recover = api.fail('post', '/orders', 'timeout');
  await pressButton('Order');
  await screen.findByRole('alert');
  recover();

  await pressButton('Order');

  await screen.findByText('Order sent!');
  const [firstKey, secondKey] = getOrderRequests().map(({ headers }) => headers['Idempotency-Key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test('offers editing instead of ordering an own dish', async () => {
  await renderDish({
    kitchen: buildPublicKitchen({ isOwn: true }),
    canOrder: false,
    unavailableReason: 'own_kitchen',
  });

  expect(screen.getByRole('button', { name: 'Edit dish' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order' })).not.toBeOnTheScreen();
});

test('disables Order offline', async () => {
  const { setOnline } = await renderDish();

  await setOnline(false);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Order' })).toBeDisabled());
});

test('prefills a reorder and names the price change', async () => {
  const order = buildOrder({ quantity: 2, choices: [{ name: 'Sopa', option: 'Lentejas' }] });

  await renderDish(
    { priceMxn: 90, choiceGroups: [SOUP] },
    { reorderOrderId: order.id, orders: [order] },
  );

  expect(screen.getByText('The price went from $80 to $90.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lentejas' })).toBeSelected();
  expect(screen.getByLabelText('Total for pickup: $180')).toBeOnTheScreen();
});
