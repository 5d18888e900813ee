import { createContact } from './circle';

// Rounds off the kink that the length has where two contacts coincide.
const SMOOTHING_M2 = 0.25;

const MIN_GAIN_M = 0.02;
const MIN_GAIN_RATIO = 0.25;
const INITIAL_DAMPING = 0.05;
const CONVERGED_DAMPING = 0.02;
const MAX_DAMPING = 1000;
const DAMPING_FACTOR = 5;

// Keeps the equation of a circle with radius 0 solvable.
const MIN_PIVOT = 1e-9;

export function measureLength(path) {
  let lengthM = 0;
  for (let index = 1; index < path.length; index += 1) {
    const from = path[index - 1];
    const to = path[index];
    const x = to.x - from.x;
    const y = to.y - from.y;
    const z = to.z - from.z;
    lengthM += Math.sqrt(x * x + y * y + z * z + SMOOTHING_M2);
  }
  return lengthM;
}

/** Returns the offset of a contact from the center of its circle, projected on `x`, `y`, `z`. */
function projectRadius(contact, x, y, z) {
  const { planeCenter } = contact.circle;
  return (
    (contact.x - planeCenter.x) * x +
    (contact.y - planeCenter.y) * y +
    (contact.z - planeCenter.z) * z
  );
}

/**
 * Returns one row per contact with the derivatives of the length by its angle: `gradient`, and of the
 * tridiagonal Hessian `diagonal` and `coupling` to the contact before. A `damping` of 0 gives
 * Newton's method, and 1 the slow but safe step of iteratively reweighted least squares.
 */
function buildEquations(path, damping) {
  const alongWeight = 1 - damping;
  const rows = [{ gradient: 0, diagonal: MIN_PIVOT, coupling: 0 }];
  for (let index = 1; index < path.length; index += 1) {
    const from = path[index - 1];
    const to = path[index];
    const x = to.x - from.x;
    const y = to.y - from.y;
    const z = to.z - from.z;
    const legM = Math.sqrt(x * x + y * y + z * z + SMOOTHING_M2);
    const fromSlope = (from.dx * x + from.dy * y + from.dz * z) / legM;
    const toSlope = (to.dx * x + to.dy * y + to.dz * z) / legM;
    const fromRadiusM = from.circle.planeRadiusM;
    const toRadiusM = to.circle.planeRadiusM;
    const fromBend = fromRadiusM * fromRadiusM + projectRadius(from, x, y, z);
    const toBend = toRadiusM * toRadiusM - projectRadius(to, x, y, z);
    const tangentProduct = from.dx * to.dx + from.dy * to.dy + from.dz * to.dz;

    const previousRow = rows[index - 1];
    previousRow.gradient -= fromSlope;
    previousRow.diagonal += (fromBend - alongWeight * fromSlope * fromSlope) / legM;
    rows.push({
      gradient: toSlope,
      diagonal: (toBend - alongWeight * toSlope * toSlope) / legM + damping * toRadiusM * damping,
      coupling: (alongWeight * fromSlope * toSlope - tangentProduct) / legM,
    });
  }
  return rows;
}

/** Returns the path after one step, or null if the Hessian is not positive definite. */
function applyStep(path, rows) {
  for (let index = 1; index < rows.length; index += 1) {
    const previousRow = rows[index - 1];
    const row = rows[index];
    const factor = row.coupling / previousRow.diagonal;
    row.diagonal += MIN_PIVOT - factor * row.coupling;
    row.gradient -= factor * previousRow.gradient;
    if (row.diagonal <= 0) {
      return null;
    }
  }
  const nextPath = path.slice();
  let nextTerm = 0;
  for (let index = rows.length - 1; index > 0; index -= 1) {
    const { gradient, diagonal, coupling } = rows[index];
    const stepRad = -(gradient + nextTerm) / diagonal;
    nextPath[index] = createContact(path[index].circle, path[index].angleRad + stepRad);
    nextTerm = coupling * stepRad;
  }
  return nextPath;
}

/** Returns the gain in meters that the equations predict, once `applyStep` has eliminated `rows`. */
function predictGain(rows) {
  let gainM = 0;
  for (let index = 1; index < rows.length; index += 1) {
    const { gradient, diagonal } = rows[index];
    gainM += (gradient * gradient) / (2 * diagonal);
  }
  return gainM;
}

/**
 * Moves all contacts at once to the nearest minimum of the length, and returns `{ path, lengthM }`
 * with the summed chords. The first contact is fixed: its circle must have radius 0.
 */
export function refinePath(initialPath, maxIterationCount) {
  let path = initialPath;
  let lengthM = measureLength(path);
  let damping = INITIAL_DAMPING;
  for (let count = 0; count < maxIterationCount && damping < MAX_DAMPING; count += 1) {
    const rows = buildEquations(path, damping);
    const nextPath = applyStep(path, rows);
    const gainM = nextPath === null ? -Infinity : lengthM - measureLength(nextPath);
    if (gainM > 0) {
      path = nextPath;
      lengthM -= gainM;
    }
    const predictedGainM = nextPath === null ? Infinity : predictGain(rows);
    // A step that jumps across the minimum also gains little, but far less than predicted.
    const isStepTooLong = gainM < MIN_GAIN_RATIO * predictedGainM - MIN_GAIN_M;
    if (!isStepTooLong && gainM < MIN_GAIN_M && damping < CONVERGED_DAMPING) {
      break;
    }
    damping = isStepTooLong ? damping * DAMPING_FACTOR : damping / DAMPING_FACTOR;
  }
  return { path, lengthM };
}
