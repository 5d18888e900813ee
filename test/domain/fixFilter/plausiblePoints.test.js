import { range } from 'd3-array';
import { selectPlausiblePoints } from '../../../src/domain/fixFilter/plausiblePoints';
import { calculateDestination } from '../../../src/domain/geo/sphere';
import { createTrackPoint } from '../../../src/domain/track/trackPoint';
import { createGlideFix, isWithin } from '../../support/faultyFlights';
import { createFixAt } from '../../support/fixes';

const FLIGHT_DURATION_S = 1900;

/** A glide at 10 m/s that sinks 1 m/s from 3,000 m. `change(point, timeS)` returns changed fields. */
function createGlide(change = () => ({}), timesS = range(FLIGHT_DURATION_S)) {
  return timesS.map((timeS) => {
    const point = createTrackPoint(createGlideFix(timeS));
    return { ...point, ...change(point, timeS) };
  });
}

describe('positions', () => {
  test.each([
    ['one fix 20 km away', 20_000, [900, 901]],
    ['one fix 200 m away', 200, [900, 901]],
    ['five minutes 50 km away', 50_000, [900, 1200]],
    ['five minutes 2 km away', 2000, [900, 1200]],
    ['fifteen minutes 50 km away', 50_000, [500, 1400]],
    ['the first five minutes 50 km away', 50_000, [0, 300]],
    ['the last five minutes 50 km away', 50_000, [1600, 1900]],
    ['a first fix 300 m away', 300, [0, 1]],
  ])('leaves out %s', (name, distanceM, periodS) => {
    const points = createGlide((point, timeS) =>
      isWithin(timeS, periodS) ? calculateDestination(point, 90, distanceM) : {},
    );

    expect(selectPlausiblePoints(points)).toEqual(
      points.filter((_, timeS) => !isWithin(timeS, periodS)),
    );
  });

  test('leaves out five minutes of scattered positions', () => {
    const points = createGlide((point, timeS) =>
      isWithin(timeS, [900, 1200]) ? calculateDestination(point, timeS * 97, 30_000) : {},
    );

    expect(selectPlausiblePoints(points)).toHaveLength(FLIGHT_DURATION_S - 300);
  });

  test('leaves out false positions that follow a dropout', () => {
    const points = createGlide(
      (point, timeS) =>
        isWithin(timeS, [900, 1200]) ? calculateDestination(point, 90, 20_000) : {},
      [...range(300), ...range(900, 1900)],
    );

    expect(selectPlausiblePoints(points)).toHaveLength(1000);
  });

  test('leaves out later fixes that a wrong clock has merged into the track', () => {
    const isMerged = (timeS) => isWithin(timeS, [600, 900]) && timeS % 2 === 1;
    const points = createGlide((point, timeS) =>
      isMerged(timeS) ? { lat: createFixAt(timeS + 300).lat } : {},
    );

    expect(selectPlausiblePoints(points)).toEqual(points.filter((_, timeS) => !isMerged(timeS)));
  });

  test('keeps the points after a long dropout', () => {
    const points = createGlide(undefined, [...range(300), ...range(1880, 1900)]);

    expect(selectPlausiblePoints(points)).toEqual(points);
  });

  test('keeps the flight between two small corrections of the receiver', () => {
    const points = createGlide((point, timeS) =>
      isWithin(timeS, [600, 1200]) ? calculateDestination(point, 90, 200) : {},
    );

    expect(selectPlausiblePoints(points)).toEqual(points);
  });
});

describe('altitudes', () => {
  const listAltitudes = (points) => selectPlausiblePoints(points).map((point) => point.gpsAltM);
  const trueAltitudesM = range(FLIGHT_DURATION_S).map((timeS) => 3000 - timeS);

  test('are unknown during five minutes at 9,000 m without a barometer', () => {
    const points = createGlide((_, timeS) =>
      isWithin(timeS, [900, 1200]) ? { gpsAltM: 9000 } : {},
    );

    expect(listAltitudes(points).slice(899, 1201)).toEqual([2101, ...Array(300).fill(null), 1800]);
  });

  test('follow the barometer while the GPS altitude is 800 m low', () => {
    const points = createGlide(({ gpsAltM }, timeS) => ({
      baroAltM: gpsAltM - 120,
      gpsAltM: isWithin(timeS, [900, 1200]) ? gpsAltM - 800 : gpsAltM,
    }));

    expect(listAltitudes(points)).toEqual(trueAltitudesM);
  });

  test('follow the barometer while a cold start slides down from 1,500 m too high', () => {
    const points = createGlide(({ gpsAltM }, timeS) => ({
      baroAltM: gpsAltM - 120,
      gpsAltM: gpsAltM + Math.max(0, 1500 - timeS * 20),
    }));

    expect(listAltitudes(points)[0]).toBeLessThan(3100);
  });

  test('from GPS are kept when the barometer steps', () => {
    const points = createGlide(({ gpsAltM }, timeS) => ({
      baroAltM: timeS < 1500 ? gpsAltM : gpsAltM + 200,
    }));

    expect(listAltitudes(points)).toEqual(trueAltitudesM);
  });
});
