import { max, pairs } from 'd3-array';
import { interpolatePosition } from '../../../src/domain/airspace/outline';
import {
  buildArcBetween,
  buildCircle,
  buildCorridor,
} from '../../../src/domain/airspace/outlineShapes';
import { subdivideLongEdges } from '../../../src/domain/airspace/subdivideLongEdges';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { calculateDistance } from '../../../src/domain/geo/sphere';
import { createPosition } from '../../support/airspace';

const CENTER = createPosition(0, 0);

const listOffsets = (vertices) => vertices.map((vertex) => projectToPlane(CENTER, vertex));
const expectOffsets = ([x, y]) => ({ x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) });

describe('a circle', () => {
  test('of 20 km has edges that lie up to 5 m inside it', () => {
    const errorsM = pairs(
      buildCircle(CENTER, 20_000),
      (from, to) => 20_000 - calculateDistance(CENTER, interpolatePosition(from, to, 0.5)),
    );

    expect(max(errorsM)).toBeCloseTo(5, 0);
  });

  test('of 100 m has a vertex every 10 degrees', () => {
    expect(buildCircle(CENTER, 100)).toHaveLength(36);
  });
});

describe('an arc from 1,000 m north to 1,090 m east', () => {
  const start = createPosition(0, 1000);
  const end = createPosition(1090, 0);
  const buildVertices = () => buildArcBetween({ center: CENTER, start, end, isClockwise: true });

  test('has the published points as its ends', () => {
    const vertices = buildVertices();

    expect([vertices[0], vertices.at(-1)]).toEqual([start, end]);
  });

  test('widens evenly', () => {
    expect(buildVertices().map((vertex) => Math.round(calculateDistance(CENTER, vertex)))).toEqual([
      1000, 1010, 1020, 1030, 1040, 1050, 1060, 1070, 1080, 1090,
    ]);
  });
});

describe('a corridor of 1 km', () => {
  test('along a straight line is a rectangle', () => {
    const centerLine = [createPosition(0, -3000), CENTER, createPosition(0, 3000)];

    expect(listOffsets(buildCorridor(centerLine, 1000))).toEqual(
      [
        [-500, -3000],
        [-500, 0],
        [-500, 3000],
        [500, 3000],
        [500, 0],
        [500, -3000],
      ].map(expectOffsets),
    );
  });

  test('has one vertex on the inside of a turn', () => {
    const centerLine = [createPosition(0, -3000), CENTER, createPosition(3000, 0)];

    expect(listOffsets(buildCorridor(centerLine, 1000)).slice(-3)).toEqual(
      [
        [3000, -500],
        [500, -500],
        [500, -3000],
      ].map(expectOffsets),
    );
  });

  test('around a single point is empty', () => {
    expect(buildCorridor([CENTER], 1000)).toEqual([]);
  });
});

test('an edge of 70 km across the prime meridian is divided into five', () => {
  const ends = [
    { lat: 51, lon: -0.5 },
    { lat: 51.01, lon: 0.5 },
  ];

  expect(subdivideLongEdges(ends)).toHaveLength(6);
});
