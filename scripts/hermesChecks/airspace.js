import { createAirspaceIndex } from '../../src/domain/airspace/airspaceIndex';
import { updateAirspaceRules } from '../../src/domain/airspace/airspaceRules';
import {
  INITIAL_AIRSPACE_STATE,
  updateAirspaceState,
} from '../../src/domain/airspace/airspaceState';
import { prepareAirspace } from '../../src/domain/airspace/prepareAirspace';
import { subtractSector } from '../../src/domain/airspace/sectorGeometry';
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

const SECTOR = prepareAirspace({
  cls: 'W',
  floor: 'GND',
  ceiling: '2500m',
  polygon: [
    [46.02, 9.9],
    [46.1, 9.9],
    [46.1, 10.05],
    [46.02, 10.05],
  ],
});

/** Reads every OpenAir case, approaches their airspaces, and cuts a sector out of each. */
export function runCheck(fixtures) {
  const texts = Object.values(fixtures).map((bytes) => new TextDecoder().decode(bytes));
  const results = texts.filter(isOpenAir).map(parseOpenAir);
  const index = createAirspaceIndex(
    results
      .flatMap((result) => result.airspaces)
      .map((airspace, id) => prepareAirspace({ ...airspace, id })),
  );
  const { warnings, climbLimit } = updateAirspaceState(INITIAL_AIRSPACE_STATE, FLIGHT_STATE, {
    rules: updateAirspaceRules(null, { index, mutedCategories: [], choices: [] }, 0),
    dayMutes: {},
    target: { lat: 46.08, lon: 10.2 },
    getElevation: () => 900,
  });
  return {
    results,
    climbLimit,
    remainders: index.airspaces.map((airspace) =>
      subtractSector(airspace, SECTOR).map(({ outline }) =>
        outline.bbox.map((side) => side.toFixed(4)),
      ),
    ),
    warnings: warnings
      .map(
        ({ airspace, level, horizontalM }) => `${airspace.name} ${level} ${horizontalM.toFixed(1)}`,
      )
      .sort(),
  };
}
