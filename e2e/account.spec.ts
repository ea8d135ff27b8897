import { expect, test } from './support/fixtures.ts';

test('deleting an account lists and cancels its order, and revokes its session', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const customer = await createCustomer();
  const order = await customer.placeOrder(await cook.publishDish());
  const page = await openApp(customer);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Cancels', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(customer.request('GET', '/me')).rejects.toThrow('401');
  expect(await cook.request('GET', `/orders/${order.id}`)).toMatchObject({
    status: 'cancelled',
    counterpart: { name: null },
  });
});

test('a session that is revoked elsewhere returns the open app to sign-in', async ({
  createCustomer,
  openApp,
}) => {
  const customer = await createCustomer();
  const page = await openApp(customer);
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();

  await customer.request('POST', '/auth/sign-out');

  await expect(page.getByText('Your session ended.')).toBeVisible();
});

test('an uploaded avatar is saved and shown on Profile', async ({ createCustomer, openApp }) => {
  const customer = await createCustomer();
  const page = await openApp(customer);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Your changes were saved')).toBeVisible();
  const { avatarThumbnailUrl } = await customer.request('GET', '/me');
  await expect(page.locator(`img[src$="${avatarThumbnailUrl}"]`)).toBeVisible();
});
