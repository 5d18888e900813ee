import { createOrigin } from '../geo/bboxDistance';
import { updateAirspaceRules } from './airspaceRules';
import { APPROACH_SEPARATION_M, createEncounter } from './encounter';
import { listSamplesTo } from './flightSamples';
import { createPilot } from './proximity';

const VERDICT_ORDER = ['inside', 'uncertain', 'clear'];

function compareResults(first, second) {
  return (
    VERDICT_ORDER.indexOf(first.verdict) - VERDICT_ORDER.indexOf(second.verdict) ||
    first.time - second.time
  );
}

function selectFlightVerdict(encounters, coveredFraction) {
  const worstVerdict = encounters[0]?.verdict ?? 'clear';
  if (worstVerdict !== 'clear' || coveredFraction === 1) {
    return worstVerdict;
  }
  return coveredFraction === 0 ? 'noData' : 'partialData';
}

/**
 * Checks a recorded flight against the rules of ruleSource (see `updateAirspaceRules`), with the altimeter readings of
 * getAltimeterAltitude(point). The caller passes the track in order, a batch of points at a time:
 * first to `prepareBatch`, then its result to `checkBatch`.
 */
export function createFlightCheck({ ruleSource, getAltimeterAltitude }) {
  const encounters = new Map();
  let currentRules = null;
  let lastSample = null;
  let sampleCount = 0;
  let coveredCount = 0;
  let isNearBorder = false;

  function getRules(time) {
    currentRules = updateAirspaceRules(currentRules, ruleSource, time);
    return currentRules;
  }

  function getEncounter(airspace) {
    if (!encounters.has(airspace)) {
      encounters.set(airspace, createEncounter(airspace));
    }
    return encounters.get(airspace);
  }

  return {
    /** The batch's terrainPositions are those whose elevation `checkBatch` needs. */
    prepareBatch(points) {
      const samples = points.flatMap((point) => {
        const pointSamples = listSamplesTo(lastSample, point);
        lastSample = pointSamples[pointSamples.length - 1];
        return pointSamples;
      });
      const origin = createOrigin(samples[0].point);
      const radiusM = lastSample.pathM - samples[0].pathM + APPROACH_SEPARATION_M;
      const { index, canWarn } = getRules(samples[0].point.t);
      const candidates = index.listNearBbox(origin, radiusM);
      const airspaces = candidates.filter(
        (airspace) => canWarn(airspace) && getEncounter(airspace).needsSample(lastSample.pathM),
      );
      // A sector's limit above ground also becomes a limit of the airspace that it suspends.
      const needsTerrain = [...airspaces, ...candidates.filter(({ isSector }) => isSector)].some(
        (airspace) => airspace.needsTerrain,
      );
      return {
        samples,
        airspaces,
        terrainPositions: needsTerrain ? samples.map(({ point }) => point) : [],
      };
    },

    /** A generator for `runSteps`. */
    *checkBatch({ samples, airspaces }, elevationsM) {
      const batchEncounters = airspaces.map(getEncounter);
      for (let sampleIndex = 0; sampleIndex < samples.length; sampleIndex += 1) {
        const sample = samples[sampleIndex];
        const { point, pathM } = sample;
        const rules = getRules(point.t);
        const altitudes = {
          fix: point,
          altitudeM: getAltimeterAltitude(point),
          pressureHpa: point.pressureHpa,
        };
        const pilot = createPilot(altitudes, () => elevationsM[sampleIndex]);
        for (const encounter of batchEncounters) {
          if (encounter.needsSample(pathM)) {
            encounter.addSample(sample, pilot, rules);
          }
        }
        const coverage = rules.index.getCoverage(point);
        coveredCount += coverage === 'none' ? 0 : 1;
        isNearBorder ||= coverage === 'border';
        yield;
      }
      sampleCount += samples.length;
    },

    /**
     * Returns `{ verdict, coveredFraction, isNearBorder, encounters, appliedChoices }`, the worst
     * encounter first. A choice is `{ airspace, mode, suspendedAirspaces }`. The verdict is
     * 'inside', 'uncertain', 'noData', 'partialData', or 'clear' only if data covers the whole flight.
     */
    getResult() {
      const results = [...encounters.values()]
        .map((encounter) => encounter.getResult())
        .filter(Boolean)
        .sort(compareResults);
      const coveredFraction = sampleCount === 0 ? 0 : coveredCount / sampleCount;
      const choices = new Map(
        [...encounters.values()].flatMap((encounter) => encounter.listAppliedChoices()),
      );
      return {
        verdict: selectFlightVerdict(results, coveredFraction),
        coveredFraction,
        isNearBorder,
        encounters: results,
        appliedChoices: [...choices].map(([airspace, choice]) => ({ airspace, ...choice })),
      };
    },
  };
}
