import { max, range } from 'd3-array';
import {
  createOutline,
  containsPosition,
  findClosestPoint,
  listInsideIntervals,
} from '../../../src/domain/airspace/outline';
import { buildArc, buildCircle, buildCorridor } from '../../../src/domain/airspace/outlineShapes';
import { listRouteCrossings } from '../../../src/domain/airspace/routeCrossings';
import { createOrigin } from '../../../src/domain/geo/bboxDistance';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { calculateDestination } from '../../../src/domain/geo/sphere';
import { buildBoxText, createIndex, createPosition } from '../../support/airspace';

const CENTER = createPosition(0, 0);

const convertToOutline = (positions) => createOutline(positions.map(({ lat, lon }) => [lat, lon]));
const createPolygon = (corners) =>
  convertToOutline(corners.map((corner) => createPosition(...corner)));
const expectOffsets = (x, y) => ({ x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) });

describe('a triangle whose long edge runs from 4 km east to 3 km north', () => {
  const outline = createPolygon([
    [0, 0],
    [4000, 0],
    [0, 3000],
  ]);

  test.each([
    [1000, 2200, true],
    [1000, 2300, false],
    [3000, 700, true],
    [3000, 800, false],
  ])('contains %d, %d: %s', (x, y, expected) => {
    expect(containsPosition(outline, createPosition(x, y))).toBe(expected);
  });

  test.each([
    ['on that edge', [2600, 2300], [2000, 1500]],
    ['the eastern corner', [5000, -300], [4000, 0]],
    ['the northern corner', [-300, 4000], [0, 3000]],
  ])('has a closest point that is %s', (_description, offsets, expected) => {
    const closestPoint = findClosestPoint(outline, createOrigin(createPosition(...offsets)));

    expect(projectToPlane(CENTER, closestPoint)).toEqual(expectOffsets(...expected));
  });

  test.each([
    ['eastward through it', [-1000, 1500], [3000, 1500], 0.25, 0.75],
    ['westward through it', [3000, 1500], [-1000, 1500], 0.25, 0.75],
    ['that ends inside it', [1000, -1000], [1000, 1000], 0.5, 1],
  ])('cuts a segment %s once', (_description, from, to, start, end) => {
    expect(listInsideIntervals(outline, createPosition(...from), createPosition(...to))).toEqual([
      { start: expect.closeTo(start), end: expect.closeTo(end) },
    ]);
  });
});

test('a position 8 km from the center of a circle of 9 km is 1 km from it in every direction', () => {
  const outline = convertToOutline(buildCircle(CENTER, 9000));

  const errorsM = range(0, 360, 5).map((bearingDeg) => {
    const origin = createOrigin(calculateDestination(CENTER, bearingDeg, 8000));
    return Math.abs(findClosestPoint(outline, origin).distanceM - 1000);
  });

  // The edges lie up to 5 m inside the circle.
  expect(max(errorsM)).toBeLessThan(6);
});

test('route crossings follow the route, and add up the passes through one airspace', () => {
  const boxes = [
    { name: 'FAR', westM: 3000, eastM: 4000 },
    { name: 'NEAR', westM: 1000, eastM: 1500 },
  ];
  const route = [CENTER, createPosition(5000), CENTER];

  expect(listRouteCrossings(createIndex(boxes.map(buildBoxText).join('')), route)).toMatchObject([
    {
      airspace: { name: 'NEAR' },
      entryDistanceM: expect.closeTo(1000, -1),
      lengthM: expect.closeTo(1000, -1),
    },
    {
      airspace: { name: 'FAR' },
      entryDistanceM: expect.closeTo(3000, -1),
      lengthM: expect.closeTo(2000, -1),
    },
  ]);
});

test.each([
  [true, 1],
  [false, -1],
])(
  'a half circle from north to south with isClockwise %s lies on the side %d',
  (isClockwise, side) => {
    const outline = convertToOutline(
      buildArc({ center: CENTER, radiusM: 9000, startDeg: 0, endDeg: 180, isClockwise }),
    );

    expect(containsPosition(outline, createPosition(side * 8990))).toBe(true);
  },
);

describe('a corridor of 1 km that runs north and then east', () => {
  const centerLine = [createPosition(0, -3000), CENTER, createPosition(3000)];

  test.each([
    [490, -2000, true],
    [510, -2000, false],
    [-340, 340, true],
    [-370, 370, false],
    [480, -480, true],
    [520, -520, false],
    [2000, 490, true],
    [3010, 0, false],
  ])('contains %d, %d: %s', (x, y, expected) => {
    const outline = convertToOutline(buildCorridor(centerLine, 1000));

    expect(containsPosition(outline, createPosition(x, y))).toBe(expected);
  });
});
