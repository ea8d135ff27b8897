import { expect, test } from './support/fixtures.ts';
import { getButton, getDishRow } from './support/locators';

const PAGE_SIZE = 100;
const EMPTY_MAP_TITLE = 'Nothing cooking nearby today';

async function expectOrderDetail(page) {
  await expect(page.getByRole('heading', { name: 'Waiting for the kitchen' })).toBeVisible();
}

async function fetchActiveOrders(customer) {
  return (await customer.request('GET', '/orders?role=customer&state=active')).items;
}

test('the total includes delivery, and pickup removes it', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  await (await createCook()).publishDish();
  const page = await openApp(await createCustomer());
  await getDishRow(page).click();
  await page.getByRole('button', { name: 'Increase Quantity' }).click();

  await page.getByRole('radio', { name: /^Delivery/ }).click();
  await page.getByRole('button', { name: 'Confirm address' }).click();
  await expect(page.getByLabel('Total with delivery: $185')).toBeVisible();

  await page.getByRole('radio', { name: /^Pickup/ }).click();
  await expect(page.getByLabel('Total for pickup: $160')).toBeVisible();
});

test('the last portion leaves the Map, and declining restores it', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  await cook.publishDish({ portionsLeft: 1 });
  const customer = await createCustomer();
  const page = await openApp(customer);
  await getDishRow(page).click();

  await getButton(page, 'Order').click();
  await expectOrderDetail(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(EMPTY_MAP_TITLE)).toBeVisible();

  const [order] = await fetchActiveOrders(customer);
  await cook.advanceOrder(order, 'declined');
  await expect(getDishRow(page)).toBeVisible();
});

test('a price change shows the new total before any portion is reserved', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const dish = await cook.publishDish();
  const customer = await createCustomer();
  const page = await openApp(customer);
  await getDishRow(page).click();
  await expect(page.getByLabel('Total for pickup: $80')).toBeVisible();
  await cook.request('PATCH', `/dishes/${dish.id}`, { priceMxn: 90 });

  await getButton(page, 'Order').click();
  await expect(page.getByLabel('Total for pickup: $90')).toBeVisible();
  expect(await fetchActiveOrders(customer)).toEqual([]);

  await getButton(page, 'Order').click();
  await expectOrderDetail(page);
  expect(await fetchActiveOrders(customer)).toMatchObject([{ totalMxn: 90 }]);
});

test('search ignores case and accents, and offers a craving without results', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  await cook.publishDish();
  await cook.publishDish({ title: 'Chicharrón en salsa' });
  const page = await openApp(await createCustomer());
  await expect(getDishRow(page)).toBeVisible();

  await page.getByRole('button', { name: 'Search dishes' }).click();
  const searchField = page.getByRole('textbox', { name: 'Search dishes' });
  await expect(searchField).toBeFocused();
  await searchField.fill(' CHICHARRON ');
  await expect(getDishRow(page)).toBeHidden();
  await expect(getDishRow(page, 'Chicharrón en salsa')).toBeVisible();

  await searchField.fill('pozole');
  await page.getByRole('button', { name: 'Post it as a craving' }).click();
  await expect(page.getByRole('textbox').first()).toHaveValue("I'm craving pozole");
});

test("a pin scrolls the sheet to its kitchen's dishes on a later page", async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const nearCook = await createCook({ distanceMeters: 100 });
  for (let index = 0; index < PAGE_SIZE + 5; index += 1) {
    await nearCook.request('POST', '/dishes', {
      title: `Guisado ${index}`,
      priceMxn: 60,
      portionsLeft: 5,
    });
  }
  await (await createCook({ kitchen: { name: 'Fonda Rosa' } })).publishDish();
  const page = await openApp(await createCustomer());
  await expect(getDishRow(page, 'Guisado \\d+').first()).toBeVisible();

  await page.getByRole('button', { name: 'Fonda Rosa, from $80' }).click();

  await expect(getDishRow(page)).toBeInViewport({ ratio: 1 });
});

test('the Map of a small phone shows the first dish above the tab bar', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const title = 'Mole poblano con pollo y arroz';
  await (await createCook()).publishDish({ title });
  const page = await openApp(await createCustomer());
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();
  await expect(getDishRow(page, title)).toBeVisible();

  await expect(async () => {
    const row = await getDishRow(page, title).boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();
    expect(row.y + row.height).toBeLessThan(tabBar.y);
  }).toPass({ timeout: 10_000 });
});

test('ordering the same dish again, to the saved address, takes 4 taps', async ({
  createCook,
  createCustomer,
  openApp,
  location,
}) => {
  const cook = await createCook();
  const dish = await cook.publishDish();
  const customer = await createCustomer();
  const address = { ...location, addressDetails: 'Uxmal 214' };
  await customer.request('POST', '/me/addresses', { label: 'Casa', ...address });
  const delivery = { quantity: 2, fulfilment: 'delivery', ...address };
  const order = await customer.placeOrder(dish, { ...delivery, expectedTotalMxn: 185 });
  await cook.advanceOrder(order, 'accepted', 'preparing', 'on_the_way');
  await customer.advanceOrder(order, 'completed');
  const page = await openApp(customer);

  const tapTargets = [
    page.getByRole('tab', { name: /^Orders/ }),
    page.getByRole('tab', { name: 'History' }),
    page.getByRole('button', { name: 'Order again' }),
    getButton(page, 'Order'),
  ];
  for (const target of tapTargets) {
    await target.click();
  }

  await expectOrderDetail(page);
  expect(await fetchActiveOrders(customer)).toMatchObject([{ ...delivery, totalMxn: 185 }]);
});
