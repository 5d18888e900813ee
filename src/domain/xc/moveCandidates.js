import { least, pairs, sum } from 'd3-array';
import { interpolateVertex, measureDistance } from '../scoring/scoringPlane';
import { isFaiType, MIN_FAI_SIDE_RATIO, TRIANGLE_RULES } from '../scoring/scoringRules';
import { rateTriangle } from '../scoring/triangleRating';
import { listSectorVertices } from './faiSectors';

// A move ends slightly inside its circle or sector, so that arriving there is enough.
const GAP_SHARE = 0.99;
const SECTOR_SIDE_RATIO = MIN_FAI_SIDE_RATIO + 0.002;

/** The closing gaps at which the multiplier rises, as fractions of the perimeter, widest first. */
const GAP_RATIOS = [...new Set(TRIANGLE_RULES.map((rule) => rule.maxGapRatio))].reverse();

export function measurePerimeter(corners) {
  return sum(pairs([...corners, corners[0]], measureDistance));
}

/** Returns the vertex up to the first corner that is nearest to `position`. */
export function findClosingVertex(outline, corners, position) {
  let nearest = outline[0];
  let minDistanceM = Infinity;
  for (let index = 0; outline[index]?.index <= corners[0].index; index += 1) {
    const distanceM = measureDistance(outline[index], position);
    if (distanceM < minDistanceM) {
      nearest = outline[index];
      minDistanceM = distanceM;
    }
  }
  return nearest;
}

/** Returns the straight flights from `position` into each closing circle that it is outside of. */
function listClosings(corners, closingVertex, position) {
  const gapM = measureDistance(closingVertex, position);
  const perimeterM = measurePerimeter(corners);
  return GAP_RATIOS.filter((ratio) => gapM >= ratio * perimeterM).map((gapRatio) => {
    const radiusM = GAP_SHARE * gapRatio * perimeterM;
    return {
      gapRatio,
      target: interpolateVertex(closingVertex, position, radiusM / gapM),
      distanceM: gapM - radiusM,
      scoreM: rateTriangle(corners, radiusM).scoreM,
    };
  });
}

/**
 * A candidate is `{ kind, target, corners, distanceM, scoreM }`. The last two are the distance to
 * fly until its triangle is closed and the score then, by which candidates are ranked.
 */
export function listClosingCandidates(outline, corners) {
  const position = outline.at(-1);
  const closingVertex = findClosingVertex(outline, corners, position);
  return listClosings(corners, closingVertex, position).map((closing) => ({
    ...closing,
    kind: closing.gapRatio === GAP_RATIOS[0] ? 'close' : 'closeTight',
    corners,
  }));
}

/** Returns the flights to the nearest point of each sector over two corners of a flat triangle. */
export function listSectorCandidates(outline, corners) {
  if (isFaiType(rateTriangle(corners, 0).type)) {
    return [];
  }
  const position = outline.at(-1);
  const legs = [...pairs(corners), [corners[0], corners[2]]];
  return legs
    .filter((leg) => measureDistance(...leg) > 0)
    .flatMap((leg) => {
      const closingVertex = findClosingVertex(outline, leg, position);
      return [1, -1].map((side) => {
        const sector = listSectorVertices(...leg, side, SECTOR_SIDE_RATIO);
        const target = least(sector, (vertex) => measureDistance(vertex, position));
        const faiCorners = [...leg, target];
        const closing = listClosings(faiCorners, closingVertex, target).at(-1) ?? {
          distanceM: 0,
          scoreM: rateTriangle(faiCorners, measureDistance(closingVertex, target)).scoreM,
        };
        const distanceM = measureDistance(position, target) + closing.distanceM;
        return { kind: 'sector', target, corners: faiCorners, distanceM, scoreM: closing.scoreM };
      });
    });
}
