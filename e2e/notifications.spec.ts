import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

const HANDSHAKE_PACKET_PREFIX = '40';

async function reloadUntilConnected(page: Page) {
  const handshake = new Promise<void>(resolve => {
    page.on('websocket', socket => {
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(HANDSHAKE_PACKET_PREFIX)) resolve();
      });
    });
  });
  await page.reload();
  await handshake;
}

test("a new order's banner opens it in the cook view", async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const [cook, customer] = [await createCook(), await createCustomer()];
  const dish = await cook.publishDish();
  const page = await openApp(cook, { role: 'customer' });
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await reloadUntilConnected(page);

  await customer.placeOrder(dish);
  await page.getByRole('button', { name: /^New order!/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Dishes' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept', exact: true })).toBeVisible();
});

test('leaving the list clears the unread badge', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const [cook, customer] = [await createCook(), await createCustomer()];
  await cook.advanceOrder(await customer.placeOrder(await cook.publishDish()), 'accepted');
  const page = await openApp(customer);

  await page.getByRole('button', { name: /^Notifications.*1/ }).click();
  await expect(page.getByRole('button', { name: /^Unread, Order accepted!/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
