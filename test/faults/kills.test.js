import { range } from 'd3-array';
import fc from 'fast-check';
import { MIGRATIONS } from '../../src/database/migrations';
import {
  buildTrackElement,
  buildWaypointElement,
  createJpegBytes,
  createZipBytes,
  ROUTE_GPX,
  wrapGpx,
} from '../fixtures/geoFiles';
import { buildBoxText } from '../support/airspace';
import {
  createTestPlatform,
  createTestServices,
  launchHeadless,
} from '../support/createTestServices';
import { importPickedFile } from '../support/files';
import { createFixAt } from '../support/fixes';
import { buildMbtiles, createTileRow } from '../support/mbtiles';
import { listStoredTimes } from '../support/recording';
import { downloadTestRegion, readRegionFiles } from '../support/regions';
import { getRunOptions, KILL_TEST_TIMEOUT_MILLIS } from './getRunOptions';
import { KILL_FRACTION, runWithKill } from './runWithKill';

jest.setTimeout(KILL_TEST_TIMEOUT_MILLIS);

async function countStoredItems({ database, platform }) {
  const tables = await database.selectRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  const counts = { files: platform.fileSystem.listFileUris().length };
  // An analysis is derived later, outside the import.
  for (const { name } of tables.filter((table) => table.name !== 'flightAnalyses')) {
    [{ count: counts[name] }] = await database.selectRows(`SELECT COUNT(*) AS count FROM ${name}`);
  }
  return counts;
}

test('a kill during a recording loses and duplicates no acknowledged point', async () => {
  const batchSizes = fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(batchSizes, KILL_FRACTION, async (sizes, killFraction) => {
      let flightId;
      let acknowledgedCount;
      async function runOperation({ platform, recorder }) {
        acknowledgedCount = 0;
        flightId = await recorder.startRecording();
        for (const size of sizes) {
          platform.clock.advanceTime(size * 1000);
          const timesS = range(acknowledgedCount, acknowledgedCount + size);
          await platform.location.emitFixes(timesS.map((timeS) => createFixAt(timeS)));
          acknowledgedCount += size;
        }
        await recorder.finishFlight(flightId, 'Seegrube');
      }

      const { killed } = await runWithKill({ runOperation }, killFraction);

      expect(await listStoredTimes(killed, flightId)).toEqual(range(acknowledgedCount));
      expect(killed.platform.logger.getErrors()).toEqual([]);
    }),
    getRunOptions(400),
  );
});

const FILE_BUILDERS = {
  route: () => ROUTE_GPX,
  flight: () => wrapGpx(buildTrackElement(1200)),
  airspace: () =>
    range(3)
      .map((index) => buildBoxText({ name: `New ${index}` }))
      .join(''),
  region: () => buildMbtiles({ rows: range(12).map((column) => createTileRow(10, column, 600)) }),
  bookmarks: () =>
    createZipBytes({
      'set.gpx': wrapGpx(buildWaypointElement('Launch', ['a.jpg', 'b.jpg'])),
      'a.jpg': createJpegBytes('a'),
      'b.jpg': createJpegBytes('b'),
    }),
};

test.each(Object.keys(FILE_BUILDERS))(
  'a kill during the %s import stores all of it or nothing',
  async (kind) => {
    const content = await FILE_BUILDERS[kind]();
    // The airspace import replaces this file, which has the same name.
    async function prepareServices() {
      const services = await createTestServices();
      await importPickedFile(services, 'airspace', buildBoxText());
      return services;
    }
    const runOperation = (services) => importPickedFile(services, kind, content);
    const countsBefore = await countStoredItems(await prepareServices());

    await fc.assert(
      fc.asyncProperty(KILL_FRACTION, async (killFraction) => {
        const { completed, killed } = await runWithKill(
          { prepareServices, runOperation },
          killFraction,
        );

        const countsAfter = await countStoredItems(completed);
        expect(countsAfter).not.toEqual(countsBefore);
        expect([countsBefore, countsAfter]).toContainEqual(await countStoredItems(killed));
        expect(killed.platform.logger.getErrors()).toEqual([]);
      }),
      getRunOptions(60),
    );
  },
);

test('a download that was killed resumes to the same files', async () => {
  await fc.assert(
    fc.asyncProperty(KILL_FRACTION, async (killFraction) => {
      const { completed, killed } = await runWithKill(
        { runOperation: downloadTestRegion },
        killFraction,
      );
      const [region] = killed.regionCatalog.listRegions();
      fc.pre(region !== undefined);

      await killed.tileStore.resumeDownload(region.id);
      await killed.backgroundTasks.waitUntilIdle();

      const [completedRegion] = completed.regionCatalog.listRegions();
      expect(readRegionFiles(killed, region.id)).toEqual(
        readRegionFiles(completed, completedRegion.id),
      );
      expect(killed.platform.logger.getErrors()).toEqual([]);
    }),
    getRunOptions(200),
  );
});

test('a kill during a migration keeps the stored flights and ends at the current schema', async () => {
  const storedVersions = fc.integer({ min: 1, max: MIGRATIONS.length - 1 });

  await fc.assert(
    fc.asyncProperty(storedVersions, KILL_FRACTION, async (storedVersion, killFraction) => {
      async function prepareServices() {
        const platform = await createTestPlatform();
        const connection = await platform.sqlite.openConnection();
        await connection.executeScript(`
          ${MIGRATIONS.slice(0, storedVersion).join(';')};
          PRAGMA user_version = ${storedVersion};
          INSERT INTO flights (id, name, transport, state, startedAt)
          VALUES ('old', 'Seegrube', 'car', 'finished', 0)`);
        return launchHeadless(platform);
      }
      const runOperation = ({ database }) => database.openDatabase();

      const { killed } = await runWithKill({ prepareServices, runOperation }, killFraction);

      expect(await killed.flightRepository.getFlight('old')).toMatchObject({ name: 'Seegrube' });
      expect(await killed.database.selectRows('PRAGMA user_version')).toEqual([
        { user_version: MIGRATIONS.length },
      ]);
    }),
    getRunOptions(100),
  );
});
