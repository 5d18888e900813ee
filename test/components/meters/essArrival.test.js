import { describeRace } from '../../../src/components/meters/describeRace';
import { calculateDistance } from '../../../src/domain/geo/sphere';
import { buildSideViewInSteps } from '../../../src/domain/sideView/sideView';
import { getFormatter } from '../../../src/i18n/formatter';
import { getTranslator } from '../../../src/i18n/translator';
import { runSteps } from '../../../src/utils/runSteps';
import { createFix } from '../../support/fixes';
import { createTerrainFromFunction } from '../../support/glide';
import { runLiveSamples } from '../../support/liveState';
import { createPositionAt, createStraightTask } from '../../support/tasks';

const t = getTranslator('en');
const LANGUAGE = { formatter: getFormatter('en', 'metric'), t };
const GLIDER = { id: 'wing', transport: 'paraglider', trimSpeedMs: 10, glideRatio: 10 };
const LAUNCH = createPositionAt(0);

/**
 * The pilot is at 2,500 m and 3 km from the edge of ESS, whose center is at 1,000 m. The glide loses
 * 336 m with its margin. getGround receives the meters from the launch.
 */
function approachEss(getGround) {
  const getElevation = (position) => getGround(calculateDistance(LAUNCH, position));
  const fix = createFix({ ...createPositionAt(5000), gpsAltM: 2500 });
  const { state } = runLiveSamples(
    [
      { type: 'route', activeRoute: { ...createStraightTask(), id: 'task', race: null } },
      { type: 'pointSelection', offset: 2 },
      { type: 'fix', stream: 'task', t: fix.t, fix },
    ],
    {
      gliders: { gliders: [GLIDER], selectedIds: { paraglider: GLIDER.id } },
      terrain: createTerrainFromFunction(getElevation),
      getElevation,
    },
  );
  return {
    card: describeRace(state, LANGUAGE),
    sideView: runSteps(buildSideViewInSteps(state, { courseDeg: 90, getElevation })),
  };
}

describe('over ground at 1,400 m under the edge of ESS', () => {
  const getGround = (northM) => (northM < 9000 ? 1400 : 1000);

  test('the card shows the height above that ground', () => {
    expect(approachEss(getGround).card.main).toMatchObject({
      label: 'ESS',
      value: '+760',
      tone: 'success',
    });
  });

  test('the side view reaches the edge', () => {
    expect(approachEss(getGround).sideView).toMatchObject({
      hasTarget: true,
      outcome: 'reachable',
    });
  });

  test("the side view's glide ends at the card's altitude", () => {
    expect(approachEss(getGround).sideView.glidePoints.at(-1)).toEqual({
      distanceM: expect.closeTo(3000, -1),
      altitudeM: expect.closeTo(2164, 0),
    });
  });
});

describe('behind a ridge of 2,600 m', () => {
  const getGround = (northM) => (Math.abs(northM - 6500) < 200 ? 2600 : 1000);

  test('the card shows a deficit and names the terrain', () => {
    expect(approachEss(getGround).card).toMatchObject({
      main: { label: 'ESS', value: expect.stringMatching(/^[-−]\d{3}$/), tone: 'danger' },
      footer: t('tasks.meters.blocked'),
    });
  });

  test("the side view's glide ends at the ridge", () => {
    const { outcome, glidePoints } = approachEss(getGround).sideView;

    expect([outcome, glidePoints.at(-1).distanceM]).toEqual(['ends', expect.closeTo(1300, -2.6)]);
  });
});
