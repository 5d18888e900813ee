import { predictEntryTime } from './entryPrediction';

/** From the least severe. 'possiblyInside' is within the outline, with a limit that cannot be checked. */
export const WARNING_LEVELS = ['near', 'possiblyInside', 'inside'];

const HORIZONTAL_MARGIN_M = 500;
const VERTICAL_MARGIN_M = 100;
const IMMINENT_ENTRY_S = 40;

// Hysteresis: a warning has wider margins once it is on, and a level outlasts its cause. "Near"
// lasts longer than a thermal circle, so that it does not come and go with each turn.
const ACTIVE_MARGIN_RATIO = 1.2;
const HOLD_MILLIS = { near: 30_000, possiblyInside: 3000, inside: 3000 };

/** A null level has the severity -1. */
export function getSeverity(level) {
  return WARNING_LEVELS.indexOf(level);
}

function classifyProximity(proximity, entryTimeS, marginRatio) {
  const { horizontalM, verticalM, separationM, toleranceM, uncertainty } = proximity;
  if (separationM === 0) {
    return uncertainty === null ? 'inside' : 'possiblyInside';
  }
  const isWithinMargins =
    horizontalM <= HORIZONTAL_MARGIN_M * marginRatio &&
    verticalM <= VERTICAL_MARGIN_M * marginRatio + toleranceM;
  return isWithinMargins || entryTimeS !== null ? 'near' : null;
}

function updateWarning(previous, proximity, entryTimeS, now) {
  const level = classifyProximity(proximity, entryTimeS, previous ? ACTIVE_MARGIN_RATIO : 1);
  // A warning that only a missing altitude or terrain tile caused ends as soon as that is known.
  const isResolved = Boolean(previous?.uncertainty) && proximity.uncertainty === null;
  const isHeld =
    previous !== undefined &&
    !isResolved &&
    getSeverity(level) < getSeverity(previous.level) &&
    Math.abs(now - previous.confirmedAt) < HOLD_MILLIS[previous.level];
  if (level === null && !isHeld) {
    return null;
  }
  const imminentAt =
    entryTimeS !== null && entryTimeS <= IMMINENT_ENTRY_S ? now : (previous?.imminentAt ?? null);
  return {
    ...proximity,
    level: isHeld ? previous.level : level,
    confirmedAt: isHeld ? previous.confirmedAt : now,
    startedAt: previous?.startedAt ?? now,
    entryTimeS,
    imminentAt,
    isEntryImminent: imminentAt !== null && now - imminentAt < HOLD_MILLIS.near,
  };
}

/** An uncertain warning can last a whole flight, so it must not cover a certain one. */
function compareUrgency(first, second) {
  return (
    Number(first.uncertainty !== null) - Number(second.uncertainty !== null) ||
    getSeverity(second.level) - getSeverity(first.level) ||
    (first.entryTimeS ?? Number.MAX_VALUE) - (second.entryTimeS ?? Number.MAX_VALUE) ||
    first.separationM - second.separationM
  );
}

/** An open sector splits an airspace into parts, which share its id and one warning. */
function isFirstOfAirspace(warning, index, warnings) {
  return warnings.findIndex(({ airspace }) => airspace.id === warning.airspace.id) === index;
}

/**
 * Returns the warnings at time `now`, the most urgent first. A warning is a proximity with `level`
 * and entryTimeS, which is null unless entry is predicted within 60 s. isEntryImminent is
 * true from a prediction within 40 s until a thermal circle has passed without one.
 */
export function updateWarnings(warnings, { proximities, pilot, paths, now }) {
  return proximities
    .map((proximity) => {
      const previous = warnings.find(({ airspace }) => airspace.id === proximity.airspace.id);
      const entryTimeS = predictEntryTime(proximity, pilot, paths);
      const lacksTerrainAhead =
        entryTimeS !== null &&
        proximity.verticalM > 0 &&
        proximity.airspace.needsTerrain &&
        paths.some((path) => pilot.getElevation(path.end) === null);
      const labelledProximity = lacksTerrainAhead
        ? { ...proximity, uncertainty: 'terrain' }
        : proximity;
      return updateWarning(previous, labelledProximity, entryTimeS, now);
    })
    .filter(Boolean)
    .sort(compareUrgency)
    .filter(isFirstOfAirspace);
}
