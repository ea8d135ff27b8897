import { LONGEST_CONTENT, uploadPicture } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates } from './support/states.ts';

test('kitchens', async ({ phone, runScene, createNeighbours, createCook }) => {
  const { cook, customer, reviewOrder } = await createNeighbours();
  await cook.publishDish({
    title: 'Pozole rojo',
    photoUrls: [await uploadPicture(cook, 'pozole-rojo')],
  });
  await reviewOrder();
  const emptyCook = await createCook({ kitchen: { name: 'Antojitos Rosa' } });
  const longest = await createNeighbours(LONGEST_CONTENT);
  await longest.reviewOrder(3);

  await runScene('KitchenDetail', async () => {
    await captureQueryStates(phone, customer, 'KitchenDetail', { kitchenId: cook.kitchen.id });
    await phone.navigate('KitchenDetail', { kitchenId: emptyCook.kitchen.id });
    await phone.captureAllPages('KitchenDetail empty');
    await phone.openRoute(customer, 'KitchenDetail', { kitchenId: longest.cook.kitchen.id });
    await phone.captureAllPages('KitchenDetail longest');
  });

  await runScene('FollowedKitchens', async () => {
    await phone.openRoute(customer, 'FollowedKitchens');
    await phone.capture('FollowedKitchens empty');
    for (const { kitchen } of [longest.cook, emptyCook, cook]) {
      await customer.request('PUT', `/kitchens/${kitchen.id}/follow`);
    }
    await captureQueryStates(phone, customer, 'FollowedKitchens');
  });
});
