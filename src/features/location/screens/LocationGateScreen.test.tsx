import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useLocationStore } from '@app/store/locationStore';

import { buildPostalCode } from '../../../../dev/api/builders/users';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';

const LEON = buildPostalCode({ postalCode: '37000', lat: 21.12, lng: -101.68, areaName: 'León' });

async function renderFallback(options = {}) {
  const context = await renderScreen('LocationGate', options);
  context.services.location.result = { status: 'denied' };
  await pressButton('Continue');
  return context;
}

async function submitPostalCode(text) {
  await userEvent.paste(await screen.findByLabelText('Postal code'), text);
  await pressButton('Continue');
}

function getArea() {
  return useLocationStore.getState().area;
}

test('offers no way to skip the permission prompt', async () => {
  await renderScreen('LocationGate');

  expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
});

test("uses the device's position, names the area and reports it", async () => {
  const { api } = await renderScreen('LocationGate');

  await pressButton('Continue');

  await waitFor(() =>
    expect(getArea()).toEqual({ lat: 19.3953, lng: -99.155, source: 'device', name: 'Narvarte' }),
  );
  expect(api.getRequests('patch', '/me').map(({ body }) => body)).toEqual([
    { lastLat: 19.3953, lastLng: -99.155 },
  ]);
});

test.each([
  ['denied', /don't have permission/],
  ['approximate', /location is approximate/],
  ['servicesDisabled', /Location is off/],
  ['timeout', /couldn't find you/],
])('explains the failure %s and offers the postal code', async (status, expectedMessage) => {
  const { services } = await renderScreen('LocationGate');
  services.location.result = { status };

  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Postal code')).toBeOnTheScreen();
});

test('links to the settings after a refusal', async () => {
  const { services } = await renderFallback();

  await pressButton('Open settings');

  expect(services.links.settingsOpenCount).toBe(1);
});

test.each([
  ['37000', 'León'],
  [' C.P. 37 000 ', 'León'],
  ['03020', 'Narvarte'],
])('resolves the postal code "%s" to %s', async (text, expectedName) => {
  await renderFallback({ postalCodes: [buildPostalCode(), LEON] });

  await submitPostalCode(text);

  await waitFor(() =>
    expect(getArea()).toMatchObject({ source: 'postalCode', name: expectedName }),
  );
});

test('refuses four digits', async () => {
  await renderFallback();

  await submitPostalCode('3100');

  expect(await screen.findByText('Enter the 5 digits of your postal code.')).toBeOnTheScreen();
});

test('passes the gate with a manual pin after an unknown postal code', async () => {
  await renderFallback();
  await submitPostalCode('99999');

  await pressButton('Mark my area on the map');
  await pressButton('Search here');

  expect(await screen.findByRole('tab', { name: /Profile/ })).toBeOnTheScreen();
  expect(getArea()).toMatchObject({ source: 'pin' });
});
