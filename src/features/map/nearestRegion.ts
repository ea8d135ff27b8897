import { createMapRegion } from '@platform/mapRegion';
import type { Coordinates, MapRegion } from '@platform/types';

const MIN_RADIUS_METERS = 300;
/** Leaves room for the width of the westernmost and easternmost markers. */
const LNG_MARGIN_FACTOR = 1.3;

function getExtent(values: number[]): { middle: number; delta: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, delta: max - min };
}

/**
 * The region that shows `center` and `pins`, with none of them in the bottom `coveredFraction`
 * of its height.
 */
export function fitNearestRegion(
  center: Coordinates,
  pins: Coordinates[],
  coveredFraction: number,
): MapRegion {
  const points = [center, ...pins];
  const latExtent = getExtent(points.map(point => point.lat));
  const lngExtent = getExtent(points.map(point => point.lng));
  const minRegion = createMapRegion(center, MIN_RADIUS_METERS);
  const latDelta = Math.max(latExtent.delta, minRegion.latDelta) / (1 - coveredFraction);

  return {
    lat: latExtent.middle - (latDelta * coveredFraction) / 2,
    lng: lngExtent.middle,
    latDelta,
    lngDelta: Math.max(lngExtent.delta * LNG_MARGIN_FACTOR, minRegion.lngDelta),
  };
}
