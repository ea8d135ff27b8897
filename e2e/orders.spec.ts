import { expect, test } from './support/fixtures.ts';
import { getButton, getHeading } from './support/locators';

test('a delivery order runs from the map to completed', async ({
  createCustomer,
  createCook,
  openApp,
}) => {
  const cook = await createCook();
  await cook.publishDish();
  const customer = await createCustomer();
  const cookPage = await openApp(cook, { role: 'cook' });
  const customerPage = await openApp(customer);

  await getButton(customerPage, /^Mole poblano/).click();
  await customerPage.getByRole('radio', { name: /^Delivery/ }).click();
  await customerPage
    .getByRole('textbox', { name: /^Address details/ })
    .fill('Uxmal 312, portón verde');
  await getButton(customerPage, 'Confirm address').click();
  await getButton(customerPage, 'Order').click();
  await expect(getHeading(customerPage, 'Waiting for the kitchen')).toBeVisible();

  await getButton(cookPage, 'Accept').click();
  await expect(getHeading(customerPage, 'Order accepted!')).toBeVisible();

  await getButton(cookPage, /^Mole poblano/).click();
  await expect(cookPage.getByText('Uxmal 312, portón verde').last()).toBeVisible();
  await getButton(cookPage, 'Start preparing').click();
  await expect(getHeading(customerPage, "It's on the stove")).toBeVisible();

  await getButton(cookPage, 'Mark on the way').click();
  await getButton(customerPage, 'Confirm received').click();
  await expect(getHeading(customerPage, 'Order received')).toBeVisible();
  await expect(getHeading(cookPage, 'Order completed')).toBeVisible();

  const history = await customer.request('GET', '/orders?state=history');
  expect(history.items).toMatchObject([
    { status: 'completed', fulfilment: 'delivery', totalMxn: 105 },
  ]);
});

test('accepting ten waiting orders takes 2 taps', async ({
  createCustomer,
  createCook,
  openApp,
}) => {
  const cook = await createCook();
  const dish = await cook.publishDish({ portionsLeft: 10 });
  await Promise.all(
    Array.from({ length: 10 }, async () => (await createCustomer()).placeOrder(dish)),
  );
  const page = await openApp(cook, { role: 'cook' });
  const tapTargets = [getButton(page, 'Select all'), getButton(page, 'Accept 10 orders')];

  for (const target of tapTargets) {
    await expect(target).toBeInViewport();
    await target.click();
  }

  await expect(getButton(page, 'To prepare: 10 Mole poblano')).toBeVisible();
  const queue = await cook.request('GET', '/orders?role=cook');
  expect(queue.items.map(order => order.status)).toEqual(Array(10).fill('accepted'));
});

test('the customer sees why the cook declined', async ({ createCustomer, createCook, openApp }) => {
  const cook = await createCook();
  const customer = await createCustomer();
  await customer.placeOrder(await cook.publishDish());
  const cookPage = await openApp(cook, { role: 'cook' });
  const customerPage = await openApp(customer);
  await customerPage.getByRole('tab', { name: 'Orders' }).click();
  await getButton(customerPage, /^Mole poblano, Cocina de Lupita, Waiting/).click();

  await getButton(cookPage, 'Decline').click();
  await getButton(cookPage, 'I ran out').click();
  await getButton(cookPage, 'Decline order').click();

  await expect(getHeading(customerPage, 'Order declined')).toBeVisible();
  await expect(customerPage.getByText('“I ran out”')).toBeVisible();
});
