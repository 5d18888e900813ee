import fc from 'fast-check';
import {
  parseCoordinate,
  parseLatitude,
  parseLongitude,
} from '../../../src/formats/coordinates/parseCoordinate';
import negativeZeroEntries from '../../fixtures/cases/coordinate-entry-negative-zero.json';

test.each([
  '47.305',
  '47,305',
  '+47.305°',
  '  47.305\u00A0N\n',
  '\u202A47.305\u202C',
  'n47.305',
  '47 18.3',
  "47°18,3'",
  'N 47° 18.300′',
  '47 18 18',
  '47:18:18 N',
  '47°18\'18"N',
  "47° 18' 18'' N",
  '47°18′18″',
  '47º18’18”',
  '47˚18‘18,0“',
  '47*18`18«',
  'С 47 18 18',
  '47°18′18″ с. ш.',
  '47,305 сш',
  '47d18m18s',
  '47D 18M 18S N',
  '47d18.3m',
  '471818N',
  'N4718.300',
])('reads the latitude %j as 47.305', (text) => {
  expect(parseLatitude(text)).toBeCloseTo(47.305, 9);
});

test.each([
  '-33.5',
  '−33,5',
  '– 33 30',
  '33.5S',
  's 33 30',
  '33°30′ Ю',
  '33 30 00 ю.ш.',
  '33d30mS',
  '33d30m00sS',
  '3330S',
])('reads the latitude %j as -33.5', (text) => {
  expect(parseLatitude(text)).toBe(-33.5);
});

test.each([
  ['011 22.5 E', 11.375],
  ['В 11,375', 11.375],
  ['11°22′30″ в. д.', 11.375],
  ['11D22M30S', 11.375],
  ['00130E', 1.5],
  ['0112230W', -11.375],
  ['W122.25', -122.25],
  ['122 15 з.д.', -122.25],
  ['180', 180],
  ['-180', -180],
])('reads the longitude %j as %d', (text, expectedDeg) => {
  expect(parseLongitude(text)).toBeCloseTo(expectedDeg, 9);
});

test('applies the sign to the whole angle when the degrees are zero', () => {
  const positions = negativeZeroEntries.map(({ lat, lon }) => [
    parseLatitude(lat),
    parseLongitude(lon),
  ]);

  expect(positions).toEqual([
    [51.25, -0.75],
    [expect.closeTo(-0.21, 9), -78.5],
    [-0.1, -0.05],
  ]);
});

test('reads -0 as plain zero', () => {
  expect(parseLatitude('-0')).toBe(0);
});

test.each([
  ['95', 'lat', 'range'],
  ['90 00 01', 'lat', 'range'],
  ['-180.0001', 'lon', 'range'],
  ['47 60', 'lat', 'minutes'],
  ['47 18 60', 'lat', 'minutes'],
  ['11.377 E', 'lat', 'hemisphere'],
  ['Ю 47', 'lon', 'hemisphere'],
  ['-47 S', 'lat', 'signAndHemisphere'],
  ['N -47', 'lat', 'signAndHemisphere'],
  ['33d30m15S', 'lat', 'secondsOrSouth'],
])('refuses %j on axis %s with the error code %s', (text, axis, errorCode) => {
  expect(parseCoordinate(text, axis)).toEqual({ angleDeg: null, errorCode });
});

test.each([
  '',
  '-',
  'E',
  'east',
  '1e1',
  '0x10',
  'Infinity',
  '11.22.37',
  '11,22,37',
  '11.5 30',
  '11 22.5 30',
  '11 -22',
  '11 22 37 5',
  '11°37"',
  "22'",
  'E 11 W',
  '00130',
  '1122E',
  '01122620E',
  '47.305, 11.377',
])('refuses the notation %j', (text) => {
  expect(parseCoordinate(text, 'lon')).toEqual({ angleDeg: null, errorCode: 'notation' });
});

test('reads any degrees, minutes and seconds', () => {
  fc.assert(
    fc.property(fc.nat(179), fc.nat(59), fc.nat(59), (degrees, minutes, seconds) => {
      const arcSeconds = degrees * 3600 + minutes * 60 + seconds;

      expect(parseLongitude(`${degrees}°${minutes}′${seconds}″W`)).toBeCloseTo(
        -arcSeconds / 3600,
        9,
      );
    }),
    { seed: 1 },
  );
});

test('reads a decimal comma with a space after it', () => {
  expect(parseLatitude('47, 34')).toBe(47.34);
});
