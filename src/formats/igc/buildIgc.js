import { MILLIS_PER_SECOND } from '../../config/units';
import {
  buildFixRecord,
  buildTaskRecords,
  formatAccuracy,
  formatDate,
  formatText,
  padNumber,
} from './igcRecords';

const CHUNK_POINT_COUNT = 2000;

// The manufacturer code of a recorder that is not registered.
const UNREGISTERED_CODE = 'XXX';
const RECORDER_ID = 'RDW';

// Declares the fix accuracy in columns 36 to 38 of each B record.
const ACCURACY_EXTENSION_RECORD = 'I013638FXA';

function roundToSeconds(time) {
  return Math.round(time / MILLIS_PER_SECOND);
}

function getStartTime(flight, points) {
  return roundToSeconds(points[0]?.t ?? flight.startedAt) * MILLIS_PER_SECOND;
}

function buildHeaderRecords(startTime, flight) {
  const { manufacturerCode = UNREGISTERED_CODE, numberOfDay = 1, pilotName, wing, site } = flight;
  return [
    `A${manufacturerCode}${RECORDER_ID}`,
    `HFDTEDATE:${formatDate(startTime)},${padNumber(numberOfDay, 2)}`,
    `HFPLTPILOTINCHARGE:${formatText(pilotName)}`,
    `HFGTYGLIDERTYPE:${formatText(wing)}`,
    'HFGIDGLIDERID:',
    'HFDTM100GPSDATUM:WGS-84',
    'HFFTYFRTYPE:Ridgewing',
    'HFALGALTGPS:GEO',
    'HFALPALTPRESSURE:ISA',
    ...(site ? [`HFSITSITE:${formatText(site)}`] : []),
  ];
}

/** Returns the standard long file name without its extension, such as 2026-05-23-XXX-RDW-01. */
export function buildIgcBaseName({ startedAt, manufacturerCode = UNREGISTERED_CODE, numberOfDay }) {
  const [date] = new Date(roundToSeconds(startedAt) * MILLIS_PER_SECOND).toISOString().split('T');
  return [date, manufacturerCode, RECORDER_ID, padNumber(numberOfDay, 2)].join('-');
}

/**
 * Builds an IGC file without a G record. `flight` can have a pilotName, wing, site, task,
 * manufacturerCode and numberOfDay. The optional `reportProgress(fraction)` is awaited between chunks.
 */
export async function buildFlightIgc(flight, points, reportProgress) {
  const hasAccuracy = points.every(({ accuracyM }) => Number.isFinite(accuracyM));
  const startTime = getStartTime(flight, points);
  const records = [
    ...buildHeaderRecords(startTime, flight),
    ...(hasAccuracy ? [ACCURACY_EXTENSION_RECORD] : []),
    ...(flight.task ? buildTaskRecords(flight.task, startTime) : []),
  ];
  let previousTimeS = -Infinity;
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    // A second holds one record. Jitter moves a point to the next one; a faster track is thinned.
    const timeS = Math.max(roundToSeconds(point.t), previousTimeS + 1);
    if (timeS * MILLIS_PER_SECOND - point.t < MILLIS_PER_SECOND) {
      const extension = hasAccuracy ? formatAccuracy(point.accuracyM) : '';
      records.push(buildFixRecord(timeS, point) + extension);
      previousTimeS = timeS;
    }
    if ((index + 1) % CHUNK_POINT_COUNT === 0) {
      await reportProgress?.((index + 1) / points.length);
    }
  }
  return `${records.join('\r\n')}\r\n`;
}
