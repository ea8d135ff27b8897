import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMenuDish } from '../../../../dev/api/builders/menu';
import { FakeHttpError } from '../../../../dev/api/routes';
import { renderScreen } from '../../../../dev/testing/renderScreen';

const ADJUSTMENTS_PATH = '/dishes/{dish_id}/portion-adjustments';

async function renderDish(overrides = {}) {
  const dish = buildMenuDish({ title: 'Mole', portionsLeft: 5, ...overrides });
  const environment = await renderScreen('Dishes', { role: 'cook', menuDishes: [dish] });
  await findCount(dish.portionsLeft);
  return { ...environment, dish };
}

function findCount(count) {
  return screen.findByLabelText(`portions of Mole: ${count}`);
}

async function pressButtons(...names) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name: new RegExp(`^${name}`) }));
  }
}

function getSentDeltas(api) {
  return api.getRequests('post', ADJUSTMENTS_PATH).map(({ body }) => body.portionDelta);
}

test('shows rapid taps at once and sends each exactly once', async () => {
  const { api, dish } = await renderDish();
  const release = api.delay('post', ADJUSTMENTS_PATH);

  await pressButtons('Decrease', 'Decrease', 'Decrease', 'Increase', 'Decrease');
  expect(await findCount(2)).toBeOnTheScreen();
  await act(release);

  expect(await screen.findByText('2 portions left')).toBeOnTheScreen();
  expect(getSentDeltas(api)).toEqual([-1, -2]);
  expect(dish.portionsLeft).toBe(2);
});

test('keeps an order that the screen has not seen', async () => {
  const { dish } = await renderDish();
  dish.portionsLeft = 3;

  await pressButtons('Decrease');

  expect(await findCount(2)).toBeOnTheScreen();
});

test('does not count a change twice when a refetch already includes it', async () => {
  const { api, dish, emitSocketEvent } = await renderDish();
  api.delay('post', ADJUSTMENTS_PATH);
  await pressButtons('Decrease');

  dish.portionsLeft = 4;
  await emitSocketEvent('resource:changed', { resource: 'dishes', id: dish.id });

  await screen.findByText('4 portions left');
  expect(screen.getByLabelText('portions of Mole: 4')).toBeOnTheScreen();
});

test('retries a timed-out change with the same key, then sends the taps behind it', async () => {
  const { api } = await renderDish();
  const release = api.delay('post', ADJUSTMENTS_PATH);
  const recover = api.fail('post', ADJUSTMENTS_PATH, 'timeout');
  await pressButtons('Decrease', 'Decrease', 'Decrease');
  await act(release);
  await screen.findByText("We couldn't confirm your change of portions (-3).");
  expect(await findCount(5)).toBeOnTheScreen();

  recover();
  await pressButtons('Retry');

  expect(await screen.findByText('2 portions left')).toBeOnTheScreen();
  const [firstKey, retryKey, nextKey] = api
    .getRequests('post', ADJUSTMENTS_PATH)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(retryKey).toBe(firstKey);
  expect(nextKey).not.toBe(firstKey);
});

test('discards an unconfirmed change', async () => {
  const { api } = await renderDish();
  api.fail('post', ADJUSTMENTS_PATH, 'network');
  await pressButtons('Increase');

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(screen.getByRole('button', { name: /^Increase/ })).toBeEnabled());
  expect(await findCount(5)).toBeOnTheScreen();
});

test('warns when an order took the portion that was sold at the door', async () => {
  const { api, dish } = await renderDish({ portionsLeft: 1 });
  api.override('post', ADJUSTMENTS_PATH, () => {
    Object.assign(dish, { portionsLeft: 0, status: 'sold_out', isAvailable: false });
    throw new FakeHttpError(409, { code: 'portions_changed', message: 'No.', portionsLeft: 0 });
  });

  await pressButtons('Decrease');

  expect(await screen.findByText(/An order for Mole came in/)).toBeOnTheScreen();
  expect(await screen.findByText('Everything is sold out')).toBeOnTheScreen();
});

test('marks a dish sold out only after a pending increase, which would reopen it', async () => {
  const { api, dish } = await renderDish();
  const release = api.delay('post', ADJUSTMENTS_PATH);

  await pressButtons('Increase', 'Sold out');
  await act(release);

  expect(await screen.findByText('Everything is sold out')).toBeOnTheScreen();
  expect(dish.portionsLeft).toBe(0);
});

test('puts a sold-out dish back on sale with plus', async () => {
  await renderDish({ status: 'sold_out', portionsLeft: 0 });

  await pressButtons('Increase');

  expect(await screen.findByText('1 portion left')).toBeOnTheScreen();
});
