import { expect, test } from './support/fixtures.ts';

async function openCompletedOrder(page) {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Mole poblano/ }).click();
}

async function submitReview(page, comment) {
  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await page.getByRole('radio', { name: /^5 of 5/ }).click();
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill(comment);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Submit review' }).click();
  await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();
}

async function completeOrder(customer, cook) {
  const order = await customer.placeOrder(await cook.publishDish());
  await cook.advanceOrder(order, 'accepted', 'preparing', 'ready_for_pickup');
  await customer.advanceOrder(order, 'completed');
  return order;
}

test('each side reviews a completed order once, with a face and a photo', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const customer = await createCustomer();
  const order = await completeOrder(customer, cook);
  const customerPage = await openApp(customer);
  const cookPage = await openApp(cook, { role: 'cook' });

  await openCompletedOrder(customerPage);
  await submitReview(customerPage, 'Como el de mi abuela');
  await openCompletedOrder(cookPage);
  await submitReview(cookPage, 'Muy puntual');

  await expect(
    customerPage.getByRole('img', { name: 'Rated 5.0 out of 5, 1 review' }).first(),
  ).toBeVisible();
  await expect(customerPage.getByRole('button', { name: 'Review', exact: true })).toBeHidden();
  await expect(
    customer.request('POST', '/reviews', { orderId: order.id, emojiScore: 1 }),
  ).rejects.toThrow('already_reviewed');

  await customerPage.reload();
  await customerPage.getByRole('tab', { name: 'Profile' }).click();
  await customerPage.getByRole('button', { name: 'Reviews I received' }).click();
  await expect(customerPage.getByText('Muy puntual')).toBeVisible();
  await expect(
    customerPage.getByRole('button', { name: 'View the photo by Cocina de Lupita' }),
  ).toBeVisible();
  const { items } = await customer.request('GET', `/kitchens/${cook.kitchen.id}/reviews`);
  expect(items).toMatchObject([{ emojiScore: 5, photoUrl: expect.stringContaining('/media/') }]);
});

test('an edited review updates the kitchen rating', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const customer = await createCustomer();
  const order = await completeOrder(customer, cook);
  await customer.request('POST', '/reviews', { orderId: order.id, emojiScore: 5 });
  const page = await openApp(customer);

  await openCompletedOrder(page);
  await page.getByRole('button', { name: 'Edit review' }).click();
  await page.getByRole('radio', { name: /^3 of 5/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(
    page.getByRole('img', { name: 'Rated 3.0 out of 5, 1 review' }).first(),
  ).toBeVisible();
});
