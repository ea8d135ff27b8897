import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

async function createAccount(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana García');
  await page.getByRole('textbox', { name: 'WhatsApp number' }).fill('55 1234 5678');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

async function requestLocation(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Where are you?' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}

test('a new user lands on an empty map with the craving button', async ({ openApp }) => {
  const page = await openApp();

  await createAccount(page);
  await requestLocation(page);

  await expect(page.getByText('Nothing cooking nearby today')).toBeVisible();
  await expect(page.getByRole('button', { name: /craving/i })).toBeEnabled();
});

test('postal code 37000 opens the map in León', async ({ openApp }) => {
  const page = await openApp(null, { parameters: { location: 'denied' } });
  await createAccount(page);
  await requestLocation(page);
  const dishesRequest = page.waitForRequest(/\/dishes\?/);

  await page.getByRole('textbox', { name: 'Postal code' }).fill('37000');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();

  const { searchParams } = new URL((await dishesRequest).url());
  expect(Number(searchParams.get('lat'))).toBeCloseTo(21.12, 1);
  expect(Number(searchParams.get('lng'))).toBeCloseTo(-101.68, 1);
  await expect(page.getByRole('button', { name: /León/ })).toBeVisible();
});
