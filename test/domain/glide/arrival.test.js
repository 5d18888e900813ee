import { calculateArrival, calculatePathArrival } from '../../../src/domain/glide/arrival';
import { calculateHeightLoss, listGlideAltitudes } from '../../../src/domain/glide/glideModel';
import { createGlide, createTerrainFromFunction, locatePosition } from '../../support/glide';

const CALM = { x: 0, y: 0 };
const NORTH_TARGET = { ...locatePosition(0, 4000), elevationM: 500 };

function getRidgeElevation({ y }) {
  return Math.abs(y - 2000) < 100 ? 1500 : 500;
}

describe('height loss', () => {
  test.each([
    ['calm air', CALM, 400],
    ['a headwind of half the airspeed', { x: 0, y: -5 }, 800],
    ['a crosswind that leaves 8 of 10 m/s', { x: 6, y: 0 }, 500],
    ['a headwind as strong as the glider', { x: 0, y: -10 }, Infinity],
    ['a crosswind stronger than the glider', { x: 11, y: 0 }, Infinity],
  ])('over 4 km in %s', (_, wind, expectedLossM) => {
    const { model, origin } = createGlide({ altitudeM: 2000, winds: [wind] });

    expect(calculateHeightLoss(model, origin, NORTH_TARGET)).toBeCloseTo(expectedLossM, 0);
  });

  test('meets the wind of each altitude that the glide passes', () => {
    const { model, origin } = createGlide({ altitudeM: 450, winds: [{ x: 0, y: -5 }, CALM] });

    // 2 km in the calm above 250 m, then 2 km at half the speed.
    expect(calculateHeightLoss(model, origin, NORTH_TARGET)).toBeCloseTo(600, 0);
  });

  test('counts less than the whole of a tailwind', () => {
    const { model, origin } = createGlide({ altitudeM: 2000, winds: [{ x: 0, y: 10 }] });

    expect(calculateHeightLoss(model, origin, NORTH_TARGET)).toBeGreaterThan(210);
  });
});

describe('without terrain', () => {
  test('is the height above the target less the loss and the margin', () => {
    const arrival = calculateArrival(createGlide({ altitudeM: 1500 }), NORTH_TARGET);

    expect(arrival).toMatchObject({
      status: 'reachable',
      heightM: expect.closeTo(552, 0),
      durationS: expect.closeTo(400, 0),
      isTerrainChecked: false,
    });
  });

  test('gives the climb needed when the glide ends short', () => {
    const arrival = calculateArrival(createGlide({ altitudeM: 800 }), NORTH_TARGET);

    expect(arrival).toMatchObject({ status: 'low', climbNeededM: expect.closeTo(148, 0) });
  });

  test("requires the model's own glide ratio when the arrival height is 0", () => {
    const { climbNeededM } = calculateArrival(createGlide({ altitudeM: 800 }), NORTH_TARGET);

    const arrival = calculateArrival(createGlide({ altitudeM: 800 + climbNeededM }), NORTH_TARGET);

    expect(arrival.requiredGlideRatio).toBeCloseTo(10);
  });

  test('is unreachable in wind that is stronger than the glider', () => {
    const glide = createGlide({ altitudeM: 4000, winds: [{ x: 0, y: -11 }] });

    expect(calculateArrival(glide, NORTH_TARGET)).toMatchObject({ status: 'wind', heightM: null });
  });

  test('is unknown for a target without an elevation', () => {
    const target = { ...NORTH_TARGET, elevationM: null };

    expect(calculateArrival(createGlide({ altitudeM: 1500 }), target)).toBeNull();
  });

  test('agrees with the glide altitudes along a path', () => {
    const glide = createGlide({ altitudeM: 1500, winds: [{ x: 3, y: -2 }] });
    const points = [locatePosition(2000, 1000), NORTH_TARGET];

    const { heightM } = calculatePathArrival(glide, points);

    expect(heightM + 500).toBeCloseTo(listGlideAltitudes(glide.model, glide.origin, points)[1], 0);
  });
});

describe('over terrain', () => {
  test('takes the elevation of the target from the terrain', () => {
    const glide = createGlide({ altitudeM: 1500, getElevation: () => 700 });

    const arrival = calculateArrival(glide, { ...NORTH_TARGET, elevationM: null });

    expect(arrival).toMatchObject({ elevationM: 700, isTerrainChecked: true });
  });

  test('marks the ridge that blocks the line', () => {
    const glide = createGlide({ altitudeM: 1500, getElevation: getRidgeElevation });

    expect(calculateArrival(glide, NORTH_TARGET)).toMatchObject({
      status: 'blocked',
      obstacle: { distanceM: expect.closeTo(2200, -2.8) },
    });
  });

  describe('with a target that is 2,360 m out of reach over flat ground', () => {
    const FAR_TARGET = { ...locatePosition(0, 30_000), elevationM: 500 };
    const getElevation = ({ y }) => (Math.abs(y - 25_000) < 300 ? 2000 : 500);

    test('is low, not blocked by the ridge on the way', () => {
      const glide = createGlide({ altitudeM: 1500, getElevation });

      expect(calculateArrival(glide, FAR_TARGET)).toMatchObject({ status: 'low', obstacle: null });
    });

    test('still asks for the climb that clears the ridge', () => {
      const glide = createGlide({ altitudeM: 1500, getElevation });

      // The ridge is 500 m above the pilot, and 25 km cost 2,800 m with the margin.
      expect(calculateArrival(glide, FAR_TARGET).climbNeededM).toBeGreaterThan(3300);
    });
  });

  test('is reachable after the climb that it reported', () => {
    const glide = createGlide({ altitudeM: 1500, getElevation: getRidgeElevation });
    const altitudeM = 1500 + calculateArrival(glide, NORTH_TARGET).climbNeededM + 15;

    const arrival = calculateArrival(
      { ...glide, origin: { ...glide.origin, altitudeM } },
      NORTH_TARGET,
    );

    expect(arrival.status).toBe('reachable');
  });

  test('is blocked by a wall right in front of the pilot', () => {
    const getElevation = ({ y }) => (y > 100 && y < 200 ? 1600 : 500);

    const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), NORTH_TARGET);

    expect(arrival.status).toBe('blocked');
  });

  test('is reachable from a launch that the tiles put 20 m underground', () => {
    const getElevation = ({ y }) => Math.max(500, 1520 - y / 2);

    const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), NORTH_TARGET);

    expect(arrival.status).toBe('reachable');
  });

  test('is unchecked where terrain is missing along the line', () => {
    const getElevation = ({ y }) => (Math.abs(y - 2000) < 300 ? null : 500);

    const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), NORTH_TARGET);

    expect(arrival.isTerrainChecked).toBe(false);
  });

  test('finds a ridge across the antimeridian', () => {
    const glide = {
      ...createGlide({ altitudeM: 1500 }),
      origin: { lat: -17, lon: 179.99, altitudeM: 1500 },
      terrain: createTerrainFromFunction(({ lon }) => (lon > -180 && lon < -179.99 ? 1500 : 0)),
    };

    expect(calculateArrival(glide, { lat: -17, lon: -179.97 }).status).toBe('blocked');
  });
});
