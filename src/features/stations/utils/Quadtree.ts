import type { Coordinates } from '../../../platform/location';
import { projectCoordinates, type Point } from './geometry';

/** A square of the tree, holding the items from `start` up to `end`. `x`, `y` is their centroid. */
export interface Cell extends Point {
  readonly left: number;
  readonly top: number;
  readonly size: number;
  readonly start: number;
  readonly end: number;
  /** Computed on first use, so only the areas that a member looks at are subdivided. */
  children: Cell[] | null;
}

/**
 * A spatial index in Web Mercator units. Splitting a cell reorders its range of the three parallel
 * arrays in place, so the tree allocates nothing per item.
 */
export class Quadtree<Item extends Coordinates> {
  private readonly items: Item[];
  private readonly xValues: Float64Array;
  private readonly yValues: Float64Array;
  private readonly root: Cell;

  constructor(items: readonly Item[]) {
    this.items = items.slice();
    this.xValues = new Float64Array(items.length);
    this.yValues = new Float64Array(items.length);
    for (let index = 0; index < items.length; index++) {
      const { x, y } = projectCoordinates(items[index]);
      this.xValues[index] = x;
      this.yValues[index] = y;
    }
    this.root = this.createCell(0, items.length, 0, 0, 1);
  }

  /** The non-empty cells, no larger than `maxSize`, that intersect the box from `min` to `max`. */
  findCells(min: Point, max: Point, maxSize: number): Cell[] {
    const cells: Cell[] = [];
    const stack = [this.root];
    for (let cell = stack.pop(); cell; cell = stack.pop()) {
      const { left, top, size } = cell;
      const isOutside = left > max.x || left + size < min.x || top > max.y || top + size < min.y;
      if (isOutside || cell.start === cell.end) {
        continue;
      }
      if (size <= maxSize) {
        cells.push(cell);
      } else {
        cell.children ??= this.splitCell(cell);
        stack.push(...cell.children);
      }
    }
    return cells;
  }

  getFirstItem(cell: Cell): Item {
    return this.items[cell.start];
  }

  listItems(cell: Cell): Item[] {
    return this.items.slice(cell.start, cell.end);
  }

  private createCell(start: number, end: number, left: number, top: number, size: number): Cell {
    const { xValues, yValues } = this;
    let sumX = 0;
    let sumY = 0;
    for (let index = start; index < end; index++) {
      sumX += xValues[index];
      sumY += yValues[index];
    }
    const count = end - start;
    return { x: sumX / count, y: sumY / count, left, top, size, start, end, children: null };
  }

  private splitCell({ start, end, left, top, size }: Cell): Cell[] {
    const half = size / 2;
    const southStart = this.partitionRange(start, end, this.yValues, top + half);
    const northEastStart = this.partitionRange(start, southStart, this.xValues, left + half);
    const southEastStart = this.partitionRange(southStart, end, this.xValues, left + half);
    return [
      this.createCell(start, northEastStart, left, top, half),
      this.createCell(northEastStart, southStart, left + half, top, half),
      this.createCell(southStart, southEastStart, left, top + half, half),
      this.createCell(southEastStart, end, left + half, top + half, half),
    ];
  }

  /** Moves the items whose value is below `pivot` to the front; returns the index of the rest. */
  private partitionRange(start: number, end: number, values: Float64Array, pivot: number): number {
    let low = start;
    let high = end - 1;
    while (low <= high) {
      if (values[low] < pivot) {
        low++;
      } else if (values[high] >= pivot) {
        high--;
      } else {
        this.swapItems(low++, high--);
      }
    }
    return low;
  }

  private swapItems(first: number, second: number): void {
    const { items, xValues, yValues } = this;
    const item = items[first];
    const x = xValues[first];
    const y = yValues[first];
    items[first] = items[second];
    xValues[first] = xValues[second];
    yValues[first] = yValues[second];
    items[second] = item;
    xValues[second] = x;
    yValues[second] = y;
  }
}
