import { expect, test } from './support/fixtures.ts';

// The second zone is 25 hours ahead of the first, so its date is always later.
const PAGO_PAGO = { lat: -14.2756, lng: -170.702 };
const KIRITIMATI = { lat: 1.8721, lng: -157.4278 };

function getSharedMessages(page) {
  return page.evaluate(() => window.itacate.links.sharedMessages);
}

test('a new cook publishes a dish with a photo, and a neighbour sees it on the map', async ({
  createCustomer,
  openApp,
}) => {
  const cook = await createCustomer({ displayName: 'Lupita Vargas', distanceMeters: 800 });
  const page = await openApp(cook);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Open (my|your) kitchen/ }).click();
  await page.getByRole('textbox', { name: 'Kitchen name' }).fill('Fonda Lupita');
  await page.getByRole('button', { name: 'My kitchen is here' }).click();
  await page.getByRole('switch', { name: 'I deliver' }).click();
  await page.getByRole('textbox', { name: 'Delivery cost' }).fill('25');
  await page.getByRole('button', { name: 'Open my kitchen' }).click();

  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: /Choose from library/ }).click();
  await page.getByRole('textbox', { name: 'Dish name' }).fill('Tinga de pollo');
  await page.getByRole('textbox', { name: 'Price' }).fill('80');
  await page.getByRole('textbox', { name: 'Portions' }).fill('5');
  await page.getByRole('button', { name: 'Publish for today' }).click();
  await expect(page.getByText('5 portions left')).toBeVisible();

  const customerPage = await openApp(await createCustomer());
  const dishRow = customerPage.getByRole('button', { name: /^Tinga de pollo/ });
  await expect(dishRow).toContainText('Fonda Lupita');
  await expect(dishRow).toContainText('800 m');
  await expect(dishRow.locator('img')).toHaveJSProperty('naturalWidth', 480);
});

test('repeating a menu of three dishes and sharing it takes at most 4 taps', async ({
  createCook,
  openApp,
}) => {
  const cook = await createCook({ kitchen: PAGO_PAGO });
  await cook.publishDish({ title: 'Mole', portionsLeft: 12 });
  await cook.publishDish({ title: 'Milanesa', portionsLeft: 9 });
  await cook.publishDish({ title: 'Tinga', portionsLeft: 6 });
  // Moving the kitchen across the date line turns today's menu into the last menu.
  await cook.createKitchen(KIRITIMATI);
  const page = await openApp(cook);
  await expect(page.getByRole('tab', { name: /^Orders/, selected: true })).toBeVisible();

  const tapTargets = [
    page.getByRole('tab', { name: 'Dishes' }),
    page.getByRole('button', { name: 'Repeat the last menu' }),
    page.getByRole('button', { name: 'Publish 3 dishes' }),
    page.getByRole('button', { name: "Share today's menu" }),
  ];
  for (const target of tapTargets) await target.click();

  expect(await getSharedMessages(page)).toEqual([
    expect.stringContaining('• Mole — $80\n• Milanesa — $80\n• Tinga — $80'),
  ]);
  const { dishes } = await cook.request('GET', '/me/menu');
  expect(dishes.map(dish => dish.portionsLeft)).toEqual([12, 9, 6]);
});

test('markup and URL characters in a title stay text in the message and on the page', async ({
  createCook,
  openApp,
}) => {
  const title = '*Mole* <img src=x> _&amp;_ "a" https://mole.example/?b=%20#c';
  const cook = await createCook();
  await cook.publishDish({ title });
  const page = await openApp(cook);

  await page.getByRole('tab', { name: 'Dishes' }).click();
  await page.getByRole('button', { name: "Share today's menu" }).click();

  const [message] = await getSharedMessages(page);
  expect(message.replaceAll('\u200B', '')).toContain(`• ${title} — $80`);
  expect(message).not.toContain('*Mole*');
  expect(message.match(/https?:\/\/\S+/g)).toEqual([cook.kitchen.menuUrl]);

  await page.goto(cook.kitchen.menuUrl);
  await expect(page.getByText(title, { exact: true })).toBeVisible();
  await expect(page.locator('img[src="x"], a[href*="mole.example"]')).toHaveCount(0);
});

test('door sales, an order and a lost response each change the portions once', async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook();
  const dish = await cook.publishDish({ portionsLeft: 20 });
  const customer = await createCustomer();
  const page = await openApp(cook);
  await page.getByRole('tab', { name: 'Dishes' }).click();
  const minusButton = page.getByRole('button', { name: /^Decrease/ });

  await Promise.all([minusButton.click({ clickCount: 5 }), customer.placeOrder(dish)]);
  await expect(page.getByText('14 portions left')).toBeVisible();

  await page.route(
    '**/portion-adjustments',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await minusButton.click();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(minusButton).toBeEnabled();
  await customer.placeOrder(dish, { quantity: 2 });

  await expect(page.getByLabel('portions of Mole poblano: 11')).toBeVisible();
});
