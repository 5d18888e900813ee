import { createTestServices, restartApp } from '../../support/createTestServices';
import {
  addFlight,
  listFlights,
  RETRIEVE,
  simulateDay,
  DIRECT_DESCENT,
  WAIT,
} from '../../support/logbook';

const POINTS = simulateDay([WAIT, DIRECT_DESCENT, WAIT, RETRIEVE]);

let services;
let flightId;

beforeEach(async () => {
  services = await createTestServices();
  flightId = await addFlight(services, { points: POINTS });
});

async function getAirtimeMinutes() {
  const [{ airtimeMillis }] = await listFlights(services);
  return Math.round(airtimeMillis / 60_000);
}

async function changeLegKind(kind, newKind) {
  const { legs } = await services.flightAnalysisRepository.getAnalysis(flightId);
  const leg = legs.find((candidate) => candidate.kind === kind);
  await services.flightEditor.changeLegKind(flightId, leg, newKind);
}

function trimAt(endIndex) {
  const trim = { trimStartTime: null, trimEndTime: POINTS[endIndex]?.t ?? null };
  return services.flightEditor.trimFlight(flightId, trim);
}

test("the retrieve is not the flight's top speed", async () => {
  expect(await listFlights(services)).toMatchObject([{ maxSpeedMs: expect.closeTo(10, 0) }]);
});

describe("correcting a leg's kind", () => {
  test('changes the airtime', async () => {
    await changeLegKind('drive', 'flight');

    expect(await getAirtimeMinutes()).toBe(20);
  });

  test('takes a day without a flight out of the totals', async () => {
    await changeLegKind('flight', 'drive');

    expect(await services.flightRepository.calculateTotals(0, POINTS[0].t)).toMatchObject({
      airFlightCount: 0,
      maxXcDistanceM: null,
    });
  });

  test('survives a new analysis', async () => {
    await changeLegKind('drive', 'flight');
    await services.database.runStatement('UPDATE flights SET analysisVersion = 0');

    services = await restartApp(services);
    await services.flightAnalyzer.analyzePendingFlights();

    expect(await getAirtimeMinutes()).toBe(20);
  });

  test('can be undone', async () => {
    await changeLegKind('drive', 'flight');

    await services.flightEditor.resetLegKinds(flightId);

    expect(await getAirtimeMinutes()).toBe(10);
  });

  test('takes effect during a recording', async () => {
    await services.recorder.startRecording();

    await changeLegKind('drive', 'flight');

    const { airtimeMillis } = await services.flightAnalysisRepository.getAnalysis(flightId);
    expect(airtimeMillis / 60_000).toBeCloseTo(20, 0);
  });
});

describe('trimming', () => {
  test("shortens the track's length and the score", async () => {
    await trimAt(599);

    expect(await listFlights(services)).toMatchObject([
      { distanceM: expect.closeTo(3000, -1), xcDistanceM: expect.closeTo(3000, -1) },
    ]);
  });

  test('deletes no point', async () => {
    await trimAt(599);

    expect(await services.flightRepository.listTrackPoints(flightId)).toHaveLength(1800);
  });

  test('can be undone', async () => {
    await trimAt(599);

    await trimAt(null);

    expect(await getAirtimeMinutes()).toBe(10);
  });
});

test('a flight that an earlier version stored with a spike gets a corrected summary', async () => {
  await services.database.runStatement('UPDATE trackPoints SET lat = 48 WHERE t = ?', [
    POINTS[600].t,
  ]);
  await services.database.runStatement(
    'UPDATE flights SET distanceM = 170000, analysisVersion = 0',
  );

  await services.flightAnalyzer.analyzePendingFlights();

  expect(await listFlights(services)).toMatchObject([
    { distanceM: expect.closeTo(19_200, -2), xcDistanceM: expect.closeTo(6000, -2) },
  ]);
});

test('a wing of only spaces is no wing', async () => {
  await services.flightEditor.changeWing(flightId, '  ');

  expect(await listFlights(services)).toMatchObject([{ wing: null }]);
});

describe('the site', () => {
  async function addLaunch(name, lat) {
    const waypoints = [
      { name, description: '', links: [], kind: 'launch', lat, lon: 11.377, altM: null },
    ];
    await services.bookmarkImport.importWaypoints({ name, waypoints, reportProgress() {} });
  }

  test('is the nearest launch bookmark, also one that is added later', async () => {
    await addLaunch('Near', 47.306);
    await addLaunch('Farther', 47.31);

    expect(await listFlights(services)).toMatchObject([{ site: 'Near' }]);
  });

  test('of a new flight is its launch bookmark rather than the text in its file', async () => {
    await addLaunch('Seegrube', 47.306);

    await addFlight(services, { site: 'Innsbruck', points: simulateDay([DIRECT_DESCENT], 1) });

    expect((await listFlights(services))[0].site).toBe('Seegrube');
  });

  test('is not a launch 3 km away', async () => {
    await addLaunch('Other mountain', 47.278);

    expect(await listFlights(services)).toMatchObject([{ site: null }]);
  });

  test('stays as the pilot typed it', async () => {
    await services.flightEditor.changeSite(flightId, 'Home');

    await addLaunch('Seegrube', 47.306);

    expect(await listFlights(services)).toMatchObject([{ site: 'Home' }]);
  });
});

test('lists the landing of the flight', async () => {
  expect(await services.flightAnalysisRepository.listLandings()).toMatchObject([
    { altM: expect.closeTo(1150, -1) },
  ]);
});
