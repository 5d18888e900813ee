import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import Papa from 'papaparse';
import { buildFlightGpx, buildRouteGpx, buildWaypointsGpx } from '../../src/formats/gpx/buildGpx';
import { buildFlightIgc } from '../../src/formats/igc/buildIgc';
import { buildFlightKml, buildRouteKml } from '../../src/formats/kml/buildKml';
import { assertClose, assertCoordinate } from '../corpus/assertions';
import { simulateFlight } from '../simulator/simulateFlight';

const XML_TOLERANCES = { angleDeg: 1e-6, altitudeM: 0.06 };
// IGC stores thousandths of a minute and whole meters.
const IGC_TOLERANCES = { angleDeg: 1e-5, altitudeM: 0.5 };

const NAME = 'Юца <"2026"> & 🪂';
const NAMED_POINTS = [
  { name: NAME, lat: 43.961_234_5, lon: 43.012_345_6, altM: 972.4 },
  { name: '007', lat: 7e-7, lon: -4e-7, altM: null },
  { name: 'Taveuni', lat: -16.82, lon: -179.93, altM: -3 },
];
const ROUTE = { name: NAME, points: NAMED_POINTS };
const FLIGHT = { name: NAME };

// The flight crosses UTC midnight and spans several chunks of the builders.
const TRACK_POINTS = simulateFlight({
  durationS: 2500,
  startTime: Date.UTC(2026, 11, 31, 23, 40),
}).points.map((point, index) => (index === 100 ? { ...point, gpsAltM: null } : point));

/** `dataFlag` is -w for waypoints, -r for routes or -t for tracks. Returns one object per CSV row. */
function readWithGpsBabel(text, format, dataFlag, filterArguments = []) {
  const commandArguments = [
    dataFlag,
    '-i',
    format,
    '-f',
    '-',
    ...filterArguments,
    '-o',
    'unicsv,utc=0',
    '-F',
    '-',
  ];
  const csv = execFileSync('gpsbabel', commandArguments, { input: text, encoding: 'utf8' });
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

function assertSamePoints(rows, points, tolerances = XML_TOLERANCES) {
  assert.equal(rows.length, points.length);
  rows.forEach((row, index) => {
    const { t, lat, lon, altM, gpsAltM } = points[index];
    const position = { lat: Number(row.Latitude), lon: Number(row.Longitude) };
    assertCoordinate(`point ${index}`, position, [lat, lon], tolerances.angleDeg);
    // An unknown altitude is an empty cell, or 0 from IGC.
    assertClose(
      `altitude ${index}`,
      Number(row.Altitude),
      altM ?? gpsAltM ?? 0,
      tolerances.altitudeM,
    );
    if (t !== undefined) {
      assert.equal(Date.parse(`${row.Date} ${row.Time} UTC`), t);
    }
  });
}

function assertSameNamedPoints(rows) {
  assertSamePoints(rows, NAMED_POINTS);
  assert.deepEqual(
    rows.map((row) => row.Name),
    NAMED_POINTS.map((point) => point.name),
  );
}

export const EXPORT_CHECKS = {
  'route as GPX'() {
    assertSameNamedPoints(readWithGpsBabel(buildRouteGpx(ROUTE), 'gpx', '-r'));
  },
  'route as KML, line'() {
    assertSamePoints(readWithGpsBabel(buildRouteKml(ROUTE), 'kml', '-t'), NAMED_POINTS);
  },
  'route as KML, named points'() {
    assertSameNamedPoints(readWithGpsBabel(buildRouteKml(ROUTE), 'kml', '-w'));
  },
  'bookmarks as GPX'() {
    const waypoints = NAMED_POINTS.map((point) => ({
      ...point,
      description: 'Cables',
      links: ['photos/a.jpg'],
    }));
    assertSameNamedPoints(readWithGpsBabel(buildWaypointsGpx(NAME, waypoints), 'gpx', '-w'));
  },
  async 'flight as GPX'() {
    assertSamePoints(
      readWithGpsBabel(await buildFlightGpx(FLIGHT, TRACK_POINTS), 'gpx', '-t'),
      TRACK_POINTS,
    );
  },
  async 'flight as KML'() {
    assertSamePoints(
      readWithGpsBabel(await buildFlightKml(FLIGHT, TRACK_POINTS), 'kml', '-t'),
      TRACK_POINTS,
    );
  },
  async 'flight as IGC'() {
    const text = await buildFlightIgc(FLIGHT, TRACK_POINTS);
    // GPSBabel makes one track of the pressure altitudes and one of the GPS altitudes.
    const rows = readWithGpsBabel(text, 'igc', '-t', ['-x', 'track,name=GNSSALTTRK']);
    assertSamePoints(rows, TRACK_POINTS, IGC_TOLERANCES);
  },
};
