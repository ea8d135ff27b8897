import { LONGEST_CONTENT, uploadPicture } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

// Moving a kitchen across the date line turns today's menu into the last menu.
const PAGO_PAGO = { lat: -14.2756, lng: -170.702 };
const KIRITIMATI = { lat: 1.8721, lng: -157.4278 };

test('menu', async ({ phone, runScene, createNeighbours, createCook }) => {
  const { cook } = await createNeighbours();

  await runScene('empty', async () => {
    await phone.openRoute(await createCook(), 'Dishes');
    await phone.capture('Dishes empty');
  });

  await runScene('dishes', async () => {
    await cook.request('POST', '/dishes', {
      title: 'Pozole rojo',
      priceMxn: 85,
      photoUrls: [await uploadPicture(cook, 'pozole-rojo')],
    });
    await captureQueryStates(phone, cook, 'Dishes');
    await phone.tap('menu:row.today');
    await phone.capture('Publish sheet');
    await phone.fill('menu:portions.label', '0');
    await phone.tap('menu:publish');
    await phone.capture('Publish sheet invalid');
    await phone.fill('menu:portions.label', '10');
    await captureSubmitStates(phone, 'Publish sheet', 'menu:publish');
    await phone.tap('common:actions.close', 'menu:delete.label');
    await phone.capture('Delete dish dialog');
  });

  await runScene('unconfirmed portions', async () => {
    await phone.openRoute(cook, 'Dishes');
    await phone.network.stubResponse('/dishes/*/portion-adjustments', { status: 503 });
    await phone.tap('common:stepper.decrease');
    await phone.revealText('menu:portions.unconfirmed');
    await phone.capture('Portion change unconfirmed');
    await phone.network.removeRoutes();
  });

  await runScene('closed', async () => {
    const closedCook = await createCook({ kitchen: { opensAt: '00:00', closesAt: '00:01' } });
    await closedCook.publishDish();
    await phone.openRoute(closedCook, 'Dishes');
    await phone.capture('Dishes after closing');
  });

  await runScene('repeat', async () => {
    const returningCook = await createCook({ kitchen: PAGO_PAGO });
    await returningCook.publishDish({
      photoUrls: [await uploadPicture(returningCook, 'mole-poblano')],
    });
    await returningCook.publishDish({ title: LONGEST_CONTENT.dish.title });
    await returningCook.createKitchen(KIRITIMATI);
    await phone.openRoute(returningCook, 'Dishes');
    await phone.capture('Dishes unpublished');
    await phone.tap('menu:repeat.action');
    await phone.capture('Repeat menu sheet');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    await longest.cook.request('PATCH', '/me/kitchen', { active: false });
    await phone.openRoute(longest.cook, 'Dishes');
    await phone.captureAllPages('Dishes longest, paused');
  });
});
