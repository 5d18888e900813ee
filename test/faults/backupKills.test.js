import { range } from 'd3-array';
import fc from 'fast-check';
import { MIGRATIONS } from '../../src/database/migrations';
import { exportBackup, readStoredData, restoreBackup } from '../support/backup';
import {
  createTestPlatform,
  createTestServices,
  killApp,
  launchHeadless,
} from '../support/createTestServices';
import { buildTruncatedDatabase } from '../support/damagedDatabases';
import { openRelease, readReleaseFile } from '../support/releaseFixtures';
import { getRunOptions } from './getRunOptions';
import { KILL_FRACTION, runWithKill } from './runWithKill';

const RELEASE_1_SCHEMA_VERSION = 7;

/** Also lists the files, and waits for the analyses, which change the rows of flights. */
async function readSettledData(services) {
  await services.flightAnalyzer.analyzePendingFlights();
  const { items, ...data } = await readStoredData(services);
  const { backup, ...otherItems } = items;
  return { ...data, items: otherItems, fileUris: services.platform.fileSystem.listFileUris() };
}

async function launchWithDatabase(databaseBytes) {
  return launchHeadless(await createTestPlatform({ databaseBytes }));
}

test('a kill during a backup changes no data and leaves no file', async () => {
  const prepareServices = () => openRelease('2.0.0');
  const expected = await readSettledData(await prepareServices());

  await fc.assert(
    fc.asyncProperty(KILL_FRACTION, async (killFraction) => {
      const operation = { prepareServices, runOperation: exportBackup };

      const { killed } = await runWithKill(operation, killFraction);

      expect(await readSettledData(killed)).toEqual(expected);
    }),
    getRunOptions(60),
  );
});

test('a kill during a restore stores all of it or nothing', async () => {
  const backupBytes = readReleaseFile('2.0.0', 'backup.zip');
  const runOperation = (services) => restoreBackup(services, backupBytes);
  const dataBefore = await readSettledData(await createTestServices());

  await fc.assert(
    fc.asyncProperty(KILL_FRACTION, async (killFraction) => {
      const { completed, killed } = await runWithKill({ runOperation }, killFraction);

      const dataAfter = await readSettledData(completed);
      expect([dataBefore, dataAfter]).toContainEqual(await readSettledData(killed));
    }),
    getRunOptions(200),
  );
});

test('a launch and a rescue that were killed can be repeated', async () => {
  const prepareServices = () => launchWithDatabase(buildTruncatedDatabase());
  async function runOperation({ startServices, rescue }) {
    await startServices();
    await rescue.rescueData();
  }

  await fc.assert(
    fc.asyncProperty(KILL_FRACTION, async (killFraction) => {
      const { completed, killed } = await runWithKill(
        { prepareServices, runOperation },
        killFraction,
      );

      await killed.rescue.rescueData();

      expect(await readSettledData(killed)).toEqual(await readSettledData(completed));
    }),
    getRunOptions(100),
  );
});

describe("release 1.0.0's database", () => {
  // Besides the connection's settings, each migration has BEGIN, its script and COMMIT.
  const writeCount = 1 + 3 * (MIGRATIONS.length - RELEASE_1_SCHEMA_VERSION);
  const launchRelease = () => launchWithDatabase(readReleaseFile('1.0.0', 'ridgewing.db'));
  let expectedTables;

  beforeAll(async () => {
    expectedTables = (await readStoredData(await launchRelease())).tables;
  });

  test.each(range(writeCount))(
    'loses no row to a kill at write %i of its migration',
    async (index) => {
      const { platform, database } = await launchRelease();
      const kill = platform.disk.killAfterWrites(index);

      database.openDatabase();
      await kill;
      killApp(platform);

      expect((await readStoredData(launchHeadless(platform))).tables).toEqual(expectedTables);
      platform.sqlite.closeDatabases();
    },
  );
});
