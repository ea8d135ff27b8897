import { LONGEST_CONTENT, uploadPicture } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates } from './support/states.ts';

test('dishes', async ({ phone, runScene, createNeighbours }) => {
  const { cook, customer, dish, reviewOrder } = await createNeighbours();
  const previousOrder = await reviewOrder();
  const params = { dishId: dish.id };

  await runScene('states', async () => {
    await captureQueryStates(phone, customer, 'DishDetail', params);
  });

  await runScene('ordering', async () => {
    await phone.openRoute(customer, 'DishDetail', params);
    await phone.tap('dishes:fulfilment.delivery');
    await phone.captureAllPages('Destination sheet');
    await phone.tap(
      'dishes:destination.confirm',
      'dishes:note.title',
      'dishes:payment.title',
      'dishes:payment.cash',
    );
    await phone.capture('DishDetail payment');
    await phone.tap('dishes:schedule.title');
    await phone.capture('DishDetail schedule');
    await captureSubmitStates(phone, 'DishDetail', 'dishes:order');
    await phone.tap('dishes:order');
    await phone.revealText('dishes:success.title');
    await phone.gallery.addScreenshot(phone.page, 'Order sent');
  });

  await runScene('reorder', async () => {
    await cook.request('PATCH', `/dishes/${dish.id}`, { priceMxn: 105 });
    await phone.openRoute(customer, 'DishDetail', { ...params, reorderOrderId: previousOrder.id });
    await phone.revealText('dishes:reorder.changedTitle');
    await phone.capture('DishDetail reorder with changes');
  });

  await runScene('unavailable', async () => {
    await phone.openRoute(cook, 'DishDetail', params);
    await phone.capture('DishDetail own dish');
    const soldOutDish = await cook.publishDish({ title: 'Sopa de fideo' });
    await cook.request('PUT', `/dishes/${soldOutDish.id}/availability`, { portionsLeft: 0 });
    await phone.openRoute(customer, 'DishDetail', { dishId: soldOutDish.id });
    await phone.capture('DishDetail sold out, missing photo');
  });

  await runScene('several photos', async () => {
    const photoUrls = await Promise.all(
      ['tacos-al-pastor', 'tacos-dorados', 'sopes'].map(name => uploadPicture(cook, name)),
    );
    const tacos = await cook.publishDish({ title: 'Tacos al pastor', photoUrls });
    await phone.openRoute(customer, 'DishDetail', { dishId: tacos.id });
    await phone.capture('DishDetail first photo');
    await phone.page
      .getByRole('img', { name: /Tacos al pastor/ })
      .nth(1)
      .scrollIntoViewIfNeeded();
    await phone.capture('DishDetail second photo');
  });

  await runScene('failed photo', async () => {
    await phone.network.stubResponse('/media/**', { status: 404 });
    const failedDish = await cook.publishDish({
      title: 'Flan',
      photoUrls: [await uploadPicture(cook, 'flan')],
    });
    await phone.openRoute(customer, 'DishDetail', { dishId: failedDish.id });
    await phone.capture('DishDetail failed photo');
  });

  await runScene('longest', async () => {
    const longest = await createNeighbours(LONGEST_CONTENT);
    await longest.saveAddress();
    await phone.openRoute(longest.customer, 'DishDetail', { dishId: longest.dish.id });
    await phone.captureAllPages('DishDetail longest');
    await phone.tap('dishes:fulfilment.delivery');
    await phone.capture('DishDetail longest, delivery');
  });
});
