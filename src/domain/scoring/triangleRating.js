import { measureDistance } from './scoringPlane';
import { MIN_FAI_SIDE_RATIO, TRIANGLE_RULES } from './scoringRules';

const UNSCORED = { type: null, distanceM: 0, scoreM: 0 };

/** Returns `{ type, distanceM, scoreM }` under the best rule that the three corners meet. */
export function rateTriangle(corners, gapM) {
  const sidesM = measureSides(corners);
  const perimeterM = sidesM[0] + sidesM[1] + sidesM[2];
  const isFai = Math.min(...sidesM) >= MIN_FAI_SIDE_RATIO * perimeterM;
  return applyBestRule(perimeterM, isFai ? perimeterM : 0, gapM);
}

/** Returns a scoreM that no triangle with one corner in each of the three cells can exceed. */
export function calculateTriangleBound(cells, minGapM) {
  const sidesM = measureSides(cells);
  const perimeterM = sidesM[0] + sidesM[1] + sidesM[2];
  const radiusSumM = cells[0].radiusM + cells[1].radiusM + cells[2].radiusM;
  const maxShortestSideM = Math.min(
    sidesM[0] + radiusSumM - cells[0].radiusM,
    sidesM[1] + radiusSumM - cells[1].radiusM,
    sidesM[2] + radiusSumM - cells[2].radiusM,
  );
  const maxPerimeterM = perimeterM + 2 * radiusSumM;
  const maxFaiPerimeterM = Math.min(maxPerimeterM, maxShortestSideM / MIN_FAI_SIDE_RATIO);
  const canBeFai = maxFaiPerimeterM >= perimeterM - 2 * radiusSumM;
  return applyBestRule(maxPerimeterM, canBeFai ? maxFaiPerimeterM : 0, minGapM).scoreM;
}

/** Each side is opposite the corner with the same index. */
function measureSides(corners) {
  return [
    measureDistance(corners[1], corners[2]),
    measureDistance(corners[2], corners[0]),
    measureDistance(corners[0], corners[1]),
  ];
}

function applyBestRule(flatPerimeterM, faiPerimeterM, gapM) {
  let best = UNSCORED;
  for (const { type, multiplier, maxGapRatio, isFai } of TRIANGLE_RULES) {
    const perimeterM = isFai ? faiPerimeterM : flatPerimeterM;
    const distanceM = perimeterM - gapM;
    if (gapM < maxGapRatio * perimeterM && distanceM * multiplier > best.scoreM) {
      best = { type, distanceM, scoreM: distanceM * multiplier };
    }
  }
  return best;
}
