import { createPlayer } from '../../../src/services/logbook/createPlayer';
import { createFakeClock } from '../../fakes/createFakeClock';
import { simulateFlight } from '../../simulator/simulateFlight';
import { waitForState } from '../../support/waitForState';

const { points } = simulateFlight({ durationS: 600 });
const START_TIME = points[0].t;
const END_TIME = points.at(-1).t;

function createTestPlayer(options) {
  const terrain = { getElevation: () => null, loadElevations: async () => [600] };
  return createPlayer({ points, speedFactor: 16, clock: createFakeClock(), terrain, ...options });
}

test.each([1, 4, 16, 64])('plays %i s of flight in one second', (speedFactor) => {
  const player = createTestPlayer();
  player.setSpeedFactor(speedFactor);

  player.advanceTime(1000);

  expect(player.readingsStore.getState().flightState.fix).toBe(points[speedFactor]);
});

test('moves the arrow on every frame, but the meters and the clock only every 150 ms', () => {
  const player = createTestPlayer({ speedFactor: 64 });

  [125, 125, 125].forEach(player.advanceTime);

  expect(player.frameStore.getState().flightState.fix).toBe(points[24]);
  expect(player.readingsStore.getState().flightState.fix).toBe(points[16]);
  expect(player.store.getState().time).toBe(points[16].t);
});

test('brings the meters up to date on a pause', () => {
  const player = createTestPlayer({ speedFactor: 64 });
  player.advanceTime(125);

  player.togglePlayback();

  expect(player.readingsStore.getState().flightState.fix).toBe(points[8]);
});

test('does not advance while paused', () => {
  const player = createTestPlayer();
  player.togglePlayback();

  player.advanceTime(1000);

  expect(player.store.getState().time).toBe(START_TIME);
});

test('does not advance while the slider is held', () => {
  const player = createTestPlayer();
  player.setScrubbing(true);

  player.advanceTime(1000);

  expect(player.store.getState()).toMatchObject({ time: START_TIME, isPlaying: true });
});

test('stops at the end of the flight', () => {
  const player = createTestPlayer({ initialTime: END_TIME - 1000 });

  player.advanceTime(1000);

  expect(player.store.getState()).toMatchObject({ time: END_TIME, isPlaying: false });
});

test('plays from the beginning after the end', () => {
  const player = createTestPlayer();
  player.seekTo(END_TIME);

  player.togglePlayback();

  expect(player.store.getState()).toMatchObject({ time: START_TIME, isPlaying: true });
});

test('starts at the first point when initialTime precedes the flight', () => {
  const player = createTestPlayer({ initialTime: START_TIME - 30_000 });

  expect(player.store.getState().time).toBe(START_TIME);
});

test('shows the whole thermal gain once it has replayed the flight in the background', async () => {
  const player = createTestPlayer({ initialTime: points[380].t });

  await player.openPlayer();

  const expectedGainM = points[380].baroAltM - points[50].baroAltM;
  const { thermalGainM } = player.frameStore.getState().soaring;
  expect(Math.abs(thermalGainM - expectedGainM)).toBeLessThan(15);
});

test('loads the ground elevation under the shown point', async () => {
  const player = createTestPlayer();

  player.seekTo(points[100].t);
  player.seekTo(points[200].t);
  await waitForState(player.frameStore, ({ groundElevationM }) => groundElevationM !== null);

  expect(player.frameStore.getState().groundElevationM).toBe(600);
});

test('has the score of the played moment once the legs are scored', async () => {
  const player = createTestPlayer({ initialTime: points[300].t });
  player.togglePlayback();
  await player.openPlayer();

  await player.scoreLegs([{ kind: 'flight', startTime: START_TIME, endTime: END_TIME }]);

  expect(player.readingsStore.getState().xc.score.finish.t).toBeLessThanOrEqual(points[300].t);
});
