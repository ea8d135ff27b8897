import { randomInt } from 'node:crypto';

import { isApiExternal } from './servers.ts';

// A grid over central Mexico, north of the seeded neighbourhood. Its cells are over 7 km apart.
const GRID_ORIGIN = { lat: 20, lng: -104 };
const GRID_SIZE = 80;
const CELL_DEGREES = 0.075;
const METERS_PER_LATITUDE_DEGREE = 111_195;

// An external API keeps the data of earlier runs, so start from a cell that is unlikely to be used.
const firstCellIndex = isApiExternal ? randomInt(GRID_SIZE ** 2) : 0;
let allocatedCount = 0;

export function allocateLocation(workerIndex: number) {
  const cellIndex = firstCellIndex + workerIndex * GRID_SIZE + allocatedCount++;
  const rowIndex = Math.floor(cellIndex / GRID_SIZE) % GRID_SIZE;
  return {
    lat: GRID_ORIGIN.lat + rowIndex * CELL_DEGREES,
    lng: GRID_ORIGIN.lng + (cellIndex % GRID_SIZE) * CELL_DEGREES,
  };
}

export function moveNorth({ lat, lng }, distanceMeters: number) {
  return { lat: lat + distanceMeters / METERS_PER_LATITUDE_DEGREE, lng };
}
