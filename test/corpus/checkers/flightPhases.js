import assert from 'node:assert/strict';
import { parseIgc } from '../../../src/formats/igc/parseIgc';
import { listLiveStates, listPointSamples } from '../../support/liveState';
import { hasOnlyFiniteNumbers } from '../../support/soaring';
import { assertClose } from '../assertions';

// These logs continue on the ground. The others end about when the glider lands.
const LANDING_FILE_PATTERN = /syride|austria|italy|usa/;

// Where the logged position leaves the launch after the hike. Every other log starts at its launch.
const LAUNCH_TIMES = {
  'igc/flymaster-annecy-hike-and-fly-8h.igc': Date.parse('2019-06-08T10:45:20Z'),
};
const TIME_TOLERANCE_MILLIS = 60_000;
const ALTITUDE_TOLERANCE_M = 15;

export function acceptsEntry({ file }) {
  return file.startsWith('igc/');
}

export function checkEntry({ file, text }) {
  const { points } = parseIgc(text);
  const { takeoffs, landings } = findPhaseChanges(points);
  const launchTime = LAUNCH_TIMES[file] ?? points[0].t;
  const fieldAltitudeM = getAltitude(points.at(-1));
  const minLandingCount = LANDING_FILE_PATTERN.test(file) ? 1 : 0;

  assert.equal(takeoffs.length, 1, `${takeoffs.length} takeoffs, expected 1`);
  assertClose('takeoff time', takeoffs[0].t, launchTime, TIME_TOLERANCE_MILLIS);
  assert.ok(
    [minLandingCount, 1].includes(landings.length),
    `${landings.length} landings, expected 1`,
  );
  for (const landing of landings) {
    assertClose('landing altitude', getAltitude(landing), fieldAltitudeM, ALTITUDE_TOLERANCE_M);
  }
}

function getAltitude({ baroAltM, gpsAltM }) {
  return baroAltM ?? gpsAltM;
}

/** Feeds the points to the live instruments, and returns those of the takeoffs and landings. */
function findPhaseChanges(points) {
  const takeoffs = [];
  const landings = [];
  let wasAirborne = false;
  for (const {
    flightState: { fix },
    soaring,
  } of listLiveStates(points.flatMap(listPointSamples))) {
    const { motion, ...values } = soaring;
    assert.ok(hasOnlyFiniteNumbers(values), `a soaring value is not finite at t ${fix.t}`);
    if (values.isAirborne !== wasAirborne) {
      (wasAirborne ? landings : takeoffs).push(points.find(({ t }) => t >= motion.phase.changedAt));
    }
    wasAirborne = values.isAirborne;
  }
  return { takeoffs, landings };
}
