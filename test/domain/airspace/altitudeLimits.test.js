import {
  dependsOnTerrain,
  parseAltitudeLimit,
  resolveLimits,
} from '../../../src/domain/airspace/altitudeLimits';

test.each([
  ['GND', 0, 'AGL'],
  ['sfc', 0, 'AGL'],
  ['1200ft GND', 365.76, 'AGL'],
  ['800FT SFC', 243.84, 'AGL'],
  ['450M ASFC', 450, 'AGL'],
  ['1000F AGL', 304.8, 'AGL'],
  ['500 Agl', 152.4, 'AGL'],
  ['1000 ft (AGL)', 304.8, 'AGL'],
  ['2700m AMSL', 2700, 'MSL'],
  ['2500MSL', 762, 'MSL'],
  ['2500m MSL', 2500, 'MSL'],
  ['2500FtAMSL', 762, 'MSL'],
  ["2500' MSL", 762, 'MSL'],
  ['4500ALT', 1371.6, 'MSL'],
  ['4500', 1371.6, 'MSL'],
  ['10,000 ft', 3048, 'MSL'],
  ['10 000 ft', 3048, 'MSL'],
  ['304.800 m', 304.8, 'MSL'],
  ['1219,200 m', 1219.2, 'MSL'],
  ['1500,5 m', 1500.5, 'MSL'],
  ['9000ft (Mo-Fri)', 2743.2, 'MSL'],
  ['FL 105', 3200.4, 'STD'],
  ['(Mo-Fri) FL 65', 1981.2, 'STD'],
  ['fl065', 1981.2, 'STD'],
  ['55 FL', 1676.4, 'STD'],
  ['5000 STD', 1524, 'STD'],
  ['UNL', Infinity, 'MSL'],
  ['UNLIM (Mon-Fri)', Infinity, 'MSL'],
])('reads %s as %d m %s', (text, altitudeM, reference) => {
  expect(parseAltitudeLimit(text)).toEqual({ altitudeM: expect.closeTo(altitudeM, 6), reference });
});

test.each([
  '',
  'FL',
  'NOTAM',
  'Ask on 122.8',
  '1.500 m',
  '12.500 ft',
  '650000 ft',
  '1000 ft above terrain',
  'FL115 / 3000ft AGL',
  'FL65 (1000ft AGL)',
  'FL65 | GND',
])('does not guess the meaning of "%s"', (text) => {
  expect(parseAltitudeLimit(text)).toBeNull();
});

test('takes an unreadable floor as the ground', () => {
  expect(resolveLimits({ floor: 'NOTAM', ceiling: 'FL95' }).floorLimit).toEqual({
    altitudeM: 0,
    reference: 'AGL',
  });
});

test('takes an unreadable ceiling as unlimited', () => {
  expect(resolveLimits({ floor: 'FL95', ceiling: 'NOTAM' }).ceilingLimit.altitudeM).toBe(Infinity);
});

test.each([
  ['FL195', 'FL95'],
  ['FL95', 'GND'],
  ['GND', 'GND'],
  ['UNL', '1000ft AGL'],
])('extends the floor %s under the ceiling %s from the ground to unlimited', (floor, ceiling) => {
  expect(resolveLimits({ floor, ceiling })).toMatchObject({
    floorLimit: { altitudeM: 0 },
    ceilingLimit: { altitudeM: Infinity },
    isAssumed: true,
  });
});

test('accepts a ceiling above ground that is numerically below a fixed floor', () => {
  expect(resolveLimits({ floor: '5000ft MSL', ceiling: '1000ft AGL' }).isAssumed).toBe(false);
});

test.each([
  ['GND', 'FL95', false],
  ['1500m', '3000m', false],
  ['300m AGL', 'FL95', true],
  ['1500m', '600m AGL', true],
])('the limits %s and %s depend on the terrain: %s', (floor, ceiling, expected) => {
  expect(dependsOnTerrain(resolveLimits({ floor, ceiling }))).toBe(expected);
});
