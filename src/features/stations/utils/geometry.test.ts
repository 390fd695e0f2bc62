import { CAPITAL, computeDistanceMeters, fitRegion, isSameSite } from './geometry';

test('Seoul and Busan are 325 km apart', () => {
  const meters = computeDistanceMeters(CAPITAL, { lat: 35.1796, lng: 129.0756 });

  expect(Math.round(meters / 1000)).toBe(325);
});

test('a fitted region has a margin around its positions', () => {
  const region = fitRegion([
    { lat: 35, lng: 126 },
    { lat: 37, lng: 130 },
  ]);

  expect(region).toEqual({ lat: 36, lng: 128, latDelta: 3, lngDelta: 6 });
});

test.each([
  { offsetDegrees: 0, expected: true },
  { offsetDegrees: 0.0002, expected: true },
  { offsetDegrees: 0.0004, expected: false },
])('isSameSite is $expected at $offsetDegrees degrees', ({ offsetDegrees, expected }) => {
  expect(isSameSite([CAPITAL, { ...CAPITAL, lat: CAPITAL.lat + offsetDegrees }])).toBe(expected);
});
