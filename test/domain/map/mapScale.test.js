import { UNIT_SYSTEMS } from '../../../src/config/units';
import { calculateBearing } from '../../../src/domain/geo/sphere';
import {
  calculateMetersPerPoint,
  calculateScaleBar,
  unprojectScreenOffset,
} from '../../../src/domain/map/mapScale';

test('has half the equator, 20,015 km, in 512 points at 60° and zoom 0', () => {
  expect((calculateMetersPerPoint(60, 0) * 512) / 1000).toBeCloseTo(20_015, 0);
});

test.each([30, 90, 215])(
  'shows bearing %d° above the center of a map with that heading',
  (headingDeg) => {
    const center = { lat: 47, lon: 11 };

    const position = unprojectScreenOffset(
      { x: 0, y: -100 },
      { center, zoomLevel: 14, headingDeg },
    );

    expect(calculateBearing(center, position)).toBeCloseTo(headingDeg, 1);
  },
);

test('wraps a screen point past the 180° meridian', () => {
  const camera = { center: { lat: 0, lon: 170 }, zoomLevel: 0, headingDeg: 0 };

  expect(unprojectScreenOffset({ x: 128, y: 0 }, camera).lon).toBeCloseTo(-100);
});

test.each([
  ['metric', 3, 200, 'm', 66.7],
  ['metric', 25, 2, 'km', 80],
  ['imperial', 3, 500, 'ft', 50.8],
  ['imperial', 25, 1, 'mi', 64.4],
  ['nautical', 3, 0.1, 'nm', 61.7],
])(
  'chooses a round %s scale bar at %d m per point',
  (units, metersPerPoint, count, unit, length) => {
    expect(calculateScaleBar(metersPerPoint, 100, UNIT_SYSTEMS[units])).toEqual({
      count: expect.closeTo(count),
      unit,
      length: expect.closeTo(length, 1),
    });
  },
);
