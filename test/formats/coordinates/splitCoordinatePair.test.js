import fc from 'fast-check';
import { parseLatitude, parseLongitude } from '../../../src/formats/coordinates/parseCoordinate';
import { splitCoordinatePair } from '../../../src/formats/coordinates/splitCoordinatePair';
import { getFormatter } from '../../../src/i18n/formatter';

function parsePair(text) {
  const { lat, lon } = splitCoordinatePair(text);
  return [parseLatitude(lat), parseLongitude(lon)];
}

test.each([
  '47.305, -11.375',
  '47.305,-11.375',
  '47.305 -11.375',
  '47.305\t-11.375',
  '47.305\n-11.375',
  '(47.305, -11.375)',
  '47.305 / -11.375',
  '47,305 -11,375',
  '47,305, -11,375',
  '47,305,-11,375',
  '47,305; -11,375',
  '47 18.3 -11 22.5',
  '47 18 18 -11 22 30',
  '47°18\'18.0"N 11°22\'30.0"W',
  'N 47° 18.300 W 011° 22.500',
  '47.305N11.375W',
  'W11.375 N47.305',
  '471818N0112230W',
  '4718.300N,01122.500W',
  '47d18m18s -11d22m30s',
  '47°18′18″ с. ш. 11°22′30″ з. д.',
])('splits %j', (text) => {
  expect(parsePair(text)).toEqual([expect.closeTo(47.305, 9), expect.closeTo(-11.375, 9)]);
});

test.each(['47,11', '47, 34', '47 11', '47 11.5', '47 18 18', '47 18,5', '47°18′18″N'])(
  'does not split the single coordinate %j',
  (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  },
);

test.each([
  '47 60',
  '47 18 60',
  '47 18 30 5',
  '47.3 05',
  '47,18,30',
  '47 W 11',
  '47 N 11 N',
  '33d30m15S 70d30m15W',
  '95.0, 11.0',
  '11.377,47.305,1900',
])('does not split the ambiguous or invalid text %j', (text) => {
  expect(splitCoordinatePair(text)).toBeNull();
});

test.each(['en', 'ru'])('reads back any position as the app displays it in %s', (language) => {
  const createAngleArbitrary = (maxDeg) => fc.double({ min: -maxDeg, max: maxDeg, noNaN: true });
  fc.assert(
    fc.property(createAngleArbitrary(90), createAngleArbitrary(180), (lat, lon) => {
      const text = getFormatter(language, 'metric').formatCoordinates({ lat, lon });

      expect(parsePair(text)).toEqual([expect.closeTo(lat, 4), expect.closeTo(lon, 4)]);
    }),
    { seed: 1 },
  );
});
