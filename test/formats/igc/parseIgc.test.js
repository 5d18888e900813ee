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

test('reads a pressure altitude of 00000 as unknown', () => {
  const [point] = parseRecords('B1128004718300N01122620EA0000001130');

  expect(point).toMatchObject({ baroAltM: null, pressureHpa: null });
});

test('keeps a two-dimensional fix without its GPS altitude', () => {
  const [point] = parseRecords('B1128004718300N01122620EV0100001130');

  expect(point).toMatchObject({ gpsAltM: null, baroAltM: 1000 });
});

test.each([
  ['is truncated', 'B112801471830'],
  ['has a latitude above 90 degrees', 'B1128019718300N01122620EA0100001130'],
  ['has an impossible time', 'B2961014718300N01122620EA0100001130'],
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
])('rejects %s', (_, text) => {
  expect(() => parseIgc(text)).toThrow(expect.objectContaining({ code: 'invalidIgc' }));
});
