import { cross, max, range } from 'd3-array';
import { createCell } from '../../../src/domain/scoring/cellTree';
import { calculateTriangleBound, createBranch } from '../../../src/domain/scoring/triangleBranch';
import { rateTriangle } from '../../../src/domain/scoring/triangleRating';
import { canExceedScore } from '../../../src/domain/xc/angleBound';

/** Returns a cell of 3 by 3 vertices, spacingKm apart. */
function createGridCell([xKm, yKm], spacingKm) {
  const offsetsKm = cross([-spacingKm, 0, spacingKm], [-spacingKm, 0, spacingKm]);
  return createCell(
    offsetsKm.map(([east, north], index) => ({
      x: 1000 * (xKm + east),
      y: 1000 * (yKm + north),
      index,
    })),
  );
}

function findBestScore(cells, gapM) {
  const triangles = cross(...cells.map((cell) => cell.listVertices()));
  return max(triangles, (corners) => rateTriangle(corners, gapM).scoreM);
}

test.each([0.1, 1, 4])('never drops the best triangle of cells spaced %d km', (spacingKm) => {
  const droppedCorners = cross(range(-20, 60, 7), range(1, 60, 4)).filter((cornerKm) => {
    const cells = [[0, 0], [30, 7], cornerKm].map((center) => createGridCell(center, spacingKm));
    return !canExceedScore(createBranch(...cells, { gapM: 2000 }), findBestScore(cells, 2000) - 1);
  });

  expect(droppedCorners).toEqual([]);
});

test('drops a stretch of an out-and-return that the plain bound keeps', () => {
  const cells = [
    createGridCell([0, 0], 0),
    createGridCell([50, 0], 3),
    createGridCell([100, 0], 0),
  ];
  const branch = createBranch(...cells, { gapM: 0 });
  const minScoreM = 1.005 * findBestScore(cells, 0);

  expect({
    plain: calculateTriangleBound(branch) > minScoreM,
    angle: canExceedScore(branch, minScoreM),
  }).toEqual({ plain: true, angle: false });
});
