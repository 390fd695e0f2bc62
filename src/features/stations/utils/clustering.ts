import type { Coordinates } from '../../../platform/location';
import type { MapRegion } from '../../../platform/mapView';
import { projectCoordinates, projectRegion, unprojectPoint, type Point } from './geometry';

const MAX_MARKER_COUNT = 100;
const MARKER_SPACING_PIXELS = 52;
/** About 2 m. Bounds the depth of the tree for items that share coordinates. */
const MIN_CELL_SIZE = 2 ** -24;

interface Entry<Item> extends Point {
  item: Item;
}

/** A square of the quadtree. `x` and `y` are the centroid of its entries. */
interface Cell<Item> extends Point {
  left: number;
  top: number;
  size: number;
  entries: Entry<Item>[];
  /** Computed on first use, so only the areas that a member looks at are subdivided. */
  children: Cell<Item>[] | null;
}

interface CellGroup<Item> extends Point {
  count: number;
  cells: Cell<Item>[];
}

export type ClusterIndex<Item> = Cell<Item>;

export interface Cluster<Item> extends Coordinates {
  count: number;
  firstItem: Item;
  listItems(): Item[];
}

export function createClusterIndex<Item extends Coordinates>(
  items: readonly Item[],
): ClusterIndex<Item> {
  const entries = items.map(item => {
    const { x, y } = projectCoordinates(item);
    return { x, y, item };
  });
  return createCell(entries, 0, 0, 1);
}

/**
 * Groups the items in and just around `region` into at most 100 clusters whose markers do not
 * overlap on a map of `widthPixels`. An item belongs to at most one cluster.
 */
export function findClusters<Item>(
  index: ClusterIndex<Item>,
  region: MapRegion,
  widthPixels: number,
): Cluster<Item>[] {
  const { min, max } = projectRegion(region);
  let spacing = Math.max(((max.x - min.x) * MARKER_SPACING_PIXELS) / widthPixels, MIN_CELL_SIZE);
  for (; ; spacing *= 2) {
    const groups = groupCells(findCells(index, min, max, spacing * 2), spacing);
    if (groups.length <= MAX_MARKER_COUNT) {
      return groups.map(createCluster);
    }
  }
}

function createCell<Item>(
  entries: Entry<Item>[],
  left: number,
  top: number,
  size: number,
): Cell<Item> {
  let sumX = 0;
  let sumY = 0;
  for (const entry of entries) {
    sumX += entry.x;
    sumY += entry.y;
  }
  const count = entries.length;
  return { x: sumX / count, y: sumY / count, left, top, size, entries, children: null };
}

function splitCell<Item>({ entries, left, top, size }: Cell<Item>): Cell<Item>[] {
  const half = size / 2;
  const northWest: Entry<Item>[] = [];
  const northEast: Entry<Item>[] = [];
  const southWest: Entry<Item>[] = [];
  const southEast: Entry<Item>[] = [];
  for (const entry of entries) {
    const isWest = entry.x < left + half;
    if (entry.y < top + half) {
      (isWest ? northWest : northEast).push(entry);
    } else {
      (isWest ? southWest : southEast).push(entry);
    }
  }
  return [
    createCell(northWest, left, top, half),
    createCell(northEast, left + half, top, half),
    createCell(southWest, left, top + half, half),
    createCell(southEast, left + half, top + half, half),
  ];
}

/** The non-empty cells, no larger than `maxSize`, that intersect the box from `min` to `max`. */
function findCells<Item>(root: Cell<Item>, min: Point, max: Point, maxSize: number): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  const stack = [root];
  for (let cell = stack.pop(); cell; cell = stack.pop()) {
    const { left, top, size } = cell;
    const isOutside = left > max.x || left + size < min.x || top > max.y || top + size < min.y;
    if (isOutside || cell.entries.length === 0) {
      continue;
    }
    if (size <= maxSize) {
      cells.push(cell);
    } else {
      cell.children ??= splitCell(cell);
      stack.push(...cell.children);
    }
  }
  return cells;
}

/** Merges cells until all centroids are at least `spacing` apart. */
function groupCells<Item>(cells: Cell<Item>[], spacing: number): CellGroup<Item>[] {
  const groups: CellGroup<Item>[] = [];
  const pending = cells.map(cell => ({
    x: cell.x,
    y: cell.y,
    count: cell.entries.length,
    cells: [cell],
  }));
  for (let group = pending.pop(); group; group = pending.pop()) {
    const { x, y } = group;
    const neighbor = groups.find(other => (other.x - x) ** 2 + (other.y - y) ** 2 < spacing ** 2);
    if (neighbor) {
      // Merging moves the centroid, so the result is compared with the other groups again.
      groups.splice(groups.indexOf(neighbor), 1);
      pending.push(mergeGroups(neighbor, group));
    } else {
      groups.push(group);
    }
  }
  return groups;
}

function mergeGroups<Item>(first: CellGroup<Item>, second: CellGroup<Item>): CellGroup<Item> {
  const count = first.count + second.count;
  return {
    x: (first.x * first.count + second.x * second.count) / count,
    y: (first.y * first.count + second.y * second.count) / count,
    count,
    cells: first.cells.concat(second.cells),
  };
}

function createCluster<Item>(group: CellGroup<Item>): Cluster<Item> {
  const { lat, lng } = unprojectPoint(group);
  return {
    lat,
    lng,
    count: group.count,
    firstItem: group.cells[0].entries[0].item,
    listItems: () => group.cells.flatMap(cell => cell.entries.map(entry => entry.item)),
  };
}
