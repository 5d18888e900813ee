import { selectHeightAboveGround, TERRAIN_STEP } from '../../../src/domain/live/instrumentSteps';
import { createFix } from '../../support/fixes';
import {
  createLiveContext,
  listLiveStates,
  listPointSamples,
  runLiveSamples,
} from '../../support/liveState';

test.each([
  ['fix', createFix(), 700],
  ['terrain', createFix(), 700],
  ['tick', createFix(), 600],
  ['tick', null, null],
])('the ground elevation follows a %s sample (%#)', (type, fix, expectedM) => {
  const state = { flightState: { fix }, groundElevationM: 600 };

  expect(TERRAIN_STEP.update(state, { type }, { getElevation: () => 700 })).toBe(expectedM);
});

test.each([
  [{ gpsAltM: 1900 }, 600, 1300],
  [{ gpsAltM: null }, 600, null],
  [{ gpsAltM: 1900 }, null, null],
  [null, 600, null],
])('the fix %j over ground at %s is %s above it', (fix, groundElevationM, expectedM) => {
  expect(selectHeightAboveGround({ flightState: { fix }, groundElevationM })).toBe(expectedM);
});

test.each([
  [11, 'baro'],
  [13, 'gps'],
])('with a QNH that is %d hours old, the altitude comes from %s', (ageHours, expected) => {
  const fix = createFix({ pressureHpa: 800 });
  const settings = {
    transport: 'paraglider',
    qnhHpa: 1013.25,
    qnhSetAt: fix.t - ageHours * 3_600_000,
  };

  const [{ flightState }] = listLiveStates(listPointSamples(fix), createLiveContext({ settings }));

  expect(flightState.altitudeSource).toBe(expected);
});

test.each([
  ['fix', 1],
  ['pressure', 0],
])('a %s sample raises %d fix events', (sampleType, expectedCount) => {
  const samples = listPointSamples(createFix({ pressureHpa: 800 }));

  const { events } = runLiveSamples(samples.filter(({ type }) => type === sampleType));

  expect(events.filter(({ type }) => type === 'fix')).toHaveLength(expectedCount);
});

test('the device heading is that of the compass', () => {
  const compass = { deviceHeading: { trueDeg: 90 } };

  const { state } = runLiveSamples([{ type: 'compass' }], { compass });

  expect(state.deviceHeading).toEqual({ trueDeg: 90 });
});
