// Below this ratio of the determinant to its largest possible value, the points lie on one line.
const MIN_DETERMINANT_RATIO = 0.01;

/**
 * Fits a plane to `{ x, y, value, weight }` observations by weighted least squares. Returns the
 * weighted means and the slopes, or null if the observations do not span an area.
 */
export function fitPlane(observations) {
  const { meanX, meanY, meanValue } = calculateMeans(observations);
  let xxSum = 0;
  let xySum = 0;
  let yySum = 0;
  let xValueSum = 0;
  let yValueSum = 0;
  for (const { x, y, value, weight } of observations) {
    const deltaX = x - meanX;
    const deltaY = y - meanY;
    xxSum += weight * deltaX * deltaX;
    xySum += weight * deltaX * deltaY;
    yySum += weight * deltaY * deltaY;
    xValueSum += weight * deltaX * (value - meanValue);
    yValueSum += weight * deltaY * (value - meanValue);
  }
  const determinant = xxSum * yySum - xySum * xySum;
  const spansArea = determinant > MIN_DETERMINANT_RATIO * ((xxSum + yySum) / 2) ** 2;
  if (!spansArea) {
    return null;
  }
  return {
    meanX,
    meanY,
    slopeX: (xValueSum * yySum - yValueSum * xySum) / determinant,
    slopeY: (yValueSum * xxSum - xValueSum * xySum) / determinant,
  };
}

function calculateMeans(observations) {
  let weightSum = 0;
  let xSum = 0;
  let ySum = 0;
  let valueSum = 0;
  for (const { x, y, value, weight } of observations) {
    weightSum += weight;
    xSum += weight * x;
    ySum += weight * y;
    valueSum += weight * value;
  }
  return { meanX: xSum / weightSum, meanY: ySum / weightSum, meanValue: valueSum / weightSum };
}
