import { createOpenAirReader, splitLines } from './createOpenAirReader';

/**
 * Returns `{ airspaces, omittedAirspaces, skippedLineNumbers, skippedLineCount }`.
 * An airspace is `{ cls, type, name, floor, ceiling, frequency, station, polygon, lineNumber,
 * isIncomplete }`, with its limits as written. omittedAirspaces are those that enclose no area.
 */
export function parseOpenAir(text) {
  const reader = createOpenAirReader();
  splitLines(text).forEach(reader.readLine);
  return reader.finishReading();
}
