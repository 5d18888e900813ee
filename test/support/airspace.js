import { applyChoice } from '../../src/domain/airspace/airspaceChoices';
import { DEFAULT_MUTED_CATEGORIES } from '../../src/domain/airspace/airspaceClasses';
import { createAirspaceIndex } from '../../src/domain/airspace/airspaceIndex';
import { updateAirspaceRules } from '../../src/domain/airspace/airspaceRules';
import {
  INITIAL_AIRSPACE_STATE,
  updateAirspaceState,
} from '../../src/domain/airspace/airspaceState';
import { prepareAirspace } from '../../src/domain/airspace/prepareAirspace';
import { unprojectFromPlane } from '../../src/domain/geo/localPlane';
import { parseOpenAir } from '../../src/formats/openair/parseOpenAir';
import { createFix, LAUNCH_POSITION } from './fixes';

/** Returns the position `x` meters east and `y` meters north of the launch. */
export function createPosition(x, y = 0) {
  return unprojectFromPlane(LAUNCH_POSITION, { x, y });
}

/** Returns the OpenAir text of a rectangle. By default it extends 10 km east of the launch. */
export function buildBoxText(options = {}) {
  const { cls = 'D', name = 'BOX', floor = 'GND', ceiling = 'UNL' } = options;
  const { westM = 0, eastM = westM + 10_000, southM = -5000, northM = southM + 10_000 } = options;
  const corners = [
    createPosition(westM, southM),
    createPosition(westM, northM),
    createPosition(eastM, northM),
    createPosition(eastM, southM),
  ];
  const pointLines = corners.map(({ lat, lon }) => `DP ${lat.toFixed(7)} N ${lon.toFixed(7)} E\n`);
  return `AC ${cls}\nAN ${name}\nAL ${floor}\nAH ${ceiling}\n${pointLines.join('')}`;
}

export function createIndex(text) {
  return createAirspaceIndex(
    parseOpenAir(text).airspaces.map((airspace, id) => prepareAirspace({ ...airspace, id })),
  );
}

/** listRequests(airspaces) returns the pilot's choices, as requests for `applyChoice`. */
export function createRules(index, listRequests = () => [], time = 0) {
  const choices = listRequests(index.airspaces).reduce(
    (previousChoices, request) => applyChoice(previousChoices, request, time),
    [],
  );
  return updateAirspaceRules(
    null,
    { index, mutedCategories: DEFAULT_MUTED_CATEGORIES, choices },
    time,
  );
}

/** Returns the airspace state at the first fix of an eastbound pilot among rectangles; see `buildBoxText`. */
export function calculateFirstState(boxes, pilotOptions) {
  const {
    x = 5000,
    y = 0,
    gpsAltM = 2000,
    altitudeM = gpsAltM,
    speedMs = 0,
    headingDeg = 90,
  } = pilotOptions;
  const { pressureHpa = null, target = null, getElevation = () => null } = pilotOptions;
  const fix = createFix({ ...createPosition(x, y), gpsAltM, speedMs, headingDeg });
  return updateAirspaceState(
    INITIAL_AIRSPACE_STATE,
    { now: fix.t, fix, altitudeM, pressureHpa, varioMs: 0 },
    {
      rules: createRules(createIndex(boxes.map(buildBoxText).join('')), pilotOptions.listRequests),
      dayMutes: {},
      target,
      getElevation,
    },
  );
}
