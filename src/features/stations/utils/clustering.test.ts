import { generateStations } from '../../../../dev/seed/stations';
import { findClusters } from './clustering';
import { CAPITAL, createRegion, projectCoordinates } from './geometry';
import { Quadtree } from './Quadtree';

const PHONE_WIDTH = 390;
const KOREA = { lat: 36, lng: 127.8, latDelta: 9, lngDelta: 6 };
const DELTAS = Array.from({ length: 40 }, (_, step) => 360 / 1.5 ** step);

describe.each([3_000, 30_000])('with %d stations', stationCount => {
  const stations = generateStations(stationCount);
  const index = new Quadtree(stations);

  test.each([320, 430, 1366])('any zoom has at most 100 markers at width %d', width => {
    const markerCounts = DELTAS.map(
      delta =>
        findClusters(index, { ...CAPITAL, latDelta: delta * 2, lngDelta: delta }, width).length,
    );

    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
  });

  test.each([1, 2, 5, 20])('counts add up to the total with Korea %d times in view', factor => {
    const region = { ...KOREA, latDelta: 9 * factor, lngDelta: 6 * factor };

    const clusters = findClusters(index, region, PHONE_WIDTH);

    expect(clusters.reduce((sum, cluster) => sum + cluster.count, 0)).toBe(stationCount);
  });

  test('each station in view belongs to exactly one cluster', () => {
    const stationsInView = stations.filter(
      ({ lat, lng }) => Math.abs(lat - CAPITAL.lat) < 0.05 && Math.abs(lng - CAPITAL.lng) < 0.05,
    );

    const items = findClusters(index, createRegion(CAPITAL, 0.1), PHONE_WIDTH).flatMap(cluster =>
      cluster.listItems(),
    );

    const distinctItems = new Set(items);
    expect(distinctItems.size).toBe(items.length);
    expect(stationsInView.filter(station => !distinctItems.has(station))).toEqual([]);
  });

  test('markers are at least 52 pixels apart', () => {
    const points = findClusters(index, createRegion(CAPITAL, 0.36), 400).map(projectCoordinates);
    const pixelsPerUnit = 400 / 0.001;

    const distances = points.flatMap((point, pointIndex) =>
      points.slice(pointIndex + 1).map(other => Math.hypot(other.x - point.x, other.y - point.y)),
    );

    expect(Math.min(...distances) * pixelsPerUnit).toBeGreaterThanOrEqual(52);
  });
});

test('stations outside the region have no marker', () => {
  const index = new Quadtree([CAPITAL, { lat: 35.18, lng: 129.07 }]);

  const clusters = findClusters(index, createRegion(CAPITAL, 0.1), PHONE_WIDTH);

  expect(clusters.map(cluster => cluster.listItems())).toEqual([[CAPITAL]]);
});

test('a cluster is positioned at the centroid of its stations', () => {
  const index = new Quadtree([
    { lat: 37.5, lng: 127 },
    { lat: 37.5, lng: 127.02 },
  ]);

  const [cluster] = findClusters(index, KOREA, PHONE_WIDTH);

  expect(cluster.lat).toBeCloseTo(37.5, 6);
  expect(cluster.lng).toBeCloseTo(127.01, 6);
});

test('stations that share coordinates stay one cluster at the closest zoom', () => {
  const index = new Quadtree([{ ...CAPITAL }, { ...CAPITAL }, { ...CAPITAL }]);

  const clusters = findClusters(index, createRegion(CAPITAL, 0), PHONE_WIDTH);

  expect(clusters.map(cluster => cluster.count)).toEqual([3]);
});

test('an empty index has no clusters', () => {
  expect(findClusters(new Quadtree([]), KOREA, PHONE_WIDTH)).toEqual([]);
});
