import { cross, range } from 'd3-array';
import { listRouteCrossings } from '../../../src/domain/airspace/routeCrossings';
import { buildBoxText, createIndex, createPosition } from '../../support/airspace';

function createBoxIndex(boxes) {
  return createIndex(boxes.map(buildBoxText).join(''));
}

test('lists the airspaces over a position from the lowest floor up', () => {
  const index = createBoxIndex([
    { name: 'HIGH', floor: 'FL115' },
    { name: 'BESIDE', westM: 6000 },
    { name: 'LOW' },
  ]);

  expect(index.listStacked(createPosition(5000)).map(({ name }) => name)).toEqual(['LOW', 'HIGH']);
});

test('finds an airspace from the other side of the antimeridian', () => {
  const index = createIndex('AC R\nAN FIJI\nAL GND\nAH UNL\nV X=17:00:00 S 179:59:00 E\nDC 5\n');

  expect(index.listStacked({ lat: -17, lon: -179.98 })).toHaveLength(1);
});

test('finds an airspace after queries in other cells', () => {
  const index = createBoxIndex([{}]);
  const position = createPosition(5000);
  for (const [latDeg, lonDeg] of cross(range(0, 0.5, 0.04), range(-4, -2, 0.04))) {
    index.listCandidates({ lat: position.lat + latDeg, lon: position.lon + lonDeg });
  }

  expect(index.listCandidates(position)).toHaveLength(1);
});

describe('coverage', () => {
  const CORNER_BOXES = [-50_000, 40_000].flatMap((westM) =>
    [-50_000, 40_000].map((southM) => ({ westM, southM })),
  );

  test('includes a position close to an airspace', () => {
    expect(createBoxIndex([{}]).isCovered(createPosition(-5000))).toBe(true);
  });

  test('includes open country with airspace on every side', () => {
    expect(createBoxIndex(CORNER_BOXES).isCovered(createPosition(0))).toBe(true);
  });

  test('excludes a neighboring country inside the bounding box of the file', () => {
    expect(createBoxIndex(CORNER_BOXES.slice(1)).isCovered(createPosition(0))).toBe(false);
  });
});

describe('route crossings', () => {
  test('lists airspaces in flying order, with the distance to each and the length inside', () => {
    const index = createBoxIndex([
      { name: 'SECOND', westM: 40_000, eastM: 41_000 },
      { name: 'FIRST' },
    ]);

    expect(
      listRouteCrossings(index, [createPosition(-30_000), createPosition(60_000, 10)]),
    ).toMatchObject([
      {
        airspace: { name: 'FIRST' },
        entryDistanceM: expect.closeTo(30_000, -2),
        lengthM: expect.closeTo(10_000, -2),
      },
      {
        airspace: { name: 'SECOND' },
        entryDistanceM: expect.closeTo(70_000, -2),
        lengthM: expect.closeTo(1000, -2),
      },
    ]);
  });

  test('includes an airspace that contains the whole route', () => {
    expect(
      listRouteCrossings(createBoxIndex([{}]), [createPosition(1000), createPosition(2000)]),
    ).toHaveLength(1);
  });

  test('excludes an airspace that the route goes around', () => {
    const points = [createPosition(-100), createPosition(-100, 5100), createPosition(9000, 5100)];

    expect(listRouteCrossings(createBoxIndex([{}]), points)).toEqual([]);
  });
});
