import { analyzeFlightInSteps } from '../../../src/domain/soaring/flightAnalysis';
import { runSteps } from '../../../src/utils/runSteps';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { simulateFlight } from '../../simulator/simulateFlight';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { downsamplePoints } from '../../support/soaring';

const WAIT = [STAND, 120];
const ONE_KILOMETER = [GLIDE, 100];
const THERMAL = [CIRCLE, 100];
const FLIGHT = [WAIT, ONE_KILOMETER, THERMAL, ONE_KILOMETER, WAIT];

function analyzePoints(points) {
  return runSteps(analyzeFlightInSteps(points));
}

function analyzeManeuvers(maneuvers) {
  return analyzePoints(simulateManeuvers(maneuvers));
}

function getAirtimeMinutes({ airtimeMillis }) {
  return airtimeMillis / 60_000;
}

describe('airtime', () => {
  test('leaves out the time on the ground', () => {
    expect(getAirtimeMinutes(analyzeManeuvers(FLIGHT))).toBeCloseTo(5, 0);
  });

  test('adds up the flights before and after a top landing', () => {
    expect(getAirtimeMinutes(analyzeManeuvers([...FLIGHT, ...FLIGHT]))).toBeCloseTo(10, 0);
  });

  test('includes a minute of hovering', () => {
    const hover = [{ ...GLIDE, airspeedMs: 0, climbMs: 0 }, 60];

    expect(getAirtimeMinutes(analyzeManeuvers([[GLIDE, 120], hover, [GLIDE, 120]]))).toBeCloseTo(
      5,
      0,
    );
  });

  test('ends with a track that ends in the air', () => {
    expect(getAirtimeMinutes(analyzeManeuvers(FLIGHT.slice(0, -1)))).toBeCloseTo(5, 0);
  });

  test('ends at the last point in the air if the recording resumed after the landing', () => {
    const points = simulateManeuvers([
      [GLIDE, 600],
      [STAND, 3600],
    ]);

    const analysis = analyzePoints([...points.slice(0, 300), ...points.slice(-60)]);

    expect(getAirtimeMinutes(analysis)).toBeCloseTo(5, 0);
  });
});

describe('thermals', () => {
  test('have their start, gain, average climb and top', () => {
    expect(analyzeManeuvers(FLIGHT).thermals).toEqual([
      {
        startTime: TEST_START_TIME + 220_000,
        durationMillis: 100_000,
        gainM: expect.closeTo(200),
        averageClimbMs: expect.closeTo(2),
        topAltM: 1975,
        lat: expect.closeTo(47.314, 3),
        lon: 11.377,
      },
    ]);
  });

  test('leave out circling that gains under 50 m', () => {
    expect(
      analyzeManeuvers([ONE_KILOMETER, [{ ...CIRCLE, climbMs: 0.4 }, 100]]).thermals,
    ).toHaveLength(0);
  });

  test('include one in which the track ends', () => {
    expect(analyzeManeuvers([ONE_KILOMETER, THERMAL]).thermals).toHaveLength(1);
  });

  test('are those that the simulator flew', () => {
    const { points, thermals } = simulateFlight({ durationS: 3600 });

    const startTimesS = analyzePoints(points).thermals.map(
      ({ startTime }) => (startTime - TEST_START_TIME) / 1000,
    );

    expect(startTimesS).toEqual(thermals.map(({ startTimeS }) => expect.closeTo(startTimeS, -1)));
  });
});

describe('best climb', () => {
  test('is the best average over 20 s, not a gust', () => {
    const gust = [{ ...GLIDE, climbMs: 7 }, 3];

    expect(analyzeManeuvers([ONE_KILOMETER, gust, ONE_KILOMETER, THERMAL]).bestClimbMs).toBeCloseTo(
      2,
    );
  });

  test('ignores an altitude error across a dropout', () => {
    const points = simulateManeuvers([THERMAL, [GLIDE, 200]]).map((point, index) => ({
      ...point,
      gpsAltM: point.gpsAltM + (index < 200 ? 0 : 300),
      pressureHpa: null,
    }));
    points.splice(185, 15);

    expect(analyzePoints(points).bestClimbMs).toBeCloseTo(2);
  });

  test('is found in a track with a point every 15 s', () => {
    expect(analyzePoints(downsamplePoints(simulateManeuvers(FLIGHT), 15)).bestClimbMs).toBeCloseTo(
      2,
    );
  });

  test('is null for a flight that never climbs', () => {
    expect(analyzeManeuvers([WAIT, ONE_KILOMETER, WAIT]).bestClimbMs).toBeNull();
  });
});

describe('score', () => {
  test('leaves out the hike to the launch', () => {
    const hike = [{ ...STAND, airspeedMs: 1 }, 1000];

    expect(analyzeManeuvers([hike, WAIT, ONE_KILOMETER, WAIT]).xcScore).toBeCloseTo(1);
  });

  test('leaves out the drive home', () => {
    const drive = [{ ...STAND, airspeedMs: 25 }, 600];

    expect(analyzeManeuvers([...FLIGHT, [STAND, 300], drive]).xcScore).toBeCloseTo(2, 0);
  });

  test('is null without a takeoff', () => {
    expect(analyzeManeuvers([WAIT])).toMatchObject({ xcType: null, xcScore: null, course: null });
  });
});
