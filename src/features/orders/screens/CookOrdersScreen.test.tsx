import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOwnKitchen } from '../../../../dev/api/builders/menu';
import {
  buildKitchenDaySummary,
  buildOrderWithHistory,
  buildTransitionedOrder,
} from '../../../../dev/api/builders/orders';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';

const BATCH_PATH = '/me/kitchen/order-updates';

function buildCookOrder(reference, statuses = [], overrides = {}) {
  return buildOrderWithHistory(statuses, { role: 'cook', reference, ...overrides });
}

function renderQueue(orders, options = {}) {
  return renderScreen('Orders', { role: 'cook', orders, ...options });
}

async function selectOrder(reference) {
  await userEvent.press(await screen.findByRole('checkbox', { name: `Select order ${reference}` }));
}

test('lists waiting orders first', async () => {
  await renderQueue([buildCookOrder('A1', ['accepted']), buildCookOrder('B2')]);

  const headers = await screen.findAllByText(/^(Waiting|Accepted) · 1$/);

  expect(headers.map(header => header.props.children)).toEqual(['Waiting · 1', 'Accepted · 1']);
});

test('shows the deadline, choices, note and change on the card', async () => {
  await renderQueue([
    buildCookOrder('A1', [], {
      deadlineAt: new Date(Date.now() + 19.9 * 60_000).toISOString(),
      choices: [{ name: 'Sopa', option: 'Fideo' }],
      customerNote: 'Sin cebolla',
      paymentMethod: 'cash',
      cashAmountMxn: 200,
      totalMxn: 69.7,
    }),
  ]);

  expect(await screen.findByText('20 min to answer')).toBeOnTheScreen();
  expect(screen.getByText('Fideo')).toBeOnTheScreen();
  expect(screen.getByText('Sin cebolla')).toBeOnTheScreen();
  expect(screen.getByText('Pays with $200 · Change: $130.30')).toBeOnTheScreen();
});

test('lists accepted orders by due time', async () => {
  const addHoursToNow = hourCount => new Date(Date.now() + hourCount * 3_600_000).toISOString();
  await renderQueue([
    buildCookOrder('A1', ['accepted'], { scheduledAt: addHoursToNow(3) }),
    buildCookOrder('B2', ['accepted'], { scheduledAt: addHoursToNow(1) }),
    buildCookOrder('C3', ['accepted'], { createdAt: addHoursToNow(0) }),
  ]);

  const references = await screen.findAllByText(/^[A-C]\d$/);

  expect(references.map(reference => reference.props.children)).toEqual(['C3', 'B2', 'A1']);
});

test('shows the delivery address on the card', async () => {
  await renderQueue([
    buildCookOrder('A1', ['accepted'], { fulfilment: 'delivery', addressDetails: 'Uxmal 214' }),
  ]);

  expect(await screen.findByText('Uxmal 214')).toBeOnTheScreen();
});

test('counts waiting orders on the tab', async () => {
  await renderQueue([
    buildCookOrder('A1'),
    buildCookOrder('B2'),
    buildCookOrder('C3', ['accepted']),
  ]);

  expect(await screen.findByRole('tab', { name: 'Orders, 2' })).toBeOnTheScreen();
});

test('shows the accepted order even if the refetch fails', async () => {
  const { api } = await renderQueue([buildCookOrder('A1')]);
  await screen.findByText('Waiting · 1');
  api.fail('get', '/orders', 'network');

  await pressButton('Accept');

  expect(await screen.findByRole('button', { name: 'Start preparing' })).toBeOnTheScreen();
});

test('declines without a reason', async () => {
  const { database } = await renderQueue([buildCookOrder('A1')]);

  await pressButton('Decline');
  await pressButton('Decline order');

  expect(await screen.findByText('No orders right now')).toBeOnTheScreen();
  expect(database.orders[0]).toMatchObject({ status: 'declined', cancelReason: null });
});

test('advances each selected order to its own next status', async () => {
  const { database } = await renderQueue([
    buildCookOrder('A1'),
    buildCookOrder('B2'),
    buildCookOrder('C3', ['accepted']),
  ]);

  await selectOrder('A1');
  await selectOrder('C3');
  await pressButton('Advance 2 orders');

  expect(await screen.findByText('2 orders updated')).toBeOnTheScreen();
  expect(database.orders.map(order => order.status)).toEqual([
    'accepted',
    'requested',
    'preparing',
  ]);
});

test('names the orders that a batch could not update', async () => {
  const orders = [buildCookOrder('A1'), buildCookOrder('B2')];
  const { database } = await renderQueue(orders);
  await pressButton('Select all');
  database.orders = [orders[0], buildTransitionedOrder(orders[1], 'cancelled')];

  await pressButton('Accept 2 orders');

  expect(await screen.findByText('1 order was not updated')).toBeOnTheScreen();
  expect(screen.getByText('B2 · Mole poblano')).toBeOnTheScreen();
  expect(screen.getByText('This order has already changed.')).toBeOnTheScreen();
});

test('keeps the selection when the batch request fails', async () => {
  const { api } = await renderQueue([buildCookOrder('A1'), buildCookOrder('B2')]);
  api.fail('post', BATCH_PATH, { status: 503, code: 'unavailable', message: 'Try again soon.' });

  await pressButton('Select all');
  await pressButton('Accept 2 orders');

  expect(await screen.findByText('Try again soon.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept 2 orders' })).toBeEnabled();
});

test('deselects an order that advances on another device', async () => {
  const orders = [buildCookOrder('A1'), buildCookOrder('B2')];
  const { database, emitSocketEvent } = await renderQueue(orders);
  await pressButton('Select all');
  database.orders = [orders[0], buildTransitionedOrder(orders[1], 'accepted')];

  await emitSocketEvent('resource:changed', { resource: 'orders', id: orders[1].id });

  expect(await screen.findByRole('button', { name: 'Accept 1 order' })).toBeOnTheScreen();
});

test('summarises sales and what to prepare by choice', async () => {
  const summary = buildKitchenDaySummary({
    salesTodayMxn: 960,
    salesLastSevenDaysMxn: 4200,
    preparationItems: [
      { title: 'Mole', quantity: 12, choices: [{ name: 'Sopa', option: 'Fideo', quantity: 8 }] },
    ],
  });
  await renderQueue([], {
    prepare: ({ api }) => api.override('get', '/me/kitchen/summary', () => summary),
  });
  expect(await screen.findByText('$960')).toBeOnTheScreen();
  expect(screen.getByText('$4,200 in 7 days')).toBeOnTheScreen();

  await pressButton('To prepare: 12 Mole');

  expect(await screen.findByText('Sopa: Fideo')).toBeOnTheScreen();
});

test('adds up the choices of all dishes on the summary card', async () => {
  const rice = { name: 'Guarnición', option: 'Arroz', quantity: 8 };
  const beans = { name: 'Guarnición', option: 'Frijoles', quantity: 4 };
  const summary = buildKitchenDaySummary({
    preparationItems: [
      { title: 'Mole', quantity: 12, choices: [rice, beans] },
      { title: 'Milanesa', quantity: 8, choices: [rice] },
    ],
  });

  await renderQueue([], {
    prepare: ({ api }) => api.override('get', '/me/kitchen/summary', () => summary),
  });

  expect(await screen.findByText('16 Arroz, 4 Frijoles')).toBeOnTheScreen();
});

test('resumes a paused kitchen', async () => {
  const { database } = await renderQueue([], { ownKitchen: buildOwnKitchen({ active: false }) });

  await pressButton('Resume');

  await waitFor(() => expect(screen.queryByText(/Your kitchen is paused/)).not.toBeOnTheScreen());
  expect(database.ownKitchen.active).toBe(true);
});

test('disables the status actions offline', async () => {
  const { setOnline } = await renderQueue([buildCookOrder('A1')]);
  await selectOrder('A1');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Accept 1 order' })).toBeDisabled();
});

test('lists finished orders in History', async () => {
  await renderQueue([buildCookOrder('A1', ['declined'])]);

  await userEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(await screen.findByRole('button', { name: /^Mole poblano.*Declined/ })).toBeOnTheScreen();
});

test('titles the craving order of a deleted customer and hides the rating', async () => {
  const order = buildCookOrder('A1', ['accepted', 'preparing'], { source: 'craving', title: '' });

  await renderQueue([{ ...order, counterpart: { ...order.counterpart, name: null } }]);

  expect(
    await screen.findByRole('button', { name: /craving.*, Deleted account/i }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('New')).not.toBeOnTheScreen();
});
