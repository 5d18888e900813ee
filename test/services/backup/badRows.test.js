import JSZip from 'jszip';
import { exportBackup, restoreBackup } from '../../support/backup';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { listFlights } from '../../support/logbook';
import { emitFixesAt, listStoredTimes, startTestRecording } from '../../support/recording';
import { openRelease } from '../../support/releaseFixtures';

const TRUNCATED_JSON = `'{"t":'`;

async function openWithDamage(sql, version = '1.0.0') {
  const services = await openRelease(version);
  await services.database.runStatement(sql);
  return restartApp(services);
}

describe.each([TRUNCATED_JSON, "'[]'"])('an open flight whose JSON columns are %s', (json) => {
  const damageSql = `UPDATE flights
    SET lastPointJson = ${json}, lastCountedPointJson = ${json}, fixFilterJson = ${json}`;

  test('closes from its stored points', async () => {
    const services = await openWithDamage(`${damageSql}, state = 'recording', endedAt = NULL`);

    expect(await listFlights(services)).toMatchObject([
      { state: 'interrupted', pointCount: 470, endedAt: Date.UTC(2026, 4, 23, 11, 36, 1) },
    ]);
  });

  test('continues to record', async () => {
    const services = await startTestRecording();
    await emitFixesAt(services, [0, 1]);
    await services.database.runStatement(damageSql);

    await emitFixesAt(await restartApp(services, { keepsTask: true }), [2, 3]);

    const restarted = await restartApp(services);
    expect(await listStoredTimes(restarted, services.flightId)).toEqual([0, 1, 2, 3]);
  });
});

describe.each(['lat', 'gpsAltM', 'speedMs'])('a point with text as its %s', (column) => {
  test.each(['gpx', 'kml', 'igc'])('does not fail the export as %s', async (extension) => {
    const services = await openWithDamage(
      `UPDATE trackPoints SET ${column} = 'x' WHERE t = (SELECT min(t) FROM trackPoints)`,
    );
    const [{ id: flightId }] = await listFlights(services);
    const { fileSystem } = services.platform;
    const fileUri = `${fileSystem.cacheDirectoryUri}flight`;

    await services.flightExport.writeFile({ flightId, extension, fileUri });

    const text = new TextDecoder().decode(fileSystem.getFileBytes(fileUri));
    expect(text.match(/<trkpt|<gx:coord>|^B/gm)).toHaveLength(469);
  });
});

describe.each([
  ['flights', 'legEditsJson'],
  ['flightAnalyses', 'detailsJson'],
  ['flightTasks', 'routeJson'],
  ['routes', 'taskJson'],
  ['routes', 'raceJson'],
  ['bookmarks', 'photoNamesJson'],
  ['offlineRegions', 'bboxJson'],
])('damaged JSON in %s.%s', (table, column) => {
  const openDamaged = () =>
    openWithDamage(`UPDATE ${table} SET ${column} = ${TRUNCATED_JSON}`, '2.0.0');

  test('fails no list and no detail', async () => {
    const services = await openDamaged();
    const [{ id }] = await listFlights(services);

    await Promise.all([
      services.flightAnalysisRepository.getAnalysis(id),
      services.flightAnalysisRepository.listLandings(),
      services.flightTasks.getFlightTask(id),
      services.flightEditor.trimFlight(id, { trimStartTime: null, trimEndTime: null }),
      services.routeRepository.listRoutes(),
      services.bookmarkRepository.listSets(),
    ]);

    expect(services.messages.store.getState().message).toBeNull();
  });

  test('omits no flight from a backup', async () => {
    const phone = await createTestServices();

    await restoreBackup(phone, await exportBackup(await openDamaged()));

    expect(await listFlights(phone)).toHaveLength(2);
  });
});

test('a set with a missing photo exports the other photo', async () => {
  const { bookmarkExport, bookmarkRepository, photoStore, platform } = await openRelease('1.0.0');
  const { fileSystem } = platform;
  await fileSystem.deleteEntry(photoStore.getPhotoUri((await photoStore.listPhotoNames())[0]));
  const [{ id }] = await bookmarkRepository.listSets();
  const fileUri = `${fileSystem.cacheDirectoryUri}set.zip`;

  await bookmarkExport.writeSetArchive(id, fileUri);

  const zip = await JSZip.loadAsync(fileSystem.getFileBytes(fileUri));
  expect(zip.file(/^photos\//)).toHaveLength(1);
});
