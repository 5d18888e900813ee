import { AIRSPACE_STEP } from '../../../src/domain/live/airspaceStep';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createAcknowledgement, runAirspaceStep } from '../../support/airspaceStep';

const NEAR = { x: -300 };
const INSIDE = { x: 100 };
const OK_ON_NEAR = createAcknowledgement('near');
const OK_ON_INSIDE = createAcknowledgement('inside');

const listAlertIds = (boxes, changes) =>
  runAirspaceStep(boxes, changes).alerts.map(({ airspace }) => airspace.id);

describe('after an OK on "near", the alert', () => {
  test.each([
    ['stays off for minutes at the same distance', [], [{ timeS: 200 }, { timeS: 400 }]],
    ['stays off when the entry becomes imminent at once', [], [{ timeS: 10, speedMs: 20 }]],
    ['returns inside', [0], [{ timeS: 1, ...INSIDE }]],
    [
      'returns for an imminent entry minutes later',
      [0],
      [{ timeS: 121 }, { timeS: 131, speedMs: 20 }],
    ],
    [
      'stays off after a minute 950 m away',
      [],
      [
        { timeS: 60, x: -950 },
        { timeS: 90, ...NEAR },
      ],
    ],
    [
      'returns after a minute 1,050 m away',
      [0],
      [
        { timeS: 60, x: -1050 },
        { timeS: 90, ...NEAR },
      ],
    ],
    [
      'stays off after a minute 190 m above',
      [],
      [
        { timeS: 60, gpsAltM: 2690 },
        { timeS: 90, gpsAltM: 2000 },
      ],
    ],
    [
      'returns after a minute 210 m above',
      [0],
      [
        { timeS: 60, gpsAltM: 2710 },
        { timeS: 90, gpsAltM: 2000 },
      ],
    ],
    [
      'returns for an imminent entry after two minutes 950 m away',
      [0],
      [
        { timeS: 121, x: -950 },
        { timeS: 150, ...NEAR, speedMs: 10 },
      ],
    ],
    [
      'stays off across a lost fix',
      [],
      [
        { timeS: 6, hasFix: false, sample: { type: 'tick' } },
        { timeS: 9, hasFix: true },
      ],
    ],
  ])('%s', (_description, expected, changes) => {
    expect(listAlertIds([{ ceiling: '2500m' }], [NEAR, OK_ON_NEAR, ...changes])).toEqual(expected);
  });

  test('returns even though the pilot stayed near another airspace', () => {
    const boxes = [{}, { westM: -12_000, eastM: -1400 }];
    const changes = [NEAR, OK_ON_NEAR, { timeS: 60, x: -1100 }, { timeS: 100, ...NEAR }];

    expect(listAlertIds(boxes, changes)).toEqual([0]);
  });
});

describe('an OK', () => {
  const OPPOSITE_WALLS = [{}, { westM: -10_000, eastM: -700 }];

  test('covers only the tapped one of two walls', () => {
    expect(listAlertIds(OPPOSITE_WALLS, [NEAR, createAcknowledgement('near', 1)])).toEqual([0]);
  });

  test('keeps an earlier OK on another airspace', () => {
    const changes = [NEAR, OK_ON_NEAR, createAcknowledgement('near', 1)];

    expect(listAlertIds(OPPOSITE_WALLS, changes)).toEqual([]);
  });

  test('does not cover a stacked airspace of a higher level', () => {
    expect(listAlertIds([{ floor: '2050m' }, {}], [INSIDE, OK_ON_NEAR])).toEqual([1]);
  });

  test('on an alert that has ended covers no other', () => {
    expect(listAlertIds([{ westM: 5000 }, {}], [NEAR, OK_ON_NEAR])).toEqual([1]);
  });
});

describe('after an OK on "inside", a second entry minutes later', () => {
  const CTR = { cls: 'CTR', ceiling: '2100m' };
  const TMA = { floor: '2100m', westM: -5000 };

  test.each([
    ['is silent from the TMA above a control zone', false, [CTR, TMA], { gpsAltM: 2600 }],
    [
      'alerts from the TMA above a restricted area',
      true,
      [{ ...CTR, cls: 'R' }, TMA],
      { gpsAltM: 2600 },
    ],
    ['alerts from a restricted area above', true, [CTR, { ...TMA, cls: 'R' }], { gpsAltM: 2600 }],
    ['is silent from the TMA just above it', false, [CTR, TMA], { gpsAltM: 2150 }],
    ['alerts from the TMA beside', true, [CTR, TMA], { x: -300, gpsAltM: 2150 }],
    ['alerts from free airspace just above', true, [CTR], { gpsAltM: 2150 }],
  ])('%s', (_description, expected, boxes, exit) => {
    const changes = [
      INSIDE,
      OK_ON_INSIDE,
      { timeS: 200, ...exit },
      { timeS: 230, ...INSIDE, gpsAltM: 2000 },
    ];

    expect(listAlertIds(boxes, changes).includes(0)).toBe(expected);
  });
});

describe('a mute of "near" that expires after 100 s', () => {
  const dayMutes = { 0: { level: 'near', expiresAt: TEST_START_TIME + 100_000 } };

  test.each([
    ['hides "near"', [], { timeS: 99 }],
    ['does not hide "inside"', [0], INSIDE],
    ['ends on time', [0], { timeS: 100 }],
  ])('%s', (_description, expected, change) => {
    expect(listAlertIds([{}], [{ ...NEAR, dayMutes }, change])).toEqual(expected);
  });

  test('ends without a fix too', () => {
    const tick = { hasFix: false, sample: { type: 'tick' } };
    const changes = [
      { ...NEAR, dayMutes },
      { ...tick, timeS: 6 },
      { ...tick, timeS: 100 },
    ];

    expect(listAlertIds([{}], changes)).toEqual([0]);
  });
});

describe('the event', () => {
  const ALERT = ['airspaceAlert'];

  test.each([
    ['of a new warning', ALERT, [NEAR]],
    ['of a lasting warning', [], [NEAR, { timeS: 1 }]],
    ['of an entry', ALERT, [NEAR, { timeS: 1, ...INSIDE }]],
    ['of an exit', [], [INSIDE, { timeS: 10, ...NEAR }]],
    [
      'of an entry that is imminent within the same approach',
      [],
      [NEAR, { timeS: 110, speedMs: 10 }],
    ],
    ['of an entry that is imminent minutes later', ALERT, [NEAR, { timeS: 130, speedMs: 10 }]],
    ['of the fix after that', [], [NEAR, { timeS: 130, speedMs: 10 }, { timeS: 131 }]],
    ['of an OK', ['airspaceAlertEnd'], [NEAR, OK_ON_NEAR]],
    ['of free airspace', [], [{ x: -3000 }]],
    ['of a warning on the ground', [], [{ ...NEAR, isInFlight: false }]],
    [
      'of a takeoff after an OK on the ground',
      ALERT,
      [{ ...NEAR, isInFlight: false }, OK_ON_NEAR, { timeS: 1, isInFlight: true }],
    ],
  ])('%s is %j', (_description, expected, changes) => {
    expect(runAirspaceStep([{}], changes).events.map(({ type }) => type)).toEqual(expected);
  });

  test('names a second airspace that begins to warn behind the first', () => {
    const { events } = runAirspaceStep([{}, { westM: 800 }], [INSIDE, { timeS: 30, x: 400 }]);

    expect(events).toMatchObject([{ alert: { airspace: { id: 1 } } }]);
  });
});

describe('before a takeoff is detected', () => {
  test.each([
    ['140 m above the terrain', true, { groundElevationM: 1860, speedMs: 10 }],
    ['160 m above the terrain', false, { groundElevationM: 1840 }],
    ['walking', true, { speedMs: 2, varioMs: 0.3 }],
    ['moving at 6 m/s', false, { speedMs: 6 }],
    ['climbing at 1 m/s', false, { varioMs: 1 }],
    ['sinking at 1 m/s', false, { varioMs: -1 }],
  ])('for a pilot %s, isOnGround is %s', (_description, expected, inputs) => {
    const changes = [{ ...inputs, isInFlight: false }, { timeS: 1 }];

    expect(runAirspaceStep([{}], changes).isOnGround).toBe(expected);
  });

  test.each([
    [true, 2000],
    [false, 1000],
  ])('isOnGround stays %s when the fix expires', (expected, groundElevationM) => {
    const expiry = { timeS: 6, hasFix: false, sample: { type: 'tick' } };

    const { isOnGround } = runAirspaceStep([{}], [{ isInFlight: false, groundElevationM }, expiry]);

    expect(isOnGround).toBe(expected);
  });

  test('an OK dismisses the notice', () => {
    expect(listAlertIds([{}], [{ ...NEAR, isInFlight: false }, OK_ON_NEAR, { timeS: 1 }])).toEqual(
      [],
    );
  });
});

describe('an OK on "inside" of a restricted area', () => {
  test('holds for as long as the pilot is inside', () => {
    expect(
      listAlertIds([{ cls: 'R' }], [INSIDE, OK_ON_INSIDE, { timeS: 200 }, { timeS: 400 }]),
    ).toEqual([]);
  });

  test('holds across a short exit after minutes inside', () => {
    const changes = [
      INSIDE,
      OK_ON_INSIDE,
      { timeS: 100 },
      { timeS: 130, ...NEAR },
      { timeS: 140, ...INSIDE },
    ];

    expect(listAlertIds([{ cls: 'R' }], changes)).toEqual([]);
  });
});

test('without a barometer, an OK under a flight level holds 150 m farther down', () => {
  // FL 70 is 2,134 m.
  const changes = [
    INSIDE,
    OK_ON_NEAR,
    { timeS: 60, gpsAltM: 2134 - 340 },
    { timeS: 90, gpsAltM: 2000 },
  ];

  expect(listAlertIds([{ floor: 'FL70' }], changes)).toEqual([]);
});

test('an OK on "near" under a TMA lapses inside the control zone below it', () => {
  const boxes = [{ floor: '2050m' }, { cls: 'CTR', ceiling: '2050m' }];
  const changes = [
    INSIDE,
    OK_ON_INSIDE,
    { timeS: 60, gpsAltM: 1500 },
    { timeS: 90, gpsAltM: 2000 },
  ];

  expect(listAlertIds(boxes, changes)).toEqual([0]);
});

test('a failure of the step keeps the warnings and clears the distances', () => {
  const airspace = runAirspaceStep([{}], [NEAR]);

  expect(AIRSPACE_STEP.getFailedValue(airspace)).toMatchObject({
    status: 'failed',
    warnings: [{ level: 'near' }],
    nearest: null,
  });
});
