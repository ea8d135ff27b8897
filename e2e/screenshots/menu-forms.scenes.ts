import { LONGEST_CONTENT } from './support/content.ts';
import { test } from './support/fixtures.ts';
import { captureQueryStates, captureSubmitStates, captureUploadStates } from './support/states.ts';

test('menu-forms', async ({ phone, runScene, createNeighbours, createCook, createCustomer }) => {
  await runScene('new kitchen', async () => {
    await phone.openRoute(await createCustomer(), 'KitchenForm');
    await phone.captureAllPages('KitchenForm new');
    await phone.tap('menu:kitchen.create');
    await phone.captureAllPages('KitchenForm invalid');
    await phone.fill('menu:kitchen.name', 'Cocina de Ana');
    await phone.tap('menu:kitchen.confirmPin', 'menu:kitchen.delivery', 'menu:kitchen.hours');
    await phone.fill('menu:kitchen.deliveryCost', '25');
    await captureSubmitStates(phone, 'KitchenForm', 'menu:kitchen.create');
  });

  await runScene('new dish', async () => {
    await phone.openRoute(await createCook(), 'DishForm');
    await phone.captureAllPages('DishForm new');
    await phone.tap('menu:publish');
    await phone.captureAllPages('DishForm invalid');
    await phone.fill('menu:dish.name', 'Tinga de pollo');
    await phone.fill('menu:dish.price', '80');
    await phone.fill('menu:portions.label', '10');
    await captureSubmitStates(phone, 'DishForm', 'menu:publish');
    await captureUploadStates(phone, 'DishForm');
  });

  await runScene('photo sources', async () => {
    const cook = await createCook();
    await phone.openRoute(cook, 'DishForm');
    await phone.tap('media:photo.add');
    await phone.capture('Photo source sheet');
    await phone.tap('media:source.camera');
    await phone.capture('Camera');
    await phone.tap('media:camera.capture');
    await phone.capture('Camera preview');
    await phone.openRoute(cook, 'DishForm');
    await phone.configureService('camera', { isPermissionGranted: false });
    await phone.tap('media:photo.add', 'media:source.camera');
    await phone.capture('Camera permission refused');
  });

  await runScene('longest', async () => {
    const { cook, dish } = await createNeighbours(LONGEST_CONTENT);
    await captureQueryStates(phone, cook, 'KitchenForm');
    await captureQueryStates(phone, cook, 'DishForm', { dishId: dish.id });
  });
});
