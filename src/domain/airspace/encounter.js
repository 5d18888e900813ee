import { least } from 'd3-array';
import { measureBboxDistance } from '../geo/bboxDistance';
import { canBeWithin } from './nearbyAirspaces';
import { findClosestPoint } from './outline';
import { measureProximity } from './proximity';

/** An airspace was approached within this separation: 2 km beside it, or 400 m below or above. */
export const APPROACH_SEPARATION_M = 2000;

// A shorter time outside is noise at the boundary, and continues the same entry.
const MIN_EXIT_MILLIS = 10_000;

/** Returns why a sample may be on either side of the airspace's boundary, or null. */
function findUncertainty({ horizontalM, gapM, toleranceM, uncertainty }, sample) {
  if (horizontalM > 0 || gapM > toleranceM) {
    return null;
  }
  if (sample.isInterpolated) {
    return 'gap';
  }
  return uncertainty ?? (Math.abs(gapM) < toleranceM ? 'flightLevel' : null);
}

/** The depth is the shortest way out. */
function measureDepth({ airspace, gapM }, pilot) {
  const boundaryDistanceM = findClosestPoint(airspace.outline, pilot.origin).distanceM;
  return { depthM: Math.min(boundaryDistanceM, -gapM), isDepthVertical: -gapM < boundaryDistanceM };
}

/** Accumulates how one flight, sample by sample, passed one airspace. */
export function createEncounter(airspace) {
  // An entry has a `time` from its first sample that is certainly inside.
  const entries = [];
  const choices = new Map();
  let closest = null;
  let uncertain = null;
  let lastInsideTime = -Infinity;
  let nextPathM = 0;

  function recordInside(proximity, sample, pilot, isCertain) {
    const time = sample.point.t;
    if (time - sample.intervalMillis - lastInsideTime >= MIN_EXIT_MILLIS) {
      entries.push({ time: null, durationMillis: 0, depthM: 0, isDepthVertical: false });
    }
    lastInsideTime = time;
    const entry = entries[entries.length - 1];
    entry.durationMillis += sample.intervalMillis;
    if (isCertain) {
      entry.time ??= time;
      const depth = measureDepth(proximity, pilot);
      Object.assign(entry, depth.depthM > entry.depthM && depth);
    }
  }

  function recordProximity(proximity, sample, pilot) {
    const time = sample.point.t;
    if (proximity.separationM < (closest?.proximity.separationM ?? APPROACH_SEPARATION_M)) {
      closest = { time, proximity };
    }
    const uncertainty = findUncertainty(proximity, sample);
    if (uncertainty !== null) {
      uncertain ??= { time, uncertainty };
    }
    if (proximity.separationM === 0) {
      recordInside(proximity, sample, pilot, uncertainty === null);
    }
  }

  function recordChoices(rules) {
    for (const [chosenAirspace, choice] of rules.choices) {
      if (chosenAirspace === airspace || choice.suspendedAirspaces.includes(airspace)) {
        choices.set(chosenAirspace, choice);
      }
    }
  }

  return {
    /** Returns whether a sample at pathM along the track could change the result. */
    needsSample: (pathM) => pathM >= nextPathM,

    addSample(sample, pilot, rules) {
      const minSeparationM = closest?.proximity.separationM ?? APPROACH_SEPARATION_M;
      // The pilot cannot come closer than before without flying the difference.
      nextPathM =
        sample.pathM + measureBboxDistance(airspace.outline.bbox, pilot.origin) - minSeparationM;
      if (!canBeWithin(airspace, pilot, minSeparationM)) {
        return;
      }
      const proximity = measureProximity(airspace, pilot);
      nextPathM = sample.pathM + proximity.horizontalM - minSeparationM;
      const parts = rules.listActiveParts(airspace);
      if (parts[0] === airspace) {
        recordProximity(proximity, sample, pilot);
      } else if (proximity.separationM <= minSeparationM) {
        recordChoices(rules);
        const partProximities = parts.map((part) => measureProximity(part, pilot));
        if (partProximities.length > 0) {
          recordProximity(
            least(partProximities, ({ separationM }) => separationM),
            sample,
            pilot,
          );
        }
      }
    },

    /** Returns the pilot's choices that took effect on the way, as `[airspace, choice]` pairs. */
    listAppliedChoices: () => [...choices],

    /**
     * Returns null if the airspace was not approached, or else `{ airspace, verdict, time }` and, by
     * verdict: 'inside' `entries`, each `{ time, durationMillis, depthM, isDepthVertical }`;
     * 'uncertain' `uncertainty`; 'clear' the closest `proximity`.
     */
    getResult() {
      const certainEntries = entries.filter(({ time }) => time !== null);
      if (certainEntries.length > 0) {
        return {
          airspace,
          verdict: 'inside',
          time: certainEntries[0].time,
          entries: certainEntries,
        };
      }
      if (uncertain !== null) {
        return { airspace, verdict: 'uncertain', ...uncertain };
      }
      if (closest !== null && airspace.isIncomplete) {
        return { airspace, verdict: 'uncertain', time: closest.time, uncertainty: 'incomplete' };
      }
      return closest && { airspace, verdict: 'clear', ...closest };
    },
  };
}
