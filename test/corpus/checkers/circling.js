import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { median, pairs, sum } from 'd3-array';
import { INITIAL_MOTION, updateMotion } from '../../../src/domain/soaring/motion';
import { parseIgc } from '../../../src/formats/igc/parseIgc';

const MAX_MEDIAN_DELAY_S = 12;
const MAX_RESTART_SHARE = 0.05;
const RESTART_WINDOW_MILLIS = 30_000;

/** The flights of the glide corpus are in the `igc` directory beside its file. */
export function acceptsEntry({ format }) {
  return format === 'glides';
}

/** Returns each period for which the assistant is shown. */
function listCirclingPeriods(points) {
  const periods = [];
  let motion = INITIAL_MOTION;
  for (const point of points) {
    const wasCircling = motion.isCircling;
    const fix = { speedMs: null, headingDeg: null, ...point };
    const { pressureHpa = null } = point;
    motion = updateMotion(motion, { fix, varioMs: null, pressureHpa, pressureSource: null });
    const { turn, startSample, hasFullCircle } = motion.circling;
    const lastSample = motion.history.at(-1);
    if (motion.isCircling && !wasCircling) {
      periods.push({ startSample, turnStart: turn.startSample ?? lastSample, shownAt: fix.t });
    }
    if (motion.isCircling) {
      Object.assign(periods.at(-1), { lastSample, hasFullCircle });
    }
  }
  return periods;
}

/** The gain starts again although the pilot circled on without losing height. */
function isRestart(previous, next) {
  return (
    next.startSample !== previous.startSample &&
    next.turnStart.t - previous.lastSample.t < RESTART_WINDOW_MILLIS &&
    next.turnStart.heightM >= previous.lastSample.heightM
  );
}

export function checkEntry({ directory }) {
  const igcDirectory = path.join(directory, 'igc');
  const flights = fs
    .readdirSync(igcDirectory)
    .map((fileName) => parseIgc(fs.readFileSync(path.join(igcDirectory, fileName), 'utf8')))
    .map(({ points }) => listCirclingPeriods(points));
  const climbs = flights.flat().filter(({ hasFullCircle }) => hasFullCircle);
  const delayS = median(climbs, ({ shownAt, turnStart }) => (shownAt - turnStart.t) / 1000);
  const restartCount = sum(flights, (periods) => sum(pairs(periods, isRestart)));
  console.log(
    `${climbs.length} climbs: median delay ${delayS} s, ${restartCount} restarts; ` +
      `${flights.flat().length - climbs.length} openings without a full circle`,
  );

  assert.ok(
    delayS <= MAX_MEDIAN_DELAY_S,
    `median delay ${delayS} s exceeds ${MAX_MEDIAN_DELAY_S} s`,
  );
  assert.ok(restartCount <= MAX_RESTART_SHARE * climbs.length, `${restartCount} climbs restart`);
}
