import { INITIAL_LIVE_STATE } from '../../../src/domain/live/updateLiveState';
import { replayTrackPoint } from '../../../src/domain/replay/replayTrackPoint';
import { createStateLookup } from '../../../src/domain/replay/createStateLookup';
import { runSteps } from '../../../src/utils/runSteps';
import { simulateFlight } from '../../simulator/simulateFlight';

// The simulated glider circles from 50 s to 400 s, then glides until 738 s.
const { points } = simulateFlight({ durationS: 900 });
const THERMAL_INDEX = 380;
const GLIDE_INDEX = 700;

function createCompleteLookup(trackPoints = points) {
  const lookup = createStateLookup(trackPoints);
  runSteps(lookup.buildCheckpoints());
  return lookup;
}

function replayFromStart(index) {
  return points.slice(0, index + 1).reduce(replayTrackPoint, INITIAL_LIVE_STATE);
}

test('gives the state of an uninterrupted replay after any seek', () => {
  const lookup = createCompleteLookup();
  const indexes = [GLIDE_INDEX, 0, THERMAL_INDEX, THERMAL_INDEX - 1, THERMAL_INDEX + 2, 899];

  expect(indexes.map(lookup.getLiveState)).toEqual(indexes.map(replayFromStart));
});

test('knows the wind five minutes into a glide, right after a seek', () => {
  const { wind } = createCompleteLookup().getLiveState(GLIDE_INDEX).soaring;

  expect(wind.speedMs).toBeCloseTo(3, 0);
});

test('shows circling but no partial gain before the checkpoints exist', () => {
  const { soaring } = createStateLookup(points).getLiveState(THERMAL_INDEX);

  expect(soaring).toMatchObject({ isCircling: true, thermalGainM: null });
});

test('reads at most 60 points for a seek', () => {
  let readCount = 0;
  const lookup = createCompleteLookup(
    new Proxy(points, {
      get(target, key) {
        readCount += /^\d+$/.test(String(key)) ? 1 : 0;
        return target[key];
      },
    }),
  );
  readCount = 0;

  lookup.getLiveState(899);

  expect(readCount).toBeLessThanOrEqual(60);
});
