import { parseGpx } from '../../src/formats/gpx/parseGpx';
import { parseKml } from '../../src/formats/kml/parseKml';
import { wrapGpx, wrapKml } from '../fixtures/geoFiles';

// Long enough to be parsed in many fragments.
const POINT_COUNT = 2000;
const INDEXES = Array.from({ length: POINT_COUNT }, (_, index) => index);

const ROUTE_POINTS = INDEXES.map(
  (index) => `<rtept lat="47" lon="${index / 100}"><name>TP${index}</name></rtept>\n`,
);
const ROUTE_GPX = `<gpx>\n<rte>\n${ROUTE_POINTS.join('')}</rte></gpx>`;
const LINE_KML = wrapKml(
  `<Placemark><LineString><coordinates>${INDEXES.map((index) => `${index / 100}, 47, 900`).join(' ')}</coordinates></LineString></Placemark>`,
);

const overwriteBlock = (text, filler) =>
  text.slice(0, 9000) + filler.repeat(512) + text.slice(9512);

test.each([
  ['GPX', () => parseGpx(ROUTE_GPX)],
  ['KML', () => parseKml(LINE_KML)],
])('reads every point of a long %s route in order', (_, parseText) => {
  const [{ points }] = parseText().routes;

  expect(points.map(({ lon }) => lon)).toEqual(INDEXES.map((index) => index / 100));
});

test.each([
  ['a zeroed block', overwriteBlock(ROUTE_GPX, '\0')],
  ['a misspelled start tag', ROUTE_GPX.replace('<rtept lat="47" lon="15"', '<rtepu lon="15"')],
  ['a lost quote', ROUTE_GPX.replace('lon="15"', 'lon="15')],
  ['a point after the end of the root', `${ROUTE_GPX}<wpt lat="1" lon="2"/>`],
])('refuses a GPX with %s', (_, text) => {
  expect(() => parseGpx(text)).toThrow(expect.objectContaining({ code: 'malformedXml' }));
});

test('refuses a GPX in which an empty point has lost its bracket', () => {
  const text = wrapGpx('<rte><rtept lat="1" lon="2"/>rtept lat="1" lon="3"/></rte>');

  expect(() => parseGpx(text)).toThrow(expect.objectContaining({ code: 'invalidXml' }));
});

test('refuses a KML with a zeroed block among its coordinates', () => {
  expect(() => parseKml(overwriteBlock(LINE_KML, '\0'))).toThrow(
    expect.objectContaining({ code: 'malformedXml' }),
  );
});

test('names the line of a mismatched tag', () => {
  expect(() => parseGpx(ROUTE_GPX.replace('TP1500</name>', 'TP1500</mane>'))).toThrow(
    expect.objectContaining({ values: { lineNumber: 1503 } }),
  );
});

test.each([
  ['a bare ampersand', '<name>Hike & Fly</name>', 'Hike & Fly'],
  ['tags in a comment', '<!-- </rte> --><name>A</name>', 'A'],
  ['tags in a CDATA section', '<name><![CDATA[</rte>]]></name>', '</rte>'],
])('accepts %s', (_, content, expected) => {
  expect(parseGpx(wrapGpx(`<rte>${content}</rte>`)).routes[0].name).toBe(expected);
});
