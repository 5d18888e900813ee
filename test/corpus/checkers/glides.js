import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { median } from 'd3-array';
import { INITIAL_LIVE_STATE, updateLiveState } from '../../../src/domain/live/updateLiveState';
import { parseIgc } from '../../../src/formats/igc/parseIgc';
import { createLiveContext, listPointSamples } from '../../support/liveState';

export function acceptsEntry({ format }) {
  return format === 'glides';
}

/** Chooses the glide's target with Go to, and returns the arrival height that the pipeline gives. */
function measureError(state, { target: [lat, lon], arrivalAltM }) {
  // An altM of 0 would mean "unknown".
  const destination = { name: 'Target', lat, lon, altM: arrivalAltM || Number.EPSILON };
  const sample = { type: 'goTo', t: state.flightState.now };
  const context = createLiveContext({ goTo: { destination } });
  return updateLiveState(state, sample, context).state.glide.arrival?.heightM ?? null;
}

/** Replays a flight once, and returns its glides with the errorM at each decisionTime. */
function replayGlides(directory, { file, glides }) {
  const { points } = parseIgc(fs.readFileSync(path.join(directory, file), 'utf8'));
  const context = createLiveContext();
  let state = INITIAL_LIVE_STATE;
  let pointIndex = 0;
  return glides
    .toSorted((first, second) => first.decisionTime.localeCompare(second.decisionTime))
    .map((glide) => {
      for (; points[pointIndex]?.t <= Date.parse(glide.decisionTime); pointIndex += 1) {
        for (const sample of listPointSamples(points[pointIndex])) {
          state = updateLiveState(state, sample, context).state;
        }
      }
      assert.deepEqual(state.failedSteps, {}, `a step failed in ${file}`);
      return { ...glide, errorM: measureError(state, glide) };
    });
}

function summarizeErrors(errorsM, thresholdM) {
  return {
    overestimateShare: errorsM.filter((errorM) => errorM > thresholdM).length / errorsM.length,
    medianErrorM: median(errorsM, Math.abs),
  };
}

export function checkEntry({ directory, text, expected }) {
  const glides = JSON.parse(text).flatMap((flight) => replayGlides(directory, flight));
  const errorsM = glides.map(({ errorM }) => errorM).filter((errorM) => errorM !== null);
  const baselineErrorsM = glides.map(({ baselineErrorM }) => baselineErrorM);
  const actual = summarizeErrors(errorsM, expected.overestimateThresholdM);
  const baseline = summarizeErrors(baselineErrorsM, expected.overestimateThresholdM);
  const shareRatio = actual.overestimateShare / baseline.overestimateShare;
  const medianRatio = actual.medianErrorM / baseline.medianErrorM;
  const summary =
    `${errorsM.length} of ${glides.length} glides have a value; ` +
    `${(100 * actual.overestimateShare).toFixed(1)}% overestimate (ratio ${shareRatio.toFixed(3)}); ` +
    `median error ${actual.medianErrorM.toFixed(0)} m (ratio ${medianRatio.toFixed(3)})`;
  console.log(summary);

  assert.ok(errorsM.length / glides.length >= expected.minAvailability, summary);
  assert.ok(shareRatio <= expected.maxOverestimateShareRatio, summary);
  assert.ok(medianRatio <= expected.maxMedianErrorRatio, summary);
}
