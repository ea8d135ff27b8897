import { createContext } from 'react';

import { METERS_PER_LAT_DEGREE } from '@platform/mapRegion';
import type { Coordinates, MapPadding, MapRegion } from '@platform/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `center` is in world units: Mercator metres at the equator, with y growing southwards. */
export interface Viewport extends Size {
  center: Point;
  /** Pixels per world unit. */
  scale: number;
}

const MIN_SCALE = 0.015;
const MAX_SCALE = 3;
const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_METERS = METERS_PER_LAT_DEGREE / RADIANS_PER_DEGREE;

export const ViewportContext = createContext<Viewport>({
  center: { x: 0, y: 0 },
  scale: 1,
  width: 0,
  height: 0,
});

function convertToWorld({ lat, lng }: Coordinates): Point {
  return {
    x: lng * METERS_PER_LAT_DEGREE,
    y: -EARTH_RADIUS_METERS * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

export function convertWorldToScreen(point: Point, viewport: Viewport): Point {
  return {
    x: (point.x - viewport.center.x) * viewport.scale + viewport.width / 2,
    y: (point.y - viewport.center.y) * viewport.scale + viewport.height / 2,
  };
}

export function convertScreenToWorld(point: Point, viewport: Viewport): Point {
  return {
    x: (point.x - viewport.width / 2) / viewport.scale + viewport.center.x,
    y: (point.y - viewport.height / 2) / viewport.scale + viewport.center.y,
  };
}

export function projectCoordinates(coordinates: Coordinates, viewport: Viewport): Point {
  return convertWorldToScreen(convertToWorld(coordinates), viewport);
}

export function unprojectPoint(point: Point, viewport: Viewport): Coordinates {
  const { x, y } = convertScreenToWorld(point, viewport);
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_METERS)) / RADIANS_PER_DEGREE,
    lng: x / METERS_PER_LAT_DEGREE,
  };
}

export function getPixelsPerMeter(lat: number, viewport: Viewport): number {
  return viewport.scale / Math.cos(lat * RADIANS_PER_DEGREE);
}

export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { center, scale } = viewport;
  return {
    ...viewport,
    center: { x: center.x - offset.x / scale, y: center.y - offset.y / scale },
  };
}

/** Centres `coordinates` in the area inside `padding`. */
export function centerViewport(
  viewport: Viewport,
  coordinates: Coordinates,
  padding: MapPadding,
): Viewport {
  return panViewport(
    { ...viewport, center: convertToWorld(coordinates) },
    { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 },
  );
}

export function zoomViewport(viewport: Viewport, factor: number, padding: MapPadding): Viewport {
  const scale = clampScale(viewport.scale * factor);
  return centerViewport({ ...viewport, scale }, getRegion(viewport, padding), padding);
}

export function fitRegion(region: MapRegion, size: Size, padding: MapPadding): Viewport {
  const worldWidth = region.lngDelta * METERS_PER_LAT_DEGREE;
  const worldHeight =
    (region.latDelta * METERS_PER_LAT_DEGREE) / Math.cos(region.lat * RADIANS_PER_DEGREE);
  const scale = clampScale(
    Math.min(
      (size.width - padding.left - padding.right) / worldWidth,
      (size.height - padding.top - padding.bottom) / worldHeight,
    ),
  );
  const { width, height } = size;
  return centerViewport({ width, height, scale, center: { x: 0, y: 0 } }, region, padding);
}

export function getRegion(viewport: Viewport, padding: MapPadding): MapRegion {
  const northWest = unprojectPoint({ x: padding.left, y: padding.top }, viewport);
  const southEast = unprojectPoint(
    { x: viewport.width - padding.right, y: viewport.height - padding.bottom },
    viewport,
  );
  return {
    lat: (northWest.lat + southEast.lat) / 2,
    lng: (northWest.lng + southEast.lng) / 2,
    latDelta: Math.abs(northWest.lat - southEast.lat),
    lngDelta: Math.abs(southEast.lng - northWest.lng),
  };
}
