import { bisectLeft } from 'd3-array';
import { createContact, listNearestAngles } from './circle';

const FULL_TURN_RAD = 2 * Math.PI;
const MIN_SAMPLE_COUNT = 12;
const MAX_SAMPLE_COUNT = 48;
const SAMPLE_SPACING_M = 1500;

// A minimum where two circles meet is narrower than the spacing, so those angles are sampled too.
const NEIGHBOR_INDEX_OFFSETS = [-2, -1, 1, 2];
const MAX_NEIGHBOR_GAP_IN_SPACINGS = 10;

function countSamples({ radiusM }, density) {
  const sampleCount = Math.ceil((FULL_TURN_RAD * radiusM) / SAMPLE_SPACING_M);
  return density * Math.min(Math.max(sampleCount, MIN_SAMPLE_COUNT), MAX_SAMPLE_COUNT);
}

/** Returns the largest distance in meters between two neighboring samples of a circle. */
function measureSampleSpacing(circle, density) {
  return (FULL_TURN_RAD * circle.radiusM) / countSamples(circle, density);
}

function normalizeAngle(angleRad) {
  return angleRad - FULL_TURN_RAD * Math.floor(angleRad / FULL_TURN_RAD);
}

function listSampleAngles(circles, index, firstAngleRad, density) {
  const circle = circles[index];
  if (circle.radiusM === 0) {
    return [0];
  }
  const sampleCount = countSamples(circle, density);
  const offsetsRad = [];
  for (let step = 0; step < sampleCount; step += 1) {
    offsetsRad.push((FULL_TURN_RAD * step) / sampleCount);
  }
  const maxGapM = MAX_NEIGHBOR_GAP_IN_SPACINGS * measureSampleSpacing(circle, density);
  NEIGHBOR_INDEX_OFFSETS.forEach((indexOffset) => {
    const neighbor = circles[index + indexOffset];
    (neighbor ? listNearestAngles(circle, neighbor, maxGapM) : []).forEach((angleRad) => {
      const offsetRad = normalizeAngle(angleRad - firstAngleRad);
      const insertionIndex = bisectLeft(offsetsRad, offsetRad);
      if (offsetsRad[insertionIndex] !== offsetRad) {
        offsetsRad.splice(insertionIndex, 0, offsetRad);
      }
    });
  });
  return offsetsRad.map((offsetRad) => firstAngleRad + offsetRad);
}

/**
 * Returns a contact as the head of a linked list: `next` is the one of nextSamples that gives the
 * shortest list, and lengthM the summed chords of that list. spacingM is the largest distance between
 * consecutive nextSamples.
 */
export function createSample(contact, nextSamples, spacingM = Infinity) {
  const { x, y, z } = contact;
  let lengthM = nextSamples.length === 0 ? 0 : Infinity;
  let next = null;
  // By the triangle inequality, the length changes by at most this from one candidate to the next.
  const maxChangeM = 2 * spacingM;
  for (let index = 0; index < nextSamples.length; index += 1) {
    const candidate = nextSamples[index];
    const dx = candidate.x - x;
    const dy = candidate.y - y;
    const dz = candidate.z - z;
    const candidateM = Math.sqrt(dx * dx + dy * dy + dz * dz) + candidate.lengthM;
    if (candidateM < lengthM) {
      lengthM = candidateM;
      next = candidate;
    } else if (candidateM - lengthM > maxChangeM) {
      index += Math.floor((candidateM - lengthM) / maxChangeM);
    }
  }
  return { x, y, z, contact, lengthM, next };
}

/** Returns the contacts of the first maxCount samples of a linked list, which can be null. */
export function listContacts(firstSample, maxCount) {
  const contacts = [];
  for (let sample = firstSample; sample && contacts.length < maxCount; sample = sample.next) {
    contacts.push(sample.contact);
  }
  return contacts;
}

/**
 * Returns a layer `{ samples, spacingM }` per circle. Its samples go once around the circle, and are
 * linked to their shortest paths to the last circle. With `contacts`, each is its layer's first sample.
 * `density` is an integer that multiplies the number of samples.
 */
export function* sampleCirclesInSteps(circles, { contacts = [], density = 1 } = {}) {
  const layers = [];
  for (let index = circles.length - 1; index >= 0; index -= 1) {
    const anglesRad = listSampleAngles(circles, index, contacts[index]?.angleRad ?? 0, density);
    const nextLayer = layers[0] ?? { samples: [] };
    const samples = anglesRad.map((angleRad) =>
      createSample(createContact(circles[index], angleRad), nextLayer.samples, nextLayer.spacingM),
    );
    layers.unshift({ samples, spacingM: measureSampleSpacing(circles[index], density) });
    yield;
  }
  return layers;
}
