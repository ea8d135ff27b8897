import { createMapRegion, METERS_PER_LAT_DEGREE } from '@platform/mapRegion';

import { SEED_CENTER } from '../../testAccounts';
import { fitRegion, getPixelsPerMeter, projectCoordinates, unprojectPoint } from './projection';

const padding = { top: 100, right: 0, bottom: 300, left: 0 };
const viewport = fitRegion(
  createMapRegion(SEED_CENTER, 1000),
  { width: 400, height: 800 },
  padding,
);

test('centres a region inside the padding', () => {
  const { x, y } = projectCoordinates(SEED_CENTER, viewport);

  expect([x, y]).toEqual([expect.closeTo(200), expect.closeTo(300)]);
});

test('projects a point 1 km north onto the edge of a 1 km circle', () => {
  const north = { ...SEED_CENTER, lat: SEED_CENTER.lat + 1000 / METERS_PER_LAT_DEGREE };

  const distancePixels = 300 - projectCoordinates(north, viewport).y;

  expect(distancePixels).toBeCloseTo(1000 * getPixelsPerMeter(SEED_CENTER.lat, viewport), 1);
});

test('unprojects a projected point to its coordinates', () => {
  const point = projectCoordinates({ lat: 19.401, lng: -99.149 }, viewport);

  expect(unprojectPoint(point, viewport)).toEqual({
    lat: expect.closeTo(19.401, 7),
    lng: expect.closeTo(-99.149, 7),
  });
});
