import { MILLIS_PER_DAY } from '../../../src/config/units';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { emitFixesInRealTime } from '../../support/fixes';
import { startTestRecording } from '../../support/recording';

const WALK = { ...STAND, airspeedMs: 1 };
const createTurn = (angleDeg) => [{ ...GLIDE, turnRateDegS: angleDeg / 4 }, 4];

async function flyPoints(services, points) {
  await emitFixesInRealTime(services.platform, points);
  await services.liveScore.waitUntilScored();
  return services.live.store.getState().xc;
}

/** Resolves once the restarted app has read the recording's track. */
async function restartWithTrack(services) {
  const restarted = await restartApp(services, { keepsTask: true });
  const { store } = restarted.live;
  await new Promise((resolve) => {
    const checkTrack = ({ track }) => track.livePoints.length > 1 && resolve();
    store.subscribe(checkTrack);
    checkTrack(store.getState());
  });
  return restarted;
}

function showXcPage({ flyDisplay }) {
  flyDisplay.setFocused(true);
  flyDisplay.setPage({ pageKind: 'xc', meterTypes: ['xcScore', 'nextMove'] });
}

// Two and a half sides of an equilateral triangle of 6 km.
const OPEN_TRIANGLE = [
  [STAND, 20],
  [GLIDE, 200],
  createTurn(120),
  [GLIDE, 200],
  createTurn(120),
  [GLIDE, 40],
];

test('has no score before the launch', async () => {
  const { score } = await flyPoints(await createTestServices(), simulateManeuvers([[WALK, 120]]));

  expect(score).toBeNull();
});

test('does not count the walk to the launch', async () => {
  const points = simulateManeuvers([
    [WALK, 400],
    [GLIDE, 100],
    [STAND, 40],
  ]);

  const { score } = await flyPoints(await startTestRecording(), points);

  expect(score.score).toBeCloseTo(1, 1);
});

test('keeps the score of the flight during the walk from the landing', async () => {
  const points = simulateManeuvers([
    [STAND, 20],
    [GLIDE, 100],
    [STAND, 40],
    [WALK, 300],
  ]);

  const { score } = await flyPoints(await startTestRecording(), points);

  expect(score.score).toBeCloseTo(1, 1);
});

test('starts again at the next launch', async () => {
  const points = simulateManeuvers([
    [STAND, 20],
    [GLIDE, 200],
    [STAND, 240],
    [GLIDE, 100],
    [STAND, 40],
  ]);

  const { score } = await flyPoints(await startTestRecording(), points);

  expect(score.score).toBeCloseTo(1, 1);
});

test('is at most 20 s old with the screen off', async () => {
  const services = await startTestRecording();
  const points = simulateManeuvers([
    [STAND, 20],
    [GLIDE, 150],
  ]);
  await services.platform.appState.setActive(false);

  const { score } = await flyPoints(services, points);

  expect(points.at(-1).t - score.t).toBeLessThanOrEqual(20_000);
});

test('continues after a kill in the air', async () => {
  const points = simulateManeuvers([
    [WALK, 200],
    [GLIDE, 200],
    [CIRCLE, 60],
    [STAND, 40],
  ]);
  const services = await startTestRecording();
  await flyPoints(services, points.slice(0, 340));

  const { score } = await flyPoints(await restartWithTrack(services), points.slice(360));

  expect(score.start.t).toBeLessThan(points[200].t);
  expect(score.score).toBeCloseTo(2.2, 0);
});

test('shows the score up to the kill before the next fix', async () => {
  const services = await startTestRecording();
  await flyPoints(
    services,
    simulateManeuvers([
      [WALK, 200],
      [GLIDE, 100],
    ]),
  );

  const { score } = await flyPoints(await restartWithTrack(services), []);

  expect(score.score).toBeCloseTo(1, 1);
});

test("does not show yesterday's score", async () => {
  const services = await createTestServices({ settings: { recordOnTakeoff: false } });
  const points = simulateManeuvers([
    [STAND, 20],
    [GLIDE, 100],
    [STAND, 40],
  ]);
  await flyPoints(services, points);
  const fix = { ...points.at(-1), t: points.at(-1).t + MILLIS_PER_DAY };

  const { xc } = services.live.addSample({ type: 'fix', stream: 'task', t: fix.t, fix });

  expect(xc.score).toBeNull();
});

test('looks for no move while the XC page is not shown', async () => {
  const { move } = await flyPoints(await startTestRecording(), simulateManeuvers(OPEN_TRIANGLE));

  expect(move).toBeNull();
});

test('offers a move as soon as the XC page is shown', async () => {
  const services = await startTestRecording();
  await flyPoints(services, simulateManeuvers(OPEN_TRIANGLE));

  showXcPage(services);

  expect((await flyPoints(services, [])).move).toMatchObject({ kind: 'close', type: 'fai' });
});

describe('a move that is the target', () => {
  async function flyAfterTakingMove(durationS, interruptFlight = async (services) => services) {
    const firstServices = await startTestRecording();
    const points = simulateManeuvers([...OPEN_TRIANGLE, [GLIDE, durationS]]);
    showXcPage(firstServices);
    await flyPoints(firstServices, points.slice(0, -durationS));
    await firstServices.moveTarget.goToMove('Close');
    const services = await interruptFlight(firstServices);
    for (const point of points.slice(-durationS)) {
      await flyPoints(services, [point]);
    }
    return services.goTo.store.getState().destination;
  }

  // The last side is 2 km long, and 20% of the perimeter is 1.2 km. The glider flies 10 m/s.
  test('stays until the triangle is closed', async () => {
    expect(await flyAfterTakingMove(25)).toMatchObject({ name: 'Close' });
  });

  test('ends when the triangle is closed', async () => {
    expect(await flyAfterTakingMove(90)).toBeNull();
  });

  test('stays after a kill until the triangle is closed', async () => {
    expect(await flyAfterTakingMove(25, restartWithTrack)).toMatchObject({ name: 'Close' });
  });

  test('ends after a kill when the triangle is closed', async () => {
    expect(await flyAfterTakingMove(90, restartWithTrack)).toBeNull();
  });

  test('does not end a Go to that has replaced it', async () => {
    async function replaceDestination(services) {
      await services.goTo.setDestination({ name: 'Landing field', lat: 47, lon: 11 });
      return services;
    }

    expect(await flyAfterTakingMove(90, replaceDestination)).toMatchObject({
      name: 'Landing field',
    });
  });
});
