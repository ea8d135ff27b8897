import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

const CRAVING_TEXT = 'Unas enchiladas verdes para la cena';
const SHORT_LIFETIME_MS = 3000;
const CLOCK_ERROR_MS = 5 * 60 * 60 * 1000;

async function openTab(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name }).click();
}

function getCravingCard(page: Page) {
  return page.getByRole('button', { name: new RegExp(`^${CRAVING_TEXT}`) });
}

test('a craving with a photo reaches the kitchen at 0.9 km and not the one at 1.2 km', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const nearCook = await createCook({ distanceMeters: 900 });
  const farCook = await createCook({ distanceMeters: 1200 });
  const nearCookPage = await openApp(nearCook);
  await openTab(nearCookPage, 'Cravings');
  await expect(nearCookPage.getByText('No cravings nearby yet')).toBeVisible();
  const page = await openApp(await createCustomer());

  await page.getByRole('button', { name: "I'm craving…" }).click();
  await page.getByRole('textbox', { name: 'What are you craving?' }).fill(CRAVING_TEXT);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: /Choose from library/ }).click();
  await page.getByRole('button', { name: 'Check the location' }).click();
  await expect(page.getByText('1 kitchen within 1 km will see it')).toBeInViewport();
  await page.getByRole('button', { name: 'Post craving' }).click();

  await expect(nearCookPage.getByText('New craving nearby')).toBeVisible();
  await expect(getCravingCard(nearCookPage).locator('img')).toHaveAttribute('src', /\/media\//);
  await expect(getCravingCard(page)).toContainText('Waiting for proposals');
  const farCookPage = await openApp(farCook);
  await openTab(farCookPage, 'Cravings');
  await expect(farCookPage.getByText('No cravings nearby yet')).toBeVisible();
  expect((await farCook.request('GET', '/notifications')).items).toEqual([]);
});

test('the exact pin and Directions appear only after applying', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook({ distanceMeters: 870 });
  const customer = await createCustomer();
  const { lat, lng } = await customer.postCraving({ budgetMxn: 150 });
  const page = await openApp(cook);
  const directionsButton = page.getByRole('button', { name: 'Directions' });
  await openTab(page, 'Cravings');
  await expect(getCravingCard(page)).toContainText('About 900 m away');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('textbox', { name: 'Your price' })).toHaveValue('125');
  await expect(directionsButton).toBeHidden();

  await page.getByRole('button', { name: 'Offer at their budget' }).click();
  await directionsButton.click();

  await expect(page.getByRole('img', { name: 'Exact location' }).last()).toBeVisible();
  expect(await page.evaluate(() => window.itacate.links.openedUrls)).toEqual([
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  ]);
});

test('accepting one of two proposals creates the order and rejects the other', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const chosenCook = await createCook();
  const otherCook = await createCook({ kitchen: { name: 'Cocina de Rosa' } });
  const customer = await createCustomer();
  const craving = await customer.postCraving();
  await otherCook.sendProposal(craving, { priceMxn: 150 });
  const otherCookPage = await openApp(otherCook);
  await openTab(otherCookPage, 'Cravings');
  await getCravingCard(otherCookPage).click();
  await expect(otherCookPage.getByRole('button', { name: 'Directions' })).toBeVisible();
  const page = await openApp(customer);
  await openTab(page, /^Orders/);
  await getCravingCard(page).click();
  await expect(page.getByRole('heading', { name: '1 proposal' })).toBeVisible();
  await chosenCook.sendProposal(craving, { priceMxn: 120.5, deliveryMxn: 20 });

  await page.getByRole('button', { name: 'Accept the proposal from Cocina de Lupita' }).click();
  await page.getByRole('button', { name: 'Accept for $140.50' }).click();

  await expect(page.getByRole('heading', { name: 'Order accepted!' })).toBeVisible();
  await expect(otherCookPage.getByText('They chose another kitchen')).toBeVisible();
  await expect(otherCookPage.getByRole('button', { name: 'Directions' })).toBeHidden();
  const { status, proposals, orderId } = await customer.request('GET', `/cravings/${craving.id}`);
  expect(status).toBe('matched');
  expect(proposals.map(proposal => proposal.status)).toEqual(['rejected', 'accepted']);
  expect(await customer.request('GET', `/orders/${orderId}`)).toMatchObject({
    status: 'accepted',
    totalMxn: 140.5,
  });
});

test('a craving past wantedBy is expired in History and refuses proposals', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const customer = await createCustomer();
  const wantedBy = new Date(Date.now() + SHORT_LIFETIME_MS).toISOString();
  const craving = await customer.postCraving({ wantedBy });
  const page = await openApp(customer);
  await expect
    .poll(async () => (await customer.request('GET', `/cravings/${craving.id}`)).status)
    .toBe('expired');

  await openTab(page, /^Orders/);
  await openTab(page, 'History');

  await expect(getCravingCard(page)).toContainText('Expired');
  await expect(cook.sendProposal(craving)).rejects.toThrow(/409.*craving_closed/);
});

test('a cook whose clock is 5 h ahead sees the craving and can apply', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const customer = await createCustomer();
  const craving = await customer.postCraving({ budgetMxn: 150 });
  const page = await openApp(cook);
  await page.clock.setSystemTime(Date.now() + CLOCK_ERROR_MS);
  await page.reload();
  await openTab(page, 'Cravings');
  await page.getByRole('button', { name: 'Apply' }).click();

  await page.getByRole('button', { name: 'Offer at their budget' }).click();

  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  const { proposals } = await customer.request('GET', `/cravings/${craving.id}`);
  expect(proposals).toMatchObject([{ isLate: false }]);
});
