import { max } from 'd3-array';
import { prepareAirspace } from '../../../src/domain/airspace/prepareAirspace';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { calculateArrival } from '../../../src/domain/glide/arrival';
import { measureTarget } from '../../../src/domain/route/target';
import { buildSideViewInSteps } from '../../../src/domain/sideView/sideView';
import { runSteps } from '../../../src/utils/runSteps';
import { createGlide, locatePosition } from '../../support/glide';

const getPlain = () => 500;
const getRidge = ({ y }) => (Math.abs(y - 3000) < 400 ? 2200 : 500);

/** An airspace that lies from 2 to 4 km north of the pilot. */
function createAirspace(floor) {
  const polygon = [
    [-1000, 2000],
    [1000, 2000],
    [1000, 4000],
    [-1000, 4000],
  ]
    .map(([x, y]) => locatePosition(x, y))
    .map(({ lat, lon }) => [lat, lon]);
  return prepareAirspace({ id: 'tma', cls: 'D', name: 'TMA', floor, ceiling: 'FL195', polygon });
}

/** The pilot heads north at 2,000 m GPS altitude. */
function buildSideView({
  getGround = getPlain,
  targetPosition,
  airspaces = [],
  altitudeM = 2000,
  isActive = true,
}) {
  const glide = createGlide({ altitudeM: 2000, getElevation: getGround });
  const fix = { ...glide.origin, gpsAltM: 2000, speedMs: 10 };
  const target = targetPosition
    ? { ...targetPosition, ...measureTarget(fix, targetPosition) }
    : null;
  const state = {
    flightState: { fix, altitudeM, pressureHpa: null },
    navigation: { target },
    glide: { ...glide, arrival: target && calculateArrival(glide, target) },
    airspace: {
      rules: {
        index: { listNearBbox: () => airspaces },
        listActiveParts: (airspace) => (isActive ? [airspace] : []),
      },
    },
  };
  const getElevation = (position) => getGround(projectToPlane(glide.origin, position));
  const sideView = runSteps(buildSideViewInSteps(state, { courseDeg: 0, getElevation }));
  return { ...sideView, arrival: state.glide.arrival };
}

test('without a target it shows the terrain along the course', () => {
  const { profile } = buildSideView({ getGround: getRidge });

  expect(max(profile.samples, ({ elevationM }) => elevationM)).toBe(2200);
});

test('with a target it ends there', () => {
  const { profile } = buildSideView({ targetPosition: locatePosition(6000, 0) });

  expect(profile.lengthM).toBeCloseTo(6000, -1);
});

test('the glide line ends at the arrival height', () => {
  const { glidePoints, arrival } = buildSideView({ targetPosition: locatePosition(6000, 0) });

  expect(glidePoints.at(-1).altitudeM - 500).toBeCloseTo(arrival.heightM, 0);
});

test('the glide line stops before a ridge that blocks the target', () => {
  const { glidePoints } = buildSideView({
    getGround: getRidge,
    targetPosition: locatePosition(0, 6000),
  });

  expect(glidePoints.at(-1).distanceM).toBeLessThanOrEqual(2700);
});

test.each([
  ['reachable', getPlain, locatePosition(0, 6000)],
  ['ends', getRidge, locatePosition(0, 6000)],
  ['unchecked', ({ y }) => (y > 2000 && y < 4000 ? null : 500), locatePosition(0, 6000)],
  ['continues', getPlain, undefined],
])('the outcome can be "%s"', (expected, getGround, targetPosition) => {
  expect(buildSideView({ getGround, targetPosition }).outcome).toBe(expected);
});

test('an airspace spans the distances at which the path is inside it', () => {
  const { profile } = buildSideView({ airspaces: [createAirspace('2500m MSL')] });

  expect(profile.volumes[0].limits).toMatchObject([
    { distanceM: expect.closeTo(2000, -1), floorM: 2500 },
    { distanceM: expect.closeTo(4000, -1), floorM: 2500 },
  ]);
});

test('a floor is drawn lower when the altimeter reads above GPS', () => {
  const { profile } = buildSideView({ airspaces: [createAirspace('2500m MSL')], altitudeM: 2100 });

  expect(profile.volumes[0].limits[0].floorM).toBe(2400);
});

test('a floor above ground follows the terrain', () => {
  const { profile } = buildSideView({
    getGround: getRidge,
    airspaces: [createAirspace('300m AGL')],
  });

  expect(new Set(profile.volumes[0].limits.map(({ floorM }) => floorM))).toEqual(
    new Set([800, 2500]),
  );
});

test('an airspace that is off today is left out', () => {
  const { profile } = buildSideView({ airspaces: [createAirspace('2500m MSL')], isActive: false });

  expect(profile.volumes).toEqual([]);
});
