import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { buildRouteGpx } from '../../src/formats/gpx/buildGpx';
import { parseGpx } from '../../src/formats/gpx/parseGpx';
import { buildRouteKml } from '../../src/formats/kml/buildKml';
import { parseKml } from '../../src/formats/kml/parseKml';
import { readCaseText } from '../support/files';

const PROPERTY_OPTIONS = { seed: 20_260_523, numRuns: 200 };
const MARKUP_FRAGMENTS = [
  '<',
  '>',
  '&',
  '"',
  "'",
  '&amp;',
  '&#65;',
  ']]>',
  '<!--',
  '</name>',
  '007',
  '1e3',
  '$&',
  ' ',
  '\n',
  'Ю',
  '🪂',
];

const printableNames = fc
  .oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...MARKUP_FRAGMENTS) }))
  .map((name) => name.trim() || null);
// Any UTF-16 code units, with control characters and lone surrogates.
const arbitraryNames = fc.string({
  unit: fc.oneof(fc.nat(0x1f), fc.nat(0xffff)).map((code) => String.fromCharCode(code)),
});

function generateRoutes(names) {
  const point = fc.record({
    name: names,
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    altM: fc.option(fc.integer({ min: -400, max: 9000 })),
  });
  return fc.record({ name: names, points: fc.array(point, { minLength: 2 }) });
}

const listNames = ({ name, points }) => [name, ...points.map((point) => point.name)];

describe.each([
  ['GPX', buildRouteGpx, parseGpx],
  ['KML', buildRouteKml, parseKml],
])('%s', (_, buildText, parseText) => {
  test('returns every coordinate within 1e-6, whatever the names', () => {
    const property = fc.property(generateRoutes(arbitraryNames), (route) => {
      expect(parseText(buildText(route)).routes[0].points).toMatchObject(
        route.points.map(({ lat, lon }) => ({
          lat: expect.closeTo(lat, 6),
          lon: expect.closeTo(lon, 6),
        })),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns every printable name unchanged', () => {
    const property = fc.property(generateRoutes(printableNames), (route) => {
      expect(listNames(parseText(buildText(route)).routes[0])).toEqual(listNames(route));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('is well-formed with markup in the names', () => {
    const property = fc.property(generateRoutes(printableNames), (route) => {
      expect(XMLValidator.validate(buildText(route))).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('drops the characters that XML forbids', () => {
    expect(buildText({ name: 'A\u0000\u001B\uD800\uFFFFB', points: [] })).toContain(
      '<name>AB</name>',
    );
  });

  test('writes coordinates near zero without an exponent', () => {
    const [route] = parseGpx(readCaseText('near-zero-coordinates.gpx')).routes;

    expect(buildText(route)).toMatch(/-0\.0000004[^]*0\.0000007/);
  });
});
