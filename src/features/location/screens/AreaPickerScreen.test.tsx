import { screen, userEvent } from '@testing-library/react-native';

import { useLocationStore } from '@app/store/locationStore';

import { buildPostalCode } from '../../../../dev/api/builders/users';
import { getCurrentRoute, renderScreen, TEST_AREA } from '../../../../dev/testing/renderScreen';

async function searchLeon() {
  const leon = buildPostalCode({ postalCode: '37000', lat: 21.12, lng: -101.68, areaName: 'León' });
  await renderScreen('AreaPicker', { postalCodes: [leon] });
  await userEvent.paste(screen.getByLabelText('Postal code'), '37000');
  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  await screen.findByText('León');
}

test('moves the area on confirmation and goes back', async () => {
  await searchLeon();

  await userEvent.press(screen.getByRole('button', { name: 'Search here' }));

  expect(useLocationStore.getState().area).toMatchObject({ lat: 21.12, lng: -101.68 });
  expect(getCurrentRoute().name).toBe('Profile');
});

test('keeps the area when the user goes back without confirming', async () => {
  await searchLeon();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(useLocationStore.getState().area).toEqual(TEST_AREA);
});

test('searches a typed postal code before it accepts a confirmation', async () => {
  await renderScreen('AreaPicker', {
    postalCodes: [buildPostalCode({ postalCode: '37000', areaName: 'León' })],
  });
  await userEvent.paste(screen.getByLabelText('Postal code'), '37000');

  await userEvent.press(screen.getByRole('button', { name: 'Search here' }));

  expect(await screen.findByText('León')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('AreaPicker');
});
