import { createContact, findFirstContact } from './circle';
import { calculateChord } from './earthModel';
import { refinePath } from './refinePath';

// The length has several local minima, because a path can leave a circle on any side. Dynamic
// programming over samples of the circles proposes them, and `refinePath` makes each one exact.

const MIN_SAMPLE_COUNT = 12;
const MAX_SAMPLE_COUNT = 48;
const SAMPLE_SPACING_M = 2500;

// Sampling can make the best path look longer than another by this part of the largest radius.
const SAMPLING_ERROR_RATIO = 0.1;

// Other local minima are tried at the first branchCount circles. Most paths converge in 6 iterations,
// but one through an intersection of two circles gains its last meters slowly.
export const EXACT_SEARCH = { branchCount: Infinity, maxIterationCount: 60 };
export const PER_FIX_SEARCH = { branchCount: 1, maxIterationCount: 18 };

function countSamples({ radiusM }) {
  const sampleCount = Math.ceil((2 * Math.PI * radiusM) / SAMPLE_SPACING_M);
  return radiusM === 0 ? 1 : Math.min(Math.max(sampleCount, MIN_SAMPLE_COUNT), MAX_SAMPLE_COUNT);
}

function createSample(contact, nextSamples) {
  const { x, y, z } = contact;
  let remainingM = nextSamples.length === 0 ? 0 : Infinity;
  let next = null;
  for (let index = 0; index < nextSamples.length; index += 1) {
    const candidate = nextSamples[index];
    const dx = candidate.x - x;
    const dy = candidate.y - y;
    const dz = candidate.z - z;
    const lengthM = Math.sqrt(dx * dx + dy * dy + dz * dz) + candidate.remainingM;
    if (lengthM < remainingM) {
      remainingM = lengthM;
      next = candidate;
    }
  }
  return { x, y, z, contact, remainingM, next };
}

/**
 * Returns the samples of each circle, each linked to its shortest way on to the last circle.
 * With `contacts`, one per circle, the samples include them.
 */
export function sampleCircles(circles, contacts = []) {
  const layers = [];
  for (let index = circles.length - 1; index >= 0; index -= 1) {
    const sampleCount = countSamples(circles[index]);
    const firstAngleRad = contacts[index]?.angleRad ?? 0;
    const samples = [];
    for (let step = 0; step < sampleCount; step += 1) {
      const angleRad = firstAngleRad + (2 * Math.PI * step) / sampleCount;
      samples.push(createSample(createContact(circles[index], angleRad), layers[0] ?? []));
    }
    layers.unshift(samples);
  }
  return layers;
}

/** Returns the samples at which the way from `origin` has a local minimum, the shortest first. */
function listLocalMinima(origin, samples, marginM) {
  const lengthsM = samples.map((sample) => calculateChord(origin, sample) + sample.remainingM);
  const maxLengthM = Math.min(...lengthsM) + marginM;
  const count = samples.length;
  const indexes = [];
  lengthsM.forEach((lengthM, index) => {
    const neighborM = Math.min(
      lengthsM[(index + 1) % count],
      lengthsM[(index + count - 1) % count],
    );
    if (lengthM <= neighborM && lengthM <= maxLengthM) {
      indexes.push(index);
    }
  });
  return indexes.sort((a, b) => lengthsM[a] - lengthsM[b]).map((index) => samples[index]);
}

function appendSamples(path, firstSample) {
  const fullPath = path.slice();
  for (let sample = firstSample; sample !== null; sample = sample.next) {
    fullPath.push(sample.contact);
  }
  return fullPath;
}

/**
 * Returns the contacts of the shortest path from `origin`, a contact of a circle with radius 0, that
 * touches the circle of each layer in order. The path starts with `origin`.
 */
export function findShortestPath(origin, layers, { branchCount, maxIterationCount }) {
  const maxRadiusM = Math.max(...layers.map(([sample]) => sample.contact.circle.radiusM));
  const marginM = SAMPLING_ERROR_RATIO * maxRadiusM;
  const prefix = [origin];
  const guesses = [];
  for (const samples of layers.slice(0, branchCount)) {
    const [bestSample, secondSample] = listLocalMinima(prefix.at(-1), samples, marginM);
    if (guesses.length === 0) {
      guesses.push(appendSamples(prefix, bestSample));
    }
    if (secondSample) {
      guesses.push(appendSamples(prefix, secondSample));
    }
    prefix.push(bestSample.contact);
  }
  const { path } = guesses
    .map((guess) => refinePath(guess, maxIterationCount))
    .reduce((best, candidate) => (candidate.lengthM < best.lengthM ? candidate : best));

  // A straight leg through a circle meets it twice at the same length. The pilot needs the first.
  for (let index = 1; index < path.length; index += 1) {
    path[index] = findFirstContact(path[index - 1], path[index]);
  }
  return path;
}
