import type { Coordinates, MapRegion } from './types';

export const METERS_PER_LAT_DEGREE = 111_195;

function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The smallest region that contains a circle of `radiusMeters` around `center`. */
export function createMapRegion(center: Coordinates, radiusMeters: number): MapRegion {
  return {
    lat: center.lat,
    lng: center.lng,
    latDelta: (2 * radiusMeters) / METERS_PER_LAT_DEGREE,
    lngDelta: (2 * radiusMeters) / getMetersPerLngDegree(center.lat),
  };
}
