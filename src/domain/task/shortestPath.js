import { createFixedContact, findFirstContact } from './circle';
import { createSample, listContacts } from './circleSamples';
import { measureLength, refinePath } from './refinePath';

// The length has several local minima, because a path can leave a circle on any side. Dynamic
// programming over samples of the circles proposes them, and `refinePath` makes each one exact.

// Sampling can make the best path look longer than another by this part of the samples' spacing.
const SAMPLING_ERROR_RATIO = 0.3;
const MAX_BRANCHES_PER_CIRCLE = 2;
const MIN_GAIN_M = 0.1;

// A branch replaces this many contacts to each side of its circle, and moves as many beyond those.
// The rest of the path stays fixed, so the cost of a branch does not grow with the task.
const BRANCH_RADIUS = 4;

// Other local minima are tried at the first layerCount circles. Most paths converge in 6 iterations,
// but one through an intersection of two circles gains its last meters slowly.
export const EXACT_SEARCH = {
  layerCount: Infinity,
  maxIterationCount: 60,
  endsAtFirstSample: false,
};

// The first sample of a course's layer is on the task's optimum, so a path that joins it is solved.
export const PER_FIX_SEARCH = { layerCount: 6, maxIterationCount: 24, endsAtFirstSample: true };

function estimateSamplingError(layers, layerIndex) {
  const nearLayers = layers.slice(Math.max(layerIndex - 1, 0), layerIndex + BRANCH_RADIUS);
  return SAMPLING_ERROR_RATIO * Math.max(...nearLayers.map(({ spacingM }) => spacingM));
}

/** Returns the indexes of the local minima of a cyclic list up to maxLengthM, in order. */
function listLocalMinima(lengthsM, maxLengthM) {
  const count = lengthsM.length;
  const indexes = [];
  for (let index = 0; index < count; index += 1) {
    const lengthM = lengthsM[index];
    if (
      lengthM <= maxLengthM &&
      lengthM <= lengthsM[(index + 1) % count] &&
      lengthM <= lengthsM[(index + count - 1) % count]
    ) {
      indexes.push(index);
    }
  }
  return indexes.sort((a, b) => lengthsM[a] - lengthsM[b]);
}

/** Returns `path` with `contacts` from startIndex on and refined, or else `path` if that is no shorter. */
function applyBranch(path, startIndex, contacts, maxIterationCount) {
  const endIndex = startIndex + contacts.length;
  const head = path.slice(0, Math.max(startIndex - BRANCH_RADIUS, 1));
  const tail = path.slice(endIndex + BRANCH_RADIUS);
  const movedContacts = [
    ...path.slice(head.length, startIndex),
    ...contacts,
    ...path.slice(endIndex, endIndex + BRANCH_RADIUS),
  ];
  const branch = refinePath(
    [
      createFixedContact(head.at(-1)),
      ...movedContacts,
      ...tail.slice(0, 1).map(createFixedContact),
    ],
    maxIterationCount,
  );
  const replacedM = measureLength(path.slice(head.length - 1, endIndex + BRANCH_RADIUS + 1));
  return branch.lengthM < replacedM - MIN_GAIN_M
    ? [...head, ...branch.path.slice(1, movedContacts.length + 1), ...tail]
    : path;
}

/** Returns `path` after each other local minimum of the samples has been tried in it. */
function* applyBranchesInSteps(initialPath, layers, search) {
  let path = initialPath;
  // The samples of the previous circle that are on a short path, linked back to the origin.
  let previousSamples = [createSample(path[0], [])];
  for (
    let layerIndex = 0;
    layerIndex < Math.min(search.layerCount, layers.length);
    layerIndex += 1
  ) {
    const { samples } = layers[layerIndex];
    const backwardSamples = samples.map(({ contact }) => createSample(contact, previousSamples));
    const lengthsM = backwardSamples.map(({ lengthM }, index) => lengthM + samples[index].lengthM);
    const maxLengthM = Math.min(...lengthsM) + estimateSamplingError(layers, layerIndex);
    const minimumIndexes = listLocalMinima(lengthsM, maxLengthM);
    if (search.endsAtFirstSample && minimumIndexes.length === 1 && minimumIndexes[0] === 0) {
      break;
    }
    // The least minimum is on initialPath.
    for (const index of minimumIndexes.slice(1, 1 + MAX_BRANCHES_PER_CIRCLE)) {
      const beforeCount = Math.min(BRANCH_RADIUS, layerIndex);
      const contacts = [
        ...listContacts(backwardSamples[index].next, beforeCount).reverse(),
        ...listContacts(samples[index], BRANCH_RADIUS),
      ];
      path = applyBranch(path, layerIndex + 1 - beforeCount, contacts, search.maxIterationCount);
    }
    previousSamples = backwardSamples.filter((_, index) => lengthsM[index] <= maxLengthM);
    yield;
  }
  return path;
}

/**
 * Returns the contacts of the shortest path from `origin`, a contact of a circle with radius 0, that
 * touches the circle of each layer in order. The path starts with `origin`.
 */
export function* findShortestPathInSteps(origin, layers, search) {
  const refineContacts = (contacts) => refinePath(contacts, search.maxIterationCount).path;
  const initialPath = refineContacts(
    listContacts(createSample(origin, layers[0].samples), Infinity),
  );
  yield;
  const branchedPath = yield* applyBranchesInSteps(initialPath, layers, search);
  const path = branchedPath === initialPath ? initialPath : refineContacts(branchedPath);

  // A straight leg through a circle meets it twice at the same length. The pilot needs the first.
  for (let index = 1; index < path.length; index += 1) {
    path[index] = findFirstContact(path[index - 1], path[index]);
  }
  return path;
}
