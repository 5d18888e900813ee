import { MAX_ROUTE_POINT_COUNT } from '../../config/limits';
import { isCup, parseCupInSteps } from '../../formats/cup/parseCup';
import { parseGpxInSteps } from '../../formats/gpx/parseGpx';
import { isIgc, parseIgcInSteps } from '../../formats/igc/parseIgc';
import { parseKmlInSteps } from '../../formats/kml/parseKml';
import { isOpenAir } from '../../formats/openair/isOpenAir';
import { parseOpenAirInSteps } from '../../formats/openair/parseOpenAir';
import { assertIgcSize } from '../../formats/sizeLimits';
import { isWpt, parseWptInSteps } from '../../formats/wpt/parseWpt';
import { isXctsk } from '../../formats/xctsk/parseXctsk';
import { findRootName } from '../../formats/xml/parseXml';
import { listSkippedWaypointNotes } from './importNotes';
import { parseXctskFile, readCupTasks } from './parseTaskFiles';

const EMPTY_DOCUMENT = { name: null, routes: [], tracks: [], waypoints: [] };

/** The document becomes `requiredKind` always, and `defaultKind` unless the user asked for a route. */
function createGeoPart(document, { requiredKind = null, defaultKind = null, notes = [] } = {}) {
  const fullDocument = { ...EMPTY_DOCUMENT, ...document };
  return { type: 'geo', document: fullDocument, requiredKind, defaultKind, notes };
}

/** A recording with pauses is one flight. */
function joinTrackSegments(segments) {
  const tracks = [];
  for (const { isContinuation, ...segment } of segments) {
    if (isContinuation) {
      const track = tracks.at(-1);
      track.points = track.points.concat(segment.points);
      track.skippedPointCount += segment.skippedPointCount;
    } else {
      tracks.push(segment);
    }
  }
  return tracks;
}

async function parseGpxFile({ text, runSteps }) {
  return [createGeoPart(await runSteps(parseGpxInSteps(text)))];
}

/** A LineString can be a whole track, whereas every point of a GPX route was placed on purpose. */
async function parseKmlFile({ text, runSteps }) {
  const document = await runSteps(parseKmlInSteps(text));
  const routes = document.routes.map((route) => ({
    ...route,
    allowsThinning: !route.isPlanned || route.points.length > MAX_ROUTE_POINT_COUNT,
  }));
  const tracks = joinTrackSegments(document.tracks);
  const notes = listSkippedWaypointNotes(document.skippedNames);
  return [createGeoPart({ ...document, routes, tracks }, { notes })];
}

async function parseIgcFile({ text, bytes, fileName, runSteps }) {
  assertIgcSize(bytes.length);
  const track = { ...(await runSteps(parseIgcInSteps(text))), originalFile: { fileName, bytes } };
  return [createGeoPart({ tracks: [track] }, { defaultKind: 'flight' })];
}

async function parseOpenAirFile({ text, runSteps }) {
  return [{ type: 'airspace', document: await runSteps(parseOpenAirInSteps(text)) }];
}

function createWaypointPart({ waypoints, skippedNames }, otherNotes = []) {
  const notes = [...listSkippedWaypointNotes(skippedNames), ...otherNotes];
  return createGeoPart({ waypoints }, { requiredKind: 'bookmarks', notes });
}

async function parseCupFile({ text, fileName, runSteps }) {
  const document = await runSteps(parseCupInSteps(text));
  const { parts, notes } = readCupTasks(document, fileName);
  return [createWaypointPart(document, notes), ...parts];
}

async function parseWptFile({ text, runSteps }) {
  return [createWaypointPart(await runSteps(parseWptInSteps(text)))];
}

/**
 * The text formats, in the order of detection. `parseFile({ text, bytes, fileName, runSteps })` returns
 * or resolves with the parts of a file. It asks nothing and stores nothing. The `type` of a part names
 * its importer in `createImporters`.
 */
export const TEXT_FORMATS = [
  { isMatch: (text) => findRootName(text) === 'gpx', parseFile: parseGpxFile },
  { isMatch: (text) => findRootName(text) === 'kml', parseFile: parseKmlFile },
  { isMatch: isXctsk, parseFile: parseXctskFile },
  { isMatch: isWpt, parseFile: parseWptFile },
  { isMatch: isIgc, parseFile: parseIgcFile },
  { isMatch: isOpenAir, parseFile: parseOpenAirFile },
  // CUP has no signature but its coordinates, so it comes last.
  { isMatch: isCup, parseFile: parseCupFile },
];
