import {
  projectRegion,
  unprojectPoint,
  type Point,
} from '../../../src/features/stations/utils/geometry';
import type { MapRegion } from '../../../src/platform/mapView';

const MIN_SCALE = 2 ** 13;
const MAX_SCALE = 2 ** 27;

/** The Web Mercator point at the center of the uncovered area, and pixels per Mercator unit. */
export interface Camera extends Point {
  scale: number;
}

/** The size of the view and the heights of its covered edges, in pixels. */
export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

function clampScale(scale: number): number {
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));
}

function getCenterPixel({ width, height, top, bottom }: Frame): Point {
  return { x: width / 2, y: (top + height - bottom) / 2 };
}

export function convertToPixel(camera: Camera, frame: Frame, point: Point): Point {
  const center = getCenterPixel(frame);
  return {
    x: center.x + (point.x - camera.x) * camera.scale,
    y: center.y + (point.y - camera.y) * camera.scale,
  };
}

export function convertFromPixel(camera: Camera, frame: Frame, pixel: Point): Point {
  const center = getCenterPixel(frame);
  return {
    x: camera.x + (pixel.x - center.x) / camera.scale,
    y: camera.y + (pixel.y - center.y) / camera.scale,
  };
}

export function fitCamera(region: MapRegion, frame: Frame): Camera {
  const { min, max } = projectRegion(region);
  const height = frame.height - frame.top - frame.bottom;
  return {
    x: (min.x + max.x) / 2,
    y: (min.y + max.y) / 2,
    scale: clampScale(Math.min(frame.width / (max.x - min.x), height / (max.y - min.y))),
  };
}

export function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  return { ...camera, x: camera.x - deltaX / camera.scale, y: camera.y - deltaY / camera.scale };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, scale: clampScale(camera.scale * factor) };
}

export function computeRegion(camera: Camera, frame: Frame): MapRegion {
  const northWest = unprojectPoint(convertFromPixel(camera, frame, { x: 0, y: frame.top }));
  const southEast = unprojectPoint(
    convertFromPixel(camera, frame, { x: frame.width, y: frame.height - frame.bottom }),
  );
  return {
    lat: (northWest.lat + southEast.lat) / 2,
    lng: (northWest.lng + southEast.lng) / 2,
    latDelta: northWest.lat - southEast.lat,
    lngDelta: southEast.lng - northWest.lng,
  };
}
