import { bisector, cumsum, pairs, range } from 'd3-array';
import { interpolatePosition, listInsideIntervals } from '../airspace/outline';
import { measureCeilingGap, measureFloorGap } from '../airspace/proximity';
import { calculateDistance } from '../geo/sphere';

// One sample for every two points of a phone's width.
const SAMPLE_COUNT = 160;

// An airspace is cut at the ends of each leg, where rounding leaves a gap of less than this.
const MAX_JOIN_GAP_M = 1;

const distanceBisector = bisector((sample) => sample.distanceM);

function listPathDistances(path) {
  return cumsum([0, ...pairs(path, calculateDistance)]);
}

/** Returns evenly spaced `{ lat, lon, distanceM }` along a path of at least two positions. */
export function listProfileSamples(path) {
  const distancesM = listPathDistances(path);
  let legIndex = 0;
  return range(SAMPLE_COUNT + 1).map((index) => {
    const distanceM = (distancesM[path.length - 1] * index) / SAMPLE_COUNT;
    while (legIndex < path.length - 2 && distancesM[legIndex + 1] < distanceM) {
      legIndex += 1;
    }
    const legLengthM = distancesM[legIndex + 1] - distancesM[legIndex];
    const fraction = legLengthM > 0 ? (distanceM - distancesM[legIndex]) / legLengthM : 0;
    return { ...interpolatePosition(path[legIndex], path[legIndex + 1], fraction), distanceM };
  });
}

function listInsideStretches({ outline }, path, distancesM) {
  const stretches = [];
  pairs(path).forEach(([from, to], index) => {
    const legLengthM = distancesM[index + 1] - distancesM[index];
    for (const { start, end } of listInsideIntervals(outline, from, to)) {
      const startM = distancesM[index] + start * legLengthM;
      const endM = distancesM[index] + end * legLengthM;
      const previous = stretches.at(-1);
      if (previous !== undefined && startM - previous.endM < MAX_JOIN_GAP_M) {
        previous.endM = endM;
      } else {
        stretches.push({ startM, endM });
      }
    }
  });
  return stretches;
}

/** An unknown limit is drawn as the warnings treat it: the floor at the ground, no ceiling. */
function measureLimits(airspace, pilot, sample) {
  return {
    distanceM: sample.distanceM,
    floorM: pilot.gpsAltM + (measureFloorGap(airspace, pilot, sample) ?? -Infinity),
    ceilingM: pilot.gpsAltM - (measureCeilingGap(airspace, pilot, sample) ?? -Infinity),
  };
}

function buildVolume(airspace, { startM, endM }, samples, pilot) {
  const [start, end] = [startM, endM].map((distanceM) => ({
    ...samples[distanceBisector.center(samples, distanceM)],
    distanceM,
  }));
  const innerSamples = airspace.needsTerrain
    ? samples.filter(({ distanceM }) => distanceM > startM && distanceM < endM)
    : [];
  const limits = [start, ...innerSamples, end].map((sample) =>
    measureLimits(airspace, pilot, sample),
  );
  return { airspace, limits };
}

/** Without a pilot, flight levels are drawn as on a standard day. */
const STANDARD_DAY = { altitudeM: 0, gpsAltM: 0, standardAltM: 0 };

/**
 * Returns the vertical section along `path`, in GPS altitudes: `{ lengthM, samples, volumes }`.
 * `samples` are those of `listProfileSamples`, each with an elevationM that may be null. A volume is
 * `{ airspace, limits }`, with one `{ distanceM, floorM, ceilingM }` per corner. `pilot` is the result
 * of `createPilot`, so that the limits are where the warnings have them.
 */
export function* buildProfileInSteps({ path, samples, airspaces, pilot = STANDARD_DAY }) {
  const distancesM = listPathDistances(path);
  const profilePilot = { ...pilot, getElevation: (sample) => sample.elevationM };
  const volumes = [];
  for (const airspace of airspaces) {
    for (const stretch of listInsideStretches(airspace, path, distancesM)) {
      volumes.push(buildVolume(airspace, stretch, samples, profilePilot));
    }
    yield;
  }
  return { lengthM: samples.at(-1).distanceM, samples, volumes };
}
