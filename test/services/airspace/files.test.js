import { range } from 'd3-array';
import { createPreflightArea } from '../../../src/domain/preflight/preflightArea';
import { describeActivation } from '../../../src/i18n/airspaceText';
import { getTranslator } from '../../../src/i18n/translator';
import { buildBoxText, createPosition } from '../../support/airspace';
import { createServicesWithAirspace, findAirspace, hoverAt } from '../../support/airspaceFlights';
import { restartApp } from '../../support/createTestServices';
import { answerNextQuestion, importPickedFile } from '../../support/files';

const COUNTRY = range(10).map((index) => ({ name: `ZONE ${index}`, westM: index * 1000 }));

const listFileNames = ({ airspaceLibrary }) =>
  airspaceLibrary.store.getState().files.map(({ fileName }) => fileName);

describe('a file under a new name', () => {
  const nextEdition = [...COUNTRY.slice(1), { name: 'NEW' }].map(buildBoxText).join('');

  test.each([
    ['replace', ['june.txt']],
    ['keep', ['boxes.txt', 'june.txt']],
  ])('that repeats an older one, with the answer %s, leaves %j', async (answer, fileNames) => {
    const services = await createServicesWithAirspace(COUNTRY);
    answerNextQuestion(services, answer);

    await importPickedFile(services, 'airspace', nextEdition, 'june.txt');

    expect(listFileNames(services)).toEqual(fileNames);
  });

  test('that shares only its border with another is added without a question', async () => {
    const services = await createServicesWithAirspace(COUNTRY);
    const neighbor = [...COUNTRY.slice(0, 2), { name: 'ABROAD' }].map(buildBoxText).join('');

    await importPickedFile(services, 'airspace', neighbor, 'neighbor.txt');

    expect(listFileNames(services)).toEqual(['boxes.txt', 'neighbor.txt']);
  });
});

describe('with a damaged row', () => {
  async function createDamagedServices() {
    const services = await createServicesWithAirspace([{}, { name: 'DAMAGED' }]);
    await services.database.runStatement(
      "UPDATE airspaces SET polygonJson = '[[4' WHERE name = 'DAMAGED'",
    );
    const restartedServices = await restartApp(services);
    await restartedServices.airspaceLibrary.getLoadedState();
    return restartedServices;
  }

  test('the other airspace warns', async () => {
    expect(await hoverAt(await createDamagedServices(), { x: 400 })).toBe('inside');
  });

  test('the pilot is told', async () => {
    const { messages } = await createDamagedServices();

    expect(messages.store.getState().message.key).toBe('airspace.damaged');
  });

  test('the file can be deleted', async () => {
    const services = await createDamagedServices();

    await services.airspaceLibrary.deleteFile(
      services.airspaceLibrary.store.getState().files[0].id,
    );

    expect(listFileNames(services)).toEqual([]);
  });
});

test.each([
  [-30_000, { isPathCovered: true, isNearBorder: true }],
  [-70_000, { isPathCovered: false, coveredFraction: 0 }],
])('%d m from a country’s airspace, the coverage is %j', async (x, expected) => {
  const { airspaceLibrary } = await createServicesWithAirspace(COUNTRY);

  expect(
    await airspaceLibrary.measureCoverage(createPreflightArea([createPosition(x)])),
  ).toMatchObject(expected);
});

test.each([
  ['AA Mon-Fri 07-17', 'Active: Mon-Fri 07-17'],
  ['AA NONE', 'Active: when announced'],
  [
    'AA 2026-05-23T07:00Z/2026-05-23T15:00Z\nAA 2026-05-24T07:00:00Z/NONE',
    'Active: 2026-05-23 07:00 UTC – 2026-05-23 15:00 UTC, 2026-05-24 07:00 UTC – …',
  ],
])('the activation times %j survive a restart as text', async (records, expectedText) => {
  const services = await restartApp(await createServicesWithAirspace([{ cls: `R\n${records}` }]));
  await services.airspaceLibrary.getLoadedState();

  expect(describeActivation(findAirspace(services, 'BOX'), getTranslator('en'))).toBe(expectedText);
});
