import {
  buildRouteElement,
  buildTrackElement,
  createJpegBytes,
  createZipBytes,
  ROUTE_GPX,
  wrapGpx,
  wrapKml,
} from '../../fixtures/geoFiles';
import { buildBoxText } from '../../support/airspace';
import { createTestServices } from '../../support/createTestServices';
import {
  answerNextQuestion,
  closeReport,
  importPickedFile,
  readCaseText,
} from '../../support/files';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function importArchive(entries) {
  const content = await createZipBytes(entries, 'DEFLATE');
  await services.platform.incomingFiles.openFile({ name: 'download.zip', content });
  return closeReport(services);
}

const getOutcome = ({ report, failure }) => report?.destination.name ?? failure.key;

test('sends each entry where it belongs', async () => {
  const results = await importArchive({
    'flights/a.IGC': readCaseText('midnight-rollover.igc'),
    'zones.txt': buildBoxText(),
    'fields.cup': 'Fiesch,,CH,4630.750N,00807.500E,1049m',
    'loop.gpx': ROUTE_GPX,
  });

  expect(results.map(getOutcome)).toEqual([
    'FlightDetail',
    'Airspace',
    'BookmarkSet',
    'RouteEditor',
  ]);
});

test('ignores entries of other kinds', async () => {
  const results = await importArchive({
    'README.txt': 'Dear pilot,',
    'manual.pdf': '%PDF',
    'doc.kml': wrapKml('<NetworkLink/>'),
    'loop.gpx': ROUTE_GPX,
  });

  expect(results.map(getOutcome)).toEqual(['RouteEditor']);
});

test('names a damaged entry and imports the others', async () => {
  const results = await importArchive({ 'a.gpx': ROUTE_GPX.slice(0, -20), 'b.gpx': ROUTE_GPX });

  expect(results).toMatchObject([
    { name: 'a.gpx', failure: { key: 'files.errors.truncated' } },
    { name: 'b.gpx', report: {} },
  ]);
});

test('reports an archive of nothing but a readme', async () => {
  const results = await importArchive({ 'README.txt': 'Dear pilot,' });

  expect(results.map(getOutcome)).toEqual(['files.errors.unknownFormat']);
});

test('asks once what the tracks of all entries become', async () => {
  const track = buildTrackElement(5);
  answerNextQuestion(services, 'flight');

  const results = await importArchive({
    'a.gpx': wrapGpx(track),
    'b.gpx': wrapGpx(track.replaceAll('05-20', '05-21')),
    'c.gpx': wrapGpx(buildRouteElement('North')),
  });

  expect(results.map(getOutcome)).toEqual(['FlightDetail', 'FlightDetail', 'RouteEditor']);
});

test('reads a CUPX, whose pictures are in a zip before that of the waypoints', async () => {
  const points = 'name,code,country,lat,lon,pics\nField,F,AT,4715.000N,01130.000E,field.jpg';
  const content = Buffer.concat([
    Buffer.from('CUPX'.padEnd(256, '\0')),
    await createZipBytes({ 'Pics/field.jpg': createJpegBytes([1, 2, 3]) }),
    await createZipBytes({ 'POINTS.CUP': points }),
  ]);

  await importPickedFile(services, 'bookmarks', content, 'Fields.cupx');

  expect(await services.bookmarkRepository.listSets()).toMatchObject([
    { name: 'Fields', bookmarkCount: 1, coverPhotoName: expect.stringMatching(/jpg$/) },
  ]);
});
