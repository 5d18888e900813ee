import { parseWpt } from '../../../src/formats/wpt/parseWpt';
import { COMPE_WPT, GEO_WPT, OZI_WPT, UTM_WPT } from '../../../dev/sampleData/sampleTasks';

const SEEGRUBE = {
  code: 'D01',
  name: 'Seegrube',
  lat: expect.closeTo(47.305, 4),
  lon: expect.closeTo(11.377, 4),
  altM: expect.closeTo(1905, 0),
};

test.each([
  ['GEO', GEO_WPT],
  ['GEO with decimal commas', GEO_WPT.replaceAll('.', ',')],
  ['UTM', UTM_WPT],
  ['OziExplorer', OZI_WPT],
  ['OziExplorer with empty reserved lines', OZI_WPT.replace(/Reserved \d/g, '')],
  ['CompeGPS', COMPE_WPT],
  ['CompeGPS with an undecodable degree sign', COMPE_WPT.replaceAll('º', '\uFFFD')],
  ['CompeGPS with an encoding line', `B  UTF-8\n${COMPE_WPT}`],
  ['CompeGPS in UTM', COMPE_WPT.replace(/A 47\S+ \S+/, '32T 679678 5241798')],
])('reads %s', (_, text) => {
  expect(parseWpt(text).waypoints[0]).toMatchObject(SEEGRUBE);
});

test('reads a code with a space, in the south and west', () => {
  const { waypoints } = parseWpt('$FormatGEO\nEl Pico   S 00 30 00.00  W 078 15 00.00  2800');

  expect(waypoints[0]).toMatchObject({ code: 'El Pico', name: 'El Pico', lat: -0.5, lon: -78.25 });
});

test("reads OziExplorer's -777 as an unknown altitude", () => {
  expect(parseWpt(OZI_WPT.replace('6250', '-777')).waypoints[0].altM).toBeNull();
});

test('names a row whose position is unreadable', () => {
  expect(parseWpt(GEO_WPT.replace('N 47 20', 'N 97 20')).skippedNames).toEqual(['B12']);
});

describe.each([
  ['GEO', GEO_WPT],
  ['UTM', UTM_WPT],
  ['OziExplorer', OZI_WPT],
  ['OziExplorer without reserved lines', OZI_WPT.replace(/Reserved \d/g, '')],
  ['CompeGPS', COMPE_WPT],
])('%s reads or reports a row', (_, text) => {
  test.each([
    ['in terminal color codes', (row) => `\u001B[32m${row}\u001B[0m`],
    ['after a dollar sign', (row) => `$${row}`],
    ['in quotes', (row) => `"${row}"`],
    ['in lowercase', (row) => row.toLowerCase()],
  ])('%s', (_description, changeRow) => {
    const { waypoints, skippedNames } = parseWpt(text.replace(/^.*B12.*$/m, changeRow));

    expect(waypoints.length + skippedNames.length).toBe(parseWpt(text).waypoints.length);
  });
});

test('reads a row after a lone carriage return', () => {
  const row = 'D01 N 47 18 18.00 E 011 22 37.20 1905 Seegrube';

  expect(parseWpt(`$FormatGEO\n${row}\r${row}`).waypoints).toHaveLength(2);
});

test('refuses another datum', () => {
  expect(() => parseWpt(OZI_WPT.replace('WGS 84', 'European 1950'))).toThrow(
    expect.objectContaining({ code: 'tasks.errors.unknownDatum' }),
  );
});
