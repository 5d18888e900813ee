import { least, range } from 'd3-array';
import { splitCell } from '../../../src/domain/scoring/cellTree';
import { measureDistance } from '../../../src/domain/scoring/scoringPlane';
import { addVertices, extendTree, findNearestVertex } from '../../../src/domain/xc/growingTree';

const SPIRAL = range(3000).map((index) => ({
  x: 3 * index * Math.cos(index / 100),
  y: 3 * index * Math.sin(index / 100),
  index,
}));

function growTree(vertices) {
  return range(0, vertices.length, 20).reduce(
    (tree, index) => addVertices(tree, vertices.slice(index, index + 20)),
    { rootCell: null, getVertex: (index) => vertices[index] },
  );
}

function listIndexes(cell) {
  return cell.listVertices?.().map(({ index }) => index) ?? splitCell(cell).flatMap(listIndexes);
}

function measureDepth(cell) {
  return cell.listVertices ? 0 : 1 + Math.max(...splitCell(cell).map(measureDepth));
}

test('holds each vertex once', () => {
  const indexes = listIndexes(growTree(SPIRAL).rootCell);

  expect(indexes.sort((first, second) => first - second)).toEqual(range(SPIRAL.length));
});

test('stays shallow on a straight flight', () => {
  const line = range(10_000).map((index) => ({ x: 10 * index, y: -7 * index, index }));

  expect(measureDepth(growTree(line).rootCell)).toBeLessThan(25);
});

test.each([0, 700, 2999])('finds the nearest vertex up to index %i', (maxIndex) => {
  const position = { x: 4000, y: -2500 };

  expect(findNearestVertex(growTree(SPIRAL), position, maxIndex)).toBe(
    least(SPIRAL.slice(0, maxIndex + 1), (vertex) => measureDistance(vertex, position)),
  );
});

test('numbers the positions of an extension after the track', () => {
  const tree = extendTree(growTree(SPIRAL), [{ x: 50_000, y: 0 }]);

  expect(findNearestVertex(tree, { x: 49_000, y: 0 }, Infinity).index).toBe(SPIRAL.length);
});
