import { isCup, parseCup } from '../../../src/formats/cup/parseCup';

const HEADER = 'name,code,country,lat,lon,elev,style,rwdir,rwlen,freq,desc';
const FIESCH_ROW = '"Fiesch, Süd",FIE,CH,4630.750N,00807.500E,1049.0m,21,,,,"Cables"';
const ANDES_ROW = 'Andes,AND,CL,3330.000S,07015.000W,1000ft,20,,,123.500,';
const TEXT = [HEADER, FIESCH_ROW, ANDES_ROW].join('\n');

const parseRows = (...rows) => parseCup([HEADER, ...rows].join('\n'));

test('reads degrees and decimal minutes, meters and feet', () => {
  expect(parseCup(TEXT).waypoints).toEqual([
    {
      name: 'Fiesch, Süd',
      code: 'FIE',
      kind: 'landing',
      lat: 46.5125,
      lon: 8.125,
      altM: 1049,
      description: 'Cables',
      links: [],
    },
    {
      name: 'Andes',
      code: 'AND',
      kind: 'launch',
      lat: -33.5,
      lon: -70.25,
      altM: 304.8,
      description: '123.500 MHz',
      links: [],
    },
  ]);
});

test('keeps the hemisphere of an angle below one degree', () => {
  expect(parseRows('A,,,0030.000S,00015.000W').waypoints).toMatchObject([
    { lat: -0.5, lon: -0.25, altM: null },
  ]);
});

test('finds the columns by their titles', () => {
  const { waypoints } = parseCup('Longitude,Title,Latitude\n00807.500E,007,4630.750N');

  expect(waypoints).toMatchObject([{ name: '007', lat: 46.5125, lon: 8.125 }]);
});

test.each([
  ['no header', (text) => text.replace(`${HEADER}\n`, '')],
  ['a title above the header', (text) => `Club fields, 2026\n${text}`],
  ['a repeated header', (text) => `${text}\n${HEADER}`],
  ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ['empty rows and comments', (text) => text.replaceAll('\n', '\n\n,,,\n* a, b\n')],
  ['semicolons', (text) => text.replace(/,(?! )/g, ';')],
  ['spaces around the delimiters', (text) => text.replace(/,(?! )/g, ' , ')],
  ['lower-case hemispheres', (text) => text.replace(/0[NSEW]/g, (end) => end.toLowerCase())],
  ['tasks', (text) => `${text}\n-----Related Tasks-----\n"Task","Andes","Andes"`],
])('gives the same result with %s', (_, changeText) => {
  expect(parseCup(changeText(TEXT))).toEqual(parseCup(TEXT));
});

test('keeps a description of several lines', () => {
  expect(parseRows(FIESCH_ROW.replace('Cables', 'Cables\nCows')).waypoints[0].description).toBe(
    'Cables\nCows',
  );
});

test('keeps the waypoint after a row with an unclosed quote', () => {
  const { waypoints } = parseRows(FIESCH_ROW.slice(0, -1), ANDES_ROW);

  expect(waypoints.map(({ name }) => name)).toEqual(['Fiesch, Süd', 'Andes']);
});

test.each(['9130.000N', '4675.000N', '4630.750E', '46.5125N', ''])(
  'names the row with the latitude "%s"',
  (latitude) => {
    expect(parseRows(FIESCH_ROW, `Typo,,,${latitude},00807.500E`).skippedNames).toEqual(['Typo']);
  },
);

test('names a row with another delimiter', () => {
  const row = 'Typo;;;4630.750N;00807.500E';

  expect(parseRows(FIESCH_ROW, row).skippedNames).toEqual([row]);
});

test('names an unreadable row above the header', () => {
  const text = ['Typo,,,4630.750N,', HEADER, FIESCH_ROW].join('\n');

  expect(parseCup(text).skippedNames).toEqual(['Typo']);
});

test('rejects a file without waypoints', () => {
  expect(() => parseCup(HEADER)).toThrow(expect.objectContaining({ code: 'invalidCup' }));
});

test.each([
  [TEXT, true],
  [FIESCH_ROW, true],
  ['date,site,minutes\n2026-05-23,Seegrube,159', false],
])('recognizes text %# by its coordinates', (text, expected) => {
  expect(isCup(text)).toBe(expected);
});

describe('a grouped elevation', () => {
  const parseRow = (cells) => parseCup(`A,,AT,4738.850N,01225.700E,${cells}`).waypoints[0];

  test.each([
    ['"1,460m"', '1,460m'],
    ['1.460m', '1.460m'],
    ['1,460m', '1,460m'],
    ['"5,459 ft"', '5,459 ft'],
  ])('with two readings, %s, is unknown and quoted', (cell, unclearElevation) => {
    expect(parseRow(`${cell},3`)).toMatchObject({ altM: null, unclearElevation, kind: 'landing' });
  });

  test.each(['"1,460.0m"', '"1.460,0m"', '1 460 m', '1460,0m'])('%s is 1460 m', (cell) => {
    expect(parseRow(`${cell},3`).altM).toBe(1460);
  });
});

test('keeps descriptions of several lines throughout a long file', () => {
  const row = 'A,,AT,4738.850N,01225.700E,590m,3,,,,"Cable\nFence\nDitch"\n';

  const { waypoints } = parseCup(row.repeat(1000));

  expect(waypoints.map(({ description }) => description)).toEqual(
    Array(1000).fill('Cable\nFence\nDitch'),
  );
});

test('refuses more than 20,000 waypoints', () => {
  expect(() => parseCup('A,,AT,4738.850N,01225.700E\n'.repeat(20_001))).toThrow(
    expect.objectContaining({ code: 'tooManyBookmarks' }),
  );
});
