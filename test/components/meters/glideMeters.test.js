import { METERS } from '../../../src/components/meters/meterTable';
import { calculateArrival } from '../../../src/domain/glide/arrival';
import { calculateReach } from '../../../src/domain/glide/reach';
import { INITIAL_LIVE_STATE } from '../../../src/domain/live/updateLiveState';
import { getFormatter } from '../../../src/i18n/formatter';
import { getTranslator } from '../../../src/i18n/translator';
import { runSteps } from '../../../src/utils/runSteps';
import { createFix } from '../../support/fixes';
import { createGlide, locatePosition } from '../../support/glide';

// The glide there loses 448 m with its margin, and takes 400 s.
const TARGET = { ...locatePosition(0, 4000), elevationM: 500, distanceM: 4000, bearingDeg: 0 };

const FLAT = { altitudeM: 1500, getElevation: () => 500 };
const RIDGE = { ...FLAT, getElevation: ({ y }) => (Math.abs(y - 2000) < 100 ? 1500 : 500) };
const PEAK = {
  ...FLAT,
  getElevation: ({ x, y }) => (Math.hypot(x + 200, y - 2000) < 500 ? 1800 : 500),
};

function selectValues(type, scene, airspace = INITIAL_LIVE_STATE.airspace) {
  const start = createGlide(scene);
  const glide = { ...start, reach: runSteps(calculateReach(start)) };
  const arrival = calculateArrival(glide, TARGET);
  return METERS[type].selectValues(
    {
      ...INITIAL_LIVE_STATE,
      flightState: { fix: createFix({ speedMs: 10 }), courseDeg: 0, altitudeM: scene.altitudeM },
      airspace,
      phase: { isInFlight: true },
      navigation: { target: { ...TARGET, name: 'Eng', pointNumber: null } },
      glide: { ...glide, arrival },
    },
    { formatter: getFormatter('en', 'metric'), t: getTranslator('en') },
  );
}

test.each([
  ['in reach', FLAT, { label: 'Arrival', value: '+550', tone: 'success' }],
  ['too low', { ...FLAT, altitudeM: 800 }, { label: 'Arrival', value: '−150', tone: 'warning' }],
  ['behind a ridge', RIDGE, { label: 'Ridge · climb', tone: 'danger' }],
  ['around a peak', PEAK, { label: 'Around ridge', tone: 'success' }],
  ['without terrain', { altitudeM: 1500 }, { label: 'Unchecked', tone: 'foreground' }],
  ['in a gale', { ...FLAT, winds: [{ x: 0, y: -12 }] }, { label: 'Too windy', value: 'No way' }],
])('the arrival meter for a target %s', (_, scene, expectedValues) => {
  expect(selectValues('arrivalHeight', scene)).toMatchObject(expectedValues);
});

test('the altitude to leave is rounded up', () => {
  expect(selectValues('leaveAltitude', FLAT).value).toBe('950');
});

test('the altitude to leave is marked as uncertain without terrain', () => {
  expect(selectValues('leaveAltitude', { altitudeM: 1500 }).label).toBe('Leave at?');
});

test('the altitude to leave clears a ridge that the pilot is already high enough for', () => {
  const { value } = selectValues('leaveAltitude', { ...RIDGE, altitudeM: 2500 });

  expect(Number(value)).toBeGreaterThan(1500 + 224);
});

test.each([
  [900, 'danger'],
  [1000, 'accent'],
])(
  'an altitude to leave of 950 m with a climb limit of %d m has the tone %s',
  (altitudeM, tone) => {
    const airspace = { status: 'active', climbLimit: { status: 'limited', altitudeM } };

    expect(selectValues('leaveAltitude', { ...FLAT, altitudeM: 800 }, airspace).tone).toBe(tone);
  },
);

test('the required glide leaves the margin', () => {
  // 4,000 m from 1,000 m above the target, less 48 m.
  expect(selectValues('requiredGlide', FLAT).value).toBe('4.2');
});

test('the time to the target comes from the glide model in flight', () => {
  expect(selectValues('target', FLAT).timeValue).toBe('7');
});

test("the target meter's arrow points along the detour", () => {
  expect(selectValues('target', PEAK).arrowDeg).toBeGreaterThan(10);
});
