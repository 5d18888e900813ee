import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { parseAltitudeLimit } from '../../src/domain/airspace/altitudeLimits';
import { measureRouteDistanceInSteps } from '../../src/domain/route/routeDistance';
import { parsePressureSentence } from '../../src/formats/altimeter/parsePressureSentence';
import { parseQnhEntry } from '../../src/formats/altimeter/qnhEntry';
import { parseLatitude, parseLongitude } from '../../src/formats/coordinates/parseCoordinate';
import { splitCoordinatePair } from '../../src/formats/coordinates/splitCoordinatePair';
import { parseCup, parseCupInSteps } from '../../src/formats/cup/parseCup';
import { parseCupTasks } from '../../src/formats/cup/parseCupTasks';
import { FormatError } from '../../src/formats/FormatError';
import { parseGpx } from '../../src/formats/gpx/parseGpx';
import { parseIgc } from '../../src/formats/igc/parseIgc';
import { parseKml } from '../../src/formats/kml/parseKml';
import { parseOpenAir } from '../../src/formats/openair/parseOpenAir';
import { parseWpt } from '../../src/formats/wpt/parseWpt';
import { buildXctsk, buildXctskCode } from '../../src/formats/xctsk/buildXctsk';
import { parseXctsk } from '../../src/formats/xctsk/parseXctsk';
import { runSteps } from '../../src/utils/runSteps';
import { buildNmeaLine } from '../fixtures/bluetoothDevices';
import { wrapKml } from '../fixtures/geoFiles';
import {
  COMPE_WPT,
  CUP_WITH_TASK,
  GEO_WPT,
  OZI_WPT,
  SAMPLE_TASK,
  UTM_WPT,
} from '../../dev/sampleData/sampleTasks';
import { readCaseText } from '../support/files';
import { getRunOptions } from './getRunOptions';

const TOKENS = [
  ...'0159-+.,:; \t\n\r<>/"\'&=*$°NSEW\0\uFFFD',
  ...[
    '',
    '',
    '99',
    '1e999',
    'NaN',
    'Infinity',
    '9'.repeat(400),
    '&#x110000;',
    '<![CDATA[',
    '<!--',
    '__proto__',
    'constructor',
  ],
];

const EDIT = fc.record({
  offset: fc.noBias(fc.nat(100_000)),
  deleteCount: fc.oneof(fc.nat(2), fc.nat(2), fc.nat(40)),
  // A number repeats that many of the following characters.
  insertion: fc.oneof(
    { arbitrary: fc.constantFrom(...TOKENS), weight: 4 },
    { arbitrary: fc.nat(80), weight: 1 },
  ),
});

function applyEdit(text, { offset, deleteCount, insertion }) {
  const index = offset % (text.length + 1);
  const insertedText =
    typeof insertion === 'number' ? text.slice(index, index + insertion) : insertion;
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}

const KML_TRACK =
  wrapKml(`<Placemark><description><![CDATA[<b>A</b> &amp; <img src="a.jpg">]]></description>
  <Point><coordinates>10.1,46.1,900</coordinates></Point></Placemark>
  <Placemark><gx:Track><when>2024-07-01T10:00:00Z</when><gx:coord>10.1 46.1 900</gx:coord></gx:Track></Placemark>`);
const CUP_FILE =
  'name,code,country,lat,lon,elev,style\n"Fiesch",FIE,CH,4630.750N,00807.500E,1050.0m,21\n';

// A parser of files may throw a FormatError. Any other returns null for invalid input.
const PARSERS = [
  {
    name: 'parseGpx',
    parseText: parseGpx,
    readsFiles: true,
    seeds: ['antimeridian-route.gpx', 'numeric-names.gpx', 'time-zone-offset.gpx'].map(
      readCaseText,
    ),
  },
  {
    name: 'parseKml',
    parseText: parseKml,
    readsFiles: true,
    seeds: [readCaseText('spaces-in-tuples.kml'), KML_TRACK],
  },
  {
    name: 'parseIgc',
    parseText: parseIgc,
    readsFiles: true,
    seeds: [readCaseText('midnight-rollover.igc')],
  },
  { name: 'parseCup', parseText: parseCup, readsFiles: true, seeds: [CUP_FILE] },
  {
    name: 'parseCupTasks',
    parseText: (text) => parseCupTasks(runSteps(parseCupInSteps(text))),
    readsFiles: true,
    seeds: [CUP_WITH_TASK],
  },
  {
    name: 'parseWpt',
    parseText: parseWpt,
    readsFiles: true,
    seeds: [GEO_WPT, UTM_WPT, OZI_WPT, COMPE_WPT],
  },
  {
    name: 'parseXctsk',
    parseText(text) {
      const route = parseXctsk(text);
      return { ...route, distanceM: runSteps(measureRouteDistanceInSteps(route)) };
    },
    readsFiles: true,
    seeds: [
      buildXctsk(SAMPLE_TASK),
      buildXctskCode(SAMPLE_TASK),
      `XCTSKZ:${deflateSync(buildXctsk(SAMPLE_TASK)).toString('base64')}`,
    ],
  },
  {
    name: 'parseOpenAir',
    parseText: parseOpenAir,
    readsFiles: true,
    seeds: [
      ...['airway-dy.txt', 'arc-direction-after-center.txt', 'unclassified-with-type.txt'].map(
        readCaseText,
      ),
      'AC D\nV X=46:00 N 10:00 E\nDC 5\nAC R\nV X=46:00 N 10:00 E\nDB 46:05 N 10:00 E, 46:00 N 10:07 E\n',
    ],
  },
  {
    name: 'parseAltitudeLimit',
    parseText: parseAltitudeLimit,
    seeds: ['FL 105', '1200ft GND', '2700m AMSL'],
  },
  {
    name: 'parseLatitude',
    parseText: (text) => ({ lat: parseLatitude(text) }),
    seeds: ['47.305', "N 47°18.3'", '0°06\'00"S'],
  },
  {
    name: 'parseLongitude',
    parseText: (text) => ({ lon: parseLongitude(text) }),
    seeds: ['-78 30 00', '11,377 в.д.'],
  },
  {
    name: 'splitCoordinatePair',
    parseText: splitCoordinatePair,
    seeds: ['47.305, 11.377', '47°18\'18"N 11°22\'37"E'],
  },
  { name: 'parseQnhEntry', parseText: parseQnhEntry, seeds: ['1028,6', '1013.25'] },
  {
    name: 'parsePressureSentence',
    parseText: parsePressureSentence,
    seeds: ['PRS 14A4C', '$BFV,89875,-110,18.5,64,0*78'],
  },
  {
    name: 'parsePressureSentence with a valid checksum',
    parseText: (payload) => parsePressureSentence(buildNmeaLine(payload).trim()),
    seeds: ['LK8EX1,999999,2000,35,99,4.0', 'POV,E,1.20,P,812.34,T,9.5', 'PTAS1,220,210,07000,020'],
  },
];

const MAX_MAGNITUDES = new Map([
  ['lat', 90],
  ['lon', 180],
]);

/** Returns each number in `result` that is not finite, or is a coordinate out of range. */
function listInvalidNumbers(result) {
  const invalidNumbers = [];
  JSON.stringify(result, (key, value) => {
    if (
      typeof value === 'number' &&
      !(Math.abs(value) <= (MAX_MAGNITUDES.get(key) ?? Number.MAX_VALUE))
    ) {
      invalidNumbers.push({ key, value });
    }
    return key === 'polygon' ? value.map(([lat, lon]) => ({ lat, lon })) : value;
  });
  return invalidNumbers;
}

function parseOrReject({ parseText, readsFiles }, text) {
  try {
    return parseText(text);
  } catch (error) {
    if (readsFiles && error instanceof FormatError) {
      return null;
    }
    throw error;
  }
}

test.each(PARSERS)(
  '$name gives only valid numbers or its own error for mutated input',
  (parser) => {
    const mutatedText = fc
      .tuple(fc.constantFrom(...parser.seeds), fc.array(EDIT, { minLength: 1, maxLength: 4 }))
      .map(([seed, edits]) => edits.reduce(applyEdit, seed));

    fc.assert(
      fc.property(mutatedText, (text) => {
        expect(listInvalidNumbers(parseOrReject(parser, text))).toEqual([]);
      }),
      getRunOptions(100_000),
    );
  },
);
