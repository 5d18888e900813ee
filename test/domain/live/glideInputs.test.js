import { INITIAL_DAY_GLIDE } from '../../../src/domain/glide/dayGlide';
import { DAY_GLIDE_STEP, GLIDE_STEP } from '../../../src/domain/live/glideSteps';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createGlide, locatePosition } from '../../support/glide';
import { createLiveContext } from '../../support/liveState';

const createContext = (glideRatio, terrain = null) =>
  createLiveContext({
    gliders: {
      gliders: [{ id: 'a', trimSpeedMs: 10, glideRatio }],
      selectedIds: { paraglider: 'a' },
    },
    terrain,
  });

describe('the glide from 2,000 m to a target 4 km north at 500 m', () => {
  const CONTEXT = createContext(10);
  const createFlightState = (gpsAltM) => ({ fix: { ...locatePosition(0, 0), gpsAltM } });
  const FIRST_STATE = {
    glide: GLIDE_STEP.initialValue,
    flightState: createFlightState(2000),
    navigation: { target: { ...locatePosition(0, 4000), elevationM: 500 } },
    wind: { layerWinds: [{ x: 0, y: 0 }] },
    dayGlide: INITIAL_DAY_GLIDE,
  };

  /** Each of `changes` has a `sample`, a `context` and fields of the state, all optional. */
  function updateGlide(changes) {
    return [{}, ...changes].reduce(
      (previous, { sample = { type: 'tick' }, context = CONTEXT, ...fields }) => {
        const state = { ...previous, ...fields };
        return { ...state, glide: GLIDE_STEP.update(state, sample, context) };
      },
      FIRST_STATE,
    ).glide;
  }

  test.each([
    ['the fix', 1400 - 448, { flightState: createFlightState(1900) }],
    [
      'the target',
      1500 - 224,
      { navigation: { target: { ...locatePosition(0, 2000), elevationM: 500 } } },
    ],
    ['the wind', 1500 - 2 * 448, { wind: { layerWinds: [{ x: 0, y: -5 }] } }],
    ['the glider', 1500 - 2 * 448, { context: createContext(5) }],
    [
      "the day's glide",
      1500 - 1.225 * 448,
      { dayGlide: { stretchCount: 5, heightLossM: 200, airDistanceM: 1000 } },
    ],
    [
      'the terrain',
      1300 - 448,
      {
        sample: { type: 'terrain' },
        context: { ...CONTEXT, terrain: createGlide({ getElevation: () => 700 }).terrain },
      },
    ],
  ])('follows a change of %s alone, to %d m', (_description, expectedM, change) => {
    expect(updateGlide([change]).arrival.heightM).toBeCloseTo(expectedM, 0);
  });

  const RESULT = { reach: { name: 'grid' }, reachOutline: { name: 'outline' } };
  const NO_REACH = { reach: null, reachOutline: null };

  test.each([
    ['keeps its reach on the next fix', RESULT, { flightState: createFlightState(1999) }],
    ['loses its reach with the fix', NO_REACH, { flightState: { fix: null } }],
    ['loses a reach that is withdrawn', NO_REACH, { sample: { type: 'reach', result: null } }],
  ])('%s', (_description, expected, change) => {
    expect(updateGlide([{ sample: { type: 'reach', result: RESULT } }, change])).toMatchObject(
      expected,
    );
  });

  test('counts only terrain samples as revisions', () => {
    const changes = [{ sample: { type: 'terrain' } }, { flightState: createFlightState(1999) }];

    expect(updateGlide(changes).terrainRevision).toBe(1);
  });
});

describe("the day's glide", () => {
  /** Flies straight, with one fix every two minutes for each of `conditions`. */
  function countStretches(conditions) {
    return conditions.reduce((dayGlide, condition, index) => {
      const {
        isInFlight = true,
        isCircling = false,
        status = 'confirmed',
        groundElevationM = null,
      } = condition;
      const sample = {
        t: TEST_START_TIME + index * 120_000,
        position: { x: 0, y: index * 1200 },
        pathLengthM: index * 1200,
        heightM: 2000 - index * 120,
      };
      const state = {
        dayGlide,
        flightState: { fix: { gpsAltM: sample.heightM } },
        groundElevationM,
        soaring: { isCircling, motion: { history: [sample] } },
        phase: { isInFlight },
        launch: { status },
        wind: { current: null },
      };
      return DAY_GLIDE_STEP.update(state, { type: 'fix' });
    }, INITIAL_DAY_GLIDE).stretchCount;
  }

  const UNCONFIRMED = { status: 'pending' };
  const LANDED = { isInFlight: false };

  test.each([
    ['a straight flight', 2, [{}, {}, {}]],
    ['circling', 0, [{}, { isCircling: true }]],
    ['a slope 80 m below', 0, [{}, { groundElevationM: 1800 }]],
    ['the ground', 0, [LANDED, LANDED]],
    [
      'a ride that was never a confirmed launch',
      0,
      [UNCONFIRMED, UNCONFIRMED, UNCONFIRMED, LANDED],
    ],
    ['a flight that has landed', 2, [UNCONFIRMED, UNCONFIRMED, {}, LANDED]],
  ])('takes from %s %d stretches', (_description, expected, conditions) => {
    expect(countStretches(conditions)).toBe(expected);
  });
});
