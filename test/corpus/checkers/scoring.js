import assert from 'node:assert/strict';
import { scoreFlight } from '../../../src/domain/scoring/scoreFlight';
import { analyzeFlightInSteps } from '../../../src/domain/soaring/flightAnalysis';
import { parseIgc } from '../../../src/formats/igc/parseIgc';
import { runSteps } from '../../../src/utils/runSteps';
import { assertClose } from '../assertions';

const SCORE_TOLERANCE_RATIO = 0.005;

// By the names of igc-xc-score.
const XC_TYPES = {
  'Free Flight': 'free',
  'Free Triangle': 'flat',
  'FAI Triangle': 'fai',
  'Closed Free Triangle': 'closedFlat',
  'Closed FAI Triangle': 'closedFai',
};

export function acceptsEntry({ format, expected }) {
  return format === 'igc' && expected.xcontest !== undefined;
}

/** Checks the score of the whole file, and the stored one, which covers only the time in the air. */
export function checkEntry({ expected: { xcontest }, text }) {
  const { points } = parseIgc(text);
  const { type, score } = scoreFlight(points);
  const { xcScore } = runSteps(analyzeFlightInSteps(points));
  const tolerance = SCORE_TOLERANCE_RATIO * xcontest.score;
  assert.equal(type, XC_TYPES[xcontest.type]);
  assertClose('score', score, xcontest.score, tolerance);
  assertClose('xcScore', xcScore, xcontest.score, tolerance);
}
