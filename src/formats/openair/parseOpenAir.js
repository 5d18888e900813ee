import { runSteps } from '../../utils/runSteps';
import { createOpenAirReader, splitLines } from './createOpenAirReader';

const LINES_PER_STEP = 100;

/**
 * A generator for `runSteps`. Returns `{ airspaces, omittedAirspaces, skippedLineNumbers,
 * skippedLineCount }`. An airspace is `{ cls, type, name, floor, ceiling, frequency, station,
 * activation, polygon, lineNumber, isIncomplete }`, with its limits as written. omittedAirspaces are
 * those that enclose no area.
 */
export function* parseOpenAirInSteps(text) {
  const reader = createOpenAirReader();
  const lines = splitLines(text);
  for (let startIndex = 0; startIndex < lines.length; startIndex += LINES_PER_STEP) {
    lines.slice(startIndex, startIndex + LINES_PER_STEP).forEach(reader.readLine);
    yield;
  }
  return reader.finishReading();
}

/** The app's parser without its pauses, for the corpus checks, the fuzzer and the benchmarks. */
export function parseOpenAir(text) {
  return runSteps(parseOpenAirInSteps(text));
}
