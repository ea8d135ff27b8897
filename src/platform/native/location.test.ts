import * as Location from 'expo-location';

import { locationService, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const position = { coords: { latitude: 19.4, longitude: -99.1 } };
const success = { status: 'success', coordinates: { lat: 19.4, lng: -99.1 } };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(position);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('returns the current position', async () => {
  expect(await locationService.getCurrentPosition()).toEqual(success);
});

test('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationService.getCurrentPosition()).toEqual({ status: 'servicesDisabled' });
});

test.each([
  ['denied', { granted: false }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
])('reports %s for the permission %j', async (status, permission) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await locationService.getCurrentPosition()).toEqual({ status });
});

test('uses the last known position when the request fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No fix'));
  Location.getLastKnownPositionAsync.mockResolvedValue(position);

  expect(await locationService.getCurrentPosition()).toEqual(success);
});

test('reports a timeout when no position arrives', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = locationService.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});
