import type { Coordinates } from '../../../platform/location';
import type { MapRegion } from '../../../platform/mapView';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LAT = 85;
const STREET_DELTA = 0.006;
const MIN_FIT_DELTA = 0.001;
const FIT_MARGIN_FACTOR = 1.5;

/** About 3 km: walking distance from the center. */
export const NEIGHBORHOOD_DELTA = 0.035;

/** Seoul City Hall. */
export const CAPITAL: Coordinates = { lat: 37.5665, lng: 126.978 };

/** Web Mercator position: both axes run from 0 to 1, and `y` grows southward. */
export interface Point {
  x: number;
  y: number;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  const sine = Math.sin(clampedLat * RADIANS_PER_DEGREE);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const lat = Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
  return { lat, lng: (x - 0.5) * 360 };
}

export function projectRegion(region: MapRegion): { min: Point; max: Point } {
  const { lat, lng, latDelta, lngDelta } = region;
  return {
    min: projectCoordinates({ lat: lat + latDelta / 2, lng: lng - lngDelta / 2 }),
    max: projectCoordinates({ lat: lat - latDelta / 2, lng: lng + lngDelta / 2 }),
  };
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function createRegion({ lat, lng }: Coordinates, delta = STREET_DELTA): MapRegion {
  return { lat, lng, latDelta: delta, lngDelta: delta };
}

/** The region that shows all of the non-empty `positions` with a margin. */
export function fitRegion(positions: readonly Coordinates[]): MapRegion {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng } of positions) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
  }
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max((north - south) * FIT_MARGIN_FACTOR, MIN_FIT_DELTA),
    lngDelta: Math.max((east - west) * FIT_MARGIN_FACTOR, MIN_FIT_DELTA),
  };
}

/** Whether `positions` are within about 30 m, too close for zooming to separate their markers. */
export function isSameSite(positions: readonly Coordinates[]): boolean {
  const [first] = positions;
  return !first || positions.every(position => computeDistanceMeters(first, position) <= 30);
}
