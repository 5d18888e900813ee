import { createTrackPoint } from '../../src/domain/track/trackPoint';
import { buildFlightGpx } from '../../src/formats/gpx/buildGpx';
import { parseGpx } from '../../src/formats/gpx/parseGpx';
import { buildFlightIgc } from '../../src/formats/igc/buildIgc';
import { parseIgc } from '../../src/formats/igc/parseIgc';
import { buildFlightKml } from '../../src/formats/kml/buildKml';
import { parseKml } from '../../src/formats/kml/parseKml';
import { readCaseText } from '../support/files';

const START_TIME = Date.UTC(2026, 6, 14, 11, 42, 7);
const FLIGHT = { name: '</trkseg></gx:Track> & Юца', startedAt: START_TIME };

function createPoint(overrides) {
  return {
    ...createTrackPoint({ t: START_TIME, lat: 46.5125, lon: 8.125, gpsAltM: 2310 }),
    ...overrides,
  };
}

async function buildFixRecords(points) {
  return (await buildFlightIgc(FLIGHT, points)).match(/^B.*/gm);
}

describe.each([
  ['GPX', buildFlightGpx, parseGpx],
  ['KML', buildFlightKml, parseKml],
])('%s', (_, buildText, parseText) => {
  test('returns the name and every point of a flight that spans several chunks', async () => {
    const points = Array.from({ length: 2001 }, (_, index) => ({
      t: START_TIME + index * 1001,
      lat: 46.5,
      lon: index / 1000,
      gpsAltM: index === 5 ? null : index,
    }));

    const [track] = parseText(await buildText(FLIGHT, points)).tracks;

    expect(track).toMatchObject({ name: FLIGHT.name, points, skippedPointCount: 0 });
  });

  test('reports progress up to 1', async () => {
    const reportProgress = jest.fn();

    await buildText(FLIGHT, Array(2000).fill(createPoint()), reportProgress);

    expect(reportProgress.mock.calls.flat()).toEqual(expect.arrayContaining([0.5, 1]));
  });
});

test.each([
  [2310, 'absolute'],
  [null, 'clampToGround'],
])('KML with the altitude %s has the mode %s', async (gpsAltM, expected) => {
  expect(await buildFlightKml(FLIGHT, [createPoint({ gpsAltM })])).toContain(
    `<altitudeMode>${expected}<`,
  );
});

describe('IGC', () => {
  test('writes the pressure altitude at 1013.25 hPa, not the altimeter reading', async () => {
    // The standard atmosphere has 898.75 hPa at 1,000 m.
    const point = createPoint({ pressureHpa: 898.75, baroAltM: 1134, accuracyM: 8 });

    expect(await buildFixRecords([point])).toEqual(['B1142074630750N00807500EA0100002310008']);
  });

  test.each([
    [
      'carries 60.000 minutes into the degrees',
      { lat: 46.999_999_9 },
      'B1142074700000N00807500EA0000002310',
    ],
    [
      'keeps the hemisphere below one degree',
      { lat: -0.5, lon: -0.25 },
      'B1142070030000S00015000WA0000002310',
    ],
    [
      'writes a negative altitude in five characters',
      { gpsAltM: -30 },
      'B1142074630750N00807500EA00000-0030',
    ],
    ['flags a fix without an altitude', { gpsAltM: null }, 'B1142074630750N00807500EV0000000000'],
  ])('%s', async (_, overrides, expected) => {
    expect(await buildFixRecords([createPoint(overrides)])).toEqual([expected]);
  });

  test('gives two points that round to one second a record each', async () => {
    const points = [520, 1480].map((offsetMillis) => createPoint({ t: START_TIME + offsetMillis }));

    expect((await buildFixRecords(points)).map((record) => record.slice(1, 7))).toEqual([
      '114208',
      '114209',
    ]);
  });

  test('thins a track of five points a second', async () => {
    const points = Array.from({ length: 51 }, (_, index) =>
      createPoint({ t: START_TIME + index * 200 }),
    );

    expect(await buildFixRecords(points)).toHaveLength(11);
  });

  test('returns the points of a flight across UTC midnight', async () => {
    const { points } = parseIgc(readCaseText('midnight-rollover.igc'));

    expect(parseIgc(await buildFlightIgc(FLIGHT, points)).points).toEqual(points);
  });
});
