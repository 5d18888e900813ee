import { createReplay } from '../../../src/domain/replay/createReplay';
import { createTrackPoint } from '../../../src/domain/track/trackPoint';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createFixAt } from '../../support/fixes';
import { createFilePoints } from '../../support/flightTracks';

function createPointAt(timeS, changes) {
  return createTrackPoint(createFixAt(timeS, changes), changes);
}

function getReadingsAt(points, timeS) {
  return createReplay(points).getReadings(TEST_START_TIME + timeS * 1000);
}

test('shows the values recorded at the last point', () => {
  const points = [
    createPointAt(0, { gpsAltM: 2000, varioMs: 2.8, speedMs: 9 }),
    createPointAt(1, { gpsAltM: 2010, varioMs: 1, speedMs: 12 }),
  ];

  const { flightState } = getReadingsAt(points, 0.9);

  expect(flightState).toMatchObject({ altitudeM: 2000, varioMs: 2.8, fix: { speedMs: 9 } });
});

test('moves the position between two points', () => {
  const { flightState } = getReadingsAt([createPointAt(0), createPointAt(4)], 1);

  expect(flightState.lastFix.lat).toBeCloseTo(createFixAt(1).lat, 9);
});

test('turns the course the short way through north', () => {
  const points = [createPointAt(0, { headingDeg: 350 }), createPointAt(1, { headingDeg: 30 })];

  expect(getReadingsAt(points, 0.5).flightState.courseDeg).toBe(10);
});

test('has no fix and holds the position during a gap in the recording', () => {
  const points = [0, 1, 2, 600].map((timeS) => createPointAt(timeS));

  const { flightState } = getReadingsAt(points, 300);

  expect(flightState).toMatchObject({ fix: null, altitudeM: null, lastFix: points[2] });
});

test('does not take the intervals of a sparse track for gaps', () => {
  const points = [0, 120, 240].map((timeS) => createPointAt(timeS));

  expect(getReadingsAt(points, 180).flightState.fix).toBe(points[1]);
});

test('totals the trip up to the shown time', () => {
  const points = [8, 14, 9, 20].map((speedMs, timeS) => createPointAt(timeS, { speedMs }));

  expect(getReadingsAt(points, 2).trip).toEqual({
    durationMillis: 2000,
    distanceM: expect.closeTo(20, 6),
    maxSpeedMs: 14,
  });
});

describe.each([0, 298, 299, 300, 20_000, 35_999])('the trail at point %i of 36,000', (index) => {
  const points = createFilePoints({ count: 36_000 });
  const { chunks, livePoints } = getReadingsAt(points, index).track;
  const trail = [...new Set([...chunks.flat(), ...livePoints])];

  test('leads to that point without a hole', () => {
    expect(trail).toEqual(points.slice(index + 1 - trail.length, index + 1));
  });

  test('has at most 1,500 points, of which 300 change per frame', () => {
    expect(trail.length).toBeLessThanOrEqual(1500);
    expect(livePoints.length).toBeLessThanOrEqual(300);
  });
});
