export interface Coordinates {
  lat: number;
  lng: number;
}

// The server uses the same radius, so both agree on a delivery boundary.
const EARTH_RADIUS_METERS = 6_371_008.8;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${Math.round(meters / 100) / 10} km`;
}
