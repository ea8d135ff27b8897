import { fireEvent, screen } from '@testing-library/react-native';

import { setArea } from '@app/store/locationStore';

import { buildAddress } from '../../../../dev/api/builders/addresses';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen, TEST_AREA } from '../../../../dev/testing/renderScreen';

test('lists a new address after saving it', async () => {
  const { api } = await renderScreen('SavedAddresses');
  await pressButton('Add address');
  await fireEvent.changeText(screen.getByLabelText('Address name'), ' Oficina ');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Oficina' })).toBeOnTheScreen();
  expect(api.getRequests('post', '/me/addresses')[0].body).toEqual({
    label: 'Oficina',
    addressDetails: null,
    lat: TEST_AREA.lat,
    lng: TEST_AREA.lng,
  });
});

test('edits an address', async () => {
  await renderScreen('SavedAddresses', { addresses: [buildAddress()] });
  await pressButton('Casa');
  await fireEvent.changeText(screen.getByLabelText('Address details (optional)'), 'Xola 5');

  await pressButton('Save');

  expect(await screen.findByText('Xola 5')).toBeOnTheScreen();
});

test('requires a name', async () => {
  await renderScreen('AddressForm');

  await pressButton('Save');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('does not save the centre of a postal code as the pin', async () => {
  const { database } = await renderScreen('AddressForm', {
    prepare: () => setArea({ ...TEST_AREA, source: 'postalCode' }),
  });
  await fireEvent.changeText(screen.getByLabelText('Address name'), 'Casa');

  await pressButton('Save');

  expect(await screen.findByText(/^We only know your postal code/)).toBeOnTheScreen();
  expect(database.addresses).toEqual([]);
});

test('keeps the input when the server refuses the address', async () => {
  const { api } = await renderScreen('AddressForm');
  api.fail('post', '/me/addresses', {
    status: 409,
    code: 'address_limit',
    message: 'Too many addresses.',
  });
  await fireEvent.changeText(screen.getByLabelText('Address name'), 'Oficina');

  await pressButton('Save');

  expect(await screen.findByText('Too many addresses.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Address name')).toHaveDisplayValue('Oficina');
});

test('deletes an address after a confirmation', async () => {
  const { database } = await renderScreen('SavedAddresses', { addresses: [buildAddress()] });
  await pressButton('Delete Casa');
  expect(database.addresses).toHaveLength(1);

  await pressButton('Delete');

  expect(await screen.findByText('Save your first address')).toBeOnTheScreen();
});
