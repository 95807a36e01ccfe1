import {
  calculateBounds,
  calculateDistanceMeters,
  formatDistance,
} from '../../src/utils/geography';

it.each([
  [0, '10 m'],
  [347, '350 m'],
  [996, '1 km'],
  [1_234, '1.2 km'],
  [12_345, '12 km'],
])('formats %d meters as "%s"', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});

it('is within 50 m of the great-circle distance across a city', () => {
  const distance = calculateDistanceMeters(
    { lat: 48.853, lng: 2.3499 },
    { lat: 48.8049, lng: 2.1204 },
  );

  expect(distance).toBeCloseTo(17_630, -2);
});

it('gives the bounds of a single point an area', () => {
  const { south, north, west, east } = calculateBounds([{ lat: 48.85, lng: 2.35 }]);

  expect((north - south) * (east - west)).toBeGreaterThan(0);
});
