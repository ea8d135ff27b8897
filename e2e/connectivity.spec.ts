import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';
import { getButton, getDishRow } from './support/locators';
import { API_URL } from './support/servers.ts';

const TIMEOUT_MESSAGE = 'This is taking too long. Try again.';
/** The app's request timeout is 10 s. */
const AFTER_REQUEST_TIMEOUT = { timeout: 30_000 };

async function waitUntilCached(page: Page, ...texts: string[]) {
  await page.waitForFunction(
    expectedTexts => expectedTexts.every(text => sessionStorage.queryCache?.includes(text)),
    texts,
  );
}

/** `setOffline` would also block the app's own files, which a phone has installed. */
async function restartOffline(page: Page) {
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

async function expectOfflineBanner(page: Page) {
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" }).last()).toBeVisible();
}

test('an offline cold start shows the cached Map and dish, without ordering', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const dish = await (await createCook()).publishDish();
  const page = await openApp(await createCustomer());
  await getDishRow(page).click();
  await waitUntilCached(page, '"pins"', dish.description);

  await restartOffline(page);

  await expectOfflineBanner(page);
  await expect(getButton(page, 'Cocina de Lupita, from $80')).toBeVisible();
  await expect(getButton(page, /^I'm craving/)).toBeDisabled();
  await getDishRow(page).click();
  await expect(page.getByText(dish.description)).toBeVisible();
  await expect(getButton(page, 'Order')).toBeDisabled();
});

test('an offline cold start shows the cached orders, without status changes', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const [cook, customer] = [await createCook(), await createCustomer()];
  const order = await customer.placeOrder(await cook.publishDish());
  await cook.advanceOrder(order, 'accepted', 'preparing', 'ready_for_pickup');
  const page = await openApp(customer);
  await waitUntilCached(page, order.id);

  await restartOffline(page);

  await page.getByRole('tab', { name: /^Orders/ }).click();
  await expectOfflineBanner(page);
  await getButton(page, /^Mole poblano, Cocina de Lupita/).click();
  await expect(getButton(page, 'Directions')).toBeInViewport();
  await expect(getButton(page, 'Confirm received')).toBeDisabled();
});

test('a read without a response times out, and Retry loads it', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  await (await createCook()).publishDish();
  const page = await openApp(await createCustomer());
  await page.route(`${API_URL}/dishes/*`, () => {});

  await getDishRow(page).click();
  await expect(page.getByText(TIMEOUT_MESSAGE)).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Order')).toBeEnabled();
});

test('retrying a timed-out order of the last portion opens that order', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  await (await createCook()).publishDish({ portionsLeft: 1 });
  const customer = await createCustomer();
  const page = await openApp(customer);
  await getDishRow(page).click();
  // The server commits the order, and its response never reaches the app.
  await page.route(`${API_URL}/orders`, route => route.fetch(), { times: 1 });

  await getButton(page, 'Order').click();
  await expect(page.getByText(TIMEOUT_MESSAGE)).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await getButton(page, 'Order').click();

  await expect(page.getByRole('heading', { name: 'Waiting for the kitchen' })).toBeVisible();
  expect((await customer.request('GET', '/orders')).items).toHaveLength(1);
});
