import { range } from 'd3-array';
import { applyChoice } from '../../../src/domain/airspace/airspaceChoices';
import { DEFAULT_MUTED_CATEGORIES } from '../../../src/domain/airspace/airspaceClasses';
import { createAirspaceIndex } from '../../../src/domain/airspace/airspaceIndex';
import { createFlightCheck } from '../../../src/domain/airspace/flightCheck';
import { runSteps } from '../../../src/utils/runSteps';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { buildBoxText, createIndex, createPosition } from '../../support/airspace';

const BATCH_SIZE = 10;

const getTime = (timeS) => TEST_START_TIME + timeS * 1000;

/** Checks a track of `[timeS, x, gpsAltM]` among `boxes`; see `buildBoxText`. */
function checkTrack(boxes, track, options = {}) {
  const { elevationM = null, getElevation = () => elevationM, getRequest = () => [] } = options;
  const { index = createIndex(boxes.map(buildBoxText).join('')) } = options;
  const choices = [getRequest(index.airspaces)]
    .flat()
    .reduce((previous, request) => applyChoice(previous, request, getTime(0)), []);
  const check = createFlightCheck({
    ruleSource: { index, mutedCategories: DEFAULT_MUTED_CATEGORIES, choices },
    getAltimeterAltitude: () => null,
  });
  const points = track.map(([timeS, x, gpsAltM = 2000]) => ({
    t: getTime(timeS),
    ...createPosition(x),
    gpsAltM,
    pressureHpa: null,
  }));
  for (const start of range(0, points.length, BATCH_SIZE)) {
    const batch = check.prepareBatch(points.slice(start, start + BATCH_SIZE));
    runSteps(check.checkBatch(batch, batch.terrainPositions.map(getElevation)));
  }
  return check.getResult();
}

/** Flies east at 10 m/s from startM until before endM, with a point every 5 s. */
const flyEast = (startM, endM) => range(startM, endM, 50).map((x) => [(x - startM) / 10, x]);

describe('an entry', () => {
  test('after a long approach has the time, duration and depth of the crossing', () => {
    const { encounters } = checkTrack([{ eastM: 430 }], flyEast(-4985, 1000));

    // The points inside are those from 15 m to 415 m.
    expect(encounters[0].entries).toEqual([
      {
        time: getTime(500),
        durationMillis: 45_000,
        depthM: expect.closeTo(215, 0),
        isDepthVertical: false,
      },
    ]);
  });

  test.each([
    [5, 1],
    [15, 2],
  ])('that follows %d s outside makes %d in all', (outsideS, expectedCount) => {
    const track = [
      [0, 10],
      [outsideS, -10],
      [outsideS + 1, 10],
    ];

    expect(checkTrack([{}], track).encounters[0].entries).toHaveLength(expectedCount);
  });

  test('through a floor has the greatest height above it as its depth', () => {
    const track = [
      [0, 5000, 2400],
      [60, 5000, 2580],
      [120, 5000, 2530],
    ];

    expect(checkTrack([{ floor: '2500m' }], track).encounters[0].entries).toMatchObject([
      { depthM: 80, isDepthVertical: true },
    ]);
  });
});

describe('the verdict', () => {
  test.each([
    // FL 70 is 2,134 m, and GPS altitude can be 150 m off a flight level.
    ['160 m below a flight level', 'clear', { floor: 'FL70' }, [[0, 5000, 2134 - 160]]],
    ['140 m below a flight level', 'uncertain', { floor: 'FL70' }, [[0, 5000, 2134 - 140]]],
    ['140 m above a flight level', 'uncertain', { floor: 'FL70' }, [[0, 5000, 2134 + 140]]],
    ['160 m above a flight level', 'inside', { floor: 'FL70' }, [[0, 5000, 2134 + 160]]],
    ['beside a flight level', 'clear', { floor: 'FL70' }, [[0, -100, 2134]]],
    ['over missing terrain', 'uncertain', { ceiling: '300m AGL' }, [[0, 5000]]],
    [
      'with a gap across a zone',
      'uncertain',
      { eastM: 300 },
      [
        [0, -400],
        [100, 600],
      ],
    ],
    [
      'with a gap that climbs past a zone',
      'clear',
      { eastM: 300, ceiling: '2200m' },
      [
        [0, -700, 2000],
        [100, 400, 2600],
      ],
    ],
    [
      'with a gap that sinks into a zone',
      'uncertain',
      { eastM: 300, ceiling: '2200m' },
      [
        [0, -700, 2600],
        [100, 400, 2000],
      ],
    ],
    [
      'through a zone and out of the data',
      'inside',
      {},
      [
        [0, 100],
        [1500, -15_000],
      ],
    ],
    [
      'with a gap to a point without altitude',
      'uncertain',
      { eastM: 300, floor: '2500m' },
      [
        [0, -400],
        [100, 600, null],
      ],
    ],
    [
      'with a gap 100 m under a floor',
      'clear',
      { floor: '2100m' },
      [
        [0, 1000],
        [100, 2000],
      ],
    ],
    ['without points', 'noData', {}, []],
    ['far from the data', 'noData', {}, [[0, -30_000]]],
    [
      'that leaves the data',
      'partialData',
      {},
      [
        [0, -5000],
        [1000, -15_000],
      ],
    ],
  ])('of a flight %s is %s', (_description, expected, box, track) => {
    expect(checkTrack([box], track).verdict).toBe(expected);
  });

  test('uses saved terrain if any airspace needs it', () => {
    const boxes = [{ floor: '3000m' }, { ceiling: '300m AGL' }];

    expect(checkTrack(boxes, [[0, 5000]], { elevationM: 1800 }).verdict).toBe('inside');
  });
});

test('encounters are ordered by verdict, and then by time', () => {
  const boxes = [
    { name: 'CLEAR', floor: '2100m' },
    { name: 'SECOND', westM: 500 },
    { name: 'FIRST', westM: 200 },
    { name: 'DISTANT', westM: 3100 },
    { name: 'MUTED', cls: 'E' },
  ];

  const { encounters } = checkTrack(boxes, flyEast(10, 1000));

  expect(encounters.map(({ airspace }) => airspace.name)).toEqual(['FIRST', 'SECOND', 'CLEAR']);
});

test('a clear pass is reported at its closest point', () => {
  const track = [...flyEast(-1000, -250), [80, -350], [85, -400]];

  expect(checkTrack([{}], track).encounters).toMatchObject([
    { time: getTime(70), proximity: { horizontalM: expect.closeTo(300, 0) } },
  ]);
});

describe('a choice', () => {
  test('that switched an airspace off clears the flight and is named', () => {
    const getRequest = ([airspace]) => ({ airspace, mode: 'offToday' });

    expect(checkTrack([{}], [[0, 5000]], { getRequest })).toMatchObject({
      verdict: 'clear',
      appliedChoices: [{ mode: 'offToday' }],
    });
  });

  test('that opened a sector counts only the time beyond it', () => {
    const boxes = [{}, { cls: 'W', name: 'SECTOR', eastM: 1000, ceiling: '3000m' }];
    const getRequest = ([zone, airspace]) => ({
      airspace,
      mode: 'open',
      suspendedAirspaces: [zone],
    });

    expect(checkTrack(boxes, flyEast(810, 1200), { getRequest })).toMatchObject({
      encounters: [{ entries: [{ time: getTime(20), durationMillis: 20_000 }] }],
      appliedChoices: [{ mode: 'open' }],
    });
  });
});

test('a single point 1.5 km from an airspace is an approach', () => {
  expect(checkTrack([{}], [[0, -1500]]).encounters).toHaveLength(1);
});

test('an uncertain encounter names its cause and time', () => {
  expect(
    checkTrack(
      [{ ceiling: '300m AGL' }],
      [
        [0, -10],
        [5, 10],
      ],
    ).encounters,
  ).toMatchObject([{ uncertainty: 'terrain', time: getTime(5) }]);
});

test.each([
  [1000, 'inside'],
  [1800, 'clear'],
])("terrain at %d m under a sector's ceiling above ground gives %s", (elevationM, expected) => {
  const boxes = [{}, { cls: 'W', name: 'SECTOR', ceiling: '600m AGL' }];
  const getRequest = ([zone, airspace]) => ({ airspace, mode: 'open', suspendedAirspaces: [zone] });

  expect(checkTrack(boxes, [[0, 5000]], { getRequest, elevationM }).verdict).toBe(expected);
});

test.each([
  [0, false],
  [35_000, true],
])('a flight %d m west of ten zones has isNearBorder %s', (distanceM, expected) => {
  const boxes = range(10).map((index) => ({ southM: 1000 * index }));

  expect(checkTrack(boxes, [[0, -distanceM]]).isNearBorder).toBe(expected);
});

test('the terrain is read at each point', () => {
  const getElevation = ({ lon }) => (lon > createPosition(5025).lon ? 1800 : 1000);

  const { encounters } = checkTrack([{ ceiling: '300m AGL' }], flyEast(5000, 5100), {
    getElevation,
  });

  expect(encounters).toMatchObject([{ verdict: 'inside', time: getTime(5) }]);
});

test('a flight that ends 1.5 km before an airspace has approached it', () => {
  expect(
    checkTrack(
      [{}],
      [
        [0, -2500],
        [100, -1500],
      ],
    ).encounters,
  ).toHaveLength(1);
});

test('a point that is nearer on the map but farther below is not the closest', () => {
  const track = [
    [0, -300, 2000],
    [5, -290, 1950],
  ];

  expect(checkTrack([{ floor: '2000m' }], track).encounters[0].time).toBe(getTime(0));
});

test('a choice far from the flight is not named', () => {
  const boxes = [{}, { name: 'DISTANT', westM: 50_000 }];
  const getRequest = (airspaces) => airspaces.map((airspace) => ({ airspace, mode: 'offToday' }));

  expect(checkTrack(boxes, [[0, 5000]], { getRequest }).appliedChoices).toMatchObject([
    { airspace: { name: 'BOX' } },
  ]);
});

test.each([
  [300, 'uncertain'],
  [500, 'clear'],
])('a point %d m below an airspace with an incomplete outline is %s', (depthM, expected) => {
  const [airspace] = createIndex(buildBoxText({ floor: '3000m' })).airspaces;
  const index = createAirspaceIndex([{ ...airspace, isIncomplete: true }]);

  expect(checkTrack([], [[0, 5000, 3000 - depthM]], { index }).verdict).toBe(expected);
});
