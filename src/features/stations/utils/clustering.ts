import type { Coordinates } from '../../../platform/location';
import type { MapRegion } from '../../../platform/mapView';
import { projectRegion, unprojectPoint, type Point } from './geometry';
import type { Cell, Quadtree } from './Quadtree';

const MAX_MARKER_COUNT = 100;
const MARKER_SPACING_PIXELS = 52;
/** About 2 m. Bounds the depth of the tree for items that share coordinates. */
const MIN_SPACING = 2 ** -24;

interface CellGroup extends Point {
  count: number;
  cells: Cell[];
}

export interface Cluster<Item> extends Coordinates {
  count: number;
  firstItem: Item;
  listItems(): Item[];
}

/**
 * Groups the items in and just around `region` into at most 100 clusters whose markers do not
 * overlap on a map of `widthPixels`. An item belongs to at most one cluster.
 */
export function findClusters<Item extends Coordinates>(
  tree: Quadtree<Item>,
  region: MapRegion,
  widthPixels: number,
): Cluster<Item>[] {
  const { min, max } = projectRegion(region);
  let spacing = Math.max(((max.x - min.x) * MARKER_SPACING_PIXELS) / widthPixels, MIN_SPACING);
  let groups: CellGroup[];
  do {
    groups = groupCells(tree.findCells(min, max, spacing * 2), spacing);
    spacing *= 2;
  } while (groups.length > MAX_MARKER_COUNT);
  return groups.map(group => createCluster(tree, group));
}

/** Merges cells until all centroids are at least `spacing` apart. */
function groupCells(cells: Cell[], spacing: number): CellGroup[] {
  const groups: CellGroup[] = [];
  const pending = cells.map(cell => ({
    x: cell.x,
    y: cell.y,
    count: cell.end - cell.start,
    cells: [cell],
  }));
  for (let group = pending.pop(); group; group = pending.pop()) {
    const neighborIndex = findNeighborIndex(groups, group, spacing);
    if (neighborIndex === -1) {
      groups.push(group);
    } else {
      // Merging moves the centroid, so the result is compared with the other groups again.
      const [neighbor] = groups.splice(neighborIndex, 1);
      pending.push(mergeGroups(neighbor, group));
    }
  }
  return groups;
}

function findNeighborIndex(points: Point[], { x, y }: Point, distance: number): number {
  for (let index = points.length - 1; index >= 0; index--) {
    const deltaX = points[index].x - x;
    const deltaY = points[index].y - y;
    if (deltaX * deltaX + deltaY * deltaY < distance * distance) {
      return index;
    }
  }
  return -1;
}

function mergeGroups(first: CellGroup, second: CellGroup): CellGroup {
  const count = first.count + second.count;
  return {
    x: (first.x * first.count + second.x * second.count) / count,
    y: (first.y * first.count + second.y * second.count) / count,
    count,
    cells: first.cells.concat(second.cells),
  };
}

function createCluster<Item extends Coordinates>(
  tree: Quadtree<Item>,
  group: CellGroup,
): Cluster<Item> {
  const { lat, lng } = unprojectPoint(group);
  return {
    lat,
    lng,
    count: group.count,
    firstItem: tree.getFirstItem(group.cells[0]),
    listItems: () => group.cells.flatMap(cell => tree.listItems(cell)),
  };
}
