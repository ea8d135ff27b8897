import { formatDistance, getDistanceMeters } from './distance';

test.each([
  [0, '10 m'],
  [347, '350 m'],
  [996, '1 km'],
  [1249, '1.2 km'],
  [3000, '3 km'],
])('formats %d meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test('measures one degree of latitude', () => {
  expect(getDistanceMeters({ lat: 19, lng: -99 }, { lat: 20, lng: -99 })).toBeCloseTo(111_195, 0);
});

test('shortens a degree of longitude away from the equator', () => {
  expect(getDistanceMeters({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(55_597, 0);
});
