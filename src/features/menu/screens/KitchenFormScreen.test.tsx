import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setArea } from '@app/store/locationStore';

import { buildOwnKitchen } from '../../../../dev/api/builders/menu';
import { pressControl } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen, TEST_AREA } from '../../../../dev/testing/renderScreen';

async function renderSavedKitchen(overrides = {}) {
  const ownKitchen = buildOwnKitchen(overrides);
  const environment = await renderScreen('KitchenForm', { role: 'cook', ownKitchen });
  await screen.findByLabelText('Kitchen name');
  return environment;
}

async function saveKitchen(api) {
  await pressControl('button', 'Save');
  await screen.findByText('Your kitchen is saved.');
  return api.getRequests('put', '/me/kitchen')[0].body;
}

test('the first save opens the dish form above the Dishes tab', async () => {
  const { database } = await renderScreen('KitchenForm');
  await userEvent.paste(screen.getByLabelText('Kitchen name'), ' Fonda Ana ');
  await pressControl('button', 'My kitchen is here');

  await pressControl('button', 'Open my kitchen');

  await waitFor(() => expect(getCurrentRoute().name).toBe('DishForm'));
  expect(database.ownKitchen).toMatchObject({ name: 'Fonda Ana', lat: TEST_AREA.lat });
  await pressControl('button', 'Back');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Dishes'));
});

test('does not save a pin that the cook has not confirmed', async () => {
  const { api } = await renderScreen('KitchenForm');
  await userEvent.paste(screen.getByLabelText('Kitchen name'), 'Fonda Ana');

  await pressControl('button', 'Open my kitchen');

  expect(screen.getAllByText('Confirm on the map where your kitchen is.')).toHaveLength(2);
  expect(api.getRequests('put', '/me/kitchen')).toEqual([]);
});

test('requires a pin placed by hand when only a postal code is known', async () => {
  await renderScreen('KitchenForm', {
    prepare: () => setArea({ ...TEST_AREA, source: 'postalCode' }),
  });

  expect(screen.getByText(/Tap the map to place the pin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'My kitchen is here' })).not.toBeOnTheScreen();
});

test('an edit keeps the exact pin and does not resume a paused kitchen', async () => {
  const { api } = await renderSavedKitchen({ lat: 19.39612345, active: false });

  const body = await saveKitchen(api);

  expect(body.lat).toBe(19.39612345);
  expect(body).not.toHaveProperty('active');
});

test('saves the delivery cost and radius', async () => {
  const { api } = await renderSavedKitchen({ offersDelivery: false });

  await pressControl('switch', 'I deliver');
  await userEvent.paste(screen.getByLabelText('Delivery cost'), '$30.50');
  await fireEvent(screen.getByLabelText('Delivery radius'), 'valueChange', 1.5);

  expect(await saveKitchen(api)).toMatchObject({
    offersDelivery: true,
    defaultDeliveryMxn: 30.5,
    deliveryRadiusKm: 1.5,
  });
});

test('ignores an invalid delivery cost once delivery is off', async () => {
  const { api } = await renderSavedKitchen();
  await userEvent.paste(screen.getByLabelText('Delivery cost'), 'abc');

  await pressControl('switch', 'I deliver');

  expect(await saveKitchen(api)).not.toHaveProperty('defaultDeliveryMxn');
});

test('removes the serving hours', async () => {
  const { api } = await renderSavedKitchen({ opensAt: '09:00', closesAt: '14:00' });

  await pressControl('switch', 'I have serving hours');

  expect(await saveKitchen(api)).toMatchObject({ opensAt: null, closesAt: null });
});

test('rejects a closing time that is not after the opening time', async () => {
  await renderSavedKitchen({ opensAt: '09:00', closesAt: '10:00' });
  await pressControl('button', 'From');
  await pressControl('button', 'Next hour');
  await pressControl('button', 'Done');

  await pressControl('button', 'Save');

  expect(screen.getByText('Choose a later closing time on the same day.')).toBeOnTheScreen();
});

test('locks the pin when no change remains', async () => {
  await renderSavedKitchen({ remainingPinChangeCount: 0 });

  expect(screen.getByText(/You can move it again within 24 hours/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /location/i })).not.toBeOnTheScreen();
});

test('shows a refusal and keeps the input', async () => {
  const { api } = await renderSavedKitchen();
  api.fail('put', '/me/kitchen', { status: 429, message: 'Too many moves.' });
  await userEvent.paste(screen.getByLabelText('Kitchen name'), 'Fonda Ana');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Too many moves.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kitchen name')).toHaveDisplayValue('Fonda Ana');
});
