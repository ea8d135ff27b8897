import { createMapRegion } from '@platform/mapRegion';

import { fitNearestRegion } from './nearestRegion';

const CENTER = { lat: 19.4, lng: -99.15 };
const NORTHEAST_PIN = { lat: 19.41, lng: -99.14 };
const SOUTHWEST_PIN = { lat: 19.38, lng: -99.17 };

test('shows the surrounding blocks without pins', () => {
  expect(fitNearestRegion(CENTER, [], 0)).toEqual(createMapRegion(CENTER, 300));
});

test('keeps the pins above the covered fraction', () => {
  const { lat, latDelta } = fitNearestRegion(CENTER, [NORTHEAST_PIN, SOUTHWEST_PIN], 0.25);
  const north = lat + latDelta / 2;

  expect(north).toBeCloseTo(NORTHEAST_PIN.lat, 6);
  expect(north - latDelta * 0.75).toBeCloseTo(SOUTHWEST_PIN.lat, 6);
});

test('leaves a margin beside the outermost pins', () => {
  const { lng, lngDelta } = fitNearestRegion(CENTER, [NORTHEAST_PIN, SOUTHWEST_PIN], 0);

  expect(lng + lngDelta / 2).toBeGreaterThan(NORTHEAST_PIN.lng);
  expect(lng - lngDelta / 2).toBeLessThan(SOUTHWEST_PIN.lng);
});
