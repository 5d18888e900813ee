import { DEFAULT_TASK } from '../../../src/domain/task/taskModel';
import { verifyIgcSignature } from '../../../src/formats/igc/igcSignature';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { createFixAt, emitFixesInRealTime } from '../../support/fixes';
import { createIgcKeys } from '../../support/igcKeys';
import { addFlight, simulateDay, DIRECT_DESCENT } from '../../support/logbook';
import { emitFixesAt } from '../../support/recording';

const { credentials, publicKeyHex } = createIgcKeys();
const FIX_TIMES_S = [1, 2, 3, 4, 5, 6];

let services;
let flightId;

async function startRecording(buildCredentials = credentials) {
  services = await createTestServices({ settings: { pilotName: 'Анна Berger' } });
  services.platform.igcSigning.setCredentials(buildCredentials);
  flightId = await services.recorder.startRecording();
  await emitFixesAt(services, FIX_TIMES_S);
}

async function exportFlight() {
  const { status, baseName, bytes } = await services.flightExport.buildIgcFile(flightId);
  const text = new TextDecoder().decode(bytes);
  return { status, baseName, text, isValid: verifyIgcSignature(text, publicKeyHex) };
}

async function finishAndExport() {
  await services.recorder.finishFlight(flightId);
  return exportFlight();
}

describe('a recorded flight', () => {
  beforeEach(() => startRecording());

  test('is signed', async () => {
    expect(await finishAndExport()).toMatchObject({ status: 'signed', isValid: true });
  });

  test('has the standard file name', async () => {
    expect((await finishAndExport()).baseName).toBe('2026-05-23-XRW-RDW-01');
  });

  test('names the pilot, the wing and the site', async () => {
    await services.flightEditor.changeWing(flightId, 'Blue wing');
    await services.flightEditor.changeSite(flightId, 'Seegrube');

    expect((await finishAndExport()).text.split('\r\n')).toEqual(
      expect.arrayContaining([
        'AXRWRDW',
        'HFPLTPILOTINCHARGE:Анна Berger',
        'HFGTYGLIDERTYPE:Blue wing',
        'HFSITSITE:Seegrube',
      ]),
    );
  });

  test('declares its task', async () => {
    const points = [
      { name: 'B12', lat: 47.325, lon: 11.5, radiusM: 400, role: 'start' },
      { name: 'A02', lat: 47.3, lon: 11.55, radiusM: 400, role: null },
    ];
    const routeId = await services.routeRepository.createRoute({
      name: 'Task 3',
      points,
      task: DEFAULT_TASK,
    });
    await services.flightTasks.assignTask(flightId, routeId);

    expect((await finishAndExport()).text).toContain('C4719500N01130000EB12\r\n');
  });

  test('names the glider that was selected at its start', async () => {
    await services.recorder.finishFlight(flightId);
    const { gliders } = services;
    await gliders.saveGlider({ ...gliders.getActiveGlider(), id: null, name: 'Zeno 2' });

    flightId = await services.recorder.startRecording();
    await emitFixesAt(services, [20, 21]);

    expect((await finishAndExport()).text).toContain('HFGTYGLIDERTYPE:Zeno 2\r\n');
  });

  test('gets no fix from a line break in the name of the pilot', async () => {
    const pilotName = 'Anna\r\nB1128094718300N01122620EA0000009000';
    await services.settings.updateSettings({ pilotName });

    expect((await finishAndExport()).text.match(/^B/gm)).toHaveLength(FIX_TIMES_S.length);
  });

  test('is signed with a last fix that was too near to be logged', async () => {
    await emitFixesInRealTime(services.platform, [{ ...createFixAt(6.2), t: createFixAt(7).t }]);

    expect(await finishAndExport()).toMatchObject({ isValid: true });
  });

  test('is signed after a kill and Resume', async () => {
    services = await restartApp(services);
    await services.recorder.resumeFlight(flightId);
    await emitFixesAt(services, [7, 8]);

    expect(await finishAndExport()).toMatchObject({ isValid: true });
  });

  test('is signed after the disk was full', async () => {
    services.platform.disk.setFull(true);
    await emitFixesAt(services, [7, 8]);
    services.platform.disk.setFull(false);

    expect(await finishAndExport()).toMatchObject({ isValid: true });
  });

  test('is signed after a trim', async () => {
    await services.recorder.finishFlight(flightId);

    await services.flightEditor.trimFlight(flightId, {
      trimStartTime: TEST_START_TIME + 3000,
      trimEndTime: null,
    });

    expect(await exportFlight()).toMatchObject({ isValid: true });
  });

  test('is not signed with a mock location', async () => {
    await emitFixesInRealTime(services.platform, [createFixAt(7, { isMock: true })]);

    expect(await finishAndExport()).toMatchObject({ status: 'mockLocation', isValid: false });
  });

  test('is not signed with a mock location whose flag was cleared', async () => {
    await emitFixesInRealTime(services.platform, [createFixAt(7, { isMock: true })]);
    await services.database.runStatement('UPDATE flights SET hasMockLocation = 0');

    expect(await finishAndExport()).toMatchObject({ isValid: false });
  });

  test.each([
    ['a moved point', 'UPDATE trackPoints SET lat = lat + 0.00001 WHERE t % 10000 = 3000'],
    ['a changed altitude', 'UPDATE trackPoints SET gpsAltM = 1800 WHERE t % 10000 = 3000'],
    ['a deleted point', 'DELETE FROM trackPoints WHERE t % 10000 = 3000'],
    ['text in place of an unknown pressure', "UPDATE trackPoints SET pressureHpa = '0x300'"],
    [
      'an added point',
      'INSERT INTO trackPoints (flightId, t, lat, lon) SELECT id, startedAt - 1000, 47, 11 FROM flights',
    ],
    [
      'an invented last point',
      `UPDATE flights SET lastPointJson = json_set(lastPointJson, '$.t', startedAt + 60000)`,
    ],
  ])('is not signed with %s, even if it is finished afterwards', async (_, sql) => {
    services = await restartApp(services);
    await services.database.runStatement(sql);

    expect(await finishAndExport()).toMatchObject({ status: 'changed', isValid: false });
  });

  test('has a seal that is invalid for another track', async () => {
    await services.recorder.finishFlight(flightId);
    flightId = await addFlight(services, { points: simulateDay([DIRECT_DESCENT], -1) });

    await services.database.runStatement(
      'UPDATE flights SET seal = (SELECT MAX(seal) FROM flights)',
    );

    expect(await exportFlight()).toMatchObject({ status: 'changed', isValid: false });
  });
});

test('an imported track is not signed', async () => {
  await startRecording();
  flightId = await addFlight(services, { points: simulateDay([DIRECT_DESCENT], -1) });

  expect(await exportFlight()).toMatchObject({ status: 'notSealed', isValid: false });
});

test('a build without a key writes an unsigned file under the code XXX', async () => {
  await startRecording(null);

  expect(await finishAndExport()).toMatchObject({
    status: 'noKey',
    baseName: '2026-05-23-XXX-RDW-01',
    text: expect.not.stringMatching(/^G/m),
  });
});

test("the day's second flight has the number 2", async () => {
  await startRecording();
  await addFlight(services, { points: simulateDay([DIRECT_DESCENT], -0.1) });

  expect((await finishAndExport()).baseName).toBe('2026-05-23-XRW-RDW-02');
});
