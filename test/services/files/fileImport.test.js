import { buildRouteKml } from '../../../src/formats/kml/buildKml';
import {
  buildRouteElement,
  buildTrackElement,
  buildWaypointElement,
  createZipBytes,
  ROUTE_GPX,
  wrapGpx,
  wrapKml,
} from '../../fixtures/geoFiles';
import { createTestServices, restartApp } from '../../support/createTestServices';
import {
  answerNextQuestion,
  closeReport,
  importPickedFile,
  listRouteNames,
  readCaseText,
} from '../../support/files';
import { waitForState } from '../../support/waitForState';

const TWO_ROUTES_GPX = wrapGpx(buildRouteElement('North') + buildRouteElement('South'));
const WAYPOINT_ELEMENTS = buildWaypointElement('A') + buildWaypointElement('B');

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function importRoute(content, fileName) {
  const { report } = await importPickedFile(services, 'route', content, fileName);
  return services.routeRepository.getRoute(report.destination.params.routeId);
}

describe('format detection', () => {
  test.each([
    ['GPX', ROUTE_GPX, 'RouteEditor'],
    ['KML', readCaseText('spaces-in-tuples.kml'), 'RouteEditor'],
    ['IGC', readCaseText('midnight-rollover.igc'), 'FlightDetail'],
    ['CUP', 'Fiesch,,CH,4630.750N,00807.500E,1049m', 'BookmarkSet'],
    ['OpenAir', readCaseText('limits-above-ground.txt'), 'Airspace'],
    [
      'OpenAir that quotes a CUP position',
      `* 4630.750N,00807.500E\n${readCaseText('limits-above-ground.txt')}`,
      'Airspace',
    ],
  ])('recognizes %s whatever its name and the requested kind', async (_, content, expected) => {
    const { report } = await importPickedFile(services, 'region', content, 'map.mbtiles');

    expect(report.destination.name).toBe(expected);
  });

  test('reads the KML inside a KMZ', async () => {
    const bytes = await createZipBytes(
      { 'doc.kml': readCaseText('spaces-in-tuples.kml') },
      'DEFLATE',
    );

    expect((await importRoute(bytes)).name).toBe('Leg');
  });
});

describe('routes', () => {
  test.each([
    ['a route before a track', buildTrackElement(5) + buildRouteElement('R'), 3],
    ['a track before waypoints', WAYPOINT_ELEMENTS + buildTrackElement(5), 5],
    ['a track before an empty route', `<rte/>${buildTrackElement(5)}`, 5],
    ['the waypoints if there is no line', WAYPOINT_ELEMENTS, 2],
  ])('takes %s', async (_, content, expectedPointCount) => {
    expect((await importRoute(wrapGpx(content))).points).toHaveLength(expectedPointCount);
  });

  test('thins a long track to at most 200 points and keeps its end', async () => {
    const { points } = await importRoute(wrapGpx(buildTrackElement(301)));

    expect(points.length).toBeLessThanOrEqual(200);
    expect(points.at(-1)).toMatchObject({ lat: 47, lon: 11.3 });
  });

  test.each([
    [200, 200],
    [201, 2],
  ])('imports a straight LineString of %i points with %i', async (pointCount, expected) => {
    const tuples = Array.from({ length: pointCount }, (_, index) => `11,${47 + index / 1000}`);
    const line = `<LineString><coordinates>${tuples.join(' ')}</coordinates></LineString>`;

    expect((await importRoute(wrapKml(`<Placemark>${line}</Placemark>`))).points).toHaveLength(
      expected,
    );
  });

  test('joins the parts of a gx:MultiTrack', async () => {
    const track = '<gx:Track><gx:coord>11 47</gx:coord><gx:coord>11 48</gx:coord></gx:Track>';

    const route = await importRoute(
      wrapKml(`<Placemark><gx:MultiTrack>${track}${track}</gx:MultiTrack></Placemark>`),
    );

    expect(route.points).toHaveLength(4);
  });

  test('keeps every point of a route that was exported as KML', async () => {
    const points = Array.from({ length: 250 }, (_, index) => ({ lat: 47, lon: 11 + index / 1000 }));

    expect((await importRoute(buildRouteKml({ name: 'Long', points }))).points).toHaveLength(250);
  });

  test('keeps the corner of a track that is simplified in sections', async () => {
    const tuples = Array.from({ length: 5001 }, (_, index) => {
      return `${11 + index / 10_000},${47 + Math.abs(index - 2500) / 10_000}`;
    });
    const line = `<LineString><coordinates>${tuples.join(' ')}</coordinates></LineString>`;

    const { points } = await importRoute(wrapKml(`<Placemark>${line}</Placemark>`));

    expect(points.map(({ lon }) => lon)).toEqual([11, 11.25, 11.5]);
  });

  test('never thins a GPX route', async () => {
    const route = await importRoute(
      wrapGpx(`<rte>${'<rtept lat="47" lon="11"/>'.repeat(250)}</rte>`),
    );

    expect(route.points).toHaveLength(250);
  });

  test('numbers the name of a route that exists', async () => {
    await importRoute(ROUTE_GPX);

    expect((await importRoute(ROUTE_GPX)).name).toBe('Karwendel loop (2)');
  });

  test('names an unnamed route after its file', async () => {
    expect((await importRoute(readCaseText('antimeridian-route.gpx'), 'Fiji 1.5.gpx')).name).toBe(
      'Fiji 1.5',
    );
  });

  test('imports a file in a legacy encoding and says to save it as UTF-8', async () => {
    const bytes = Buffer.from(wrapGpx(buildRouteElement('Kössen')), 'latin1');

    const { report } = await importPickedFile(services, 'route', bytes);

    expect(report.details).toEqual([{ key: 'files.notes.unreadableLetters' }]);
  });
});

describe('questions', () => {
  test.each([
    [[1], ['South']],
    [
      [0, 1],
      ['North', 'South'],
    ],
    [null, []],
  ])('imports the routes at the chosen indexes %j', async (indexes, expected) => {
    answerNextQuestion(services, indexes);

    await importPickedFile(services, 'route', TWO_ROUTES_GPX);

    expect(await listRouteNames(services)).toEqual(expected);
  });

  test('imports the next file after a question was closed without an answer', async () => {
    services.platform.incomingFiles.openFile({ name: 'a.gpx', content: TWO_ROUTES_GPX });
    await waitForState(services.importDialogs.store, ({ question }) => question !== null);

    services.importDialogs.closeDialog();
    await importPickedFile(services, 'route', ROUTE_GPX);

    expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
  });

  test.each([
    ['a timed track', buildTrackElement(5), ['flight', 'route']],
    ['waypoints', WAYPOINT_ELEMENTS, ['bookmarks', 'route']],
  ])('asks what %s from another app should become', async (_, content, kinds) => {
    const question = answerNextQuestion(services, null);

    await services.platform.incomingFiles.openFile({ name: 'a.gpx', content: wrapGpx(content) });

    expect(await question).toMatchObject({ type: 'kind', kinds });
  });

  test.each([
    ['with', wrapGpx(buildTrackElement(5)), 'FlightDetail'],
    ['without', wrapGpx(buildTrackElement(5).replace(/<time>.*?<\/time>/g, '')), 'RouteEditor'],
  ])('does not ask about a requested flight %s times', async (_, content, expected) => {
    const { report } = await importPickedFile(services, 'flight', content);

    expect(report.destination.name).toBe(expected);
  });
});

describe('failures', () => {
  test.each([
    ['an empty file', '', 'empty'],
    ['a letter', 'Dear pilot,', 'unknownFormat'],
    ['a web page', '<!DOCTYPE html><html></html>', 'unknownFormat'],
    ['a truncated file', ROUTE_GPX.slice(0, -20), 'truncated'],
    ['a file without points', '<gpx/>', 'noPoints'],
    ['a route of one point', wrapGpx('<rte><rtept lat="47" lon="11"/></rte>'), 'onePoint'],
    ['a polygon', wrapKml('<Placemark><Polygon/></Placemark>'), 'onlyPolygons'],
    ['a network link', wrapKml('<NetworkLink/>'), 'onlyLinks'],
    [
      'a route of 10,001 points',
      wrapGpx(`<rte>${'<rtept lat="47" lon="11"/>'.repeat(10_001)}</rte>`),
      'tooManyRoutePoints',
    ],
  ])('names the cause for %s', async (_, content, code) => {
    const { failure } = await importPickedFile(services, 'route', content);

    expect(failure.key).toBe(`files.errors.${code}`);
  });

  test('names the limit for a text file above 16 MB', async () => {
    const { failure } = await importPickedFile(services, 'route', new Uint8Array(16 * 2 ** 20 + 1));

    expect(failure).toEqual({ key: 'files.errors.textTooLarge', values: { limitMb: 16 } });
  });

  test('refuses an oversized file from another app before copying it', async () => {
    services.platform.disk.setFull(true);

    await services.platform.incomingFiles.openFile({
      name: 'log.txt',
      content: new Uint8Array(16 * 2 ** 20 + 1),
    });

    expect(closeReport(services)[0].failure.key).toBe('files.errors.textTooLarge');
  });

  test('stores no route if the database refuses a later one', async () => {
    await services.database.runStatement(
      `CREATE TRIGGER refuseRoute BEFORE INSERT ON routes WHEN NEW.name = 'South'
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
    answerNextQuestion(services, [0, 1]);

    await importPickedFile(services, 'route', TWO_ROUTES_GPX);

    expect(await listRouteNames(services)).toEqual([]);
  });

  test('stores no flight if the database refuses a later one', async () => {
    await services.database.runStatement(
      `CREATE TRIGGER refuseFlight BEFORE INSERT ON flights WHEN NEW.name = 'Later'
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
    const track = buildTrackElement(5);
    const laterTrack = track.replace('Zigzag', 'Later').replaceAll('05-20', '05-21');
    answerNextQuestion(services, [0, 1]);

    await importPickedFile(services, 'flight', wrapGpx(track + laterTrack));

    expect((await services.flightRepository.listFlightPage()).flights).toEqual([]);
  });

  test('stores nothing if a later route of the file is invalid', async () => {
    await importPickedFile(
      services,
      'route',
      wrapGpx(buildRouteElement('A') + buildRouteElement('B', 95)),
    );

    expect(await listRouteNames(services)).toEqual([]);
  });

  test('reports a full disk', async () => {
    services.platform.disk.setFull(true);

    expect((await importPickedFile(services, 'route', ROUTE_GPX)).failure.key).toBe(
      'app.storageFull',
    );
  });

  test('continues a batch after a bad file', async () => {
    services.platform.incomingFiles.setPickedFiles([
      { name: 'bad.gpx', content: '' },
      { name: 'good.gpx', content: ROUTE_GPX },
    ]);

    await services.fileImport.pickAndImportFile('route');

    expect(closeReport(services)).toMatchObject([
      { name: 'bad.gpx', failure: {} },
      { name: 'good.gpx', report: {} },
    ]);
  });

  test.each([ROUTE_GPX, ''])('leaves no copy of picked file %#', async (content) => {
    await importPickedFile(services, 'route', content);

    expect(services.platform.fileSystem.listFileUris()).toEqual([]);
  });
});

describe('sources', () => {
  test('shows nothing if the picker is cancelled', async () => {
    await services.fileImport.pickAndImportFile('route');

    expect(services.importDialogs.store.getState()).toMatchObject({ progress: null, results: [] });
  });

  test.each(['copyable', 'scoped'])('imports a %s file from another app', async (access) => {
    await services.platform.incomingFiles.openFile({ name: '1042', content: ROUTE_GPX, access });

    expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
  });

  test('names a file that has no name by the time of its import', async () => {
    await services.platform.incomingFiles.openFile({ name: null, content: ROUTE_GPX });

    expect(closeReport(services)[0].name).toMatch(/^\d+ \w+ \d{4}, \d\d:\d\d:\d\d$/);
  });

  test('imports the file that launched the app', async () => {
    services.platform.incomingFiles.setLaunchFile({ name: 'a.gpx', content: ROUTE_GPX });

    const restarted = await restartApp(services);
    await restarted.fileImport.scanSharedDirectory();

    expect(await listRouteNames(restarted)).toEqual(['Karwendel loop']);
  });

  test('does not import the launch file again when Android restores the app', async () => {
    services.platform.incomingFiles.setLaunchFile({ name: 'a.gpx', content: ROUTE_GPX });
    await services.fileImport.scanSharedDirectory();

    const restarted = await restartApp(services);
    await restarted.fileImport.scanSharedDirectory();

    expect(await listRouteNames(restarted)).toHaveLength(1);
  });
});
