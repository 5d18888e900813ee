import { METERS } from '../../../src/components/meters/meterTable';
import { INITIAL_LIVE_STATE } from '../../../src/domain/live/updateLiveState';
import { replayTrackPoint } from '../../../src/domain/replay/replayTrackPoint';
import { getFormatter } from '../../../src/i18n/formatter';
import { getTranslator } from '../../../src/i18n/translator';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';

const CIRCLING_STATE = simulateManeuvers([
  [GLIDE, 40],
  [CIRCLE, 60],
]).reduce(replayTrackPoint, INITIAL_LIVE_STATE);

function selectValues(type, { flightState, ...changes } = {}, units = 'metric') {
  return METERS[type].selectValues(
    {
      ...CIRCLING_STATE,
      ...changes,
      flightState: { ...CIRCLING_STATE.flightState, ...flightState },
    },
    { formatter: getFormatter('en', units), t: getTranslator('en') },
  );
}

test("the assistant names this climb's gain and average", () => {
  expect(selectValues('thermal').caption).toBe('+120\u00A0m · avg +2.0');
});

test('the assistant shows no trail once the fix has expired', () => {
  expect(selectValues('thermal', { flightState: { fix: null } }).trail).toBeNull();
});

test.each([
  [1258, '712 AGL'],
  [1975, '0 AGL'],
  [null, '— AGL'],
])('the altimeter over ground at %s m has the caption %s', (groundElevationM, expected) => {
  expect(selectValues('flightAltitude', { groundElevationM }).caption).toBe(expected);
});

test('the ascent rate is in feet per hour in imperial units', () => {
  const values = selectValues('ascentRate', { hike: { climbMs: 0.127 } }, 'imperial');

  expect(values).toMatchObject({ value: '1500', unit: 'ft/h' });
});

// The sun sets in London at 20:21 UTC on this day.
test.each([
  ['2026-06-21T18:00Z', /^2:2[12]$/],
  ['2026-06-21T21:00Z', /^Set$/],
])('the sunset meter at %s matches %s', (date, expectedPattern) => {
  const flightState = { now: Date.parse(date), lastFix: { lat: 51.5, lon: -0.1 } };

  expect(selectValues('sunset', { flightState }).value).toMatch(expectedPattern);
});
