import type { PublicKitchen } from '@api/endpoints/kitchens';
import { getDistanceMeters, type Coordinates } from '@utils/distance';

// Equal to the server's tolerance, so that both count a point on the boundary as inside.
const BOUNDARY_TOLERANCE_METERS = 1e-6;

export function getDeliveryRadiusMeters(kitchen: PublicKitchen): number {
  return kitchen.deliveryRadiusKm * 1000;
}

export function canDeliverTo(kitchen: PublicKitchen, destination: Coordinates): boolean {
  const maxDistanceMeters = getDeliveryRadiusMeters(kitchen) + BOUNDARY_TOLERANCE_METERS;
  return kitchen.offersDelivery && getDistanceMeters(kitchen, destination) <= maxDistanceMeters;
}
