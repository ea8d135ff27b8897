import { expect, test } from './support/fixtures.ts';

async function openDishMenu(page) {
  await page.getByRole('button', { name: /Mole poblano/ }).click();
  await page.getByRole('button', { name: 'Report or block' }).click();
}

async function confirmBlock(page, name) {
  await page.getByRole('button', { name: `Block ${name}` }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
}

test('a blocked kitchen leaves the map until the block is undone', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  await (await createCook()).publishDish();
  const page = await openApp(await createCustomer());

  await openDishMenu(page);
  await confirmBlock(page, 'Cocina de Lupita');
  await expect(page.getByText('Nothing cooking nearby today')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await page.getByRole('button', { name: 'Unblock Cocina de Lupita' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(page.getByRole('button', { name: /Mole poblano/ })).toBeVisible();
});

test("a block removes contact from the other side's open order", async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const customer = await createCustomer();
  await cook.advanceOrder(await customer.placeOrder(await cook.publishDish()), 'accepted');
  const pages = [await openApp(customer), await openApp(cook, { role: 'cook' })];
  for (const page of pages) {
    await page.getByRole('tab', { name: 'Orders' }).click();
    await page.getByRole('button', { name: /^Mole poblano/ }).click();
    await expect(page.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
  }
  const [customerPage, cookPage] = pages;

  await cookPage.getByRole('button', { name: 'Report or block' }).click();
  await confirmBlock(cookPage, 'Ana Torres');

  await expect(customerPage.getByRole('button', { name: 'WhatsApp' })).toBeHidden();
  await expect(cookPage.getByRole('button', { name: 'WhatsApp' })).toBeHidden();
});

test('a customer reports a dish', async ({ createCook, createCustomer, openApp }) => {
  await (await createCook()).publishDish();
  const page = await openApp(await createCustomer());

  await openDishMenu(page);
  await page.getByRole('button', { name: 'Report dish' }).click();
  await page.getByRole('radio', { name: 'Unsafe food' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
});
