import { max, min } from 'd3-array';
import { mapInSteps } from '../../utils/mapInSteps';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { runSteps } from '../../utils/runSteps';
import { isChoiceActive } from './airspaceChoices';
import { canBeSuspended } from './airspaceClasses';
import { resolveReference } from './airspaceReference';
import { subtractSector } from './sectorGeometry';

const NO_PARTS = [];

// Clipping is slow, and the rules are rebuilt in flight whenever the index loads another area.
const getSubtraction = memoizeByObject((sector) =>
  memoizeByObject((airspace) => subtractSector(airspace, sector)),
);

/** Returns a Map from each airspace with a choice to its `{ mode, suspendedAirspaces }`. */
function resolveChoices(index, choices, time) {
  const activeChoices = choices.filter((choice) => isChoiceActive(choice, time));
  const resolvedChoices = new Map();
  for (const { reference, mode, suspendedReferences } of activeChoices) {
    const suspendedAirspaces = suspendedReferences
      .flatMap((suspendedReference) => resolveReference(index, suspendedReference))
      .filter(canBeSuspended);
    for (const airspace of resolveReference(index, reference)) {
      // The first choice is the one that stood at the time; a later one only covers it in retrospect.
      if (!resolvedChoices.has(airspace)) {
        resolvedChoices.set(airspace, { mode, suspendedAirspaces });
      }
    }
  }
  return resolvedChoices;
}

/** A generator that returns a Map from each suspended airspace to its parts outside the open sectors. */
function* subtractOpenSectors(resolvedChoices) {
  const partsByAirspace = new Map();
  for (const [sector, { suspendedAirspaces }] of resolvedChoices) {
    for (const airspace of suspendedAirspaces) {
      const parts = partsByAirspace.get(airspace) ?? [airspace];
      const remainders = yield* mapInSteps(parts, (part) => getSubtraction(sector)(part), 1);
      partsByAirspace.set(airspace, remainders.flat());
    }
  }
  return partsByAirspace;
}

/** A generator that does the clipping ahead, so that the rules for this index and these choices build at once. */
export function clipSectorsInSteps({ index, choices }, time) {
  return subtractOpenSectors(resolveChoices(index, choices, time));
}

function createAirspaceRules({ index, mutedCategories, choices }, time) {
  const resolvedChoices = resolveChoices(index, choices, time);
  const partsByAirspace = runSteps(subtractOpenSectors(resolvedChoices));
  const changeTimes = choices.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt ?? Infinity]);
  const startsAt = max(changeTimes.filter((changeTime) => changeTime <= time)) ?? -Infinity;
  const endsAt = min(changeTimes.filter((changeTime) => changeTime > time)) ?? Infinity;

  const canWarn = (airspace) => !airspace.isSector && !mutedCategories.includes(airspace.category);

  function listActiveParts(airspace) {
    if (!canWarn(airspace) || resolvedChoices.has(airspace)) {
      return NO_PARTS;
    }
    return partsByAirspace.get(airspace) ?? [airspace];
  }

  // The index returns the same array for every position of a grid cell.
  const listCandidateParts = memoizeByObject((candidates) => candidates.flatMap(listActiveParts));

  return {
    index,

    /** A Map from airspace to `{ mode, suspendedAirspaces }`. */
    choices: resolvedChoices,

    isValidFor: (source, otherTime) =>
      source.index === index &&
      source.mutedCategories === mutedCategories &&
      source.choices === choices &&
      otherTime >= startsAt &&
      otherTime < endsAt,

    /** Returns whether the class of an airspace warns. A gliding sector never does. */
    canWarn,

    /**
     * Returns the volumes of an airspace that the pilot must stay out of: none if it is off, the
     * airspace itself, or its parts outside the open sectors. A part has the fields of its airspace,
     * with its own outline and limits.
     */
    listActiveParts,

    /** Returns the active parts of at least every airspace within 20 km of a position. */
    listActivePartsNear: (position) => listCandidateParts(index.listCandidates(position)),
  };
}

/**
 * Returns the rules that decide which airspace applies at `time`. `source` is `{ index,
 * mutedCategories, choices }`. Warnings, meters, the map, the side view and the after-flight check all
 * follow them. `rules`, which may be null, is returned itself while it holds.
 */
export function updateAirspaceRules(rules, source, time) {
  return rules?.isValidFor(source, time) ? rules : createAirspaceRules(source, time);
}
