import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FormatError } from '../../../src/formats/FormatError';
import { isOpenAir } from '../../../src/formats/openair/isOpenAir';
import { parseOpenAir } from '../../../src/formats/openair/parseOpenAir';
import { calculateAreaKm2, isInPolygon } from '../../support/polygons';

const HEADER = 'AC R\nAN ZONE\nAL GND\nAH FL95\n';
const CENTER = 'V X=46:00:00 N 010:00:00 E\n';
const POINTS = 'DP 46:00:00 N 010:00:00 E\nDP 46:30:00 N 010:00:00 E\nDP 46:30:00 N 010:15:00 E\n';
const TRIANGLE = [
  [46, 10],
  [46.5, 10],
  [46.5, 10.25],
];

function parseCase(fileName) {
  const bytes = readFileSync(path.join(__dirname, '../../fixtures/cases', fileName));
  return parseOpenAir(new TextDecoder().decode(bytes));
}

function parsePolygon(geometryText) {
  return parseOpenAir(HEADER + geometryText).airspaces[0].polygon;
}

describe('header records', () => {
  test('reads the type, frequency and station of an unclassified airspace', () => {
    expect(parseCase('unclassified-with-type.txt')).toMatchObject({
      airspaces: [{ cls: 'UNC', type: 'P', frequency: '123.455', station: 'Valley Info' }],
      skippedLineCount: 0,
    });
  });

  test('keeps limits as written', () => {
    const { airspaces } = parseCase('limits-above-ground.txt');

    expect(airspaces.map(({ floor, ceiling }) => [floor, ceiling])).toEqual([
      ['SFC', '1200ft GND'],
      ['450M ASFC', '2700m AMSL'],
      ['800FT SFC', 'FL 105'],
    ]);
  });

  test('reads the shape of a file in a legacy encoding', () => {
    const [{ polygon }] = parseCase('cyrillic-windows-1251.txt').airspaces;

    expect(calculateAreaKm2(polygon)).toBeCloseTo(85.81, 1);
  });

  test.each([
    'SP 0,1,255,0,0',
    'SB -1,-1,-1',
    'AT 46:10:00 N 010:05:00 E',
    'V Z=100',
    'AA NONE',
    'AX 7000',
    '* note',
  ])('does not count "%s" as skipped', (line) => {
    expect(parseOpenAir(`${HEADER}${line}\n${POINTS}`).skippedLineCount).toBe(0);
  });

  test('ignores a block that only sets the style of a class', () => {
    expect(parseOpenAir(`AC C\nSP 0,1,0,0,255\n${HEADER}${POINTS}`).omittedAirspaces).toEqual([]);
  });

  test('does not add a terrain outline to the airspace before it', () => {
    expect(parsePolygon(`${POINTS}TC Lake\nDP 47:00:00 N 011:00:00 E\n`)).toEqual(TRIANGLE);
  });

  test('starts a new airspace at a name that follows a shape', () => {
    const { airspaces } = parseOpenAir(`${HEADER}${POINTS}AN NEXT\nAL GND\nAH FL65\n${POINTS}`);

    expect(airspaces).toMatchObject([
      { name: 'ZONE', ceiling: 'FL95', isIncomplete: false },
      { name: 'NEXT', ceiling: 'FL65', isIncomplete: true },
    ]);
  });
});

describe('coordinates', () => {
  test.each([
    '46:30:36 N 010:15:18 E',
    '46:30:36N010:15:18E',
    '46:30:36.00 n 10:15:18.00 e',
    '46:30.6N,010:15.3E,0.0M',
    '46:30,6 N 010:15,3 E',
    '46.51 N 10.255 E',
    '46 30 36 N 010 15 18 E',
    `46°30'36"N 10°15'18"E`,
    '463036N 0101518E',
    '4630.6N 01015.3E',
    'N46:30:36 E010:15:18',
    '46:30:36 N 010:15:18 E   c29',
    '46:30:36 N 010:15:18 E ; border',
  ])('reads %s', (text) => {
    expect(parsePolygon(`DP ${text}\n${POINTS}`)[0]).toEqual([
      expect.closeTo(46.51, 9),
      expect.closeTo(10.255, 9),
    ]);
  });

  test('keeps the sign of a position less than one degree south and west', () => {
    expect(parsePolygon(`DP 00:30:00 S 000:15:00 W\n${POINTS}`)[0]).toEqual([-0.5, -0.25]);
  });

  test.each([
    '95:00:00 N 010:00:00 E',
    '46:75:00 N 010:00:00 E',
    '46:00:00 N 010:0',
    '46:00:00 010:00:00',
  ])('skips %s', (text) => {
    expect(parseOpenAir(`${HEADER}DP ${text}\n${POINTS}`).skippedLineNumbers).toEqual([5]);
  });
});

describe('shapes', () => {
  test('reads the radius of a circle in nautical miles', () => {
    expect(calculateAreaKm2(parsePolygon(`${CENTER}DC 5\n`))).toBeCloseTo(Math.PI * 9.26 ** 2, 0);
  });

  test('applies a direction that follows the center', () => {
    const [{ polygon }] = parseCase('arc-direction-after-center.txt').airspaces;

    expect(calculateAreaKm2(polygon)).toBeCloseTo(129.3, 0);
  });

  test('resets the direction to clockwise at the next airspace', () => {
    const [, { polygon }] = parseCase('arc-direction-after-center.txt').airspaces;

    expect(calculateAreaKm2(polygon)).toBeCloseTo(43.1, 0);
  });

  test.each([
    ['+', 10.05],
    ['-', 9.95],
  ])('draws an arc between two points in the direction %s', (direction, insideLon) => {
    const polygon = parsePolygon(
      `${CENTER}V D=${direction}\nDB 46:06:00 N 010:00:00 E, 45:54:00 N 010:00:00 E\n`,
    );

    expect([9.95, 10.05].filter((lon) => isInPolygon(polygon, [46, lon]))).toEqual([insideLon]);
  });

  test('carries a center over to the next airspace', () => {
    const { airspaces } = parseOpenAir(`${HEADER}${CENTER}DC 5\n${HEADER}DC 1\n`);

    expect(isInPolygon(airspaces[1].polygon, [46, 10])).toBe(true);
  });

  test('does not draw a circle around the previous center when its own is unreadable', () => {
    const { omittedAirspaces } = parseOpenAir(
      `${HEADER}${CENTER}DC 5\n${HEADER}V X=47:00 N\nDC 1\n`,
    );

    expect(omittedAirspaces).toMatchObject([{ lineNumber: 7 }]);
  });

  test('keeps both circles of one block', () => {
    const { airspaces } = parseOpenAir(
      `${HEADER}${CENTER}DC 1\nV X=47:00:00 N 010:00:00 E\nDC 1\n`,
    );

    expect(airspaces).toHaveLength(2);
  });

  test('gives an airway half of its width on each side', () => {
    const [{ polygon }] = parseCase('airway-dy.txt').airspaces;

    expect(
      [9.964, 9.982, 10.018, 10.036].filter((lon) => isInPolygon(polygon, [46.5, lon])),
    ).toEqual([9.982, 10.018]);
  });

  test('keeps the width of an airway around a corner', () => {
    const polygon = parsePolygon(`V W=2\n${POINTS.replaceAll('DP', 'DY')}`);

    // The center line is 55.6 + 19.1 km long, and the rounded outer corner takes 0.7 km² off.
    expect(calculateAreaKm2(polygon)).toBeCloseTo(74.73 * 3.704 - 0.74, 0);
  });
});

describe('damaged files', () => {
  test('skips prose inside a polygon, reports its line and marks the airspace incomplete', () => {
    expect(parseCase('invalid-line-in-polygon.txt')).toMatchObject({
      airspaces: [{ name: 'RIVER', isIncomplete: true, polygon: { length: 4 } }],
      skippedLineNumbers: [7],
      skippedLineCount: 1,
    });
  });

  test.each(['an arc along the ridge', 'to the summit', 'at the bridge'])(
    'does not read "%s" as a record',
    (line) => {
      expect(parseOpenAir(`${HEADER}${POINTS}${line}\nDP 46:00:00 N 010:15:00 E\n`)).toMatchObject({
        airspaces: [{ polygon: { length: 4 } }],
        skippedLineNumbers: [8],
      });
    },
  );

  test('marks an airspace with an unreadable limit incomplete', () => {
    const [airspace] = parseOpenAir(HEADER.replace('FL95', 'Ask on 122.8') + POINTS).airspaces;

    expect(airspace.isIncomplete).toBe(true);
  });

  test('does not choose between two floors', () => {
    const [airspace] = parseOpenAir(`AC R\nAN ZONE\nAL FL65\nAL GND\n${POINTS}`).airspaces;

    expect(airspace.floor).toBe('FL65 | GND');
  });

  test('omits an airspace with fewer than three distinct points', () => {
    const line =
      'DP 46:00:00 N 010:00:00 E\nDP 46:30:00 N 010:00:00 E\nDP 46:00:00 N 010:00:00 E\n';

    expect(parseOpenAir(HEADER + line)).toMatchObject({
      airspaces: [],
      omittedAirspaces: [{ name: 'ZONE' }],
    });
  });

  test('throws on text without any airspace', () => {
    expect(() => parseOpenAir('Shopping list\n')).toThrow(FormatError);
  });
});

describe.each([
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['lowercase letters', (text) => text.toLowerCase()],
  ['tabs', (text) => text.replaceAll(' ', '\t')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ['indentation and empty lines', (text) => text.replaceAll('\n', ' \n\n  ')],
  ['inline comments', (text) => text.replaceAll('\n', ' * checked\n')],
])('a file with %s', (_, varyText) => {
  const text = varyText(HEADER + POINTS);

  test('is detected', () => {
    expect(isOpenAir(text)).toBe(true);
  });

  test('gives the same airspace', () => {
    expect(parseOpenAir(text)).toMatchObject({
      airspaces: [
        {
          cls: 'R',
          name: expect.stringMatching(/^zone$/i),
          polygon: TRIANGLE,
          isIncomplete: false,
        },
      ],
      skippedLineCount: 0,
    });
  });
});

test('does not detect prose as OpenAir', () => {
  expect(isOpenAir('AC adapter\nDB ticket\n')).toBe(false);
});
