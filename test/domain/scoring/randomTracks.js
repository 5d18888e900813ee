import { pairs, range } from 'd3-array';
import { createRandom } from '../../simulator/random.mjs';

/** Returns `[eastKm, northKm]` pairs of a track that turns at random. */
export function createRandomWalk(seed, pointCount) {
  const getRandom = createRandom(seed);
  const maxTurnRad = 0.3 + 2.5 * getRandom();
  let [x, y, headingRad] = [0, 0, 0];
  return range(pointCount).map(() => {
    headingRad += maxTurnRad * (getRandom() - 0.45);
    x += 0.1 * Math.sin(headingRad);
    y += 0.1 * Math.cos(headingRad);
    return [x, y];
  });
}

/**
 * Returns a track around a 10 km triangle. Its shortest side is within 0.5% of the perimeter from
 * the FAI limit, and its closing gap as near to gapRatio.
 */
export function createBorderlineTriangle(seed, pointCount, gapRatio) {
  const getRandom = createRandom(seed);
  const addNoise = (valueKm) => valueKm + 0.1 * (getRandom() - 0.5);
  const baseKm = addNoise(2.8);
  const sideKm = (10 - baseKm) / 2;
  const apex = [baseKm / 2, Math.sqrt(sideKm ** 2 - (baseKm / 2) ** 2)];
  const gapKm = addNoise(10 * gapRatio);
  const finish = apex.map((valueKm) => (valueKm * gapKm) / sideKm);
  const legPointCount = Math.round(pointCount / 3);
  const legs = pairs([[0, 0], [baseKm, 0], apex, finish]).flatMap(([from, to]) => [
    from,
    ...range(1, legPointCount).map((step) =>
      from.map((valueKm, axis) =>
        addNoise(valueKm + ((to[axis] - valueKm) * step) / legPointCount),
      ),
    ),
  ]);
  return [...legs, finish];
}
