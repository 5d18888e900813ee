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

test('refuses another datum', () => {
  expect(() => parseWpt(OZI_WPT.replace('WGS 84', 'European 1950'))).toThrow(
    expect.objectContaining({ code: 'tasks.errors.unknownDatum' }),
  );
});
