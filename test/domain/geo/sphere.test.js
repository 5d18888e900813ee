import { calculateAngleDifference } from '../../../src/domain/geo/angles';
import { calculateBoundingBox } from '../../../src/domain/geo/lineCoordinates';
import {
  calculateBearing,
  calculateDestination,
  calculateDistance,
} from '../../../src/domain/geo/sphere';

test('one degree of latitude is 111,195 m on the 6,371 km sphere', () => {
  expect(calculateDistance({ lat: 46, lon: 10 }, { lat: 47, lon: 10 })).toBeCloseTo(111_194.9, 1);
});

test('measures the short way across the antimeridian', () => {
  expect(calculateDistance({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(
    111_194.9,
    1,
  );
});

test('the bearing due west is 270°', () => {
  expect(calculateBearing({ lat: 0, lon: 10 }, { lat: 0, lon: 9 })).toBeCloseTo(270);
});

test('a destination past the antimeridian has a negative longitude', () => {
  expect(calculateDestination({ lat: 0, lon: 179.5 }, 90, 111_194.9).lon).toBeCloseTo(-179.5, 5);
});

test('a turn across north takes the short way', () => {
  expect(calculateAngleDifference(350, 10)).toBe(20);
});

test('the bounding box of a path across the antimeridian stays narrow', () => {
  const points = [
    { lat: -17, lon: 179 },
    { lat: -16, lon: -179 },
  ];

  expect(calculateBoundingBox(points)).toEqual([179, -17, 181, -16]);
});
