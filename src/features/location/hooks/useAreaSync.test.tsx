import { waitFor } from '@testing-library/react-native';

import { setArea, useLocationStore } from '@app/store/locationStore';

import { renderScreen, TEST_AREA } from '../../../../dev/testing/renderScreen';

const DISTANT_LAT = 19.42;

function renderWithPosition(source, lat, isOffline = false) {
  return renderScreen('Profile', {
    isOffline,
    prepare: ({ services }) => {
      setArea({ ...TEST_AREA, source });
      services.location.permissionStatus = 'granted';
      services.location.result = { status: 'success', coordinates: { lat, lng: TEST_AREA.lng } };
    },
  });
}

test('moves a device-based area with the device', async () => {
  await renderWithPosition('device', DISTANT_LAT);

  await waitFor(() => expect(useLocationStore.getState().area.lat).toBe(DISTANT_LAT));
});

test.each([
  ['the user chose it', 'postalCode', DISTANT_LAT, false],
  ['the device moved 50 m', 'device', TEST_AREA.lat + 0.00045, false],
  ['the device is offline', 'device', DISTANT_LAT, true],
])('keeps the area when %s', async (_reason, source, lat, isOffline) => {
  await renderWithPosition(source, lat, isOffline);

  expect(useLocationStore.getState().area.lat).toBe(TEST_AREA.lat);
});
