import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { getTranslation } from './support/labels.ts';
import { captureQueryStates } from './support/states.ts';

const SEED_CENTER = { lat: 19.3953, lng: -99.155 };

test('map', async ({ phone, runScene, createNeighbours, createCustomer }) => {
  const visitor = await createCustomer();
  visitor.location = SEED_CENTER;

  await runScene('seeded neighbourhood', async () => {
    await captureQueryStates(phone, visitor, 'Map', undefined, { maxPageCount: 1 });
    await phone.tap('map:sheet.expand');
    await phone.capture('Map list expanded');
    await phone.tap('map:filters.vegetarian');
    await phone.capture('Map filtered');
    await phone.tap('map:search.label');
    await phone.fill('map:search.label', 'sushi');
    // `revealText` would scroll the whole screen, because the sheet extends below it.
    await phone.findControl(getTranslation(phone.language, 'map:noResults.action')).waitFor();
    await phone.capture('Map no results');
  });

  await runScene('empty', async () => {
    await phone.openRoute(await createCustomer(), 'Map');
    await phone.capture('Map empty');
    await phone.configureService('location', { result: { status: 'denied' } });
    await phone.tap('map:locate');
    await phone.capture('Map permission refused');
  });

  await runScene('empty with an order', async () => {
    const { cook, customer, dish, placeOrder } = await createNeighbours();
    await placeOrder('accepted');
    await cook.request('PUT', `/dishes/${dish.id}/availability`, { portionsLeft: 0 });
    await phone.openRoute(customer, 'Map');
    await phone.capture('Map empty, active order');
  });

  await runScene('longest', async () => {
    const { cook, customer, placeOrder } = await createNeighbours(LONGEST_CONTENT);
    await cook.publishDish({ title: 'Sopa de fideo' });
    await placeOrder('accepted');
    await phone.openRoute(customer, 'Map');
    await phone.capture('Map longest, active order');
    await phone.tap('map:sheet.expand');
    await phone.capture('Map longest, missing photo');
  });
});
