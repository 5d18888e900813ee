import { FormatError } from '../../../src/formats/FormatError';
import { createAirspaceLibrary } from '../../../src/services/airspace/createAirspaceLibrary';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { buildBoxText, createPosition } from '../../support/airspace';
import { createServicesWithAirspace } from '../../support/airspaceFlights';
import { createTestServices, restartApp } from '../../support/createTestServices';

const MILLION_POINT_TIMEOUT_MILLIS = 90_000;

const createArea = (positions) => ({ positions, pathPositions: positions });

function importText({ airspaceImport }, text, fileName = 'boxes.txt') {
  return airspaceImport.importOpenAir({ fileName, text });
}

async function listNames({ airspaceLibrary }) {
  return (await airspaceLibrary.getLoadedState()).index.airspaces.map(({ name }) => name);
}

async function importAndTranslate(text) {
  const services = await createTestServices();
  const { summary, details } = await importText(services, text);
  return [summary, ...details].map(({ key, values }) =>
    services.settings.getTranslator()(key, values),
  );
}

describe('storage', () => {
  test('keeps imported airspace across a restart', async () => {
    const services = await createServicesWithAirspace([{ name: 'ONE' }, { name: "L'AUTRE" }]);

    expect(await listNames(await restartApp(services))).toEqual(['ONE', "L'AUTRE"]);
  });

  test('loads every airspace of a large file', async () => {
    const services = await createServicesWithAirspace(Array(250).fill({}));

    expect(await listNames(services)).toHaveLength(250);
  });

  test('replaces a file of the same name', async () => {
    const services = await createServicesWithAirspace([{ name: 'OLD' }]);

    await importText(services, buildBoxText({ name: 'NEW' }));

    expect(await listNames(services)).toEqual(['NEW']);
  });

  test('adds a file of another name', async () => {
    const services = await createServicesWithAirspace([{ name: 'OLD' }]);

    await importText(services, buildBoxText({ name: 'NEW' }), 'other.txt');

    expect(await listNames(services)).toEqual(['OLD', 'NEW']);
  });

  test('keeps the earlier file when its replacement has no readable outline', async () => {
    const services = await createServicesWithAirspace([{ name: 'OLD' }]);

    await expect(importText(services, 'AC R\nAN NEW\nDP 46:00:00 N 010:00:00 E\n')).rejects.toThrow(
      FormatError,
    );

    expect(await listNames(services)).toEqual(['OLD']);
  });

  test.each([
    ['circles', 'V X=46:00:00 N 010:00:00 E\nDC 1000\n'],
    ['long edges', 'DP 10 N 0 E\nDP 11 N 170 E\nDP 12 N 1 E\n'],
  ])(
    'refuses a small file whose %s expand to over a million points',
    async (_, records) => {
      const services = await createTestServices();

      await expect(importText(services, `AC R\n${records.repeat(800)}`)).rejects.toMatchObject({
        code: 'airspace.errors.tooManyPoints',
      });
    },
    MILLION_POINT_TIMEOUT_MILLIS,
  );

  test('keeps the earlier file when storage is full', async () => {
    const services = await createServicesWithAirspace([{ name: 'OLD' }]);
    services.platform.disk.setFull(true);

    await expect(importText(services, buildBoxText({ name: 'NEW' }))).rejects.toThrow();

    services.platform.disk.setFull(false);
    expect(await listNames(await restartApp(services))).toEqual(['OLD']);
  });

  test('deletes the airspaces of a file with it', async () => {
    const { airspaceLibrary, database } = await createServicesWithAirspace([{}]);

    await airspaceLibrary.deleteFile(airspaceLibrary.store.getState().files[0].id);

    expect(await database.selectRows('SELECT id FROM airspaces')).toEqual([]);
  });

  test('starts without waiting for the airspace to load', async () => {
    const database = { selectRows: () => new Promise(() => {}) };
    const library = createAirspaceLibrary({ ...(await createTestServices()), database });

    await library.startService();

    expect(library.store.getState().status).toBe('loading');
  });

  test('tells the pilot when the airspace cannot be loaded', async () => {
    const services = await createTestServices();
    const database = { selectRows: () => Promise.reject(new Error('disk I/O error')) };

    await createAirspaceLibrary({ ...services, database }).loadFiles();

    expect(services.messages.store.getState().message.key).toBe('airspace.loadFailed');
  });
});

describe('report', () => {
  test('has only the count for a clean file', async () => {
    expect(await importAndTranslate(buildBoxText().repeat(2))).toEqual(['2 airspaces imported']);
  });

  test('gives skipped lines by number and incomplete airspaces by name', async () => {
    expect(
      await importAndTranslate(`${buildBoxText({ name: 'RIVER' })}DP 46:00\nupstream\n`),
    ).toEqual([
      '1 airspace imported',
      '2 unreadable lines skipped: lines 9, 10.',
      '1 airspace is incomplete, so check it on a chart: RIVER.',
    ]);
  });

  test('names an airspace that was left out', async () => {
    expect(await importAndTranslate(`${buildBoxText()}AC Q\nAN CABLE\n`)).toContain(
      '1 airspace has no area and was left out: CABLE.',
    );
  });

  test('advises UTF-8 when letters were unreadable', async () => {
    expect(await importAndTranslate(buildBoxText({ name: 'B\uFFFDchel' }))).toContainEqual(
      expect.stringContaining('Save the file as UTF-8'),
    );
  });
});

describe('coverage', () => {
  test('is the share of positions that have data', async () => {
    const { airspaceLibrary } = await createServicesWithAirspace([{}]);

    expect(
      await airspaceLibrary.measureCoverage(
        createArea([createPosition(0), createPosition(-80_000)]),
      ),
    ).toMatchObject({ coveredFraction: 0.5, importedAt: TEST_START_TIME });
  });

  test('has no import time where no file has data', async () => {
    const { airspaceLibrary } = await createServicesWithAirspace([{}]);

    expect(
      await airspaceLibrary.measureCoverage(createArea([createPosition(-80_000)])),
    ).toMatchObject({
      coveredFraction: 0,
      importedAt: null,
    });
  });

  test('ignores the age of a file of another country', async () => {
    const services = await createServicesWithAirspace([{ westM: 500_000 }]);
    services.platform.clock.advanceTime(5000);
    await importText(services, buildBoxText(), 'local.txt');

    const { importedAt } = await services.airspaceLibrary.measureCoverage(
      createArea([createPosition(0)]),
    );

    expect(importedAt).toBe(TEST_START_TIME + 5000);
  });
});
