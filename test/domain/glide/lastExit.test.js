import { assessLastExit } from '../../../src/domain/glide/lastExit';
import { evaluateField } from '../../../src/domain/live/landingFieldStep';
import { LAST_EXIT_STEP } from '../../../src/domain/live/lastExitStep';
import { createGlide, locatePosition } from '../../support/glide';

const ALTITUDE_M = 1500;

/** Returns two samples of a steady motion `{ x, y, z }` in m/s, spanS apart. */
function createHistory({ x = 0, y = 0, z = -1 }, spanS = 20) {
  return [100, 100 + spanS].map((timeS) => ({
    t: timeS * 1000,
    position: { x: x * timeS, y: y * timeS },
    heightM: z === null ? null : 2000 + z * timeS,
  }));
}

/** Returns a field that the test glider reaches heightM above it. */
function createField(glide, { x = 0, y = -2000, heightM, id = 'field' }) {
  const elevationM = ALTITUDE_M - 0.112 * Math.hypot(x, y) - heightM;
  return evaluateField(glide, { id, ...locatePosition(x, y), elevationM });
}

describe('the assessment', () => {
  function assessField(field, history, getElevation) {
    const glide = createGlide({ altitudeM: ALTITUDE_M, getElevation });
    return assessLastExit(glide, [createField(glide, field)], history);
  }

  // A minute away from the field loses 60 m, and the way back 67 m more.
  test.each([
    ['north, away from a field', 'closing', { heightM: 120 }, { y: 10 }],
    ['north, away from a field', 'open', { heightM: 135 }, { y: 10 }],
    ['east, away from a field', 'closing', { x: -2000, y: 0, heightM: 120 }, { x: 10 }],
    ['east, away from a field', 'open', { x: -2000, y: 0, heightM: 135 }, { x: 10 }],
    ['toward a field', 'open', { heightM: 5 }, { y: -10 }],
    ['away from the landing pattern', 'suppressed', { y: -800, heightM: 5 }, { y: 10 }],
    ['with an unknown sink', 'suppressed', { heightM: 5 }, { y: 10, z: null }],
  ])('of a flight %s is %s', (_description, expected, field, motion) => {
    expect(assessField(field, createHistory(motion))).toBe(expected);
  });

  test.each([5, 50])('is suppressed while the motion is known over %d s', (spanS) => {
    expect(assessField({ heightM: 5 }, createHistory({ y: 10 }, spanS))).toBe('suppressed');
  });

  test.each([
    ['open while one of two fields stays in reach', 'open', [{ heightM: 50 }, { heightM: 300 }]],
    [
      'suppressed near one of two fields',
      'suppressed',
      [{ heightM: 50 }, { y: -500, heightM: 50 }],
    ],
    ['suppressed without a field in reach', 'suppressed', [{ heightM: -50 }]],
  ])('is %s', (_description, expected, fields) => {
    const glide = createGlide({ altitudeM: ALTITUDE_M });

    const status = assessLastExit(
      glide,
      fields.map((field) => createField(glide, field)),
      createHistory({ y: 10 }),
    );

    expect(status).toBe(expected);
  });

  // From 600 m east the peak hides the field. The minute costs 60 m, and the way back about 20 m.
  test.each([
    [300, 'open'],
    [30, 'closing'],
  ])('behind a peak, with %d m to spare on the way around it, is %s', (heightM, expected) => {
    const getElevation = ({ x, y }) => (Math.hypot(x - 400, y + 1500) < 60 ? 2500 : 0);

    expect(assessField({ y: -4000, heightM }, createHistory({ x: 10 }), getElevation)).toBe(
      expected,
    );
  });

  test('is suppressed 50 m above a plateau that the pilot is about to land on', () => {
    const getElevation = ({ y }) => (y > -100 ? ALTITUDE_M - 50 : 0);

    expect(assessField({ heightM: 20 }, createHistory({ y: 10 }), getElevation)).toBe('suppressed');
  });

  test('assumes that the pilot turns before a wall', () => {
    const getElevation = ({ y }) => (y > 450 ? 2000 : 0);

    // The turn after 40 s loses 85 m.
    expect(assessField({ heightM: 100 }, createHistory({ y: 10 }), getElevation)).toBe('open');
  });
});

describe('the alert', () => {
  const glide = createGlide({ altitudeM: ALTITUDE_M });
  const FAR_FIELD = createField(glide, { id: 'far', y: -9000, heightM: -100 });
  const CLOSING = [FAR_FIELD, createField(glide, { heightM: 50 })];
  const OPEN = [FAR_FIELD, createField(glide, { heightM: 300 })];
  const BARELY_OPEN = [
    { id: 'unknown', arrival: null },
    createField(glide, { y: 3000, heightM: 50 }),
  ];

  /** Each of `inputs` is `[timeS, fields, type]`; null fields mean that the fix is lost. */
  function runLastExitStep(inputs) {
    let state = { lastExit: LAST_EXIT_STEP.initialValue };
    const events = inputs.flatMap(([timeS, fields, type = 'fix']) => {
      const t = (1000 + timeS) * 1000;
      const previousState = state;
      state = {
        ...state,
        landingFields: { fields: fields ?? [], evaluation: fields && { glide, t } },
        phase: { isInFlight: true },
        soaring: { motion: { history: createHistory({ y: 10 }) } },
      };
      state.lastExit = LAST_EXIT_STEP.update(state, { type, t });
      return LAST_EXIT_STEP.listEvents(state, previousState).map(
        (event) => `${event.type} ${timeS}`,
      );
    });
    return { ...state.lastExit, events };
  }

  const ALERTED = [
    [0, CLOSING],
    [3, CLOSING],
  ];

  test.each([
    [
      'waits 2.5 s',
      [
        [0, OPEN],
        [1, CLOSING],
        [2, CLOSING],
        [3, CLOSING],
      ],
      ['lastExit 3'],
    ],
    [
      'ends after 20 s',
      [...ALERTED, [22, CLOSING], [23, CLOSING]],
      ['lastExit 3', 'lastExitEnd 23'],
    ],
    [
      'ends when it is dismissed',
      [...ALERTED, [5, CLOSING, 'lastExitDismissal']],
      ['lastExit 3', 'lastExitEnd 5'],
    ],
    [
      'is not repeated after a lost fix',
      [...ALERTED, [9, null], [10, CLOSING], [20, CLOSING]],
      ['lastExit 3', 'lastExitEnd 9'],
    ],
    [
      'is not repeated after 110 s in reach',
      [...ALERTED, [30, CLOSING], [140, OPEN], [150, CLOSING]],
      ['lastExit 3', 'lastExitEnd 30'],
    ],
    [
      'is repeated after 120 s in reach',
      [...ALERTED, [30, CLOSING], [150, OPEN], [160, CLOSING]],
      ['lastExit 3', 'lastExitEnd 30', 'lastExit 160'],
    ],
    [
      'is not repeated after 120 s in reach with only 50 m to spare',
      [...ALERTED, [30, CLOSING], [150, BARELY_OPEN], [160, CLOSING]],
      ['lastExit 3', 'lastExitEnd 30'],
    ],
    [
      'is not repeated while a field with 110 m to spare keeps closing',
      [...ALERTED, [30, CLOSING], [300, [createField(glide, { heightM: 110 })]]],
      ['lastExit 3', 'lastExitEnd 30'],
    ],
    [
      'is not repeated while the field keeps closing',
      [...ALERTED, [30, CLOSING], [300, CLOSING]],
      ['lastExit 3', 'lastExitEnd 30'],
    ],
  ])('%s', (_description, inputs, expectedEvents) => {
    expect(runLastExitStep(inputs).events).toEqual(expectedEvents);
  });

  test('ends at the landing', () => {
    const state = {
      lastExit: runLastExitStep(ALERTED),
      landingFields: { fields: CLOSING, evaluation: { glide, t: 1_004_000 } },
      phase: { isInFlight: false },
      soaring: { motion: { history: createHistory({ y: 0 }) } },
    };

    expect(LAST_EXIT_STEP.update(state, { type: 'fix', t: 1_004_000 }).alert).toBeNull();
  });

  test('shows the newest arrival at its field', () => {
    const { alert } = runLastExitStep([...ALERTED, [4, OPEN]]);

    expect(alert.field.arrival.heightM).toBeCloseTo(300, 0);
  });

  const BLOCKED_FIELD = {
    ...FAR_FIELD,
    arrival: { status: 'blocked', isDetour: false, heightM: -100 },
  };

  test.each([
    ['a blocked field', true, [BLOCKED_FIELD, ...OPEN]],
    [
      'a blocked field, beside one with 500 m to spare',
      false,
      [BLOCKED_FIELD, createField(glide, { heightM: 500 })],
    ],
    ['fields in plain sight', false, OPEN],
  ])('asks for detours to %s: %s', (_description, expected, fields) => {
    expect(runLastExitStep([[0, fields]]).needsReach).toBe(expected);
  });
});
