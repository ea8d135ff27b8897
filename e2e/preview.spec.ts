import { expect, test } from './support/fixtures.ts';
import { API_URL } from './support/servers.ts';

test('the framed preview signs in with a seeded test account', async ({ page }) => {
  // A shorter window scales the frame, and Playwright does not scale its click positions.
  await page.setViewportSize({ width: 1280, height: 960 });
  await page.goto(`/preview.html?apiUrl=${API_URL}`);
  const app = page.locator('iframe').contentFrame();

  await app.getByRole('button', { name: 'Continue with Google' }).click();
  await app.getByRole('button', { name: 'Lucía Hernández' }).click();

  await expect(app.getByText('Where are you?')).toBeVisible();
});

test('two previews hold two accounts', async ({ createCustomer, createCook, openApp }) => {
  const customerPage = await openApp(await createCustomer({ displayName: 'Ana Torres' }));
  const cookPage = await openApp(await createCook({ displayName: 'Lupita Vargas' }));

  await customerPage.getByRole('tab', { name: 'Profile' }).click();
  await cookPage.getByRole('tab', { name: 'Profile' }).click();

  await expect(customerPage.getByText('Ana Torres')).toBeVisible();
  await expect(cookPage.getByText('Lupita Vargas')).toBeVisible();
});
