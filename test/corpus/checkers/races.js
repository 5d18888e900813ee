import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { selectFlownSpan } from '../../../src/domain/legs/legList';
import { analyzeFlightInSteps } from '../../../src/domain/soaring/flightAnalysis';
import { createRace, advanceRace } from '../../../src/domain/task/race';
import { evaluateTrackInSteps } from '../../../src/domain/task/taskResult';
import { parseIgc } from '../../../src/formats/igc/parseIgc';
import { parseXctsk } from '../../../src/formats/xctsk/parseXctsk';
import { runSteps } from '../../../src/utils/runSteps';
import { assertClose } from '../assertions';

const TIME_TOLERANCE_S = 3;
const LIVE_TOLERANCE_MILLIS = 5000;
const DISTANCE_TOLERANCE_M = 200;

export function acceptsEntry({ format }) {
  return format === 'race';
}

function assertTime(label, time, expectedText) {
  const expectedS = Date.parse(`1970-01-01T${expectedText}`) / 1000;
  assertClose(label, time === null ? null : (time / 1000) % 86_400, expectedS, TIME_TOLERANCE_S);
}

/** The live progress has no tolerance, so it confirms a cylinder up to a few fixes later. */
function assertLiveProgress(route, fixes, { crossingTimes }) {
  const race = fixes.reduce(
    (current, fix) => advanceRace(current, fix, true),
    createRace(route, null),
  );
  const liveTimes = race.attempts[0].crossingTimes;
  assert.equal(liveTimes.length, crossingTimes.length);
  liveTimes.forEach((time, index) =>
    assertClose(
      `live crossingTimes[${index}]`,
      time ?? 0,
      crossingTimes[index] ?? 0,
      LIVE_TOLERANCE_MILLIS,
    ),
  );
}

export function checkEntry({ directory, text, expected }) {
  const route = parseXctsk(fs.readFileSync(path.join(directory, expected.taskFile), 'utf8'));
  const { points } = parseIgc(text);
  const { legs } = runSteps(analyzeFlightInSteps(points));
  const fixes = selectFlownSpan(points, legs);
  const result = runSteps(evaluateTrackInSteps(route, fixes));
  assertLiveProgress(route, fixes, result);
  assert.equal(result.isInGoal, expected.isInGoal);
  assert.equal(result.essTime === null, expected.essTime === null);
  if (expected.essTime !== null) {
    assertTime('startTime', result.startTime, expected.startTime);
    assertTime('essTime', result.essTime, expected.essTime);
  }
  assertClose(
    'flownDistanceM',
    result.flownDistanceM,
    expected.flownDistanceM,
    DISTANCE_TOLERANCE_M,
  );
}
