import {
  calculateSinkFactor,
  INITIAL_DAY_GLIDE,
  updateDayGlide,
} from '../../../src/domain/glide/dayGlide';
import { calculateDestination } from '../../../src/domain/geo/sphere';
import { calculatePressure } from '../../../src/domain/instruments/atmosphere';
import { getLeaveAltitude } from '../../../src/domain/live/glideSteps';
import { LANDING_FIELD_STEP, sortByMargin } from '../../../src/domain/live/landingFieldStep';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { createFix, createFixAt } from '../../support/fixes';
import { createGlide, createTerrainFromFunction, locatePosition } from '../../support/glide';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';

const FIX = createFix({ gpsAltM: 2000 });

describe('the glide to a target 4 km away at 500 m', () => {
  const GLIDER = { id: 'a', trimSpeedMs: 10, glideRatio: 10 };
  const destination = { name: 'Field', ...calculateDestination(FIX, 0, 4000), altM: 500 };

  function getLastState(fixes, overrides) {
    const context = createLiveContext({
      goTo: { destination },
      gliders: {
        gliders: [{ ...GLIDER, id: 'b', glideRatio: 5 }, GLIDER],
        selectedIds: { paraglider: 'a' },
      },
      ...overrides,
    });
    return listLiveStates(fixes.flatMap(listPointSamples), context).at(-1);
  }

  test('starts at the GPS altitude, as the terrain does, when the altimeter reads 120 m more', () => {
    const settings = { transport: 'paraglider', qnhHpa: 1013.25, qnhSetAt: FIX.t };

    const state = getLastState([{ ...FIX, pressureHpa: calculatePressure(2120) }], { settings });

    expect(state).toMatchObject({
      flightState: { altitudeM: expect.closeTo(2120, 0) },
      glide: { arrival: { heightM: expect.closeTo(1500 - 448, 0) } },
    });
  });

  test('follows each fix', () => {
    const { glide } = getLastState([FIX, createFixAt(1, { gpsAltM: 1990 })]);

    expect(glide.arrival.heightM).toBeCloseTo(1490 - 0.112 * 3990, 0);
  });

  test('gives the leave altitude', () => {
    expect(getLeaveAltitude(getLastState([FIX]).glide)).toBeCloseTo(500 + 448, 0);
  });

  test('is checked against the terrain', () => {
    const terrain = createTerrainFromFunction(() => 700);

    expect(getLastState([FIX], { terrain }).glide.arrival.heightM).toBeCloseTo(1300 - 448, 0);
  });

  test('is unknown without a GPS altitude', () => {
    expect(getLastState([{ ...FIX, gpsAltM: null }]).glide.arrival).toBeNull();
  });

  test('is unknown for a balloon', () => {
    const settings = { transport: 'balloon', qnhHpa: 1013.25, qnhSetAt: null };

    expect(getLastState([FIX], { settings }).glide.arrival).toBeNull();
  });
});

test('the drift of a thermal becomes the wind of the glide model', () => {
  const points = simulateManeuvers(
    [
      [GLIDE, 30],
      [CIRCLE, 60],
    ],
    { fromDeg: 270, speedMs: 5 },
  );

  const { glide } = listLiveStates(points.flatMap(listPointSamples)).at(-1);

  expect(glide.model.winds.at(-1).x).toBeCloseTo(5, 0);
});

describe("the day's glide of a 10:1 wing", () => {
  const createSample = (timeS, overrides) => ({
    t: timeS * 1000,
    position: { x: 100 + 6 * timeS, y: 200 + 8 * timeS },
    pathLengthM: 5000 + 10 * timeS,
    heightM: 3000 - 2 * timeS,
    ...overrides,
  });

  function measureSinkFactor(inputs) {
    const dayGlide = inputs.reduce(
      (previous, input) =>
        updateDayGlide(previous, {
          isGliding: true,
          heightAboveGroundM: null,
          wind: null,
          ...input,
        }),
      INITIAL_DAY_GLIDE,
    );
    return calculateSinkFactor(dayGlide, { glideRatio: 10 });
  }

  const START = { sample: createSample(100) };
  const END = { sample: createSample(220) };

  // N stretches get the share 0.45 N / (N + 5). Each of these sinks twice as fast as the wing.
  test.each([
    ['one stretch', 1 + 0.45 / 6, [START, END]],
    ['two stretches', 1 + 0.9 / 7, [START, END, { sample: createSample(340) }]],
    [
      'a headwind that explains the loss',
      1,
      [START, { ...END, wind: { velocity: { x: -6, y: -8 } } }],
    ],
    [
      'a tailwind of half the ground speed',
      1 + (3 * 0.45) / 6,
      [START, { ...END, wind: { velocity: { x: 3, y: 4 } } }],
    ],
    ['less than two minutes', 1, [START, { sample: createSample(210) }]],
    ['a gap in the fixes', 1, [START, { sample: createSample(250) }]],
    ['a winding path', 1, [START, { sample: createSample(220, { pathLengthM: 7400 }) }]],
    ['a circle on the way', 1, [START, { sample: createSample(160), isGliding: false }, END]],
    ['an unknown height', 1, [START, { sample: createSample(220, { heightM: null }) }]],
    ['a stretch three hours ago', 1 + 0.45 / 6, [START, END, { sample: createSample(3 * 3600) }]],
    ['a stretch five hours ago', 1, [START, END, { sample: createSample(5 * 3600) }]],
    [
      'a stretch after the time stepped back',
      1 + 0.45 / 6,
      [{ sample: createSample(900) }, START, END],
    ],
  ])('after %s has the sink factor %d', (_description, expected, inputs) => {
    expect(measureSinkFactor(inputs)).toBeCloseTo(expected, 3);
  });
});

describe('landing fields', () => {
  const createField = (id, distanceM, elevationM) => ({
    id,
    ...locatePosition(0, distanceM),
    elevationM,
  });

  function updateFields(state, { t = 0, nearbyFields, isVisible = true }) {
    const context = { landingFields: { nearbyFields }, flyDisplay: { isVisible } };
    const { initialValue, update } = LANDING_FIELD_STEP;
    return update(
      { landingFields: initialValue, groundElevationM: null, ...state },
      { t },
      context,
    );
  }

  test.each([
    ['nearer but higher', 1000, 1400],
    ['lower but farther', 9000, 300],
  ])('the best is found behind thirty that are %s', (_description, distanceM, elevationM) => {
    const others = Array.from({ length: 30 }, (_, id) => createField(id, distanceM, elevationM));
    const nearbyFields = [...others, createField('best', 3000, 500)];

    const { fields } = updateFields({ glide: createGlide({ altitudeM: 1500 }) }, { nearbyFields });

    expect(fields[0].id).toBe('best');
  });

  test.each([
    [true, 1000, 900],
    [false, 4000, 1000],
    [false, 5000, 900],
  ])(
    'with isVisible %s, the arrival %d ms after a loss of 100 m is %d m',
    (isVisible, elapsedMillis, expectedM) => {
      const nearbyFields = [createField('below', 0, 500)];
      const landingFields = updateFields(
        { glide: createGlide({ altitudeM: 1500 }) },
        { t: 9000, nearbyFields },
      );

      const { fields } = updateFields(
        { glide: createGlide({ altitudeM: 1400 }), landingFields },
        { t: 9000 + elapsedMillis, nearbyFields, isVisible },
      );

      expect(fields[0].arrival.heightM).toBeCloseTo(expectedM);
    },
  );

  test.each(['model', 'origin'])('are empty without a %s', (key) => {
    const glide = { ...createGlide({ altitudeM: 1500 }), [key]: null };

    expect(updateFields({ glide }, { nearbyFields: [createField('a', 0, 500)] }).fields).toEqual(
      [],
    );
  });

  test('rank by checked reach, and then by height', () => {
    const createArrival = (heightM, isTerrainChecked) => ({
      heightM,
      isTerrainChecked,
      isReachable: heightM >= 0,
    });
    const fields = [
      { id: 'unknown', arrival: null },
      { id: 'low', arrival: createArrival(-50, true) },
      { id: 'unchecked', arrival: createArrival(900, false) },
      { id: 'good', arrival: createArrival(100, true) },
      { id: 'best', arrival: createArrival(200, true) },
    ];

    expect(sortByMargin(fields).map(({ id }) => id)).toEqual([
      'best',
      'good',
      'unchecked',
      'low',
      'unknown',
    ]);
  });
});
