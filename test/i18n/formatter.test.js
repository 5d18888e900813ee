import { getFormatter } from '../../src/i18n/formatter';
import values from '../fixtures/cases/unit-conversion.json';

const METRIC = getFormatter('en', 'metric');

function joinQuantity({ value, unit }) {
  return `${value} ${unit}`;
}

test.each([
  ['metric', ['43 km/h', '25.0 km', '2400 m', '−1.5 m/s']],
  ['imperial', ['27 mph', '15.5 mi', '7874 ft', '−300 ft/min']],
  ['nautical', ['23 kn', '13.5 NM', '7874 ft', '−2.9 kn']],
])('converts SI values to %s units', (unitSystem, expectedTexts) => {
  const formatter = getFormatter('en', unitSystem);

  const quantities = [
    formatter.formatSpeed(values.speedMs),
    formatter.formatDistance(values.distanceM),
    formatter.formatAltitude(values.altitudeM),
    formatter.formatVario(values.varioMs),
  ];

  expect(quantities.map(joinQuantity)).toEqual(expectedTexts);
});

test.each(['formatAltitude', 'formatSpeed', 'formatVario', 'formatDistance', 'formatDuration'])(
  '%s shows a dash for an unknown value',
  (functionName) => {
    expect(METRIC[functionName](null).text).toBe('—');
  },
);

test('a sink that rounds to zero has no sign', () => {
  expect(METRIC.formatVario(-0.04).value).toBe('0.0');
});

test('a distance that rounds to 1,000 m is shown in kilometers', () => {
  expect(joinQuantity(METRIC.formatDistance(999.6))).toBe('1.0 km');
});

test('a bearing that rounds to 360° is north', () => {
  expect(METRIC.formatBearing(359.7)).toBe('000°');
});

test('9,561 s have elapsed at 2:39:21', () => {
  expect(METRIC.formatElapsedTime(9_561_000)).toBe('2:39:21');
});

test('Russian uses a decimal comma', () => {
  expect(joinQuantity(getFormatter('ru', 'metric').formatVario(2.8))).toBe('+2,8 м/с');
});

test('a Russian date has its month in the genitive', () => {
  expect(getFormatter('ru', 'metric').formatDate(Date.UTC(2026, 4, 23, 12))).toBe('23 мая 2026');
});
