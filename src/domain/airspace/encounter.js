import { measureBboxDistance } from '../geo/bboxDistance';
import { canBeWithin } from './nearbyAirspaces';
import { findClosestPoint } from './outline';
import { measureProximity } from './proximity';

/** An airspace was approached within this separation: 2 km beside it, or 400 m below or above. */
export const APPROACH_SEPARATION_M = 2000;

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

/** Accumulates how one flight, sample by sample, passed one airspace. */
export function createEncounter(airspace) {
  let closest = null;
  let uncertain = null;
  let inside = null;
  let insideMillis = 0;
  let nextPathM = 0;

  function recordInside({ gapM }, pilot, time) {
    const boundaryDistanceM = findClosestPoint(airspace.outline, pilot.origin).distanceM;
    inside ??= { time, depthM: 0, isDepthVertical: false };
    // The depth is the shortest way out.
    const depthM = Math.min(boundaryDistanceM, -gapM);
    if (depthM > inside.depthM) {
      inside.depthM = depthM;
      inside.isDepthVertical = depthM < boundaryDistanceM;
    }
  }

  return {
    /** Returns whether a sample at pathM along the track could change the result. */
    needsSample: (pathM) => pathM >= nextPathM,

    addSample(sample, pilot) {
      const minSeparationM = closest?.proximity.separationM ?? APPROACH_SEPARATION_M;
      // The pilot cannot come closer than before without flying the difference.
      nextPathM =
        sample.pathM + measureBboxDistance(airspace.outline.bbox, pilot.origin) - minSeparationM;
      if (!canBeWithin(airspace, pilot, minSeparationM)) {
        return;
      }
      const time = sample.point.t;
      const proximity = measureProximity(airspace, pilot);
      nextPathM = sample.pathM + proximity.horizontalM - minSeparationM;
      if (proximity.separationM < minSeparationM) {
        closest = { time, proximity };
      }
      if (proximity.separationM === 0) {
        insideMillis += sample.intervalMillis;
      }
      const uncertainty = findUncertainty(proximity, sample);
      if (uncertainty !== null) {
        uncertain ??= { time, uncertainty };
      } else if (proximity.separationM === 0) {
        recordInside(proximity, pilot, time);
      }
    },

    /**
     * Returns null if the airspace was not approached, or else `{ airspace, verdict, time }` and, by
     * verdict: 'inside' durationMillis, depthM and isDepthVertical; 'uncertain' `uncertainty`; 'clear'
     * the closest `proximity`.
     */
    getResult() {
      if (inside !== null) {
        return { airspace, verdict: 'inside', durationMillis: insideMillis, ...inside };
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
