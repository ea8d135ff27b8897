import Supercluster from 'supercluster';

import type { KitchenPin } from '@api/endpoints/kitchens';
import type { Coordinates } from '@platform/types';

/** The width of the whole world at zoom 0, in dp. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 52;
const MAX_CLUSTER_ZOOM = 18;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -85, 180, 85];

export type PinIndex = Supercluster<{ pin: KitchenPin }, Record<never, never>>;

export interface PinCluster extends Coordinates {
  id: number;
  kitchenCount: number;
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

export function createPinIndex(pins: KitchenPin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

export function groupPins(
  index: PinIndex,
  zoom: number,
): { pins: KitchenPin[]; clusters: PinCluster[] } {
  const pins: KitchenPin[] = [];
  const clusters: PinCluster[] = [];
  for (const { properties, geometry } of index.getClusters(WORLD_BOUNDS, zoom)) {
    if ('pin' in properties) {
      pins.push(properties.pin);
    } else {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const id = properties.cluster_id;
      clusters.push({
        id,
        lat,
        lng,
        kitchenCount: properties.point_count,
        expansionZoom: index.getClusterExpansionZoom(id),
      });
    }
  }
  return { pins, clusters };
}

export function calculateZoom(lngDelta: number, mapWidth: number): number {
  return Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * lngDelta)));
}

export function calculateLngDelta(zoom: number, mapWidth: number): number {
  return (360 * mapWidth) / (TILE_SIZE * 2 ** zoom);
}
