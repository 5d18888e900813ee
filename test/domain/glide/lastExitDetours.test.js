import { calculatePathArrival } from '../../../src/domain/glide/arrival';
import { assessLastExit } from '../../../src/domain/glide/lastExit';
import { evaluateField } from '../../../src/domain/live/landingFieldStep';
import { LAST_EXIT_STEP } from '../../../src/domain/live/lastExitStep';
import { createGlide, locatePosition } from '../../support/glide';

const ALTITUDE_M = 1500;

// The pilot flies east at 10 m/s and sinks 1 m/s, so that the next minute takes 600 m and loses 60 m.
const HISTORY = [100, 120].map((timeS) => ({
  t: timeS * 1000,
  position: { x: 10 * timeS, y: 0 },
  heightM: 2000 - timeS,
}));

/** Returns a field at the end of `path`, a list of `[x, y]`, that is reached heightM above it. */
function createField(glide, path, heightM) {
  const points = path.map((offsets) => ({ ...locatePosition(...offsets), elevationM: 0 }));
  const elevationM = calculatePathArrival(glide, points).heightM - heightM;
  const field = evaluateField(glide, { id: 'field', ...points.at(-1), elevationM });
  const arrival = calculatePathArrival(glide, [...points.slice(0, -1), field]);
  return { ...field, arrival: { ...arrival, isDetour: path.length > 1 } };
}

function assessPath(path, heightM, isWall) {
  const getElevation = ({ x, y }) => (isWall(x, y) ? 9000 : 0);
  const glide = createGlide({ altitudeM: ALTITUDE_M, getElevation });
  return assessLastExit(glide, [createField(glide, path, heightM)], HISTORY);
}

// Each meter that is added to the way loses 0.112 m.
test('an unobstructed field is approached straight, which adds 88 m', () => {
  expect(assessPath([[0, -2000]], 60 + 14, () => false)).toBe('open');
});

test.each([
  [60 + 22, 'open'],
  [60 + 15, 'closing'],
])('joining the way 1 km along it adds 166 m, so %d m to spare are %s', (heightM, expected) => {
  const isWall = (x, y) => x > 110 && Math.abs(y + 1400) < 60;

  expect(assessPath([[0, -4000]], heightM, isWall)).toBe(expected);
});

test.each([
  [60 + 48, 'open'],
  [60 + 35, 'closing'],
])(
  'joining a detour halfway to its first turn adds 371 m, so %d m to spare are %s',
  (heightM, expected) => {
    const path = [
      [0, -600],
      [-1500, -600],
      [-1500, -3000],
    ];
    const isWall = (x, y) => x > -1000 && Math.abs(y + 1400) < 60;

    expect(assessPath(path, heightM, isWall)).toBe(expected);
  },
);

describe('the step', () => {
  const glide = createGlide({ altitudeM: ALTITUDE_M });
  const UNKNOWN_FIELD = evaluateField(glide, { id: 'unknown', ...locatePosition(0, 3000) });

  function runLastExitStep(fields) {
    return [0, 3000].reduce((lastExit, t) => {
      const state = {
        lastExit,
        landingFields: { fields, evaluation: { glide, t } },
        phase: { isInFlight: true },
        soaring: { motion: { history: HISTORY } },
      };
      return LAST_EXIT_STEP.update(state, { type: 'fix', t });
    }, LAST_EXIT_STEP.initialValue);
  }

  test('skips a field without an elevation', () => {
    const fields = [UNKNOWN_FIELD, createField(glide, [[0, -2000]], 10)];

    expect(runLastExitStep(fields).alert.field.id).toBe('field');
  });

  test('keeps requesting the reach while a field with 500 m to spare needs a detour', () => {
    const field = createField(
      glide,
      [
        [1000, -1000],
        [0, -2000],
      ],
      500,
    );

    expect(runLastExitStep([field]).needsReach).toBe(true);
  });
});
