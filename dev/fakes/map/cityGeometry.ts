import {
  convertScreenToWorld,
  convertWorldToScreen,
  type Point,
  type Viewport,
} from './projection';

/** The city is a rotated grid of districts, each bounded by avenues and divided into blocks. */
const DISTRICT_SIZE = 860;
const GRID_ANGLE = (9 * Math.PI) / 180;
const MIN_STREET_SCALE = 0.04;
const MIN_LABEL_SCALE = 0.11;
const MIN_BUILDING_SCALE = 0.32;
const STREET_NAMES = [
  'Av. Hidalgo',
  'Av. Morelos',
  'Av. Juárez',
  'Av. Independencia',
  'Av. Universidad',
  'Av. Cuauhtémoc',
  'Av. Las Palmas',
  'Av. Jacarandas',
  'Av. Zaragoza',
  'Av. del Sol',
  'Av. Madero',
];

interface StreetLabel extends Point {
  key: string;
  text: string;
  angleDegrees: number;
}

/** SVG path data in screen coordinates, one string for each layer. */
export interface CityGeometry {
  plazas: string;
  buildings: string;
  streets: string;
  parks: string;
  ponds: string;
  avenues: string;
  highways: string;
  roundabouts: string;
  labels: StreetLabel[];
}

/** A repeatable pseudo-random number in [0, 1), so that a district always looks the same. */
function hashToUnit(...values: number[]): number {
  let hash = 0x811c9dc5;
  for (const value of values) {
    hash = Math.imul(hash ^ value, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** The screen position of an avenue crossing, displaced so that avenues bend. */
function getCrossing(column: number, row: number, viewport: Viewport): Point {
  const gridPoint = {
    x: (column + hashToUnit(column, 1) * 0.3 + hashToUnit(column, row, 2) * 0.12) * DISTRICT_SIZE,
    y: (row + hashToUnit(row, 3) * 0.3 + hashToUnit(column, row, 4) * 0.12) * DISTRICT_SIZE,
  };
  return convertWorldToScreen(rotatePoint(gridPoint, GRID_ANGLE), viewport);
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function formatLine(...points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function formatEllipse({ x, y }: Point, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

function createLabel(key: string, nameSeed: number, from: Point, to: Point): StreetLabel {
  return {
    key,
    text: STREET_NAMES[Math.abs(nameSeed) % STREET_NAMES.length] ?? '',
    angleDegrees: (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI,
    ...interpolatePoint(from, to, 0.5),
  };
}

function addDistrict(city: CityGeometry, column: number, row: number, viewport: Viewport): void {
  const { scale } = viewport;
  const getRandom = (...salts: number[]) => hashToUnit(column, row, ...salts);
  const getRandomInteger = (limit: number, salt: number) => Math.floor(getRandom(salt) * limit);
  const northWest = getCrossing(column, row, viewport);
  const northEast = getCrossing(column + 1, row, viewport);
  const southWest = getCrossing(column, row + 1, viewport);
  const southEast = getCrossing(column + 1, row + 1, viewport);

  const hasTallBlocks = getRandom(5) < 0.6;
  const columnCount = (hasTallBlocks ? 7 : 4) + getRandomInteger(3, 6);
  const rowCount = (hasTallBlocks ? 4 : 7) + getRandomInteger(3, 7);
  const getBlockPoint = (x: number, y: number) =>
    interpolatePoint(
      interpolatePoint(northWest, northEast, x / columnCount),
      interpolatePoint(southWest, southEast, x / columnCount),
      y / rowCount,
    );
  const formatArea = (x: number, y: number, width: number, height: number) =>
    `${formatLine(
      getBlockPoint(x, y),
      getBlockPoint(x + width, y),
      getBlockPoint(x + width, y + height),
      getBlockPoint(x, y + height),
    )}Z`;

  city[column % 3 === 0 ? 'highways' : 'avenues'] += formatLine(northWest, southWest);
  city[row % 4 === 0 ? 'highways' : 'avenues'] += formatLine(northWest, northEast);
  const isOnDiagonal = (column + row) % 5 === 0;
  if (isOnDiagonal) {
    city.avenues += formatLine(northWest, getCrossing(column + 1, row - 1, viewport));
    if (getRandom(8) < 0.5) {
      city.roundabouts += formatEllipse(northWest, 48 * scale, 48 * scale);
    }
  }

  if (getRandom(9) < 0.62) {
    const width = 1 + getRandomInteger(hasTallBlocks ? 3 : 2, 10);
    const height = 1 + getRandomInteger(hasTallBlocks ? 2 : 3, 11);
    const x = getRandomInteger(columnCount - width + 1, 12);
    const y = getRandomInteger(rowCount - height + 1, 13);
    city.parks += formatArea(x, y, width, height);
    if (width * height >= 4) {
      const center = getBlockPoint(x + width * 0.45, y + height * 0.55);
      city.ponds += formatEllipse(center, 52 * scale, 34 * scale);
    }
  }
  if (getRandom(14) < 0.5) {
    const x = getRandomInteger(columnCount - 1, 15);
    city.plazas += formatArea(x, getRandomInteger(rowCount - 1, 16), 2, 2);
  }

  if (scale >= MIN_STREET_SCALE) {
    for (let x = 1; x < columnCount; x += 1) {
      city.streets += formatLine(getBlockPoint(x, 0), getBlockPoint(x, rowCount));
    }
    for (let y = 1; y < rowCount; y += 1) {
      city.streets += formatLine(getBlockPoint(0, y), getBlockPoint(columnCount, y));
    }
  }

  if (scale >= MIN_LABEL_SCALE) {
    city.labels.push(
      (column + row) % 2 === 0
        ? createLabel(`${column}:${row}`, column, northWest, southWest)
        : createLabel(`${column}:${row}`, row + 5, northWest, northEast),
    );
  }

  if (scale >= MIN_BUILDING_SCALE) {
    const [lotColumnCount, lotRowCount] = hasTallBlocks ? [2, 4] : [4, 2];
    const lotWidth = 0.76 / lotColumnCount;
    const lotHeight = 0.76 / lotRowCount;
    for (let x = 0; x < columnCount * lotColumnCount; x += 1) {
      for (let y = 0; y < rowCount * lotRowCount; y += 1) {
        if (getRandom(x, y, 17) < 0.82) {
          city.buildings += formatArea(
            Math.floor(x / lotColumnCount) + 0.14 + (x % lotColumnCount) * lotWidth,
            Math.floor(y / lotRowCount) + 0.14 + (y % lotRowCount) * lotHeight,
            lotWidth * (0.65 + getRandom(x, y, 18) * 0.25),
            lotHeight * (0.65 + getRandom(x, y, 19) * 0.25),
          );
        }
      }
    }
  }
}

function getIndexRange(values: number[]): [number, number] {
  return [
    Math.floor(Math.min(...values) / DISTRICT_SIZE - 0.5),
    Math.ceil(Math.max(...values) / DISTRICT_SIZE),
  ];
}

export function buildCityGeometry(viewport: Viewport): CityGeometry {
  const city: CityGeometry = {
    plazas: '',
    buildings: '',
    streets: '',
    parks: '',
    ponds: '',
    avenues: '',
    highways: '',
    roundabouts: '',
    labels: [],
  };
  const corners = [0, viewport.width].flatMap(x =>
    [0, viewport.height].map(y =>
      rotatePoint(convertScreenToWorld({ x, y }, viewport), -GRID_ANGLE),
    ),
  );
  const [firstColumn, lastColumn] = getIndexRange(corners.map(corner => corner.x));
  const [firstRow, lastRow] = getIndexRange(corners.map(corner => corner.y));
  for (let column = firstColumn; column <= lastColumn; column += 1) {
    for (let row = firstRow; row <= lastRow; row += 1) {
      addDistrict(city, column, row, viewport);
    }
  }
  return city;
}
