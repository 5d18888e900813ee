import { applyChoice } from '../../../src/domain/airspace/airspaceChoices';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { buildBoxText, createIndex, createPosition } from '../../support/airspace';
import { runAirspaceStep } from '../../support/airspaceStep';

const listLevels = (boxes, changes) =>
  runAirspaceStep(boxes, changes).warnings.map(({ level }) => level);
const listNames = (boxes, inputs) =>
  runAirspaceStep(boxes, [inputs]).warnings.map(({ airspace }) => airspace.name);

describe('a warning that is on', () => {
  test.each([
    ['590 m beside', ['near'], { x: -590, gpsAltM: 2500 }],
    ['610 m beside', [], { x: -610, gpsAltM: 2500 }],
    ['115 m below', ['near'], { gpsAltM: 1935 }],
    ['125 m below', [], { gpsAltM: 1925 }],
  ])('has 20%% wider margins, so a minute later %s gives %j', (_description, expected, inputs) => {
    expect(listLevels([{ floor: '2050m' }], [{}, { timeS: 60, ...inputs }])).toEqual(expected);
  });

  test.each([
    ['near', 29, 'near', -400, -900],
    ['near', 31, undefined, -400, -900],
    ['inside', 2, 'inside', 10, -10],
    ['inside', 4, 'near', 10, -10],
  ])('as "%s" is, %d s after its cause, %s', (_level, timeS, expected, startX, x) => {
    expect(listLevels([{}], [{ x: startX }, { timeS: 1, x }, { timeS }])[0]).toBe(expected);
  });

  test('is held from the last fix that confirmed it', () => {
    expect(listLevels([{}], [{ x: -400 }, { timeS: 20 }, { timeS: 40, x: -900 }])).toEqual([
      'near',
    ]);
  });

  test('rises at once', () => {
    expect(listLevels([{}], [{ x: -10 }, { timeS: 1, x: 10 }])).toEqual(['inside']);
  });

  test('does not widen the margins of another airspace', () => {
    const boxes = [{}, { westM: 5550 }];

    expect(listLevels(boxes, [{}, { timeS: 1 }])).toEqual(['inside']);
  });

  test('for missing terrain ends as soon as the terrain clears it', () => {
    const changes = [{}, { timeS: 1, groundElevationM: 600 }];

    expect(listLevels([{ ceiling: '300m AGL' }], changes)).toEqual([]);
  });

  test('for missing terrain is held while the terrain stays unknown', () => {
    const changes = [{ x: 10 }, { timeS: 1, x: -10 }];

    expect(listLevels([{ ceiling: '300m AGL' }], changes)).toEqual(['possiblyInside']);
  });
});

describe('an entry is imminent', () => {
  test.each([
    [true, '39 s ahead', [{ x: -390, speedMs: 10 }]],
    [false, '41 s ahead', [{ x: -410, speedMs: 10 }]],
    [false, 'not predicted', [{ x: -100 }]],
    [
      true,
      'predicted 29 s ago',
      [
        { x: -390, speedMs: 10 },
        { timeS: 29, headingDeg: 270 },
      ],
    ],
    [
      false,
      'predicted 31 s ago',
      [
        { x: -390, speedMs: 10 },
        { timeS: 31, headingDeg: 270 },
      ],
    ],
  ])('(%s) when it is %s', (expected, _description, changes) => {
    expect(runAirspaceStep([{}], changes).warnings[0].isEntryImminent).toBe(expected);
  });
});

describe.each([
  ['in file order', (boxes) => boxes],
  ['in reverse order', (boxes) => [...boxes].reverse()],
])('among airspaces %s', (_description, orderBoxes) => {
  const BEHIND = { name: 'BEHIND', westM: -10_000, eastM: -100 };
  const AHEAD = { name: 'AHEAD', westM: 300 };
  const FAR_AHEAD = { name: 'FAR AHEAD', westM: 450 };

  test('the earliest entry warns first', () => {
    const names = listNames(orderBoxes([BEHIND, FAR_AHEAD, AHEAD]), { x: 0, speedMs: 10 });

    expect(names).toEqual(['AHEAD', 'FAR AHEAD', 'BEHIND']);
  });

  test('the closest warns first while no entry is predicted', () => {
    expect(listNames(orderBoxes([AHEAD, BEHIND]), { x: 0 })).toEqual(['BEHIND', 'AHEAD']);
  });

  test('a certain "near" comes before "possibly inside"', () => {
    const boxes = orderBoxes([BEHIND, { name: 'UNKNOWN', westM: -50, ceiling: '300m AGL' }]);

    expect(listNames(boxes, { x: 0 })).toEqual(['BEHIND', 'UNKNOWN']);
  });

  test('the nearest is the one that the pilot is certainly inside', () => {
    const boxes = orderBoxes([{ name: 'CERTAIN' }, { name: 'UNKNOWN', ceiling: '300m AGL' }]);

    expect(runAirspaceStep(boxes, [{}]).nearest.airspace.name).toBe('CERTAIN');
  });

  test.each([300, 3000])('the nearest is the one %d m away', (westM) => {
    const boxes = orderBoxes([{ westM }, { westM: westM + 900 }]);

    expect(runAirspaceStep(boxes, [{ x: 0 }]).nearest.horizontalM).toBeCloseTo(westM, -1);
  });
});

test('the nearest can be a distant zone above ground that the terrain lifts to the pilot', () => {
  const getElevation = ({ lon }) => (lon > createPosition(2000).lon ? 1900 : 600);
  const boxes = [
    { floor: '3000m', westM: -1000 },
    { name: 'RIDGE', westM: 3000, ceiling: '300m AGL' },
  ];

  expect(runAirspaceStep(boxes, [{ x: 0, getElevation }]).nearest.airspace.name).toBe('RIDGE');
});

describe('certainty', () => {
  test('a zone from the ground without a ceiling needs no altitude', () => {
    expect(listLevels([{}], [{ gpsAltM: null }])).toEqual(['inside']);
  });

  test.each([
    ['the altimeter', { gpsAltM: null, altitudeM: 2000 }],
    ['GPS', { gpsAltM: 2000, altitudeM: null }],
  ])('%s alone measures the height above a ceiling', (_source, inputs) => {
    expect(runAirspaceStep([{ ceiling: '1500m' }], [inputs]).nearest.verticalM).toBe(500);
  });

  test('a floor above ground is not cleared without a GPS altitude', () => {
    const inputs = { gpsAltM: null, altitudeM: 2000, groundElevationM: 600 };

    expect(listLevels([{ floor: '300m AGL' }], [inputs])).toEqual(['possiblyInside']);
  });

  test('a pilot above a known ceiling is certainly outside, whatever the floor', () => {
    const { warnings } = runAirspaceStep([{ floor: '300m AGL', ceiling: '1950m' }], [{}]);

    expect(warnings).toMatchObject([{ level: 'near', uncertainty: null }]);
  });

  test('a predicted entry between fixed limits needs no terrain', () => {
    const { warnings } = runAirspaceStep([{ floor: '2200m' }], [{ varioMs: 4 }]);

    expect(warnings[0].uncertainty).toBeNull();
  });
});

describe('the rules', () => {
  const [airspace] = createIndex(buildBoxText()).airspaces;
  const choices = applyChoice([], { airspace, mode: 'offToday' }, TEST_START_TIME);
  const SETTINGS_SAMPLE = { type: 'airspaceSettings' };

  test.each([
    ['its class is muted', { mutedCategories: ['D'] }],
    ['it is switched off', { choices }],
    ['its file is replaced', { index: createIndex(buildBoxText({ westM: 8000 })) }],
    ['the transport becomes a bicycle', { transport: 'bike' }],
  ])('end a warning at once when %s', (_description, change) => {
    expect(listLevels([{}], [{}, { ...change, sample: SETTINGS_SAMPLE }])).toEqual([]);
  });

  test.each([
    ['after', 86_400],
    ['before', -86_400],
  ])('warn on the day %s a choice for today', (_description, timeS) => {
    expect(listLevels([{}], [{ choices }, { timeS }])).toEqual(['inside']);
  });
});

describe('when the fix expires', () => {
  const EXPIRY = { timeS: 6, hasFix: false, sample: { type: 'tick' } };

  test('a distant airspace leaves no distance or climb limit', () => {
    expect(runAirspaceStep([{ floor: '3000m' }], [{}, EXPIRY])).toMatchObject({
      status: 'noFix',
      nearest: null,
      climbLimit: null,
    });
  });

  test('the warnings stay', () => {
    expect(listLevels([{}, { westM: 5100 }], [{}, EXPIRY])).toEqual(['inside', 'near']);
  });

  test('muting a class ends only its own warning', () => {
    const mute = { mutedCategories: ['D'], sample: { type: 'airspaceSettings' } };

    expect(listLevels([{}, { cls: 'C', westM: 5100 }], [{}, EXPIRY, mute])).toEqual(['near']);
  });
});

describe('the climb limit', () => {
  const getClimbLimit = (box, inputs) => runAirspaceStep([box], [inputs]).climbLimit;

  test('ignores a floor beyond the target', () => {
    const inputs = { x: -1500, target: createPosition(-500) };

    expect(getClimbLimit({ floor: '2500m' }, inputs).status).toBe('unlimited');
  });

  test('ignores a zone from the ground that is beside the pilot', () => {
    expect(getClimbLimit({}, { x: -1000 }).status).toBe('unlimited');
  });

  test('is uncertain over a zone whose ceiling needs missing terrain', () => {
    expect(getClimbLimit({ ceiling: '300m AGL' }, {}).status).toBe('uncertain');
  });

  test('is uncertain without an altimeter reading', () => {
    expect(getClimbLimit({ floor: '2500m' }, { altitudeM: null }).status).toBe('uncertain');
  });

  test('follows a floor above ground into a valley halfway to the target', () => {
    const isValley = ({ lon }) => lon > createPosition(5900).lon && lon < createPosition(6100).lon;
    const getElevation = (position) => (isValley(position) ? 800 : 1500);
    const inputs = { target: createPosition(7000), getElevation };

    expect(getClimbLimit({ floor: '1500m AGL' }, inputs).altitudeM).toBe(800 + 1500 - 100);
  });
});
