// The lengths of one degree at the equator of WGS84.
const KM_PER_LAT_DEGREE = 110.574276;
const KM_PER_LON_DEGREE = 111.319491;

/** Converts `[eastKm, northKm]` pairs to positions around 0° N 0° E. */
export function convertToPositions(coordinates) {
  return coordinates.map(([x, y]) => ({ lat: y / KM_PER_LAT_DEGREE, lon: x / KM_PER_LON_DEGREE }));
}

/** Returns the XContest score of planar `[eastKm, northKm]` pairs by trying every three turnpoints. */
export function scoreByBruteForce(coordinates) {
  const distances = coordinates.map(([x, y]) =>
    coordinates.map(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY)),
  );
  let bestScore = 0;
  // gaps[third] is the shortest distance from a point up to `first` to one from `third` on.
  const gaps = coordinates.map(() => Infinity);
  const finishLegs = distances.map((row, index) => Math.max(...row.slice(index)));
  distances.forEach((firstRow, first) => {
    const startLeg = Math.max(...firstRow.slice(0, first + 1));
    for (let third = coordinates.length - 1; third >= first; third -= 1) {
      gaps[third] = Math.min(gaps[third], gaps[third + 1] ?? Infinity, firstRow[third]);
      for (let second = first; second <= third; second += 1) {
        const sides = [firstRow[second], distances[second][third], firstRow[third]];
        const freeScore = startLeg + sides[0] + sides[1] + finishLegs[third];
        const triangleScore = scoreTriangle(sides, gaps[third]);
        bestScore = freeScore > bestScore ? freeScore : bestScore;
        bestScore = triangleScore > bestScore ? triangleScore : bestScore;
      }
    }
  });
  return bestScore;
}

function scoreTriangle(sides, gap) {
  const perimeter = sides[0] + sides[1] + sides[2];
  if (gap >= 0.2 * perimeter) {
    return 0;
  }
  const faiBonus = sides.every((side) => side >= 0.28 * perimeter) ? 0.2 : 0;
  const closingBonus = gap < 0.05 * perimeter ? 0.2 : 0;
  return (perimeter - gap) * (1.2 + faiBonus + closingBonus);
}
