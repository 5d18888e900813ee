import { findSunsetTime } from '../../../src/domain/geo/solarTime';

// Almanac times, to the minute.
test.each([
  ['London', { lat: 51.51, lon: -0.13 }, '2026-06-21T09:00Z', '2026-06-21T20:21Z'],
  ['Sydney', { lat: -33.87, lon: 151.21 }, '2026-12-20T22:00Z', '2026-12-21T09:05Z'],
  ['Los Angeles', { lat: 34.05, lon: -118.24 }, '2026-06-22T01:00Z', '2026-06-22T03:08Z'],
])('finds the sunset of the local day in %s', (_city, position, date, expectedDate) => {
  const errorMillis = findSunsetTime(Date.parse(date), position) - Date.parse(expectedDate);

  expect(Math.abs(errorMillis)).toBeLessThan(120_000);
});

test('finds no sunset in polar day', () => {
  expect(findSunsetTime(Date.parse('2026-06-21T12:00Z'), { lat: 69.6, lon: 19 })).toBeNull();
});
