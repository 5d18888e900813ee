import { range } from 'd3-array';
import { applyChoice } from '../../../src/domain/airspace/airspaceChoices';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import {
  buildBoxText,
  calculateFirstState,
  createIndex,
  createPosition,
} from '../../support/airspace';
import { runAirspaceStep } from '../../support/airspaceStep';
import { createFix } from '../../support/fixes';
import { listPointSamples, runLiveSamples } from '../../support/liveState';

const createZone = (xKm, yKm) => ({
  westM: xKm * 1000,
  eastM: xKm * 1000 + 1000,
  southM: yKm * 1000,
  northM: yKm * 1000 + 1000,
});
const createColumn = (xKm, count) => range(count).map((index) => createZone(xKm, 4 * index - 20));

describe('the status', () => {
  const THREE_SIDES = [createZone(60, 60), createZone(-60, 60), createZone(-60, -60)];

  test.each([
    ['one zone 7 km away', 'active', false, [createZone(7, 0)]],
    ['one zone 14 km away', 'noData', false, [createZone(14, 0)]],
    ['zones 85 km away on four sides', 'active', false, [...THREE_SIDES, createZone(60, -60)]],
    ['zones on three sides', 'noData', false, THREE_SIDES],
    ['the fourth zone 113 km away', 'noData', false, [...THREE_SIDES, createZone(80, -80)]],
    ['ten zones 35 km to the east', 'active', true, createColumn(35, 10)],
    ['nine zones 35 km to the east', 'noData', false, createColumn(35, 9)],
    ['ten zones 45 km to the east', 'noData', false, createColumn(45, 10)],
    [
      'a zone of 60 km around the pilot',
      'active',
      false,
      [{ westM: -30_000, eastM: 30_000, southM: -30_000, northM: 30_000 }],
    ],
  ])('with %s is %s, and isNearBorder %s', (_description, status, isNearBorder, boxes) => {
    expect(runAirspaceStep(boxes, [{ x: 0 }])).toMatchObject({ status, isNearBorder });
  });

  test("is loading until the pilot's area is in the index", () => {
    const index = { ...createIndex(buildBoxText()), isLoaded: () => false };

    expect(runAirspaceStep([{}], [{ index }]).status).toBe('loading');
  });
});

describe('an open sector inside an airspace', () => {
  const SECTOR = { cls: 'W', name: 'SECTOR', westM: 4800, eastM: 5200, ceiling: '2050m' };
  const index = createIndex([{}, SECTOR].map(buildBoxText).join(''));
  const request = {
    airspace: index.airspaces[1],
    mode: 'open',
    suspendedAirspaces: [index.airspaces[0]],
  };
  const choices = applyChoice([], request, TEST_START_TIME);

  test('gives one warning for its walls and its top', () => {
    expect(runAirspaceStep([{}], [{ index, choices }]).warnings).toHaveLength(1);
  });

  test('ends "inside" as soon as it opens', () => {
    const { warnings } = runAirspaceStep([{}], [{ index }, { timeS: 1, choices }]);

    expect(warnings).toMatchObject([{ level: 'near' }]);
  });
});

describe('a predicted entry into a zone above ground', () => {
  const getElevation = ({ lon }) => (lon > createPosition(5300).lon ? null : 600);

  test('is uncertain as soon as the pilot turns toward missing terrain', () => {
    const changes = [
      { getElevation, speedMs: 10, headingDeg: 0 },
      { timeS: 5, headingDeg: 90 },
    ];

    const { warnings } = runAirspaceStep([{ ceiling: '300m AGL' }], changes);

    expect(warnings).toMatchObject([{ uncertainty: 'terrain' }]);
  });

  test('is certain at a wall whose terrain is known', () => {
    const inputs = { getElevation, speedMs: 10 };

    const { warnings } = runAirspaceStep([{ ceiling: '1500m AGL', westM: 5200 }], [inputs]);

    expect(warnings).toMatchObject([{ uncertainty: null }]);
  });
});

test('without a barometer, the nearest airspace can be a distant flight level', () => {
  // FL 90 is 743 m above, which ranks as hypot(2200, 5 * 743) = 4,318 m, ahead of the wall.
  const boxes = [{ westM: 4400 }, { name: 'TMA', westM: 2200, floor: 'FL90' }];

  expect(runAirspaceStep(boxes, [{ x: 0 }]).nearest.airspace.name).toBe('TMA');
});

test.each([
  ['below its floor', { floor: '2500m', ceiling: '3000m AGL' }],
  ['above its ceiling', { floor: '300m AGL', ceiling: '1500m' }],
])('without terrain, a pilot 500 m %s is outside an airspace', (_description, box) => {
  expect(calculateFirstState([box], {}).nearest).toMatchObject({
    verticalM: 500,
    uncertainty: null,
  });
});

test('there is no warning while the airspace is loading', () => {
  expect(runLiveSamples(listPointSamples(createFix())).state.airspace).toMatchObject({
    status: 'loading',
    isNearBorder: false,
    warnings: [],
    alerts: [],
  });
});
