import { createAirspaceIndex } from '../../src/domain/airspace/airspaceIndex';
import {
  INITIAL_AIRSPACE_STATE,
  updateAirspaceState,
} from '../../src/domain/airspace/airspaceState';
import { prepareAirspace } from '../../src/domain/airspace/prepareAirspace';
import { isOpenAir } from '../../src/formats/openair/isOpenAir';
import { parseOpenAir } from '../../src/formats/openair/parseOpenAir';

// Gliding east, 540 m from the western edge of the cases' square.
const FLIGHT_STATE = {
  now: 0,
  fix: { t: 0, lat: 46.08, lon: 9.993, gpsAltM: 2000, speedMs: 10, headingDeg: 90 },
  altitudeM: 2000,
  pressureHpa: 795,
  varioMs: -1,
};

/** Reads every OpenAir case, and approaches their airspaces. */
export function runCheck(fixtures) {
  const texts = Object.values(fixtures).map((bytes) => new TextDecoder().decode(bytes));
  const results = texts.filter(isOpenAir).map(parseOpenAir);
  const { warnings, climbLimit } = updateAirspaceState(INITIAL_AIRSPACE_STATE, FLIGHT_STATE, {
    index: createAirspaceIndex(results.flatMap((result) => result.airspaces).map(prepareAirspace)),
    mutedCategories: [],
    target: { lat: 46.08, lon: 10.2 },
    getElevation: () => 900,
  });
  return {
    results,
    climbLimit,
    warnings: warnings
      .map(
        ({ airspace, level, horizontalM }) => `${airspace.name} ${level} ${horizontalM.toFixed(1)}`,
      )
      .sort(),
  };
}
