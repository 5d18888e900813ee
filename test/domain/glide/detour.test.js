import { calculateArrival } from '../../../src/domain/glide/arrival';
import { calculateReach } from '../../../src/domain/glide/reach';
import { runSteps } from '../../../src/utils/runSteps';
import { createGlide, locatePosition } from '../../support/glide';

// 448 m above flat ground give a range of 4 km. The peak is 600 m wide and 1.5 km from the pilot.
const ALTITUDE_M = 948;

function createPeakScene(east, north) {
  const getElevation = ({ x, y }) =>
    Math.hypot(x - 1500 * east, y - 1500 * north) < 300 ? 1500 : 500;
  const glide = createGlide({ altitudeM: ALTITUDE_M, getElevation });
  return { ...glide, reach: runSteps(calculateReach(glide)) };
}

test.each([
  [0, -1],
  [1, 0],
  [-0.6, 0.8],
])('the way around a peak toward %d, %d passes within 1 km of the summit', (east, north) => {
  const arrival = calculateArrival(
    createPeakScene(east, north),
    locatePosition(3000 * east, 3000 * north),
  );

  const detourLengthM = arrival.isDetour ? arrival.distanceM : Infinity;
  expect(detourLengthM).toBeLessThan(2 * Math.hypot(1500, 1000));
});

describe('with a peak to the north', () => {
  let glide;

  beforeAll(() => {
    glide = createPeakScene(0, 1);
  });

  test('an unobstructed target has no detour', () => {
    expect(calculateArrival(glide, locatePosition(2000, 0)).isDetour).toBe(false);
  });

  test('a target beyond the reach stays blocked', () => {
    expect(calculateArrival(glide, locatePosition(0, 9000)).isReachable).toBe(false);
  });

  test('a pilot who has sunk since the reach was calculated has no detour', () => {
    const origin = { ...glide.origin, altitudeM: ALTITUDE_M - 130 };

    expect(calculateArrival({ ...glide, origin }, locatePosition(0, 3000))).toMatchObject({
      status: 'blocked',
      isDetour: false,
    });
  });

  test('a detour over terrain that is no longer loaded does not count', () => {
    const { terrain } = createGlide({
      getElevation: ({ x, y }) => {
        if (Math.hypot(x, y - 1500) < 300) {
          return 1500;
        }
        return Math.abs(y - 2400) < 100 ? null : 500;
      },
    });

    expect(calculateArrival({ ...glide, terrain }, locatePosition(0, 3000)).isDetour).toBe(false);
  });
});
