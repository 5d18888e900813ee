import { range } from 'd3-array';
import { selectPlausiblePoints } from '../../../src/domain/fixFilter/plausiblePoints';
import { createPosition } from '../../support/airspace';
import { createFixAt } from '../../support/fixes';

/** Returns the plausible points of two minutes at 2,000 m, with the fields of getChanges(timeS). */
function filterTrack(getChanges) {
  return selectPlausiblePoints(
    range(120).map((timeS) =>
      createFixAt(timeS, {
        gpsAltM: 2000 + (timeS % 2),
        baroAltM: 1900,
        pressureHpa: null,
        varioMs: 1,
        ...getChanges(timeS),
      }),
    ),
  );
}

const filterPoint = (changes, trackFields) =>
  filterTrack((timeS) => ({ ...trackFields, ...(timeS === 60 && changes) }))[60];

describe('one point', () => {
  test.each([
    ['without a fault keeps its values', {}, { gpsAltM: 2000, baroAltM: 1900, varioMs: 1 }],
    [
      'with a pressure spike loses its barometric values',
      { baroAltM: 2400 },
      { gpsAltM: 2000, baroAltM: null, varioMs: null },
    ],
    [
      "with a GPS spike takes the barometer's altitude",
      { gpsAltM: 2500 },
      { gpsAltM: 2001, varioMs: 1 },
    ],
    [
      'with a GPS spike and no pressure has no altitude',
      { gpsAltM: 2500, baroAltM: null },
      { gpsAltM: null, varioMs: null },
    ],
    ['without a GPS altitude gets none', { gpsAltM: null }, { gpsAltM: null, baroAltM: 1900 }],
    ['without a pressure keeps its GPS values', { baroAltM: null }, { gpsAltM: 2000, varioMs: 1 }],
  ])('%s', (_description, changes, expected) => {
    expect(filterPoint(changes)).toMatchObject(expected);
  });
});

test('a GPS altitude that drifts down by 600 m is held by the barometer', () => {
  const points = filterTrack((timeS) => timeS > 90 && { gpsAltM: 2000 - 20 * (timeS - 90) });

  expect(points.at(-1).gpsAltM).toBeGreaterThan(1850);
});

test('a lasting step of the barometer leaves the GPS altitude alone', () => {
  const points = filterTrack((timeS) => ({ baroAltM: (timeS < 70 ? 1900 : 2100) + (timeS % 3) }));

  expect(points.at(-1).gpsAltM).toBe(2001);
});

test('40 s that are 300 m off and end in a jump back are left out', () => {
  const points = filterTrack(
    (timeS) => timeS >= 50 && timeS < 90 && createPosition(300, 10 * timeS),
  );

  expect(points).toHaveLength(80);
});

test.each(['gpsAltM', 'baroAltM'])(
  'the last 5 s keep their altitudes if %s only begins then',
  (key) => {
    const points = filterTrack((timeS) => ({
      baroAltM: 1900 + (timeS % 2),
      ...(timeS < 115 && { [key]: null }),
    }));

    expect(points.at(-1)).toMatchObject({ gpsAltM: 2001, baroAltM: 1901 });
  },
);
