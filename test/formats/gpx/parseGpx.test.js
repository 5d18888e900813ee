import { calculatePathLength } from '../../../src/domain/geo/sphere';
import { parseGpx } from '../../../src/formats/gpx/parseGpx';
import { ROUTE_GPX, wrapGpx } from '../../fixtures/geoFiles';
import { readCaseText } from '../../support/files';

const parseWaypoint = (content) =>
  parseGpx(wrapGpx(`<wpt lat="1" lon="2">${content}</wpt>`)).waypoints[0];
const parseTrack = (content) =>
  parseGpx(wrapGpx(`<trk><trkseg>${content}</trkseg></trk>`)).tracks[0];

test('reads every field of a waypoint', () => {
  expect(parseWaypoint('<ele>-3.5</ele><name>A</name><desc>B</desc><link href="c.jpg"/>')).toEqual({
    lat: 1,
    lon: 2,
    altM: -3.5,
    code: null,
    kind: 'other',
    name: 'A',
    description: 'B',
    links: ['c.jpg'],
  });
});

test.each(['', '-32768', '1e25'])('reads the elevation "%s" as unknown', (elevation) => {
  expect(parseWaypoint(`<ele>${elevation}</ele>`).altM).toBeNull();
});

test('leaves the elevation 1,460 unknown, and quotes it', () => {
  expect(parseWaypoint('<ele>1,460</ele>')).toMatchObject({
    altM: null,
    unclearElevation: '1,460',
  });
});

test('keeps names that look like numbers or booleans as text', () => {
  const { waypoints } = parseGpx(readCaseText('numeric-names.gpx'));

  expect(waypoints.map(({ name }) => name)).toEqual(['007', '2E3', 'true']);
});

test.each([
  ['A &amp; B', 'A & B'],
  ['&amp;lt;', '&lt;'],
  ['&#1070;&#x446;&#x430; &#x1FA82;', 'Юца 🪂'],
  ['<![CDATA[<b> &amp;]]>', '<b> &amp;'],
])('decodes the name %s as %s', (source, expected) => {
  expect(parseWaypoint(`<name>${source}</name>`).name).toBe(expected);
});

test('reads a route across the 180° meridian', () => {
  const [{ points }] = parseGpx(readCaseText('antimeridian-route.gpx')).routes;

  expect(calculatePathLength(points)).toBeCloseTo(12_965.4, 1);
});

test('joins the segments of a track and keeps tracks apart', () => {
  const { tracks } = parseGpx(readCaseText('multiple-segments.gpx'));

  expect(tracks.map(({ points }) => points.length)).toEqual([3, 2]);
});

test('converts times with a zone offset to UTC', () => {
  const [{ points }] = parseGpx(readCaseText('time-zone-offset.gpx')).tracks;

  expect(points.map(({ t }) => t)).toEqual([
    Date.UTC(2024, 6, 1, 19, 45),
    Date.UTC(2024, 6, 1, 20, 15, 0, 500),
  ]);
});

test.each([
  '2024-07-01T12:00:00',
  '2024-07-01 12:00:00Z',
  '2024-07-01T12:00:00.0000000Z',
  '2024-07-01T08:30:00-0330',
  '2024-07-01T14:00+02',
])('reads the time %s as noon UTC', (time) => {
  const { points } = parseTrack(`<trkpt lat="1" lon="2"><time>${time}</time></trkpt>`);

  expect(points[0].t).toBe(Date.UTC(2024, 6, 1, 12));
});

test('skips and counts a damaged track point', () => {
  const track = parseTrack('<trkpt lat="1" lon="2"/><trkpt lat="NaN" lon="2"/>');

  expect(track).toMatchObject({ points: [{ lat: 1, lon: 2 }], skippedPointCount: 1 });
});

test.each([
  ['white space before the declaration', (text) => `\n  ${text}`],
  ['CRLF line ends', (text) => text.replaceAll('><', '>\r\n<')],
  [
    'comments around the root',
    (text) => `${text.replace('<gpx', '<!-- <kml> --><gpx')}<!-- end -->`,
  ],
  ['namespace prefixes', (text) => text.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  [
    'upper-case markup',
    (text) => text.replace(/<\/?\w+|lat=|lon=/g, (markup) => markup.toUpperCase()),
  ],
  ['single quotes', (text) => text.replaceAll('"', "'")],
  ['decimal commas', (text) => text.replace(/(\d\d)\.(\d)/g, '$1,$2')],
])('gives the same result with %s', (_, changeText) => {
  expect(parseGpx(changeText(ROUTE_GPX))).toEqual(parseGpx(ROUTE_GPX));
});

test.each([
  ['an empty text', '', 'unknownFormat'],
  ['another root element', '<html><gpx></gpx></html>', 'unknownFormat'],
  ['a file that ends after a complete element', ROUTE_GPX.replace('</gpx>', ''), 'truncated'],
  ['an unclosed comment', wrapGpx('<!-- '), 'malformedXml'],
  [
    'an unclosed point, which would hide the following ones',
    ROUTE_GPX.replace('"/>', '">'),
    'malformedXml',
  ],
  ['a surplus closing tag', ROUTE_GPX.replace('"/>', '"/></rtept>'), 'malformedXml'],
  ['a latitude of 95', wrapGpx('<wpt lat="95" lon="2"/>'), 'invalidPosition'],
  ['a point without a longitude', wrapGpx('<rte><rtept lat="1"/></rte>'), 'invalidPosition'],
])('rejects %s', (_, text, code) => {
  expect(() => parseGpx(text)).toThrow(expect.objectContaining({ code }));
});
