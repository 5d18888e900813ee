import { listProfileSamples } from '../../../src/domain/sideView/profile';
import { createRoutePlanner } from '../../../src/services/xc/createRoutePlanner';
import { createFakeClock } from '../../fakes/createFakeClock';
import { createTerrainFromFunction, locatePosition } from '../../support/glide';

const SAMPLES = listProfileSamples([locatePosition(0, 0), locatePosition(40_000, 0)]);
const GLIDER = { trimSpeedMs: 10, glideRatio: 8 };

function listGaps(fields, getElevation = () => 500) {
  const routePlanner = createRoutePlanner({
    platform: { clock: createFakeClock() },
    terrain: { ...createTerrainFromFunction(getElevation), loadElevations: async () => [] },
    bookmarkRepository: { listNearestFields: async () => fields },
  });
  return routePlanner.listFieldGaps(SAMPLES, { glider: GLIDER, altitudeM: 2000 });
}

const createField = (x, y) => ({ ...locatePosition(x, y), altM: 500 });

test('marks the whole route without fields', async () => {
  expect(await listGaps([])).toEqual([{ startM: 0, endM: SAMPLES.at(-1).distanceM }]);
});

test('marks the stretch between the glide ranges of two fields', async () => {
  const gaps = await listGaps([createField(0, 0), createField(40_000, 0)]);

  // 1,500 m at 8:1 is 12 km, less the margin.
  expect(
    gaps.map(({ startM, endM }) => [Math.floor(startM / 2000), Math.floor(endM / 2000)]),
  ).toEqual([[5, 14]]);
});

test('does not count a field behind a ridge', async () => {
  const getElevation = ({ lat }) =>
    Math.abs(lat - locatePosition(0, 2000).lat) < 0.003 ? 2200 : 500;

  expect(await listGaps([createField(20_000, 4000)], getElevation)).toHaveLength(1);
});
