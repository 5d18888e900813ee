import { createBookmarkSearch } from '../../src/domain/bookmarks/bookmarkList';
import { parseCup } from '../../src/formats/cup/parseCup';
import { decodeText } from '../../src/formats/decodeText';
import { buildFlightGpx, buildRouteGpx } from '../../src/formats/gpx/buildGpx';
import { parseGpx } from '../../src/formats/gpx/parseGpx';
import { buildFlightIgc } from '../../src/formats/igc/buildIgc';
import { parseIgc } from '../../src/formats/igc/parseIgc';
import { buildFlightKml, buildRouteKml } from '../../src/formats/kml/buildKml';
import { parseKml } from '../../src/formats/kml/parseKml';
import { buildArchive } from '../../src/formats/zip/buildArchive';
import { openArchive } from '../../src/formats/zip/openArchive';
import { sanitizeBaseName } from '../../src/utils/fileNames';
import { runSteps } from '../../src/utils/runSteps';

const NAME = 'Kössen <Юца> & 🪂 \u0001\uD800';
const CUP_TEXT = 'name,lat,lon,elev\n"Kössen, Nord",4737.800N,01225.800E,4921ft';
const DAMAGED_IGC_TEXT = [
  'HFDTE230526',
  'B1128004718300N01122620EA0100001130',
  'B2961014718300N01122620EA0100001130',
].join('\n');

export async function runCheck(fixtures) {
  const readText = (fileName) => new TextDecoder().decode(fixtures[fileName]);
  const gpxNames = Object.keys(fixtures).filter((fileName) => fileName.endsWith('.gpx'));
  const route = { ...parseKml(readText('spaces-in-tuples.kml')).routes[0], name: NAME };
  const { points } = parseIgc(readText('midnight-rollover.igc'));
  const flight = { name: NAME };
  const gpxBytes = new TextEncoder().encode(buildRouteGpx(route));
  const archive = await openArchive(await buildArchive([{ name: 'a.gpx', bytes: gpxBytes }]));
  return {
    // Its letters of two bytes lie across the boundaries of the decoder's chunks.
    longText: runSteps(decodeText(new TextEncoder().encode(`\uFEFF${'Юц'.repeat(5000)}`))),
    gpxDocuments: gpxNames.map((fileName) => parseGpx(readText(fileName))),
    archivedRoute: parseGpx(new TextDecoder().decode(await archive.readBytes('a.gpx'))),
    kmlRoute: parseKml(buildRouteKml(route)),
    gpxFlight: parseGpx(await buildFlightGpx(flight, points)),
    kmlFlight: parseKml(await buildFlightKml(flight, points)),
    igcText: await buildFlightIgc(flight, points),
    skippedPointCount: parseIgc(DAMAGED_IGC_TEXT).skippedPointCount,
    cupMatches: createBookmarkSearch(parseCup(CUP_TEXT).waypoints)('kossen'),
    baseName: sanitizeBaseName(NAME),
  };
}
