import { projectCoordinates, type Point } from '../../../src/features/stations/utils/geometry';
import { convertFromPixel, convertToPixel, type Camera, type Frame } from './camera';
// Simplified from Natural Earth's public-domain 1:10m countries, as "lng,lat lng,lat …" rings.
import outlines from './outlines.json';

function parsePoints(text: string): Point[] {
  return text.split(' ').map(pair => {
    const [lng, lat] = pair.split(',').map(Number);
    return projectCoordinates({ lat, lng });
  });
}

export const SOUTH_KOREA = outlines.southKorea.map(parsePoints);
export const NORTH_KOREA = outlines.northKorea.map(parsePoints);

/** Approximate courses of the Han, the Nakdong and the Cheonggye stream; widths in Mercator units. */
export const RIVERS = [
  {
    width: 2.6e-5,
    points: parsePoints(
      '127.92,37.02 127.75,37.2 127.63,37.31 127.47,37.49 127.31,37.52 127.19,37.585 127.12,37.56 127.095,37.522 127.06,37.526 127.025,37.541 126.99,37.511 126.955,37.517 126.925,37.539 126.87,37.563 126.8,37.605 126.69,37.67 126.66,37.79',
    ),
  },
  {
    width: 2e-5,
    points: parsePoints(
      '128.75,36.55 128.3,36.52 128.26,36.35 128.4,36.08 128.39,35.88 128.47,35.82 128.35,35.6 128.47,35.38 128.8,35.37 129,35.28 128.97,35.16 128.94,35.05',
    ),
  },
  {
    width: 1.2e-6,
    points: parsePoints(
      '126.9778,37.5692 126.988,37.568 127.005,37.5697 127.024,37.5718 127.042,37.569 127.052,37.553 127.025,37.541',
    ),
  },
];

/** Spacing of the made-up road grids in Mercator units, from highways down to lanes. */
const GRID_SPACINGS = [2 ** -10, 2 ** -12, 2 ** -14, 2 ** -16, 2 ** -18];
const MIN_GRID_PIXELS = 18;
const MIN_PARK_GRID_PIXELS = 40;
const MAX_GRID_PIXELS = 2400;
const ROAD_SEGMENT_COUNT = 16;

export interface Park {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Grid {
  spacing: number;
  roadPath: string;
  roadWidth: number;
  opacity: number;
  parks: Park[];
}

/** A repeatable number in [0, 1) for a pair of integers. */
function hashIndexes(first: number, second: number): number {
  const value = Math.sin(first * 12.9898 + second * 78.233) * 43_758.5453;
  return value - Math.floor(value);
}

function listIndexes(from: number, to: number, spacing: number): number[] {
  const first = Math.floor(from / spacing) - 1;
  return Array.from({ length: Math.ceil(to / spacing) + 2 - first }, (_, index) => first + index);
}

function formatPixel({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function createLinePath(camera: Camera, frame: Frame, points: Point[]): string {
  return `M${points.map(point => formatPixel(convertToPixel(camera, frame, point))).join('L')}`;
}

/** A quadratic spline through the midpoints of the segments of `points`. */
export function createCurvePath(camera: Camera, frame: Frame, points: Point[]): string {
  const pixels = points.map(point => convertToPixel(camera, frame, point));
  const curves = pixels.map((pixel, index) => {
    const next = pixels[index + 1] ?? pixel;
    const midpoint = { x: (pixel.x + next.x) / 2, y: (pixel.y + next.y) / 2 };
    return `Q${formatPixel(pixel)} ${formatPixel(midpoint)}`;
  });
  return `M${formatPixel(pixels[0])}${curves.join('')}`;
}

function createGrid(camera: Camera, frame: Frame, spacing: number): Grid {
  const min = convertFromPixel(camera, frame, { x: 0, y: 0 });
  const max = convertFromPixel(camera, frame, { x: frame.width, y: frame.height });
  const columns = listIndexes(min.x, max.x, spacing);
  const rows = listIndexes(min.y, max.y, spacing);
  const spacingPixels = spacing * camera.scale;

  const computeRoadOffset = (index: number, along: number) =>
    spacing *
    (index +
      0.55 * hashIndexes(index, 1) +
      0.3 * Math.sin(along / spacing / 2.6 + index * 0.45 + hashIndexes(index, 2)));
  const sampleRange = (from: number, to: number) =>
    Array.from(
      { length: ROAD_SEGMENT_COUNT + 1 },
      (_, step) => from + ((to - from) * step) / ROAD_SEGMENT_COUNT,
    );
  const roads = [
    ...columns.map(column =>
      sampleRange(min.y, max.y).map(y => ({ x: computeRoadOffset(column, y), y })),
    ),
    ...rows.map(row => sampleRange(min.x, max.x).map(x => ({ x, y: computeRoadOffset(row, x) }))),
  ];

  const parks = columns.flatMap(column =>
    rows
      .filter(row => hashIndexes(column, row) < 0.09)
      .map(row => ({
        ...convertToPixel(camera, frame, { x: column * spacing, y: row * spacing }),
        width: spacingPixels * (0.6 + 0.6 * hashIndexes(row, column)),
        height: spacingPixels * (0.5 + 0.5 * hashIndexes(row + 1, column)),
      })),
  );

  return {
    spacing,
    roadPath: roads.map(points => createCurvePath(camera, frame, points)).join(''),
    roadWidth: Math.min(14, Math.sqrt(spacingPixels) / 2.2 - 1),
    opacity: Math.min(1, spacingPixels / (MIN_GRID_PIXELS * 3)),
    parks: spacingPixels > MIN_PARK_GRID_PIXELS && spacingPixels < frame.width / 2 ? parks : [],
  };
}

/** Made-up roads and parks, so that every zoom shows movement and scale without map tiles. */
export function createGrids(camera: Camera, frame: Frame): Grid[] {
  return GRID_SPACINGS.filter(
    spacing =>
      spacing * camera.scale >= MIN_GRID_PIXELS && spacing * camera.scale <= MAX_GRID_PIXELS,
  ).map(spacing => createGrid(camera, frame, spacing));
}
