import { GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { downsamplePoints, flyManeuvers, replaySoaringStates } from '../../support/soaring';

const GLIDE_POINTS = simulateManeuvers([[GLIDE, 120]]);

function replayAverageClimb(points) {
  return replaySoaringStates(points).at(-1).averageClimbMs;
}

/** Returns the glide with getChanges applied to its last 10 s. */
function changeLastPoints(getChanges) {
  return GLIDE_POINTS.map((point, index) =>
    index < 110 ? point : { ...point, ...getChanges(point) },
  );
}

test('averages the last 20 s', () => {
  const maneuvers = [
    [GLIDE, 40],
    [{ ...GLIDE, climbMs: 3.25 }, 10],
  ];

  expect(flyManeuvers(maneuvers).averageClimbMs).toBeCloseTo(1);
});

test('is null during the first 20 s', () => {
  expect(flyManeuvers([[GLIDE, 19]]).averageClimbMs).toBeNull();
});

test('is null right after a long dropout', () => {
  expect(replayAverageClimb([...GLIDE_POINTS.slice(0, 30), ...GLIDE_POINTS.slice(115)])).toBeNull();
});

test('is null at a fix without any altitude', () => {
  const points = changeLastPoints(() => ({ gpsAltM: null, pressureHpa: null }));

  expect(replayAverageClimb(points)).toBeNull();
});

test('uses adjacent points of a track with a point every 30 s', () => {
  expect(replayAverageClimb(downsamplePoints(GLIDE_POINTS, 30))).toBeCloseTo(-1.25);
});

test('ignores the offset to GPS altitude when the barometer stops', () => {
  const points = changeLastPoints(() => ({ pressureHpa: null })).map((point) => ({
    ...point,
    gpsAltM: point.gpsAltM + 20,
  }));

  expect(replayAverageClimb(points)).toBeCloseTo(-1.25);
});

test('ignores the step between two barometers', () => {
  const points = changeLastPoints(({ pressureHpa }) => ({ pressureHpa: pressureHpa - 2 }));

  expect(replayAverageClimb(points)).toBeCloseTo(-1.25);
});

test('ignores a jump of the GPS altitude while there is pressure', () => {
  const points = changeLastPoints(({ gpsAltM }) => ({ gpsAltM: gpsAltM + 25 }));

  expect(replayAverageClimb(points)).toBeCloseTo(-1.25);
});

test('is unchanged by a repeated point', () => {
  expect(replayAverageClimb([...GLIDE_POINTS, GLIDE_POINTS.at(-1)])).toBeCloseTo(-1.25);
});

test('starts again when a replay jumps back', () => {
  expect(replayAverageClimb([...GLIDE_POINTS, GLIDE_POINTS[50]])).toBeNull();
});
