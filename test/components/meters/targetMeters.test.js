import { TARGET_METERS } from '../../../src/components/meters/targetMeters';
import { INITIAL_FLIGHT_STATE } from '../../../src/domain/instruments/flightState';
import { getFormatter } from '../../../src/i18n/formatter';
import { getTranslator } from '../../../src/i18n/translator';
import { createFix } from '../../support/fixes';

const TARGET = {
  name: 'Hochiss',
  pointNumber: 2,
  elevationM: 2299,
  distanceM: 9300,
  bearingDeg: 40,
  timeToTargetS: 820,
};

function selectValues(type, overrides) {
  const flightState = {
    ...INITIAL_FLIGHT_STATE,
    fix: createFix({ gpsAltM: 2400 }),
    courseDeg: 70,
  };
  return TARGET_METERS[type].selectValues(
    {
      flightState,
      phase: { isInFlight: false },
      glide: { model: null, arrival: null },
      deviceHeading: null,
      navigation: { target: TARGET, isFinished: false, ...overrides },
    },
    { formatter: getFormatter('en', 'metric'), t: getTranslator('en') },
  );
}

test('the target meter shows the name, distance and time', () => {
  expect(selectValues('target')).toMatchObject({
    name: '2 · Hochiss',
    distanceValue: '9.3',
    timeValue: '14',
  });
});

test('the arrow points left when the target is left of the course', () => {
  expect(selectValues('target').arrowDeg).toBe(330);
});

test('an unknown time to target shows a dash', () => {
  expect(selectValues('targetTime', { target: { ...TARGET, timeToTargetS: null } }).value).toBe(
    '—',
  );
});

test.each(['targetDistance', 'targetTime'])('%s shows a dash without a target', (type) => {
  expect(selectValues(type, { target: null }).value).toBe('—');
});

test.each(['targetDistance', 'targetTime'])('%s shows the finished state', (type) => {
  expect(selectValues(type, { target: null, isFinished: true }).value).toBe('Finish');
});
