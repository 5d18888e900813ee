import { readFileSync } from 'node:fs';
import { parseIgc } from '../../../src/formats/igc/parseIgc';

const HEADER_LINES = ['AXXX000', 'HFDTE230526'];
const FIX_LINE = 'B1128004718300N01122620EA0100001130';

function parseRecords(...lines) {
  return parseIgc([...HEADER_LINES, ...lines].join('\n')).points;
}

test('converts a B record to a stored track point', () => {
  expect(parseRecords(FIX_LINE)).toEqual([
    {
      t: Date.UTC(2026, 4, 23, 11, 28),
      lat: expect.closeTo(47.305, 6),
      lon: expect.closeTo(11.377, 6),
      gpsAltM: 1130,
      baroAltM: 1000,
      // The standard atmosphere at 1,000 m.
      pressureHpa: expect.closeTo(898.75, 1),
      speedMs: null,
      headingDeg: null,
      accuracyM: null,
      varioMs: null,
    },
  ]);
});

test('advances the date at UTC midnight', () => {
  const { points } = parseIgc(readFileSync('test/fixtures/cases/midnight-rollover.igc', 'utf8'));

  expect(points.at(-1).t).toBe(Date.UTC(2024, 0, 1, 0, 0, 1));
});

test.each(['00000', '99999', '-9999'])('reads a pressure altitude of %s as unknown', (altitude) => {
  const [point] = parseRecords(`B1128004718300N01122620EA${altitude}01130`);

  expect(point).toMatchObject({ baroAltM: null, pressureHpa: null });
});

test.each(['HFALG:ELL', 'HFALGALTGPS:ELL', 'hfalgGPSAltitude: ell'])(
  'converts GPS altitude to sea level after the header %s',
  (header) => {
    const [point] = parseRecords(header, 'B1128004652459N10226924EA0100001130');

    // NGA's EGM96 test data has a geoid height of -43.6 m at 46.874319 N, 102.448729 E.
    expect(point.gpsAltM).toBeCloseTo(1173.6, 0);
  },
);

test('keeps a GPS altitude that is declared as above sea level', () => {
  expect(parseRecords('HFALGALTGPS:GEO', FIX_LINE)[0].gpsAltM).toBe(1130);
});

test('derives no pressure from a pressure altitude that is declared as above sea level', () => {
  const [point] = parseRecords('HFALPALTPRESSURE:MSL', FIX_LINE);

  expect(point).toMatchObject({ baroAltM: 1000, pressureHpa: null });
});

test('keeps a two-dimensional fix without its GPS altitude', () => {
  const [point] = parseRecords('B1128004718300N01122620EV0100001130');

  expect(point).toMatchObject({ gpsAltM: null, baroAltM: 1000 });
});

test.each([
  ['is truncated', 'B112801471830'],
  ['has a latitude above 90 degrees', 'B1128019718300N01122620EA0100001130'],
  ['has an impossible time', 'B2961014718300N01122620EA0100001130'],
  ['follows a second, impossible date', `HFDTE235958\n${FIX_LINE}`],
])('skips a record that %s', (_, line) => {
  expect(parseRecords(FIX_LINE, line)).toHaveLength(1);
});

test.each([
  ['CRLF', '\r\n'],
  ['CR', '\r'],
])('reads %s line endings', (_, lineEnding) => {
  expect(parseIgc([...HEADER_LINES, FIX_LINE].join(lineEnding)).points).toHaveLength(1);
});

test.each([
  ['another format', '<gpx></gpx>'],
  ['a file without a date', `AXXX000\n${FIX_LINE}`],
  ['a file without fixes', HEADER_LINES.join('\n')],
  ['an impossible date', `AXXX000\nHFDTE000000\n${FIX_LINE}`],
])('rejects %s', (_, text) => {
  expect(() => parseIgc(text)).toThrow(expect.objectContaining({ code: 'invalidIgc' }));
});

test.each([
  ['no A record', ['HFDTE230526', FIX_LINE]],
  ['spaces in the date header', ['AXXX000', 'HFDTEDATE: 230526, 01', FIX_LINE]],
  ['lower-case records', ['axxx000', 'hfdte230526', FIX_LINE.toLowerCase()]],
])('gives the same points with %s', (_, lines) => {
  expect(parseIgc(lines.join('\n')).points).toEqual(parseRecords(FIX_LINE));
});

test('keeps the date after a single record with a wrong time', () => {
  const lines = ['112800', '030000', '112802'].map((time) => FIX_LINE.replace('112800', time));

  expect(parseRecords(...lines).map(({ t }) => t)).toEqual([
    Date.UTC(2026, 4, 23, 11, 28, 0),
    Date.UTC(2026, 4, 23, 11, 28, 2),
  ]);
});

test('counts the records from before the first fix as skipped', () => {
  const text = [...HEADER_LINES, 'B1127590000000N00000000EV0100000000', FIX_LINE].join('\n');

  expect(parseIgc(text).skippedPointCount).toBe(1);
});

test.each([
  ['Emberger Alm', 'Emberger Alm'],
  [' None', null],
])('reads the site "%s" as the name %s', (site, expected) => {
  expect(parseIgc([...HEADER_LINES, `HOSITSite:${site}`, FIX_LINE].join('\r\n')).name).toBe(
    expected,
  );
});
