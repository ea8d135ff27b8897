import { expect, test } from './support/fixtures.ts';

const MEXICO_CITY = { timezoneId: 'America/Mexico_City', location: { lat: 19.2, lng: -99.1 } };
const MADRID = { timezoneId: 'Europe/Madrid', location: { lat: 40.4168, lng: -3.7038 } };

function getLocalHour(timeZone: string) {
  return Number(new Date().toLocaleString('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }));
}

// The test orders for 10:05 PM, which must still be in the future in the kitchen's time zone.
test.use(getLocalHour(MEXICO_CITY.timezoneId) < 21 ? MEXICO_CITY : MADRID);

test("a follower orders from the menu alert, and the cook's queue shows every preference", async ({
  createCook,
  createCustomer,
  openApp,
}) => {
  const cook = await createCook({ kitchen: { opensAt: '22:00', closesAt: '23:00' } });
  const customer = await createCustomer();
  await customer.request('PUT', `/kitchens/${cook.kitchen.id}/follow`);
  await cook.publishDish({
    title: 'Comida corrida',
    choiceGroups: [{ name: 'Guisado', options: ['Mole', 'Milanesa'], defaultOption: 'Mole' }],
  });
  const page = await openApp(customer);
  const getButton = name => page.getByRole('button', { name });

  await getButton(/^Notifications/).click();
  await getButton(/Today's menu is up/).click();
  await getButton(/^Comida corrida/).click();
  await page.getByText('Milanesa', { exact: true }).click();
  await getButton(/^When/).click();
  await getButton(/^Or pick a time/).click();
  await getButton('Next minute').click();
  await getButton('Done').click();
  await getButton(/^How I'll pay/).click();
  await page.getByText('Cash', { exact: true }).click();
  await page.getByText('$200', { exact: true }).click();
  await getButton(/^Order$/).click();
  await expect(page.getByRole('heading', { name: 'Waiting for the kitchen' })).toBeVisible();

  const cookPage = await openApp(cook);
  const card = cookPage.getByRole('button', { name: /^Comida corrida/ });
  await expect(card).toContainText('Guisado: Milanesa');
  await expect(card).toContainText(/Today, 10:05\sPM/);
  await expect(card).toContainText('Pays with $200 · Change: $120');
  await cookPage.getByRole('button', { name: 'Accept', exact: true }).click();
  await expect(cookPage.getByRole('button', { name: /^To prepare/ })).toContainText('1 Milanesa');
});
